import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { version } from '@/package.json';
import { colors } from '@/theme';
import { introspectProject, listLibraryPermissions } from './expoProject';

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
const DEV_DIRECTORY = join(import.meta.dirname, '../dev');

const release = introspectProject(APP_DIRECTORY);
const development = introspectProject(DEV_DIRECTORY);

/** The manifest merger drops each permission that is marked tools:node="remove". */
function listRequestedPermissions({ android }: typeof release): string[] {
  return (android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

describe('the release', () => {
  const { config, android, ios } = release;
  const application = android.manifest.manifest.application?.[0];

  test('has its name, identifiers and the package version', () => {
    expect(config).toMatchObject({
      name: 'Millimole',
      version,
      ios: { bundleIdentifier: 'app.millimole' },
      android: { package: 'app.millimole' },
    });
  });

  test('requests no Android permission', () => {
    expect(listRequestedPermissions(release)).toEqual([]);
  });

  test('blocks every permission that an autolinked library requests', () => {
    const libraryPermissions = listLibraryPermissions(APP_DIRECTORY);
    expect(libraryPermissions).not.toEqual([]);
    expect(config.android?.blockedPermissions).toEqual(expect.arrayContaining(libraryPermissions));
  });

  test('requests no iOS permission', () => {
    const keys = Object.keys(ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('disables cloud backup', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('raises the AsyncStorage size limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('is portrait on phones', () => {
    expect(application?.activity?.[0]?.$['android:screenOrientation']).toBe('portrait');
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('supports iPad', () => {
    expect(config.ios?.supportsTablet).toBe(true);
  });

  test('uses the dark system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });

  test.each(['activityBackground', 'splashscreen_background', 'iconBackground'])(
    "sets the Android colour %s to the theme's background",
    (name) => {
      expect(android.colors.resources.color).toContainEqual({ $: { name }, _: colors.background });
    },
  );

  test("sets the iOS root view to the theme's background", () => {
    const argb = Number.parseInt(colors.background.replace('#', 'ff'), 16);
    expect(ios.infoPlist.RCTRootViewBackgroundColor).toBe(argb);
  });
});

describe('the development build', () => {
  test('requests only INTERNET', () => {
    expect(listRequestedPermissions(development)).toEqual(['android.permission.INTERNET']);
  });

  test('has its own identifiers', () => {
    expect(development.config).toMatchObject({
      ios: { bundleIdentifier: 'app.millimole.dev' },
      android: { package: 'app.millimole.dev' },
    });
  });

  test("sets the web page to the theme's background", () => {
    const page = readFileSync(join(DEV_DIRECTORY, 'public/index.html'), 'utf8');
    expect(page).toContain(`background-color: ${colors.background};`);
  });
});

test.each([
  { name: 'release', config: release.config, directory: APP_DIRECTORY },
  { name: 'development', config: development.config, directory: DEV_DIRECTORY },
])('every image in the $name config exists', ({ config, directory }) => {
  const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g) ?? [];
  expect(imagePaths).not.toEqual([]);
  expect(imagePaths.filter((path) => !existsSync(join(directory, path)))).toEqual([]);
});
