import { AppError } from '@minnebo/domain/errors.js';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
const MAX_CONNECTION_COUNT = 3;
// Includes the wait for a connection. The caller's HTTP request would time out after 30 seconds.
const DELIVERY_TIMEOUT_MS = 25_000;

export function createMailer({ smtpUrl, mailFrom }, log) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMessage(email, message) {
    try {
      const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      await transport.sendMail({ ...message, from: mailFrom, to: { address: email }, signal });
    } catch (error) {
      // error.message can quote the recipient's address.
      log.error({ code: error.code, responseCode: error.responseCode }, 'SMTP delivery failed');
      throw new AppError('service_unavailable', 'the mail server did not accept the message');
    }
  }

  return { sendMessage, closeConnections: () => transport.close() };
}
