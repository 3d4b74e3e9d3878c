import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server for one test. It refuses a mail for which `onMail` throws. */
export async function startSmtpServer(onMail: (mail: ParsedMail) => void = () => undefined) {
  const receivedMails: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      simpleParser(stream)
        .then((mail) => {
          receivedMails.push(mail);
          onMail(mail);
        })
        .then(() => done(), done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, receivedMails };
}
