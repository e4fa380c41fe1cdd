import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const POLL_TIMEOUT_MS = 30_000;

/** Searches the raw bytes of a file in the data directory. */
export function containsText({ dataDirectory }, fileName, text) {
  return readFileSync(path.join(dataDirectory, fileName)).includes(text);
}

export function getMediaEntryPath({ dataDirectory }, ...segments) {
  return path.join(dataDirectory, 'media', ...segments);
}

export function hasMediaEntry(server, ...segments) {
  return existsSync(getMediaEntryPath(server, ...segments));
}

/** Returns `logger` options that collect each log line in `entries`. */
export function createLogCollector() {
  const entries = [];
  return { entries, logger: { stream: { write: (line) => entries.push(JSON.parse(line)) } } };
}

export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`timeout while waiting for ${checkCondition}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Sends only `firstBytes` of an upload, and returns the open request once they are on disk. */
export async function startUpload(server, { token, childId, remoteKey, headers, firstBytes }) {
  const request = http.request(`${server.url}/media/${remoteKey}?childId=${childId}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg', ...headers },
  });
  // Destroying the request emits an error, which tests cause on purpose.
  request.on('error', () => {});
  request.on('response', (response) => response.resume());
  request.write(firstBytes);
  const partialPath = getMediaEntryPath(server, 'shared', childId, `${remoteKey}.part`);
  await waitUntil(() => existsSync(partialPath) && readFileSync(partialPath).includes(firstBytes));
  return request;
}
