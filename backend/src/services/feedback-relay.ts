import { FEEDBACK_TOPIC_LABELS } from '@lookabout/domain';
import { eq } from 'drizzle-orm';
import type { SendMailOptions } from 'nodemailer';
import type { AppContext } from '../core/app-context';
import type { Config } from '../core/config';
import type { QueryExecutor } from '../core/database';
import { MailError, sendMail } from '../core/mail';
import { feedbackMessages } from '../models/feedback-message';
import type { FeedbackMessage } from './feedback-messages';

const SUBJECT_EXCERPT_LENGTH = 60;

/** The excerpt keeps mail clients from grouping different visitors into one conversation. */
function formatSubject({ topic, body }: FeedbackMessage): string {
  const codePoints = [...body.replace(/[\s\p{Control}]+/gu, ' ')];
  const ellipsis = codePoints.length > SUBJECT_EXCERPT_LENGTH ? '…' : '';
  return `${FEEDBACK_TOPIC_LABELS[topic]}: ${codePoints.slice(0, SUBJECT_EXCERPT_LENGTH).join('')}${ellipsis}`;
}

function composeMail(message: FeedbackMessage, config: Config): SendMailOptions {
  const replyHint = message.replyEmail
    ? `Reply to this mail to answer ${message.replyEmail}.`
    : 'The sender left no address for a reply.';
  return {
    messageId: `<feedback-${message.id}@${new URL(config.publicBaseUrl).hostname}>`,
    date: message.createdAt,
    to: config.feedbackRecipientAddress,
    replyTo: message.replyEmail ?? undefined,
    subject: formatSubject(message),
    text: `${message.body}\n\n-- \nSent from the Lookabout app. ${replyHint}\n`,
  };
}

async function recordAttempt(
  executor: QueryExecutor,
  { id, attemptCount }: FeedbackMessage,
  outcome: Partial<FeedbackMessage>,
): Promise<void> {
  await executor
    .update(feedbackMessages)
    .set({ ...outcome, attemptCount: attemptCount + 1 })
    .where(eq(feedbackMessages.id, id));
}

/** Mails a queued message to the operator and records the outcome. Rejects when the attempt fails. */
export async function relayFeedback(
  { database, config }: AppContext,
  { messageId, isLastAttempt }: { messageId: string; isLastAttempt: boolean },
): Promise<void> {
  const messages = await database
    .select()
    .from(feedbackMessages)
    .where(eq(feedbackMessages.id, messageId));
  const message = messages.at(0);
  if (message?.deliveryState !== 'queued') return;

  try {
    await sendMail(config, composeMail(message, config));
  } catch (error) {
    if (error instanceof MailError) {
      const deliveryState = isLastAttempt ? 'failed' : 'queued';
      await recordAttempt(database, message, { deliveryState, lastError: error.reason });
    }
    throw error;
  }
  await recordAttempt(database, message, {
    deliveryState: 'sent',
    sentAt: new Date(),
    lastError: null,
  });
}
