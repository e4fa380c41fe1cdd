import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getEmailForms } from '../../../server/src/utils/emailAddresses.js';

/**
 * Starts an SMTP server on loopback. `messages` holds mailparser's result for each message, plus
 * its `recipient` and `connectionId`. Mail to an address in `rejectedRecipients` is refused.
 */
export async function startInbox() {
  const messages = [];
  const rejectedRecipients = new Set();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(rejectedRecipients.has(address) ? new Error(`${address} is unavailable`) : null);
    },
    onData(stream, { envelope, id: connectionId }, callback) {
      simpleParser(stream, { keepCidLinks: true }).then((message) => {
        messages.push({ ...message, recipient: envelope.rcptTo[0].address, connectionId });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Returns the code of the newest sign-in message to `email`. */
  function getLatestCode(email) {
    const addresses = Object.values(getEmailForms(email.trim().toLowerCase()));
    return messages
      .filter(({ recipient }) => addresses.includes(recipient))
      .map(({ text }) => /\b\d{8}\b/.exec(text)?.[0])
      .findLast(Boolean);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    rejectedRecipients,
    getLatestCode,
    countOpenConnections: () => smtpServer.connections.size,
    stopInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
