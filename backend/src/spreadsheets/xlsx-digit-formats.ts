import type JSZip from 'jszip';

const NUMBER_FORMAT_PATTERN = /<numFmt\s[^<>]*>/g;
const CELL_STYLE_PATTERN = /<xf\b[^<>]*>/g;
const INTEGER_CELL_PATTERN = /(<c\s[^<>]*>)<v>(\d+)<\/v>/g;
/** Postcode formats such as `00000`, `00-000` and `000 00`. */
const DIGIT_FORMAT_PATTERN = /^0[0 -]*0$/;

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** Returns the digit format of each cell style, or undefined for a style without one. */
function listStyleFormats(stylesXml: string): (string | undefined)[] {
  const formatsById = new Map<string | undefined, string>();
  for (const [tag] of stylesXml.matchAll(NUMBER_FORMAT_PATTERN)) {
    const format = readAttribute(tag, 'formatCode')?.replaceAll('\\', '') ?? '';
    if (DIGIT_FORMAT_PATTERN.test(format)) formatsById.set(readAttribute(tag, 'numFmtId'), format);
  }
  const [, cellStylesXml = ''] = stylesXml.split('<cellXfs');
  return Array.from(cellStylesXml.matchAll(CELL_STYLE_PATTERN), ([tag]) =>
    formatsById.get(readAttribute(tag, 'numFmtId')),
  );
}

function formatDigits(digits: string, format: string): string {
  const digitCount = format.replace(/[ -]/g, '').length;
  if (digits.length > digitCount) return digits;
  const remainingDigits = [...digits.padStart(digitCount, '0')];
  return format.replace(/0/g, () => remainingDigits.shift() ?? '');
}

/**
 * Turns each number that `workbook` displays with leading zeros into that text. read-excel-file
 * ignores number formats, and would read the postcode 01067 as 1067.
 */
export async function applyDigitFormats(workbook: JSZip): Promise<void> {
  const formats = listStyleFormats((await workbook.file('xl/styles.xml')?.async('text')) ?? '');
  if (!formats.some(Boolean)) return;

  const rewriteCell = (cellXml: string, tag: string, digits: string): string => {
    const format = formats[Number(readAttribute(tag, 's'))];
    const isNumber = (readAttribute(tag, 't') ?? 'n') === 'n';
    if (!format || !isNumber) return cellXml;
    return `<c r="${readAttribute(tag, 'r')}" t="str"><v>${formatDigits(digits, format)}</v>`;
  };
  for (const sheet of workbook.file(/^xl\/worksheets\/.*\.xml$/)) {
    const sheetXml = await sheet.async('text');
    workbook.file(sheet.name, Buffer.from(sheetXml.replace(INTEGER_CELL_PATTERN, rewriteCell)));
  }
}
