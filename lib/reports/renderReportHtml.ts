import escapeHtml from 'escape-html';
import { sumBy } from '@/lib/core/arithmetic';
import { formatDateTime } from '@/lib/display/formatDate';
import {
  CONTENT_HEIGHT_PT,
  CONTENT_WIDTH_PT,
  HEADING_HEIGHT_PT,
  LINE_HEIGHT_PT,
  TITLE_FONT_SIZE_PT,
  TITLE_LINE_HEIGHT_PT,
} from './pageLayout';
import { renderSection, type Block } from './renderSection';
import { GUIDANCE_NOTE, type Report } from './report';
import { REPORT_STYLES } from './reportStyles';
import { wrapText } from './wrapText';

/** A page break leaves at least this many blocks at the start and at the end of a section. */
const MIN_BLOCKS_AT_BREAK = 2;

function renderTitle({ title, subject }: Report): Block {
  return {
    html: `<h1>${escapeHtml(title)}</h1><div class="subject">${escapeHtml(subject)}</div>`,
    heightPt:
      wrapText(title, CONTENT_WIDTH_PT, TITLE_FONT_SIZE_PT).length * TITLE_LINE_HEIGHT_PT +
      wrapText(subject, CONTENT_WIDTH_PT).length * LINE_HEIGHT_PT,
  };
}

/** Joins a section's heading and table header to `block`, so that they never end a page. */
function prependHeading(title: string, header: Block | undefined, block: Block): Block {
  return {
    html: `<h2>${escapeHtml(title)}</h2>${header?.html ?? ''}${block.html}`,
    heightPt: HEADING_HEIGHT_PT + (header?.heightPt ?? 0) + block.heightPt,
  };
}

/** Returns the height of the blocks that must share a page with `blocks[index]`. */
function calculateKeepWithNextHeight(blocks: Block[], index: number): number {
  if (index !== 0 && index !== blocks.length - MIN_BLOCKS_AT_BREAK) return 0;
  return sumBy(blocks.slice(index + 1, index + MIN_BLOCKS_AT_BREAK), (block) => block.heightPt);
}

function paginateReport(report: Report): Block[][] {
  const pages = [[renderTitle(report)]];
  for (const section of report.sections) {
    const { header, blocks } = renderSection(section);
    for (const [index, content] of blocks.entries()) {
      const block = index === 0 ? prependHeading(section.title, header, content) : content;
      const page = pages[pages.length - 1];
      const freeHeightPt = CONTENT_HEIGHT_PT - sumBy(page, ({ heightPt }) => heightPt);
      if (block.heightPt + calculateKeepWithNextHeight(blocks, index) <= freeHeightPt) page.push(block);
      else
        pages.push([index === 0 ? block : prependHeading(`${section.title} (continued)`, header, content)]);
    }
  }
  return pages;
}

/** Returns `report` as A4 pages. Each has its own footer, because iOS does not repeat a fixed one. */
export function renderReportHtml(report: Report, createdAt: Date): string {
  const pages = paginateReport(report);
  const pagesHtml = pages.map(
    (blocks, index) => `<section class="page">
      <header><b>Ironstave</b><span>${formatDateTime(createdAt)}</span></header>
      <div class="content">${blocks.map((block) => block.html).join('\n')}</div>
      <footer><span>${GUIDANCE_NOTE}</span><span>Page ${index + 1} of ${pages.length}</span></footer>
    </section>`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(report.title)}</title>
    <style>${REPORT_STYLES}</style></head><body>${pagesHtml.join('')}</body></html>`;
}
