import type { ExpoConfig } from 'expo/config';
import { expo } from '../apps/mobile/app.json';
import { version } from '../apps/mobile/package.json';

const APP_DIRECTORY = '../apps/mobile';
const APPLICATION_ID = 'app.millimole.dev';

/** A JSON reviver. Expo resolves "./" from the project's root, which here is dev/. */
function rebasePath(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, `${APP_DIRECTORY}/`) : value;
}

const releaseConfig: ExpoConfig = JSON.parse(JSON.stringify(expo), rebasePath);

const config: ExpoConfig = {
  ...releaseConfig,
  slug: 'millimole-dev',
  scheme: 'millimole-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: {
    ...releaseConfig.android,
    package: APPLICATION_ID,
    // A development build loads its bundle from Metro over the network.
    blockedPermissions: releaseConfig.android?.blockedPermissions?.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
  web: { favicon: `${APP_DIRECTORY}/assets/favicon.png` },
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};

export default config;
