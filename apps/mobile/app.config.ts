import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Millimole',
  slug: 'millimole',
  scheme: 'millimole',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
