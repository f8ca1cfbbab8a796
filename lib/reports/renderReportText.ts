import type { Advice, Figure, TableData } from '@/lib/display/figures';
import { appendUnit, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { GUIDANCE_NOTE, type Report, type ReportSection } from './report';

/** Plain text has no color, so amber and red are spelled out. */
export function renderAdvice({ tone, text }: Advice): string {
  return tone === 'amber' || tone === 'red' ? `[${tone.toUpperCase()}] ${text}` : text;
}

function renderFigure({ label, value, unit = '', note, status }: Figure): string {
  const details = [note, status && renderAdvice({ tone: status.tone, text: status.label })].filter(Boolean);
  return [`${label}: ${appendUnit(value, unit)}`, ...details].join(' · ');
}

function renderRows({ columns, rows }: TableData): string[] {
  return rows.map((cells) =>
    cells
      .map((cell) => (typeof cell === 'string' ? cell : cell.label))
      .flatMap((text, index) =>
        text === '' || text === MISSING_VALUE_TEXT ? [] : `${columns[index].label}: ${text}`,
      )
      .join(' · '),
  );
}

function renderLines(section: ReportSection): readonly string[] {
  switch (section.kind) {
    case 'figures':
      return section.figures.map(renderFigure);
    case 'table':
      return renderRows(section);
    case 'checklist':
      return section.items.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`);
    case 'advice':
      return section.items.map(renderAdvice);
    case 'text':
      return section.paragraphs;
    case 'chart':
      return [];
  }
}

/** Returns `report` as plain text for a message. Charts and empty sections are omitted. */
export function renderReportText({ title, subject, sections }: Report): string {
  const blocks = sections.flatMap((section) => {
    const lines = renderLines(section);
    return lines.length > 0 ? [section.title.toUpperCase(), ...lines].join('\n') : [];
  });
  return [`${title}\n${subject}`, ...blocks, GUIDANCE_NOTE].join('\n\n');
}
