import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildServer } from '../../../server/src/buildServer.js';
import { loadConfig } from '../../../server/src/config.js';
import { createSession } from '../../../server/src/services/account/accounts.js';
import { createBackup } from '../../../server/src/services/backups/createBackup.js';
import { restoreBackup } from '../../../server/src/services/backups/restoreBackup.js';
import { grantPremium } from '../../../server/src/services/entitlements.js';
import { startInbox } from './serverInbox.js';
import { runAdminCommand } from './serverProcess.js';
import { sendRequest, signInByEmail } from './serverRequests.js';

/**
 * Starts the production server on a loopback port, with a temporary data directory and an SMTP
 * inbox. `env` overrides configuration variables, and `getNow` returns a Date.
 */
export async function startTestServer({ env = {}, receiptVerifiers, getNow, logger } = {}) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'minnebo-server-'));
  const inbox = await startInbox();
  const config = loadConfig({
    PORT: '0',
    DATA_DIRECTORY: path.join(rootDirectory, 'data'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Minnebo <minnebo@example.test>',
    RATE_LIMIT_PER_MINUTE: '10000000',
    ...env,
  });
  const { dataDirectory } = config;
  let server;

  async function startListening() {
    server = await buildServer({ config, receiptVerifiers, getNow, logger });
    return server.listen({ host: config.host, port: config.port });
  }

  async function stopListening() {
    server.server.closeAllConnections();
    await server.close();
  }

  async function runWhileStopped(task) {
    await stopListening();
    await task();
    await startListening();
    // fetch discards its pooled sockets to the previous server during this request, which can fail.
    await Promise.allSettled([sendRequest(`${url}/health`)]);
  }

  function runCommand(...commandArguments) {
    return runAdminCommand(dataDirectory, commandArguments, {
      MEDIA_DIRECTORY: config.mediaDirectory,
    });
  }

  function createBackupDirectory() {
    return mkdtemp(path.join(rootDirectory, 'backup-'));
  }

  // The port is known only after the first listen, and every restart reuses it.
  const url = await startListening();
  config.port = server.server.address().port;
  if (!env.PUBLIC_URL) config.publicUrl = url;

  return {
    url,
    config,
    dataDirectory,
    inbox,
    messages: inbox.messages,
    getLatestCode: inbox.getLatestCode,
    getContext: () => server.context,
    getDatabase: () => server.context.database,
    getHttpServer: () => server.server,
    signIn: (email) => signInByEmail(url, inbox, email),
    /** Gives the result of signIn without its email round trip. */
    createSession(email) {
      const { context } = server;
      return context.database.runTransaction(() => createSession(context, { email }));
    },
    grantPremium: async (email, date) => grantPremium(server.context.database, { email, date }),

    async createBackup() {
      const directory = await createBackupDirectory();
      await runCommand('create-backup', directory).catch((error) => {
        // The backup is usable, and lacks only the files that a test has damaged.
        if (error.code !== 3) throw error;
      });
      return directory;
    },
    /** Gives the result of createBackup without the startup time of the admin process. */
    async createBackupInProcess() {
      const directory = await createBackupDirectory();
      await createBackup(config, directory);
      return directory;
    },
    restoreBackup: (directory) => runWhileStopped(() => restoreBackup(config, directory)),
    restartServer: () => runWhileStopped(() => {}),
    /** Restarts with an empty data directory. */
    resetServer: () => runWhileStopped(() => rm(dataDirectory, { recursive: true })),
    runWhileStopped,
    runCommand,

    async stopServer() {
      await stopListening();
      await inbox.stopInbox();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
}

/** `startTestServer` for one `node:test` test, after which it stops. */
export async function startServerForTest(testContext, env) {
  const server = await startTestServer({ env });
  testContext.after(server.stopServer);
  return server;
}
