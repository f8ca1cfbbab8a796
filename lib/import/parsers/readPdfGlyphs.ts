import { AnnotationMode, OPS, Util, type PDFPageProxy } from 'unpdf/pdfjs';

/** A character in points on the upright page, with `y` at its baseline and increasing downwards. */
export interface PdfGlyph {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

type Matrix = number[];
/** A glyph, or a backward adjustment in thousandths of the font size. */
type TextItem = { unicode: string; width: number; isSpace: boolean } | number;

/** The part of the PDF graphics state that positions text. */
interface TextState {
  transform: Matrix;
  lineMatrix: Matrix;
  /** The distance from the start of the line, in text space. */
  advance: number;
  fontSize: number;
  /** Text space per unit of glyph width. */
  glyphScale: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
  isVisible: boolean;
}

const IDENTITY = [1, 0, 0, 1, 0, 0];
const DEFAULT_GLYPH_SCALE = 0.001;
/** The mode of the text that OCR lays over a scan. Its digits are guesses, so it is not read. */
const INVISIBLE_RENDERING_MODE = 3;
const MAX_SKEW_QUARTER_TURNS = 0.02;

function moveLine(state: TextState, x: number, y: number): void {
  state.lineMatrix = Util.transform(state.lineMatrix, [1, 0, 0, 1, x, y]);
  state.advance = 0;
}

function setFont(state: TextState, page: PDFPageProxy, [fontId, fontSize]: [string, number]): void {
  const font = page.commonObjs.has(fontId) ? page.commonObjs.get(fontId) : null;
  state.fontSize = fontSize;
  state.glyphScale = font?.fontMatrix?.[0] ?? DEFAULT_GLYPH_SCALE;
}

/** Advances over `items` and adds their glyphs to the list for their direction. Slanted text is skipped. */
function showText(state: TextState, items: TextItem[], glyphsByDirection: PdfGlyph[][]): void {
  const pageMatrix = Util.transform(state.transform, state.lineMatrix);
  const angle = Math.atan2(pageMatrix[1], pageMatrix[0]);
  const quarterTurns = angle / (Math.PI / 2);
  const isReadable =
    state.isVisible && Math.abs(quarterTurns - Math.round(quarterTurns)) < MAX_SKEW_QUARTER_TURNS;
  const glyphs = isReadable ? glyphsByDirection[(Math.round(quarterTurns) + 4) % 4] : [];
  const rotation = [Math.cos(angle), -Math.sin(angle), Math.sin(angle), Math.cos(angle), 0, 0];
  const [scaleX, , , scaleY, originX, originY] = Util.transform(rotation, pageMatrix);
  const { fontSize, horizontalScale } = state;
  const y = originY + state.rise * scaleY;
  const size = Math.abs(fontSize * scaleY);

  for (const item of items) {
    if (typeof item === 'number') {
      state.advance -= (item / 1000) * fontSize * horizontalScale;
      continue;
    }
    const width = item.width * state.glyphScale * fontSize * horizontalScale;
    const left = originX + state.advance * scaleX;
    glyphs.push({ text: item.unicode, left, right: left + width * scaleX, y, size });
    state.advance +=
      width + (state.characterSpacing + (item.isSpace ? state.wordSpacing : 0)) * horizontalScale;
  }
}

/**
 * Returns the visible glyphs of `page` that run in its main direction. `getTextContent` is not used,
 * because it joins the text of narrow neighboring cells.
 */
export async function readPdfGlyphs(page: PDFPageProxy): Promise<PdfGlyph[]> {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const glyphsByDirection: PdfGlyph[][] = [[], [], [], []];
  const savedStates: TextState[] = [];
  let state: TextState = {
    transform: page.getViewport({ scale: 1 }).transform,
    lineMatrix: IDENTITY,
    advance: 0,
    fontSize: 0,
    glyphScale: DEFAULT_GLYPH_SCALE,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
    isVisible: true,
  };

  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedStates.push({ ...state });
        break;
      case OPS.paintFormXObjectBegin:
        savedStates.push({ ...state });
        state.transform = Util.transform(state.transform, operands[0] ?? IDENTITY);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = savedStates.pop() ?? state;
        break;
      case OPS.transform:
        state.transform = Util.transform(state.transform, operands);
        break;
      case OPS.beginText:
      case OPS.setTextMatrix:
        state.lineMatrix = operands?.[0] ?? IDENTITY;
        state.advance = 0;
        break;
      case OPS.setLeadingMoveText:
        state.leading = -operands[1];
        moveLine(state, operands[0], operands[1]);
        break;
      case OPS.moveText:
        moveLine(state, operands[0], operands[1]);
        break;
      case OPS.nextLine:
        moveLine(state, 0, -state.leading);
        break;
      case OPS.setFont:
        setFont(state, page, operands);
        break;
      case OPS.setLeading:
        state.leading = operands[0];
        break;
      case OPS.setCharSpacing:
        state.characterSpacing = operands[0];
        break;
      case OPS.setWordSpacing:
        state.wordSpacing = operands[0];
        break;
      case OPS.setHScale:
        state.horizontalScale = operands[0] / 100;
        break;
      case OPS.setTextRise:
        state.rise = operands[0];
        break;
      case OPS.setTextRenderingMode:
        state.isVisible = operands[0] !== INVISIBLE_RENDERING_MODE;
        break;
      case OPS.showText:
        showText(state, operands[0], glyphsByDirection);
        break;
    }
  });
  return glyphsByDirection.reduce((longest, glyphs) => (glyphs.length > longest.length ? glyphs : longest));
}
