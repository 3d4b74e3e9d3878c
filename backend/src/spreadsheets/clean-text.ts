import { decodeHTMLStrict } from 'entities';

/** Only formatting tags are removed: any other text in angle brackets is content. */
const LINE_BREAK_TAGS = /<br\s?\/?>|<\/(li|tr)>/gi;
const PARAGRAPH_TAGS = /<\/?(p|div|h[1-6]|ul|ol|table|blockquote)(\s[^<>=]*=[^<>]*)?>/gi;
const INLINE_TAGS =
  /<\/?(a|b|i|u|em|strong|span|font|small|su[bp]|img|li|t[rdh]|tbody)(\s[^<>=]*=[^<>]*)?>/gi;

const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|[\u00ad\u200b\ufeff]/gu;
const EMPTY_VALUE_PATTERN = /^([-–—]+|#?n\/a|null|#(ref!|value!|div\/0!|name\?))$/i;

/** Returns the plain text of a cell that was typed by hand or exported from a web system. */
export function cleanText(cell: string): string {
  // Portals often escape text that is already escaped: "&amp;uuml;".
  const text = decodeHTMLStrict(decodeHTMLStrict(cell))
    .replace(LINE_BREAK_TAGS, '\n')
    .replace(PARAGRAPH_TAGS, '\n\n')
    .replace(INLINE_TAGS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\n\u3000]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize();
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}
