import { expect, it } from 'vitest';
import { feedbackSchema } from './feedback';

function isValidFeedback(overrides) {
  return feedbackSchema.safeParse({ topic: 'question', body: 'When is the market?', ...overrides })
    .success;
}

it.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])('judges a body of %d emoji by its code points', (length, expectedValidity) => {
  expect(isValidFeedback({ body: '🏰'.repeat(length) })).toBe(expectedValidity);
});

it('rejects a body of white space', () => {
  expect(isValidFeedback({ body: ' '.repeat(20) })).toBe(false);
});

it.each([null, 'ada@example.org', "o'neil+trip@example.co.uk", 'jörg@münchen.example'])(
  'accepts replyEmail %j',
  (replyEmail) => {
    expect(isValidFeedback({ replyEmail })).toBe(true);
  },
);

it.each([
  'ada',
  'ada@example',
  'a@example.org, b@example.org',
  'a@example.org\r\nBcc: b@example.org',
])('rejects replyEmail %j', (replyEmail) => {
  expect(isValidFeedback({ replyEmail })).toBe(false);
});
