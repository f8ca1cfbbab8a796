import escapeHtml from 'escape-html';
import type { Drawing } from '@/lib/charts/drawing';
import { renderDrawingSvg } from '@/lib/charts/renderDrawingSvg';
import { sumBy } from '@/lib/core/arithmetic';
import type { Figure, StatusLabel, TableColumn, TableData } from '@/lib/display/figures';
import { LIGHT_COLORS } from '@/lib/display/tokens';
import {
  CELL_PADDING_PT,
  CONTENT_HEIGHT_PT,
  CONTENT_WIDTH_PT,
  FIGURE_FONT_SIZE_PT,
  FIGURE_LINE_HEIGHT_PT,
  FIGURES_PER_ROW,
  HEADING_HEIGHT_PT,
  LINE_HEIGHT_PT,
} from './pageLayout';
import type { ReportSection } from './report';
import { wrapText } from './wrapText';

/** Markup that is never split across pages. */
export interface Block {
  html: string;
  heightPt: number;
}

export interface RenderedSection {
  /** Repeated at the top of each page that the section continues on. */
  header?: Block;
  blocks: Block[];
}

/** Longer text is divided into several blocks, so that every block fits on a page. */
const MAX_BLOCK_LINES = 20;
const PARAGRAPH_INDENT_PT = 18;
/** Drawings are laid out wider than the page and scaled down, so that their text matches the body size. */
const DRAWING_SCALE = 0.75;

function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function calculateTextHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT_PT + 2 * CELL_PADDING_PT + 1;
}

function renderStatus({ tone, label }: StatusLabel): string {
  return `<span class="status ${tone}">${escapeHtml(label)}</span>`;
}

function renderParagraph(text: string, className: string): Block[] {
  const lines = wrapText(text, CONTENT_WIDTH_PT - PARAGRAPH_INDENT_PT);
  return splitIntoChunks(lines, MAX_BLOCK_LINES).map((chunk) => ({
    html: `<p class="${className}">${escapeHtml(chunk.join(''))}</p>`,
    heightPt: calculateTextHeight(chunk.length),
  }));
}

function renderFigure({ label, value, unit = '', note, status }: Figure): Block {
  const widthPt = CONTENT_WIDTH_PT / FIGURES_PER_ROW - 2 * CELL_PADDING_PT;
  const captionLineCount = sumBy([label, note, status?.label], (text) =>
    text ? wrapText(text, widthPt).length : 0,
  );
  const valueLineCount = wrapText(`${value} ${unit}`, widthPt, FIGURE_FONT_SIZE_PT).length;
  return {
    html: `<div class="figure"><div>${escapeHtml(label)}</div>
      <div class="value"><b>${escapeHtml(value)}</b> ${escapeHtml(unit)}</div>
      <div>${escapeHtml(note ?? '')}</div>${status ? renderStatus(status) : ''}</div>`,
    heightPt: calculateTextHeight(captionLineCount + 0.5) + valueLineCount * FIGURE_LINE_HEIGHT_PT,
  };
}

function renderRow(cells: Block[], className: string): Block {
  return {
    html: `<div class="row ${className}">${cells.map((cell) => cell.html).join('')}</div>`,
    heightPt: Math.max(...cells.map((cell) => cell.heightPt)),
  };
}

function renderTableRow(
  cells: TableData['rows'][number],
  columns: readonly TableColumn[],
  className: string,
): Block[] {
  const totalWeight = sumBy(columns, (column) => column.weight ?? 1);
  const layouts = columns.map((column, index) => {
    const cell = cells[index] ?? '';
    const widthPt = (CONTENT_WIDTH_PT * (column.weight ?? 1)) / totalWeight;
    const lines = wrapText(typeof cell === 'string' ? cell : cell.label, widthPt - 4 * CELL_PADDING_PT);
    return { column, cell, widthPt, chunks: splitIntoChunks(lines, MAX_BLOCK_LINES) };
  });
  const chunkCount = Math.max(...layouts.map((layout) => layout.chunks.length));
  return Array.from({ length: chunkCount }, (_, chunkIndex) => {
    const cellBlocks = layouts.map(({ column, cell, widthPt, chunks }) => {
      const lines = chunks[chunkIndex] ?? [];
      const content =
        typeof cell === 'string'
          ? escapeHtml(lines.join(''))
          : renderStatus({ ...cell, label: lines.join('') });
      return {
        html: `<div class="cell${column.isNumeric ? ' numeric' : ''}" style="width:${widthPt}pt">${content}</div>`,
        heightPt: calculateTextHeight(lines.length),
      };
    });
    return renderRow(cellBlocks, className);
  });
}

function renderTable({ columns, rows, hasTotalRow }: TableData): RenderedSection {
  const [header] = renderTableRow(
    columns.map((column) => column.label),
    columns,
    'head',
  );
  const totalRowIndex = hasTotalRow ? rows.length - 1 : -1;
  return {
    header,
    blocks: rows.flatMap((row, index) =>
      renderTableRow(row, columns, index === totalRowIndex ? 'body total' : 'body'),
    ),
  };
}

function renderChart(drawing: Drawing): Block {
  const heightPt = Math.min(drawing.height * DRAWING_SCALE, CONTENT_HEIGHT_PT - HEADING_HEIGHT_PT);
  return {
    html: `<div style="height:${heightPt}pt">${renderDrawingSvg(drawing, LIGHT_COLORS)}</div>`,
    heightPt,
  };
}

/** Returns the escaped markup of `section` as blocks with their estimated heights. */
export function renderSection(section: ReportSection): RenderedSection {
  switch (section.kind) {
    case 'figures':
      return {
        blocks: splitIntoChunks(section.figures.map(renderFigure), FIGURES_PER_ROW).map((cells) =>
          renderRow(cells, ''),
        ),
      };
    case 'table':
      return renderTable(section);
    case 'chart':
      return { blocks: [renderChart(section.buildDrawing(CONTENT_WIDTH_PT / DRAWING_SCALE))] };
    case 'checklist':
      return {
        blocks: section.items.flatMap((item) =>
          renderParagraph(item.text, item.done ? 'check done' : 'check'),
        ),
      };
    case 'advice':
      return { blocks: section.items.flatMap((item) => renderParagraph(item.text, `advice ${item.tone}`)) };
    case 'text':
      return { blocks: section.paragraphs.flatMap((paragraph) => renderParagraph(paragraph, 'text')) };
  }
}
