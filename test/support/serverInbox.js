import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback. `messages` holds mailparser's result for each message, plus
 * its `recipient`. Mail to an address in `rejectedRecipients` is refused.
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
    onData(stream, { envelope }, callback) {
      simpleParser(stream, { keepCidLinks: true }).then((message) => {
        messages.push({ ...message, recipient: envelope.rcptTo[0].address });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Returns the code of the newest sign-in message to `email`. */
  function getLatestCode(email) {
    return messages
      .filter(({ recipient }) => recipient === email.trim().toLowerCase())
      .map(({ text }) => /\b\d{8}\b/.exec(text)?.[0])
      .findLast(Boolean);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    rejectedRecipients,
    getLatestCode,
    stopInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
