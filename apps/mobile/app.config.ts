import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** `config` is app.json. The values are JSON because dev/app.config.ts cannot import TypeScript. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, version };
}
