import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { calculateHash } from './fileDamage.js';

// Relative to the repository root, because Jest lacks import.meta and node:test lacks __dirname.
const FIXTURE_DIRECTORY = path.resolve('test/fixtures/released-1.0.0');

/** Four hours after the last change in the fixtures. */
export const RELEASED_NOW = '2026-06-17T12:00:00.000Z';

export const EXPECTED = readFixtureJson('expected.json');

export function readFixture(relativePath) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

export function readFixtureJson(relativePath) {
  return JSON.parse(readFixture(relativePath));
}

/** Replaces `targetPath` with a copy of a fixture file or directory. */
export function copyFixture(relativePath, targetPath) {
  rmSync(targetPath, { recursive: true, force: true });
  cpSync(path.join(FIXTURE_DIRECTORY, relativePath), targetPath, { recursive: true });
}

/** Restarts the result of `startTestServer` on a copy of the released data directory. */
export function loadReleasedServerData(server) {
  return server.runWhileStopped(() => copyFixture('server-data', server.dataDirectory));
}

/** Returns the media `item` with the hashes of expected.json. `thumbnailBytes` is null for audio. */
export function addMediaHashes(item, originalBytes, thumbnailBytes) {
  const { start, end } = EXPECTED.videoSampleRange;
  const contentBytes = item.type === 'video' ? originalBytes.subarray(start, end) : originalBytes;
  return {
    ...item,
    originalHash: calculateHash(contentBytes),
    thumbnailHash: thumbnailBytes && calculateHash(thumbnailBytes),
  };
}

export function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}
