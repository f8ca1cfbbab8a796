import { read } from '@e965/xlsx';
import { FOUR_PLANT_ROUTE, resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import {
  buildWorkingPaperReport,
  buildWorkingPaperSpreadsheet,
} from '@/lib/features/plants/cbam/buildWorkingPaper';
import { evaluateCbam } from '@/lib/features/plants/cbam/evaluateCbam';
import { writeSpreadsheet } from '@/lib/import/writeSpreadsheet';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';

function buildPaper(buildOutput, fields) {
  const resolved = resolveTestCase(fields);
  return buildOutput(resolved, evaluateCbam(resolved, 'pigIron').value);
}

it('marks a paper that rests on typical values as an estimate', () => {
  expect(buildPaper(buildWorkingPaperReport, {}).title).toBe('CBAM working paper (estimate)');
});

it('ignores typical values outside the CBAM boundary', () => {
  const fields = { ...FOUR_PLANT_ROUTE, factors: { ...FOUR_PLANT_ROUTE.factors, tarCarbonPct: null } };

  expect(buildPaper(buildWorkingPaperReport, fields).title).toBe('CBAM working paper');
});

it('marks the spreadsheet as an estimate for one typical factor', () => {
  const fields = { ...FOUR_PLANT_ROUTE, factors: { ...FOUR_PLANT_ROUTE.factors, gridTco2PerMwh: null } };

  expect(buildPaper(buildWorkingPaperSpreadsheet, fields).sheets[0].rows).toContainEqual([
    expect.stringMatching(/^Estimate: .* 1 typical value /),
  ]);
});

it.each([
  ['M34', 1_394_884.8],
  ['M41', 380],
  ['N41', 3135],
  ['M45', 100_000],
])('returns the number for workbook cell %s', (address, expected) => {
  const rows = buildPaper(buildWorkingPaperSpreadsheet, FOUR_PLANT_ROUTE).sheets.flatMap(
    (sheet) => sheet.rows,
  );

  expect(rows.find((row) => row[0] === address)[2]).toBe(expected);
});

it.each(['=1+1', '+SUM(A1)', '-2+3', '@A1'])(
  'stores the operator %s as text and not as a formula',
  async (operator) => {
    const { sheets } = buildPaper(buildWorkingPaperSpreadsheet, { cbam: { country: 'India', operator } });

    const cell = Object.values(read(await writeSpreadsheet(sheets)).Sheets.Summary).find(
      ({ v }) => v === operator,
    );

    expect(cell.t).toBe('s');
    expect(cell.f).toBeUndefined();
  },
);

it('escapes the installation name in the PDF', () => {
  const report = buildPaper(buildWorkingPaperReport, {
    cbam: { country: 'India', installation: '<b>Works</b>' },
  });

  expect(renderReportHtml(report, new Date())).toContain('&lt;b&gt;Works&lt;/b&gt;');
});

it('marks the default certificate price as second-hand', () => {
  const { rows } = buildPaper(buildWorkingPaperSpreadsheet, {}).sheets.find(({ name }) => name === 'Inputs');

  expect(rows).toContainEqual(['Certificate price', 82.32, '€', 'Q3 2026, second-hand']);
});

it('returns the evidence level of each method in the spreadsheet', () => {
  const { rows } = buildPaper(buildWorkingPaperSpreadsheet, {}).sheets.find(({ name }) => name === 'Method');

  expect(rows.map((row) => row[1])).toEqual(['Published', 'Published', 'Published, second-hand', 'Derived']);
});
