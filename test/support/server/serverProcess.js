import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../../server/src');

/** Resolves with `{ stdout }`, or rejects with an error that has the exit `code` and `stderr`. */
export function runAdminCommand(dataDirectory, commandArguments, env) {
  const scriptPath = path.join(SOURCE_DIRECTORY, 'admin.js');
  return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], {
    env: { DATA_DIRECTORY: dataDirectory, ...env },
  });
}

/** Runs the production entry point on a free port. Rejects with its stderr if it exits early. */
export async function startServerProcess(env) {
  const child = spawn(process.execPath, [path.join(SOURCE_DIRECTORY, 'main.js')], {
    env: { PORT: '0', ...env },
  });
  const exitEvent = once(child, 'exit');
  const logMessages = [];

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const { msg: message } = JSON.parse(line);
      logMessages.push(message);
      const match = /^Server listening at (.+)$/.exec(message);
      if (match) resolve(match[1]);
    });
    text(child.stderr).then((stderr) => reject(new Error(stderr)));
  });

  async function stopProcess(signal) {
    child.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  return { url, logMessages, stopProcess };
}

/** Returns the `stdout` of `verify-media`, and its exit `code` unless that is 0. */
export function runVerifyMedia(server) {
  return runAdminCommand(server.dataDirectory, ['verify-media']).catch((error) => {
    if (error.stderr) throw error;
    return error;
  });
}
