import type { ParsedMail } from 'mailparser';
import { onTestFinished } from 'vitest';
import { startMailServer } from './mail-server';

/** `startMailServer`, closed when the current test finishes. */
export async function startSmtpServer(onMail: (mail: ParsedMail) => void = () => undefined) {
  const receivedMails: ParsedMail[] = [];
  const { url, close } = await startMailServer((mail) => {
    receivedMails.push(mail);
    onMail(mail);
  });
  onTestFinished(close);
  return { url, receivedMails };
}
