import { LIGHT_COLORS as colors, TONE_COLORS } from '@/lib/display/tokens';
import * as layout from './pageLayout';

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { foreground, background }]) =>
    `.${tone} { color: ${colors[foreground]}; background: ${colors[background]}; }`,
);

// A page is 2 pt shorter than the paper, because rounding in the print engine otherwise adds blank pages.
export const REPORT_STYLES = `
@page { size: ${layout.A4_PAGE_PT.width}pt ${layout.A4_PAGE_PT.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: ${layout.FONT_SIZE_PT}pt/${layout.LINE_HEIGHT_PT}pt 'Helvetica Neue', Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums; color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
.page {
  position: relative; width: ${layout.A4_PAGE_PT.width}pt; height: ${layout.A4_PAGE_PT.height - 2}pt;
  padding: ${layout.CONTENT_TOP_PT}pt ${layout.PAGE_MARGIN_PT}pt 0; background: ${colors.surface};
}
.page + .page { break-before: page; page-break-before: always; }
header, footer {
  position: absolute; left: ${layout.PAGE_MARGIN_PT}pt; right: ${layout.PAGE_MARGIN_PT}pt;
  display: flex; justify-content: space-between; font-size: 8pt; color: ${colors.textSecondary};
}
header { top: 30pt; padding-bottom: 5pt; border-bottom: 1.5pt solid ${colors.primary}; }
header b { font-size: 11pt; color: ${colors.primary}; }
footer { bottom: 26pt; padding-top: 5pt; border-top: 0.75pt solid ${colors.border}; }
h1 { font-size: ${layout.TITLE_FONT_SIZE_PT}pt; line-height: ${layout.TITLE_LINE_HEIGHT_PT}pt; }
h2 { height: ${layout.HEADING_HEIGHT_PT}pt; padding-top: 15pt; font-size: 11.5pt; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
p { padding: ${layout.CELL_PADDING_PT}pt 0; margin-bottom: 1pt; white-space: pre-wrap; }
.subject { color: ${colors.textSecondary}; }
.row { display: flex; }
.head { background: ${colors.surfaceMuted}; color: ${colors.textSecondary}; font-weight: 600; }
.body { border-bottom: 0.75pt solid ${colors.border}; }
.total { font-weight: 700; }
.cell { padding: ${layout.CELL_PADDING_PT}pt ${2 * layout.CELL_PADDING_PT}pt; white-space: pre-wrap; }
.numeric { text-align: right; }
.figure { width: ${100 / layout.FIGURES_PER_ROW}%; padding: ${layout.CELL_PADDING_PT}pt 6pt 7pt 0; color: ${colors.textSecondary}; }
.value b { font-size: ${layout.FIGURE_FONT_SIZE_PT}pt; line-height: ${layout.FIGURE_LINE_HEIGHT_PT}pt; color: ${colors.text}; }
.status { padding: 1pt 4pt; border-radius: 6pt; font-size: 8pt; font-weight: 600; }
.advice { padding-left: 8pt; padding-right: 8pt; border-radius: 3pt; }
.check { position: relative; padding-left: 18pt; }
.check::before {
  content: ''; position: absolute; left: 0; top: 4pt; width: 9pt; height: 9pt;
  border: 1pt solid ${colors.inputBorder}; border-radius: 2pt; line-height: 9pt; text-align: center;
}
.done::before { content: '✓'; color: ${colors.primary}; }
${TONE_RULES.join('\n')}
`;
