import { estimateTextWidth } from '@/lib/charts/drawing';
import { FONT_SIZE_PT } from './pageLayout';

const SPACE_WIDTH_EM = 0.3;

/** Splits `word` into pieces that each fit `widthPt`. */
function splitWord(word: string, widthPt: number, fontSizePt: number): string[] {
  if (estimateTextWidth(word.trimEnd(), fontSizePt) <= widthPt) return [word];
  const pieces = [''];
  for (const character of word) {
    if (estimateTextWidth(pieces[pieces.length - 1] + character, fontSizePt) > widthPt) pieces.push('');
    pieces[pieces.length - 1] += character;
  }
  return pieces;
}

/**
 * Returns an upper estimate of the lines that `text` takes at `widthPt`. The print engine cannot be
 * measured before printing, so pagination relies on it. Joined together, the lines equal `text`.
 */
export function wrapText(text: string, widthPt: number, fontSizePt = FONT_SIZE_PT): string[] {
  const words = (text.match(/\n|[^ \n]+ *| +/g) ?? []).flatMap((word) =>
    splitWord(word, widthPt, fontSizePt),
  );
  const lines = [''];
  let lineWidthPt = 0;
  for (const word of words) {
    const wordWidthPt = estimateTextWidth(word.trimEnd(), fontSizePt);
    const isAfterLineBreak = lines[lines.length - 1].endsWith('\n');
    if (isAfterLineBreak || (wordWidthPt > 0 && lineWidthPt + wordWidthPt > widthPt)) {
      lines.push('');
      lineWidthPt = 0;
    }
    lines[lines.length - 1] += word;
    lineWidthPt += wordWidthPt + SPACE_WIDTH_EM * fontSizePt;
  }
  return lines;
}
