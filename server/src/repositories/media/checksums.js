import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

let worker;

/**
 * Returns the file's MD5, which costs more than receiving the file, and so has its own thread. With
 * `pendingWrite`, the promise of a write that only appends, the thread follows the file as it grows.
 */
export async function calculateChecksum(filePath, pendingWrite) {
  worker ??= startWorker();
  const { port1: port, port2: workerPort } = new MessageChannel();
  worker.postMessage({ filePath, port: workerPort }, [workerPort]);
  await Promise.allSettled([pendingWrite]);
  port.postMessage('complete');
  const [{ checksum, error, code }] = await once(port, 'message');
  port.close();
  if (error) throw Object.assign(error, { code });
  return checksum;
}

function startWorker() {
  const thread = new Worker(new URL('checksumWorker.js', import.meta.url), { execArgv: [] });
  thread.unref();
  return thread;
}
