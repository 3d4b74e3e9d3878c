import type { Place } from '../schemas/content';

/** Returns "street, postcode city" without the empty parts. */
export function formatAddress({
  street,
  postcode,
  city,
}: Pick<Place, 'street' | 'postcode' | 'city'>): string {
  return [street, `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
}
