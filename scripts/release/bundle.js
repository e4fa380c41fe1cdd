import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// A source map lists each module by its path from the repository's root.
const ENTRY_SOURCE = '/src/adapters/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server|benchmarks)\//;

export function checkBundle(outputDirectory, platform) {
  const readJson = (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath)));
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson(`${bundlePath}.map`);

  // If the path format changes, the pattern matches nothing and the check would always pass.
  assert.ok(sources.includes(ENTRY_SOURCE), `the ${platform} source map lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `the ${platform} bundle contains ${forbiddenSources.join(', ')}`,
  );

  return {
    fileName: path.basename(bundlePath),
    byteCount: statSync(path.join(outputDirectory, bundlePath)).size,
    moduleCount: sources.length,
  };
}
