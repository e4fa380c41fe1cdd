import SparkMD5 from 'spark-md5';

// Files are Cache Storage entries under this URL, which public/fileWorker.js serves.
const ROOT_URL = `${location.origin}/device-files/`;

const openCache = () => caches.open('device-files');

export async function startFileWorker() {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active.postMessage('claimClients');
  });
}

/** Any URI outside ROOT_URL is a `blob:` URL of a picker or recorder, or a bundled asset. */
async function findBlob(uri) {
  const response = await (uri.startsWith(ROOT_URL) ? caches.match(uri) : fetch(uri));
  return response?.ok ? response.blob() : null;
}

export async function readBlob(uri) {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`uri ${uri} does not exist`);
  return blob;
}

export async function writeBlob(uri, blob) {
  await (await openCache()).put(uri, new Response(blob));
}

export function joinUri(directoryUri, relativePath) {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}

/** Returns the relative path of every file under `directoryUri`, at any depth. */
export async function listFilePaths(directoryUri) {
  const prefix = joinUri(directoryUri, '');
  const requests = await (await openCache()).keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
}

async function listDirectory(uri) {
  const filePaths = await listFilePaths(uri);
  const names = new Set(filePaths.map((filePath) => filePath.split('/')[0]));
  return [...names].map((name) => ({
    name,
    uri: joinUri(uri, name),
    isDirectory: !filePaths.includes(name),
  }));
}

async function copyFile(sourceUri, targetUri) {
  await writeBlob(targetUri, await readBlob(sourceUri));
}

async function deleteFile(uri) {
  await (await openCache()).delete(uri);
}

async function readBase64(uri) {
  const reader = new FileReader();
  reader.readAsDataURL(new Blob([await readBlob(uri)]));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return reader.result.split(',')[1];
}

export const files = {
  getDocumentUri: (relativePath) => joinUri(`${ROOT_URL}documents`, relativePath),
  getCacheUri: (relativePath) => joinUri(`${ROOT_URL}cache`, relativePath),
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  getFileHash: async (uri) => SparkMD5.ArrayBuffer.hash(await (await readBlob(uri)).arrayBuffer()),
  copyFile,
  async moveFile(sourceUri, targetUri) {
    await copyFile(sourceUri, targetUri);
    await deleteFile(sourceUri);
  },
  deleteFile,
  async deleteDirectory(uri) {
    for (const filePath of await listFilePaths(uri)) await deleteFile(joinUri(uri, filePath));
  },
  listDirectory,
  readText: async (uri) => (await readBlob(uri)).text(),
  readBase64,
  writeText: (uri, text) => writeBlob(uri, new Blob([text])),
  appendText: async (uri, text) => writeBlob(uri, new Blob([(await findBlob(uri)) ?? '', text])),
  async readBytes(uri, offset, length) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  async writeBytes(uri, offset, bytes) {
    const blob = (await findBlob(uri)) ?? new Blob();
    const parts = [blob.slice(0, offset), bytes, blob.slice(offset + bytes.length)];
    await writeBlob(uri, new Blob(parts, { type: blob.type }));
  },
  async downloadFile(url, targetUri, { headers, signal } = {}) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    await writeBlob(targetUri, await response.blob());
  },
  async getAvailableBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
