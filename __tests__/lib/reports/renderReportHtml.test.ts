import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';
import { createFileName, GUIDANCE_NOTE } from '@/lib/reports/report';
import { wrapText } from '@/lib/reports/wrapText';

const CREATED_AT = new Date(2026, 9, 12, 13, 20);

function countOccurrences(html, text) {
  return html.split(text).length - 1;
}

describe('a table of 100 rows', () => {
  const rows = Array.from({ length: 100 }, (_, index) => [`Entry ${index}`]);
  const html = renderReportHtml(
    {
      title: 'Log',
      subject: 'BF 2',
      sections: [{ kind: 'table', title: 'Log', columns: [{ label: 'Observation' }], rows }],
    },
    CREATED_AT,
  );

  it('spans four pages', () => {
    expect(countOccurrences(html, 'class="page"')).toBe(4);
  });

  it('has the guidance note on each page', () => {
    expect(countOccurrences(html, GUIDANCE_NOTE)).toBe(4);
  });

  it('repeats the header on each page', () => {
    expect(countOccurrences(html, 'Observation')).toBe(4);
  });

  it('contains every row once', () => {
    expect(countOccurrences(html, 'Entry ')).toBe(100);
  });
});

it('escapes markup in every text of a report', () => {
  const text = '<img src=x>';
  const status = { tone: 'red', label: text };
  const sections = [
    { kind: 'figures', title: text, figures: [{ label: text, value: text, unit: text, note: text, status }] },
    { kind: 'table', title: text, columns: [{ label: text }], rows: [[text], [status]] },
    {
      kind: 'chart',
      title: text,
      buildDrawing: (width) => buildBarChart([{ label: text, value: 1, valueText: text }], width),
    },
    { kind: 'checklist', title: text, items: [{ text, done: true }] },
    { kind: 'advice', title: text, items: [{ tone: 'red', text }] },
    { kind: 'text', title: text, paragraphs: [text] },
  ];

  expect(renderReportHtml({ title: text, subject: text, sections }, CREATED_AT)).not.toContain('<img');
});

it('wraps text without losing a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', 'W', ' ', '\n', '焦'), size: 'large' }), (text) => {
      expect(wrapText(text, 40).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

it('removes path characters from a file name', () => {
  expect(createFileName('Burden ../BF 2', CREATED_AT, 'pdf')).toBe('Burden-BF-2-2026-10-12-1320.pdf');
});
