import type { ExpoConfig } from 'expo/config';
import { version } from '../apps/mobile/package.json';

const config: ExpoConfig = {
  name: 'Millimole',
  slug: 'millimole-dev',
  scheme: 'millimole',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  plugins: [['expo-router', { root: '../apps/mobile/app', sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
