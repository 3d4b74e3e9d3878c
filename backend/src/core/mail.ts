import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Config } from './config';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;

/** `reason` can quote the mail's addresses, so it is not part of `message`, which is logged. */
export class MailError extends Error {
  readonly reason: string;

  constructor({ message, code }: NodeJS.ErrnoException) {
    super(`The server at SMTP_URL did not accept the mail (${code}).`);
    this.reason = message;
  }
}

/** Rejects with a `MailError`. */
export async function sendMail(config: Config, mail: SendMailOptions): Promise<void> {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  await transport
    .sendMail({ ...mail, from: { name: 'Lookabout', address: config.smtpSenderAddress } })
    .catch((error: Error) => {
      throw new MailError(error);
    });
}
