import { getAccount, startSession } from '../../src/services/common/session.js';

/** Rolls the server back, which revokes every token, and gives each of `devices` a new session. */
export async function rollBackServer(server, backupDirectory, devices) {
  await server.restoreBackup(backupDirectory);
  for (const { context } of devices) {
    const { token, account } = await server.createSession((await getAccount(context)).email);
    await startSession(context, token, { account });
  }
}
