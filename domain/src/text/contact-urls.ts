// Each function returns null when its field cannot be opened. No other scheme than http, https,
// tel and mailto can result.

/** Dials the first number of `phone`. A trunk prefix as in "+49 (0)6221" is not dialled. */
export function createPhoneUrl(phone: string | null): string | null {
  const [firstNumber = ''] = phone?.match(/\+?[\d\s()./\-–]*\d/) ?? [];
  const number = firstNumber.includes('+') ? firstNumber.replace('(0)', '') : firstNumber;
  const digits = number.replace(/[^+\d]/g, '');
  return digits ? `tel:${digits}` : null;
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
