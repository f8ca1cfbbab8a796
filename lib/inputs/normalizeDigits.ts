/** The zero of each script: Arabic, Persian, Devanagari, Bengali, the other Indic scripts, and Thai. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50];
/** The Arabic decimal separator, thousands separator and per cent sign. */
const ARABIC_SIGNS: Record<string, string> = { '٫': '.', '٬': ' ', '٪': '%' };

function normalizeCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? (ARABIC_SIGNS[character] ?? character) : String(codePoint - zero);
}

/** Returns `text` with ASCII digits and separators, and without the direction marks of right-to-left text. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u061C\u200E\u200F]/g, '').replace(/[\u0660-\u0E59]/g, normalizeCharacter);
}
