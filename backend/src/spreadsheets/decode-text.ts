import { MAX_IMPORT_BYTE_SIZE } from '@lookabout/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { InvalidInputError } from '../core/errors';

/** With a second single-byte encoding, a list with few accents would be detected as the wrong one. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'windows-1252'];

export function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_BYTE_SIZE,
  });
  if (!encoding) throw new InvalidInputError('The file cannot be read as text. Save it as UTF-8.');
  // "UTF-8-SIG" is the detector's name for UTF-8 with a byte order mark, which iconv removes.
  return iconv.decode(bytes, encoding.replace('-SIG', ''));
}
