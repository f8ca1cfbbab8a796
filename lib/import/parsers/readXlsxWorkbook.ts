import { decodeXml, listElements, readArchiveEntry, unescapeXml } from './archiveXml';
import { getNumberStyle, type NumberStyle } from './sheetCells';

/** What the cells of an xlsx file refer to. */
export interface XlsxWorkbook {
  /** The visible worksheets, with the path of each in the archive. */
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** The number style by the style index of a cell. */
  numberStyles: NumberStyle[];
  is1904: boolean;
}

/** The ids of the built-in number formats, as inclusive ranges. Those from 27 on are East Asian and Thai. */
const BUILT_IN_FORMATS: [NumberStyle, number, number][] = [
  ['percent', 9, 10],
  ['date', 14, 22],
  ['date', 27, 36],
  ['date', 45, 47],
  ['date', 50, 58],
  ['date', 71, 81],
];

/** Joins the runs of a string. A phonetic guide is left out, and so is a struck-out run. */
export function readRichText(xml: string): string {
  const visibleXml = xml
    .replace(/<rPh\b.*?<\/rPh>/gs, '')
    .replace(/<r>.*?<\/r>/gs, (run) => (/<strike(\s+val="(1|true)")?\s*\/>/.test(run) ? '' : run));
  return unescapeXml(visibleXml.replace(/<t(?:\s[^>]*)?>([^<]*)<\/t>|<[^>]*>|[^<]+/g, '$1'));
}

function listNumberStyles(stylesXml: string): NumberStyle[] {
  const getSection = (name: string): string =>
    new RegExp(`<${name}\\b.*?</${name}>`, 's').exec(stylesXml)?.[0] ?? '';
  const formats = new Map(
    listElements(getSection('numFmts'), 'numFmt').map((format) => [format.numFmtId, format.formatCode]),
  );
  return listElements(getSection('cellXfs'), 'xf').map(({ numFmtId }) => {
    const format = formats.get(numFmtId);
    if (format !== undefined) return getNumberStyle(format);
    const id = Number(numFmtId);
    return BUILT_IN_FORMATS.find(([, firstId, lastId]) => id >= firstId && id <= lastId)?.[0] ?? 'plain';
  });
}

/** Reads every part of the xlsx file `bytes` other than its worksheets. */
export function readXlsxWorkbook(bytes: Uint8Array): XlsxWorkbook {
  const readPart = (path = ''): string => decodeXml(readArchiveEntry(bytes, path) ?? new Uint8Array());
  const workbookXml = readPart('xl/workbook.xml');
  const parts = listElements(readPart('xl/_rels/workbook.xml.rels'), 'Relationship').map(
    ({ Id, Type = '', Target = '' }) => ({
      id: Id,
      kind: Type.split('/').at(-1),
      path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
    }),
  );
  const readPartOfKind = (kind: string): string => readPart(parts.find((part) => part.kind === kind)?.path);
  return {
    sheets: listElements(workbookXml, 'sheet').flatMap(({ name = '', id, state = 'visible' }) => {
      const part = parts.find((candidate) => candidate.id === id);
      return part?.kind === 'worksheet' && state === 'visible' ? { name, path: part.path } : [];
    }),
    sharedStrings: (readPartOfKind('sharedStrings').match(/<si\s*\/>|<si\b.*?<\/si>/gs) ?? []).map(
      readRichText,
    ),
    numberStyles: listNumberStyles(readPartOfKind('styles')),
    is1904: /^(1|true)$/.test(listElements(workbookXml, 'workbookPr').at(0)?.date1904 ?? ''),
  };
}
