/** Page dimensions in points, shared by the paginator and the style sheet. */
export const A4_PAGE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 40;
export const CONTENT_WIDTH_PT = A4_PAGE_PT.width - 2 * PAGE_MARGIN_PT;
export const CONTENT_TOP_PT = 62;
export const CONTENT_HEIGHT_PT = 715;

export const FONT_SIZE_PT = 9;
export const LINE_HEIGHT_PT = 13;
export const CELL_PADDING_PT = 3;
export const HEADING_HEIGHT_PT = 34;
export const TITLE_FONT_SIZE_PT = 20;
export const TITLE_LINE_HEIGHT_PT = 26;
export const FIGURE_FONT_SIZE_PT = 15;
export const FIGURE_LINE_HEIGHT_PT = 20;
export const FIGURES_PER_ROW = 4;
