// Checks the source maps that `npm run build` writes to apps/mobile/dist.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'apps/mobile/dist';

// Metro writes each source as a path from the workspace root.
const RELEASE_ENTRY = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|^\/(apps|packages)\/.*\/testing\/|\.test\.[jt]sx?$/;

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

const { fileMetadata } = readOutputJson<Metadata>('metadata.json');

for (const platform of PLATFORMS) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  assert.ok(sources.includes(RELEASE_ENTRY), `The ${platform} source map lacks ${RELEASE_ENTRY}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains dev or test sources: ${forbiddenSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} sources, none from dev/, test/ or a test file`);
}
