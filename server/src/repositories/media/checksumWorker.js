import { createHash } from 'node:crypto';
import { closeSync, existsSync, openSync, readSync } from 'node:fs';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { parentPort } from 'node:worker_threads';

const POLL_INTERVAL_MS = 10;
const buffer = Buffer.alloc(1024 ** 2);

parentPort.on('message', ({ filePath, port }) => {
  const completion = new AbortController();
  port.once('message', () => completion.abort());
  hashGrowingFile(filePath, completion.signal).then(
    (checksum) => port.postMessage({ checksum }),
    // A cloned Error has no `code`.
    (error) => port.postMessage({ error, code: error.code }),
  );
});

async function hashGrowingFile(filePath, completionSignal) {
  const hash = createHash('md5');
  let descriptor;
  let isComplete = false;
  try {
    while (!isComplete) {
      await setTimeout(POLL_INTERVAL_MS, null, { signal: completionSignal }).catch(() => {});
      isComplete = completionSignal.aborted;
      if (!isComplete && !existsSync(filePath)) continue;
      descriptor ??= openSync(filePath, 'r');
      await hashRemainingBytes(descriptor, hash);
    }
    return hash.digest('hex');
  } finally {
    if (descriptor !== undefined) closeSync(descriptor);
  }
}

/** An asynchronous read would queue behind the uploads' fsync calls in the shared thread pool. */
async function hashRemainingBytes(descriptor, hash) {
  let byteCount;
  while ((byteCount = readSync(descriptor, buffer)) > 0) {
    hash.update(buffer.subarray(0, byteCount));
    // Lets the other files progress.
    await setImmediate();
  }
}
