import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        colors: AndroidConfig.Resources.ResourceXML;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
      ios: { infoPlist: InfoPlist };
    };
  };
}

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

const require = createRequire(import.meta.url);

function runExpoTool<Output>(projectDirectory: string, tool: string, args: string[]): Output {
  const script = require.resolve(`expo/bin/${tool}`);
  const output = execFileSync(process.execPath, [script, ...args, '--json'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Returns the project's config and the native files that its plugins generate. */
export function introspectProject(projectDirectory: string) {
  const args = ['config', '--type', 'introspect'];
  const { _internal: internal, ...config } = runExpoTool<IntrospectedConfig>(
    projectDirectory,
    'cli',
    args,
  );
  return { config, ...internal.modResults };
}

/** Lists the permissions in the manifest of every autolinked Android library. */
export function listLibraryPermissions(projectDirectory: string): string[] {
  const runAutolinking = <Output>(command: string) =>
    runExpoTool<Output>(projectDirectory, 'autolinking', [command, '--platform', 'android']);
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config');
  const libraries = [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return libraries
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .flatMap((manifest) => manifest.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? []);
}
