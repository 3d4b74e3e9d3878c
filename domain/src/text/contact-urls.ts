// Each function returns null when its field cannot be opened. No other scheme than http, https,
// tel and mailto can result.

const PHONE_NUMBER = /\+?\d[\d\s()./\-–]*/;
/** A slash after this many digits separates two numbers; an earlier one follows an area code. */
const MIN_COMPLETE_NUMBER_LENGTH = 9;

/** Dials the first number of `phone`. A trunk prefix as in "+49 (0)6221" is not dialled. */
export function createPhoneUrl(phone: string | null): string | null {
  const text = phone?.match(PHONE_NUMBER)?.[0];
  if (!text) return null;

  const dialledText = text.startsWith('+') ? text.replace('(0)', '') : text;
  let number = '';
  for (const part of dialledText.replace(/[^+\d/]/g, '').split('/')) {
    if (number.length >= MIN_COMPLETE_NUMBER_LENGTH) break;
    number += part;
  }
  return `tel:${number}`;
}

export function createMailUrl(email: string | null): string | null {
  if (!email?.includes('@')) return null;
  return `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}`;
}

/** Accepts an http or https URL, or a host name with an optional path. */
export function createWebsiteUrl(website: string | null): string | null {
  const address = website?.trim() ?? '';
  if (/^https?:\/\/\S/i.test(address))
    return address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return /^[^\s:/@]+\.[^\s:/@.]{2,}(:\d+)?([/?#]|$)/.test(address) ? `https://${address}` : null;
}

export function createPlacePageUrl(webGuideUrl: string, placeId: string): string {
  return `${webGuideUrl}/places/${encodeURIComponent(placeId)}`;
}
