import JSZip from 'jszip';
import type { ImportFile } from '../src/spreadsheets/read-table';

type CellValue = string | number | null;

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function buildCsvFile(...lines: string[]): ImportFile {
  return { name: 'places.csv', bytes: Buffer.from(lines.join('\n')) };
}

export function buildGeoJsonFile(...features: unknown[]): ImportFile {
  const text = JSON.stringify({ type: 'FeatureCollection', features });
  return { name: 'places.geojson', bytes: Buffer.from(text) };
}

function formatCellXml(value: CellValue, reference: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** Supports the columns A to Z. */
export function formatRowsXml(rows: CellValue[][]): string {
  return rows
    .map((values, rowIndex) => {
      const cells = values.map((value, index) =>
        formatCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}

/** Cells with `s="1"` have `numberFormat`. */
export async function buildXlsxFile(
  rowsXmlBySheetName: Record<string, string>,
  numberFormat = 'General',
): Promise<ImportFile> {
  const zip = new JSZip();
  const names = Object.keys(rowsXmlBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationships = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  zip.file(
    'xl/workbook.xml',
    `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheets.join('')}</sheets></workbook>`,
  );
  zip.file(
    'xl/_rels/workbook.xml.rels',
    `<Relationships>${relationships.join('')}</Relationships>`,
  );
  zip.file(
    'xl/styles.xml',
    `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${numberFormat}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  );
  for (const [name, rowsXml] of Object.entries(rowsXmlBySheetName)) {
    zip.file(
      `xl/worksheets/${name}.xml`,
      Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
    );
  }
  const bytes = await zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  return { name: 'places.xlsx', bytes };
}
