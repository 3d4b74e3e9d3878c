/** The length that every text limit refers to; `text.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
