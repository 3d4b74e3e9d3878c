import { describe, expect, it } from 'vitest';
import { createMailUrl, createPhoneUrl, createWebsiteUrl } from './contact-urls';

describe('createPhoneUrl', () => {
  it.each([
    ['+49 6221 58-44444', 'tel:+4962215844444'],
    ['+49 (0)6221 123', 'tel:+496221123'],
    ['(+34) 913 302 800', 'tel:+34913302800'],
    ['(416) 555-0100', 'tel:4165550100'],
    ['Tel. +43 1 234 56', 'tel:+43123456'],
    ['06221 123; 06221 456', 'tel:06221123'],
    ['06221 / 123456', 'tel:06221123456'],
    ['913 302 800 / 913 302 900', 'tel:913302800'],
    ['416-555-0100 ext. 12', 'tel:4165550100'],
  ])('dials "%s" as %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
  });

  it.each([null, '', 'ask at the desk'])('returns null for %j', (phone) => {
    expect(createPhoneUrl(phone)).toBeNull();
  });
});

describe('createMailUrl', () => {
  it('addresses the mailbox', () => {
    expect(createMailUrl('info@example.org')).toBe('mailto:info@example.org');
  });

  it('encodes characters that would start a header field', () => {
    expect(createMailUrl('info@example.org?bcc=x')).toBe('mailto:info@example.org%3Fbcc%3Dx');
  });
});

describe('createWebsiteUrl', () => {
  it.each([
    ['http://example.org/menu', 'http://example.org/menu'],
    ['HTTPS://example.org', 'https://example.org'],
    ['www.example.org/menu', 'https://www.example.org/menu'],
  ])('opens "%s" as %s', (website, expectedUrl) => {
    expect(createWebsiteUrl(website)).toBe(expectedUrl);
  });

  it.each([
    'javascript:alert(1)',
    'intent://example.org',
    'file:///etc/hosts',
    'see our window',
    null,
  ])('returns null for %j', (website) => {
    expect(createWebsiteUrl(website)).toBeNull();
  });
});
