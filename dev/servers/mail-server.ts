import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RunningServer } from '@lookabout/backend/src/start-server';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server on a free port. It passes each mail to `onMail` and delivers none. */
export async function startMailServer(onMail: (mail: ParsedMail) => void): Promise<RunningServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      simpleParser(stream)
        .then(onMail)
        .then(() => done(), done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
