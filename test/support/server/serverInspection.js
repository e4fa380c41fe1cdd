import { existsSync, readdirSync, readFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const POLL_TIMEOUT_MS = 30_000;

/** Searches the raw bytes of a file in the data directory. */
export function containsText({ dataDirectory }, fileName, text) {
  return readFileSync(path.join(dataDirectory, fileName)).includes(text);
}

/** Lists the absolute path of each media file, or only of those that `uploaderId` has uploaded. */
export function listMediaFiles({ dataDirectory }, uploaderId = '') {
  const directory = path.join(dataDirectory, 'media', uploaderId);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== 'media-store-id')
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The server deletes files in the background. */
export function waitForFileCount(server, uploaderId, fileCount) {
  return waitUntil(() => listMediaFiles(server, uploaderId).length === fileCount);
}

export function waitForEmptyDeletionQueue(server, timeoutMs) {
  const sql = 'SELECT 1 FROM shared_released_paths UNION SELECT 1 FROM private_released_paths';
  return waitUntil(() => !server.getDatabase().getStatement(sql).get(), timeoutMs);
}

export function countMediaRows(server, scope) {
  return server.getDatabase().getStatement(`SELECT count(*) FROM ${scope}_media`).pluck().get();
}

/** Returns `logger` options that collect each log line in `entries`. */
export function createLogCollector() {
  const entries = [];
  return { entries, logger: { stream: { write: (line) => entries.push(JSON.parse(line)) } } };
}

export async function waitUntil(checkCondition, timeoutMs = POLL_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`timeout while waiting for ${checkCondition}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Sends only `firstBytes` of an upload, and returns the open request once they are on disk. */
export async function startUpload(server, { client, childId, remoteKey, headers, firstBytes }) {
  const { token, id: uploaderId } = client;
  const request = http.request(`${server.url}/media/${remoteKey}?childId=${childId}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg', ...headers },
  });
  // Destroying the request emits an error, which tests cause on purpose.
  request.on('error', () => {});
  request.on('response', (response) => response.resume());
  const countCopies = () =>
    listMediaFiles(server, uploaderId).filter((file) => readFileSync(file).includes(firstBytes))
      .length;
  const copyCount = countCopies();
  request.write(firstBytes);
  await waitUntil(() => countCopies() > copyCount);
  return request;
}

/** Returns the absolute path of the file that the server has for `remoteKey`. */
export function getServerFilePath(server, remoteKey) {
  const sql = `
    SELECT path FROM shared_media WHERE remote_key = :remoteKey
    UNION SELECT path FROM private_media WHERE remote_key = :remoteKey`;
  const row = server.getDatabase().getStatement(sql).get({ remoteKey });
  return path.join(server.dataDirectory, 'media', row.path);
}
