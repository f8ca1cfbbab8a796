import { utils, write } from '@e965/xlsx';
import escapeHtml from 'escape-html';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import type { Cell } from '@/lib/import/cells';

export const TABLE_FORMATS = ['csv', 'xlsx', 'xls', 'ods', 'docx', 'pdf'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

const PDF_ROWS_PER_PAGE = 45;

/** Returns a landscape A4 PDF with one page per content stream. `/F1` is Helvetica. */
export function writePdf(pageContents: readonly string[]): Uint8Array {
  const pageReferences = pageContents.map((_, index) => `${4 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageContents.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 842 595] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let body = '%PDF-1.4\n';
  let offsets = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  return strToU8(
    `${body}xref\n0 ${size}\n${offsets}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`,
  );
}

/** Returns the content stream that draws ASCII `text` in 8 pt type, `y` points below the top of the page. */
export function drawPdfText(text: Cell, x: number, y: number): string {
  return `BT /F1 8 Tf ${x} ${595 - y} Td (${String(text).replace(/[()\\]/g, '\\$&')}) Tj ET\n`;
}

function writePdfTable(rows: Cell[][]): Uint8Array {
  const pageContents: string[] = [];
  rows.forEach((row, rowIndex) => {
    const pageIndex = Math.floor(rowIndex / PDF_ROWS_PER_PAGE);
    const y = 30 + 12 * (rowIndex % PDF_ROWS_PER_PAGE);
    pageContents[pageIndex] ??= '';
    pageContents[pageIndex] += row.map((cell, index) => drawPdfText(cell, 30 + 80 * index, y)).join('');
  });
  return writePdf(pageContents);
}

/** Returns a docx file with `bodyXml` as the content of its body. */
export function writeDocx(bodyXml: string): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  return zipSync({
    'word/document.xml': strToU8(
      `<w:document xmlns:w="${namespace}"><w:body>${bodyXml}</w:body></w:document>`,
    ),
  });
}

/** Returns an xlsx file with `rowsXml` as the rows of its only sheet. */
export function writeXlsx(rowsXml: string): Uint8Array {
  return zipSync({
    'xl/workbook.xml': strToU8('<workbook><sheets><sheet name="Sheet1" r:id="rId1"/></sheets></workbook>'),
    'xl/_rels/workbook.xml.rels': strToU8(
      '<Relationships><Relationship Id="rId1" Type="relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });
}

/** Returns an ods file with `rowsXml` as the rows of its only sheet. */
export function writeOds(rowsXml: string): Uint8Array {
  const entries = unzipSync(writeTableFile([['']], 'ods'));
  const content = strFromU8(entries['content.xml']).replace(
    /<table:table-row.*<\/table:table-row>/s,
    rowsXml,
  );
  return zipSync({ ...entries, 'content.xml': strToU8(content) });
}

function writeDocxTable(rows: Cell[][]): Uint8Array {
  const writeCell = (cell: Cell): string =>
    `<w:tc><w:p><w:r><w:t>${escapeHtml(String(cell))}</w:t></w:r></w:p></w:tc>`;
  return writeDocx(
    `<w:tbl>${rows.map((row) => `<w:tr>${row.map(writeCell).join('')}</w:tr>`).join('')}</w:tbl>`,
  );
}

/** Returns a file of `format` that holds `rows` as its only table. */
export function writeTableFile(rows: Cell[][], format: TableFormat): Uint8Array {
  if (format === 'csv') return strToU8(Papa.unparse(rows));
  if (format === 'pdf') return writePdfTable(rows);
  if (format === 'docx') return writeDocxTable(rows);
  const workbook = utils.book_new(utils.aoa_to_sheet(rows), 'Sheet1');
  return new Uint8Array(write(workbook, { type: 'array', bookType: format, compression: true }));
}
