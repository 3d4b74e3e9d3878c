import Papa from 'papaparse';
import { InvalidInputError } from '../core/errors';
import { decodeText } from './decode-text';
import { unescapeFormula } from './formula-escape';
import { assertFileSize, assertRowCount } from './limits';
import {
  countKnownHeaders,
  createTable,
  findHighestScoring,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderPredicate,
  type Table,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

/** Title rows and decimal commas mislead Papa Parse's guess, so it only breaks a tie. */
function detectDelimiter(text: string, isKnownHeader: HeaderPredicate): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const guess = Papa.parse(sample, { skipEmptyLines: 'greedy' }).meta.delimiter;
  return findHighestScoring([guess, ...DELIMITERS], (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells }));
    return countKnownHeaders(rows, isKnownHeader);
  });
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new InvalidInputError(
          `Row ${rowNumber} has a quotation mark (") without its partner. Correct it, or save the file again from a spreadsheet program.`,
        );
      }
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}

/** The header is the row in which `isKnownHeader` accepts the most cells. */
export function readCsv(
  bytes: Buffer,
  isKnownHeader: HeaderPredicate,
  countryCode: string | null = null,
): Table {
  assertFileSize(bytes.length);
  const { text, encoding } = decodeText(bytes, countryCode);
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const rows = parseRows(normalizedText, detectDelimiter(normalizedText, isKnownHeader));
  return { ...createTable(rows, isKnownHeader), encoding };
}
