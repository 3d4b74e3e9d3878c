import type { Feedback } from '@lookabout/domain';
import { describe, expect, it } from 'vitest';
import { buildFeedback, listStoredMessages } from '../../test/feedback-helpers';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { buildConfig } from '../../test/test-app';
import { startSmtpServer } from '../../test/test-smtp-server';
import { MailError } from '../core/mail';
import { submitFeedback } from './feedback-messages';
import { relayFeedback } from './feedback-relay';

async function setUpRelay(feedback: Partial<Feedback> = {}, onMail?: () => void) {
  const { database } = await setUpDatabase();
  const { url: smtpUrl, receivedMails } = await startSmtpServer(onMail);
  const messageId = await submitFeedback(database, buildFeedback(feedback));
  const relayMessage = ({ isLastAttempt = false } = {}) =>
    relayFeedback({ database, config: buildConfig({ smtpUrl }) }, { messageId, isLastAttempt });
  return { database, receivedMails, relayMessage };
}

async function getRelayedMail(feedback: Partial<Feedback>) {
  const { receivedMails, relayMessage } = await setUpRelay(feedback);
  await relayMessage();
  return receivedMails[0];
}

function refuseMail() {
  throw new Error('Mailbox full');
}

describe('the mail', () => {
  it('goes to the operator with the visitor as Reply-To', async () => {
    expect(await getRelayedMail({ replyEmail: 'ada@visitor.example' })).toMatchObject({
      from: { value: [{ address: 'guide@town.example' }] },
      to: { text: 'office@town.example' },
      replyTo: { text: 'ada@visitor.example' },
    });
  });

  it('says so when the visitor left no address', async () => {
    expect((await getRelayedMail({ replyEmail: null })).text).toContain('no address for a reply');
  });

  it('carries markup and a lone dot as plain text', async () => {
    const body = '<script>alert(1)</script> =1+1 Grüße 🏰\n.\nfrom the bridge';

    expect(await getRelayedMail({ body })).toMatchObject({
      html: false,
      text: expect.stringContaining(body),
    });
  });

  it('has the topic and the start of the message on one subject line', async () => {
    const mail = await getRelayedMail({
      topic: 'suggestion',
      body: `More benches\r\nBcc: ${'x'.repeat(50)}`,
    });

    expect(mail.subject).toBe(`Suggestion: More benches Bcc: ${'x'.repeat(42)}…`);
  });

  it('keeps its Message-ID across attempts', async () => {
    const { receivedMails, relayMessage } = await setUpRelay({}, refuseMail);

    await Promise.allSettled([relayMessage(), relayMessage()]);

    expect(receivedMails[1].messageId).toBe(receivedMails[0].messageId);
  });

  it('is not sent again when its job is repeated', async () => {
    const { receivedMails, relayMessage } = await setUpRelay();

    await relayMessage();
    await relayMessage();

    expect(receivedMails).toHaveLength(1);
  });
});

describe('the delivery state', () => {
  it('is sent once the SMTP server accepts the mail', async () => {
    const { database, relayMessage } = await setUpRelay();

    await relayMessage();

    expect(await listStoredMessages(database)).toMatchObject([
      { deliveryState: 'sent', attemptCount: 1, sentAt: expect.any(Date) },
    ]);
  });

  it.each([
    { isLastAttempt: false, deliveryState: 'queued' },
    { isLastAttempt: true, deliveryState: 'failed' },
  ])(
    'is $deliveryState after a refusal with isLastAttempt $isLastAttempt',
    async ({ isLastAttempt, deliveryState }) => {
      const { database, relayMessage } = await setUpRelay({}, refuseMail);

      await expect(relayMessage({ isLastAttempt })).rejects.toThrow(MailError);

      expect(await listStoredMessages(database)).toMatchObject([
        { deliveryState, lastError: expect.stringContaining('Mailbox full') },
      ]);
    },
  );
});
