import { MAX_IMPORT_BYTE_SIZE } from '@lookabout/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { getCodePage } from '../core/country-conventions';
import { InvalidInputError } from '../core/errors';

const UNICODE_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be'];

/** `countryCode` selects the code page: a list of names is too short to tell code pages apart. */
export function decodeText(
  bytes: Buffer,
  countryCode: string | null,
): { text: string; encoding: string } {
  const includeEncodings = [...UNICODE_ENCODINGS, getCodePage(countryCode)];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: MAX_IMPORT_BYTE_SIZE });
  if (!encoding) throw new InvalidInputError('The file cannot be read as text. Save it as UTF-8.');
  return { text: iconv.decode(bytes, encoding), encoding };
}
