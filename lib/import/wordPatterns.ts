import { normalizeSearchText } from '@/lib/display/searchText';
import { getCellText, type Cell } from './cells';

/** Each pattern is tested against the result of `normalizeWords`. */
export const WORD_PATTERNS = {
  nameHeader:
    /^(name|description|commodity|product|particulars|(\S+ )?materials?( name| description)?|name of material)$|名称|^(原料|物料|品名|品种)$/,
  sampleHeader: /^(samples?|item|components?|parameters?|elements?|constituents?|lot|date|shift)\b/,
  typeHeader: /^((material )?type|category|类型|类别)$/,
  unitLabel: /^(units?|uom|单位)$/,
  /** The heading of the only column of values, as on a certificate. */
  valueLabel:
    /^((test|observed|measured|actual) )?(results?|values?|actual|content|assay|analysis|wt|percent(age)?|数值|结果|含量)$/,
  average: /\b((weighted|wt|wtd|daily|monthly) )?(averages?|avg|mean)\b|平均值?/,
  summary:
    /\b(total|totals|totale|tot|subtotal|sum|summe|gesamt|toplam|overall|mtd|ytd|min|max|minimum|maximum|median|range|count|std|stdev|sd|deviation|variance|spec|specification|limits?|norms?|guaranteed?|target|tolerance|uncertainty|method|lod|loq)\b|итого|всего|合计|总计|小计|最大|最小|标准/,
  /** As a material's name, such as "Ore burden", this is the sum of the rows above. */
  subtotalName: /\bburden\b/,
  /** Beside a material's name, this says that the row is not a measurement. */
  limitLabel:
    /^(min|max|minimum|maximum|spec|specification|limits?|norms?|guaranteed?|plan|budget|target|sd|std)$/,
  note: /^(notes?|remarks?|comments?|page)\b|^(备注|注)/,
  /** A furnace product. A charged slag has a name such as "LD slag", which does not match. */
  product:
    /^((table|bf|blast furnace|expected|calculated|final|analysis of|composition of) )*(slag|hot ?metal|pig iron|hm)\b|^(炉渣|铁水|生铁)/,
  /** Above or below a field's name in a header, these make it another quantity. */
  qualifier:
    /\b(metallic|met|combined|bound|inherent|free|slag|hot metal|ash|min|max|minimum|maximum|spec|specification|limits?|norms?|guaranteed?|target|sd|std|previous|yesterday|ratio|temp|temperature)\b/,
  /** A title or material name whose oxides are per cent of the ash. */
  ashBasis:
    /\bash (chemical )?(analysis|analyses|composition|chemistry|constituents|basis)\b|\b(of|in) (the )?ash\b|\b(coke|coal) ash$|灰成分/,
  fuel: /\b(coke|coal|breeze|anthracite|fuel)\b/,
  wetBasis: /\b(wet|natural|moist) basis\b|\bas received\b|收到基|湿基/,
  dryBasis: /\b(dry|dried|db)\b|干基/,
  moisture: /\bmoisture\b|水分/,
};

/**
 * Returns the words of `cell` in lower case, without digits, accents or punctuation.
 * U+FFFD is a letter that a legacy code page lost, so it does not split a word.
 */
export function normalizeWords(cell: Cell | undefined): string {
  if (typeof cell !== 'string' || /^[\d\s.,-]*$/.test(cell)) return '';
  return normalizeSearchText(getCellText(cell))
    .replaceAll('\uFFFD', '')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();
}

export function matchesWords(cell: Cell | undefined, patternName: keyof typeof WORD_PATTERNS): boolean {
  const words = normalizeWords(cell);
  return words !== '' && WORD_PATTERNS[patternName].test(words);
}
