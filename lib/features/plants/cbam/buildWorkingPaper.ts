import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Advice } from '@/lib/display/figures';
import { EVIDENCE_LABELS } from '@/lib/display/methodNote';
import { buildInputTables, describeEstimate } from '@/lib/features/plants/carbon/inputTables';
import {
  convertToSheetRows,
  createNumberCell,
  formatNumericTable,
  type NumericTable,
} from '@/lib/features/plants/carbon/numericTable';
import type { ResolvedCarbonCase } from '@/lib/features/plants/carbon/resolveCarbonCase';
import type { SpreadsheetSheet } from '@/lib/import/writeSpreadsheet';
import { buildMethodSection, GUIDANCE_NOTE, type Report } from '@/lib/reports/report';
import {
  buildComparisonTable,
  buildCostChart,
  buildYearTable,
  CBAM_METHOD_NOTES,
  PROVISIONAL_NOTE,
  WORKING_PAPER_NOTE,
} from './cbamTables';
import { CBAM_GOODS, type CbamEvaluation } from './evaluateCbam';
import { DIFFERENCE_DECIMALS, explainDifference } from './explainDifference';
import {
  buildElectricityTable,
  buildEmissionsTable,
  buildGasTable,
  buildInstallationTable,
  buildLegalTable,
  buildPrecursorsTable,
  buildStreamsTable,
  buildWorkbookTable,
  SEE_DECIMALS,
} from './workingPaperTables';

interface WorkingPaper extends Pick<Report, 'title' | 'subject'> {
  notices: Advice[];
  summaryTables: NumericTable[];
  balanceTables: NumericTable[];
  costTables: NumericTable[];
  inputTables: NumericTable[];
}

function buildDifferenceTable({ site }: ResolvedCarbonCase, evaluation: CbamEvaluation): NumericTable {
  const { footprintTco2PerT, steps, see } = explainDifference(site, evaluation);
  return {
    title: 'Why this differs from the footprint',
    columns: [
      { label: 'Step', weight: 2.4 },
      { label: 'Reason', weight: 5 },
      { label: 'tCO₂/t', isNumeric: true },
    ],
    rows: [
      { title: 'Footprint', reason: '', tco2PerT: footprintTco2PerT },
      ...steps,
      { title: 'CBAM embedded', reason: '', tco2PerT: see },
    ].map(({ title, reason, tco2PerT }) => [title, reason, createNumberCell(tco2PerT, DIFFERENCE_DECIMALS)]),
    hasTotalRow: true,
  };
}

function buildWorkingPaper(resolved: ResolvedCarbonCase, evaluation: CbamEvaluation): WorkingPaper {
  const { carbonCase } = resolved;
  const { good } = evaluation;
  const estimate = describeEstimate(resolved, good.key);
  return {
    title: estimate ? 'CBAM working paper (estimate)' : 'CBAM working paper',
    subject: `${carbonCase.name} · ${CBAM_GOODS[good.key].label} · ${carbonCase.year}`,
    notices: [
      ...(estimate ? [estimate] : []),
      ...evaluation.advice,
      { tone: 'info', text: WORKING_PAPER_NOTE },
    ],
    summaryTables: [
      buildInstallationTable(carbonCase, good),
      buildEmissionsTable(good),
      buildComparisonTable(evaluation, SEE_DECIMALS),
    ],
    balanceTables: [
      buildStreamsTable(good),
      buildGasTable(resolved, good),
      buildElectricityTable(good),
      buildPrecursorsTable(carbonCase, good),
      buildWorkbookTable(good),
    ],
    costTables: [buildDifferenceTable(resolved, evaluation), buildYearTable(evaluation)],
    inputTables: [...buildInputTables(resolved, good.key), buildLegalTable(resolved, good)],
  };
}

export function buildWorkingPaperReport(resolved: ResolvedCarbonCase, evaluation: CbamEvaluation): Report {
  const { title, subject, notices, summaryTables, balanceTables, costTables, inputTables } =
    buildWorkingPaper(resolved, evaluation);
  return {
    title,
    subject,
    sections: [
      { kind: 'advice', title: 'Status', items: notices },
      ...[...summaryTables, ...balanceTables, ...costTables].map(formatNumericTable),
      { kind: 'text', title: 'Later years', paragraphs: [PROVISIONAL_NOTE] },
      {
        kind: 'chart',
        title: 'Cost to 2034',
        buildDrawing: (width) => buildLineChart(buildCostChart(evaluation), width),
      },
      ...inputTables.map(formatNumericTable),
      buildMethodSection(CBAM_METHOD_NOTES),
    ],
  };
}

export function buildWorkingPaperSpreadsheet(
  resolved: ResolvedCarbonCase,
  evaluation: CbamEvaluation,
): { title: string; sheets: SpreadsheetSheet[] } {
  const paper = buildWorkingPaper(resolved, evaluation);
  const headingRows = [
    paper.title,
    paper.subject,
    ...paper.notices.map(({ text }) => text),
    GUIDANCE_NOTE,
  ].map((text) => [text]);
  return {
    title: `CBAM ${paper.subject}`,
    sheets: [
      { name: 'Summary', rows: [...headingRows, [], ...convertToSheetRows(paper.summaryTables)] },
      { name: 'Balance', rows: convertToSheetRows(paper.balanceTables) },
      { name: 'Cost', rows: [...convertToSheetRows(paper.costTables), [PROVISIONAL_NOTE]] },
      { name: 'Inputs', rows: convertToSheetRows(paper.inputTables) },
      {
        name: 'Method',
        rows: CBAM_METHOD_NOTES.map(({ title, evidence, text }) => [title, EVIDENCE_LABELS[evidence], text]),
      },
    ],
  };
}
