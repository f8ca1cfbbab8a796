import { buildBarChart } from '@/lib/charts/buildBarChart';
import { sumBy } from '@/lib/core/arithmetic';
import type { Overridable } from '@/lib/core/overridable';
import { convertProse } from '@/lib/display/convertProse';
import { formatMoneyUnit } from '@/lib/display/currencies';
import type { Advice } from '@/lib/display/figures';
import { formatEnteredNumber, formatHeading, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { convertEnteredValue, getUnitLabel } from '@/lib/display/units';
import { INTERMEDIATES } from '@/lib/engine/projects/studies/projectInputs';
import {
  buildPriceSection,
  describePriceBasis,
  getMoneyDecimals,
} from '@/lib/features/projects/pricing/pricing';
import { buildScheduleSections } from '@/lib/features/projects/schedule/buildScheduleSections';
import { CRITICAL_PATH_NOTE } from '@/lib/features/projects/schedule/scheduleMethod';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import { listFlowKeys } from './bindProjectInputs';
import { buildMaterialFlowDiagram } from './buildMaterialFlowDiagram';
import { PROJECT_SCHEDULE_OPTIONS } from './buildProjectTemplate';
import { buildSitePlan, formatDimensions } from './buildSitePlan';
import { BURDEN_MIX_INPUTS, CAPACITY_INPUT, FLOW_INPUTS, RATE_INPUTS } from './capacityInputs';
import { describeFacility, describeFacilitySize, listFacilityAdvice } from './describeFacility';
import { DESIGN_INPUTS } from './designInputs';
import { getProjectDefaults, type Study } from './evaluateProject';
import { FACILITY_LABELS } from './facilityLabels';
import { PROJECT_METHOD_NOTES } from './projectMethods';
import { buildStudyFigures, listLandUseFigures } from './studyFigures';
import { BUDGET_INPUTS, SITE_INPUTS } from './studyInputs';
import { buildManpowerTable, listBudgetBars, listShiftBars } from './studyTables';

function getOverrideMark(...values: Overridable[]): string {
  return values.some(({ value, calculatedValue }) => value !== calculatedValue) ? '*' : '';
}

/** Names each overridden total, which the summary would otherwise present as an estimate. */
function listTotalOverrideAdvice({ plan, pricing }: Study): Advice[] {
  const totals = [
    { label: 'budget', total: plan.budget.total, unit: formatMoneyUnit(pricing.currency) },
    { label: 'site area', total: plan.landHa, unit: 'ha' },
    { label: 'manpower', total: plan.manpower.total, unit: 'people' },
  ] as const;
  return totals
    .filter(({ total }) => total.value !== total.calculatedValue)
    .map(({ label, total, unit }) => ({
      tone: 'neutral',
      text: `The ${label} was entered. The study calculates ${formatQuantity(total.calculatedValue, 0, unit)}.`,
    }));
}

function listAdvice(study: Study): Advice[] {
  const { plan, pricing, layout, schedule } = study;
  const errors = [layout, schedule].flatMap((outcome) => (outcome.isOk ? [] : [outcome.error]));
  return [
    {
      tone: 'info',
      text: `A first estimate, scaled from reference plants: ${describePriceBasis(pricing)}. Interest, taxes and working capital are not included.`,
    },
    ...listTotalOverrideAdvice(study),
    ...errors.map((text): Advice => ({ tone: 'red', text })),
    ...plan.facilities.flatMap(listFacilityAdvice),
  ];
}

function buildFlowSection(study: Study): ReportSection {
  const { annualKt, sourcing } = study.plan.flow;
  const madeKeys: string[] = ['slag', ...INTERMEDIATES.filter((key) => sourcing[key] === 'make')];
  return {
    kind: 'table',
    title: 'Annual quantities, dry (* entered)',
    columns: [
      { label: 'Material' },
      { label: 'Source' },
      { label: getUnitLabel('kt/y'), isNumeric: true },
      { label: `${getUnitLabel('kg/t')} of hot metal`, isNumeric: true },
    ],
    rows: listFlowKeys(study).map((key) => [
      FLOW_INPUTS[key].label,
      madeKeys.includes(key) ? 'Made on site' : 'Bought',
      getOverrideMark(annualKt[key]) + formatValue(annualKt[key].value, 0, 'kt/y'),
      formatValue(annualKt[key].value / study.inputs.capacityMtpa, 0, 'kg/t'),
    ]),
  };
}

function buildFacilitySections(study: Study): ReportSection[] {
  const { facilities, budget } = study.plan;
  const quantities = [
    { key: 'powerMw', label: 'Power', unit: 'MW', decimals: 1 },
    { key: 'waterM3h', label: 'Water', unit: 'm³/h', decimals: 0 },
    { key: 'areaHa', label: 'Plot', unit: 'ha', decimals: 1 },
    { key: 'headcount', label: 'People', unit: '', decimals: 0 },
    {
      key: 'cost',
      unit: '',
      label: formatMoneyUnit(study.pricing.currency),
      decimals: getMoneyDecimals(budget.total.calculatedValue),
    },
  ] as const;
  return [
    {
      kind: 'table',
      title: 'Facilities (* entered)',
      columns: [
        { label: 'Facility' },
        { label: 'Count and size', weight: 1.5 },
        { label: 'Duty', weight: 2.3 },
      ],
      rows: facilities.map((facility) => [
        FACILITY_LABELS[facility.type].name,
        getOverrideMark(facility.count, facility.size) + describeFacilitySize(facility),
        describeFacility(study, facility),
      ]),
    },
    {
      kind: 'table',
      title: 'Needs of each facility (* entered)',
      columns: [
        { label: 'Facility', weight: 1.5 },
        ...quantities.map(({ label, unit }) => ({ label: formatHeading(label, unit), isNumeric: true })),
      ],
      rows: [
        ...facilities.map((facility) => [
          FACILITY_LABELS[facility.type].name,
          ...quantities.map(
            ({ key, decimals, unit }) =>
              getOverrideMark(facility[key]) + formatValue(facility[key].value, decimals, unit),
          ),
        ]),
        [
          'All facilities',
          ...quantities.map(({ key, decimals, unit }) =>
            formatValue(
              sumBy(facilities, (facility) => facility[key].value),
              decimals,
              unit,
            ),
          ),
        ],
      ],
      hasTotalRow: true,
    },
  ];
}

function buildLandSections({ plan: { layout, landHa } }: Study): ReportSection[] {
  if (!layout.isOk) return [];
  return [
    {
      kind: 'chart',
      title: `Site layout, ${formatDimensions(layout.value.widthM, layout.value.depthM)}`,
      buildDrawing: (width) => buildSitePlan(layout.value, width),
    },
    { kind: 'figures', title: 'Land use', figures: listLandUseFigures(layout.value, landHa.value) },
  ];
}

export function buildProjectReport(study: Study): Report {
  const { project, inputs, pricing, schedule } = study;
  const figures = buildStudyFigures(study);
  const defaults = getProjectDefaults(project.inputs);
  const capacity = {
    label: 'Hot metal',
    value: formatEnteredNumber(convertEnteredValue(inputs.capacityMtpa, CAPACITY_INPUT.decimals, 'Mt/y')),
    unit: getUnitLabel('Mt/y'),
  };
  const budgetTotal = `${figures.budget.value} ${figures.budget.unit} in all`;
  return {
    title: 'Iron complex feasibility study',
    subject: project.name,
    sections: [
      {
        kind: 'figures',
        title: 'Summary',
        figures: [
          capacity,
          figures.budget,
          figures.duration,
          figures.finish,
          figures.furnaces,
          figures.land,
          figures.people,
          figures.productivity,
        ],
      },
      { kind: 'advice', title: 'Basis', items: listAdvice(study) },
      {
        kind: 'chart',
        title: convertProse('Material flow, thousand dry tonnes a year'),
        buildDrawing: (width) => buildMaterialFlowDiagram(study, width),
      },
      {
        kind: 'figures',
        title: 'Power and water, annual means',
        figures: [figures.powerDemand, figures.generation, figures.grid, figures.water],
      },
      buildFlowSection(study),
      ...buildFacilitySections(study),
      ...buildLandSections(study),
      {
        kind: 'chart',
        title: `Budget by unit, ${budgetTotal}`,
        buildDrawing: (width) => buildBarChart(listBudgetBars(study, 'unit'), width),
      },
      {
        kind: 'chart',
        title: `Budget by cost head, ${budgetTotal}`,
        buildDrawing: (width) => buildBarChart(listBudgetBars(study, 'head'), width),
      },
      { kind: 'table', title: 'Manpower by unit, with four crews', ...buildManpowerTable(study) },
      {
        kind: 'chart',
        title: 'Manpower by shift',
        buildDrawing: (width) => buildBarChart(listShiftBars(study), width),
      },
      ...(schedule.isOk ? buildScheduleSections(schedule.value, PROJECT_SCHEDULE_OPTIONS) : []),
      buildInputsSection('Burden and design basis', [
        ...listInputEntries(
          { ...BURDEN_MIX_INPUTS, ...DESIGN_INPUTS, ...SITE_INPUTS },
          project.inputs,
          defaults,
        ),
        ...listInputEntries(RATE_INPUTS, project.overrides, study.calculatedRates),
      ]),
      buildInputsSection('Budget allowances', listInputEntries(BUDGET_INPUTS, project.inputs, defaults)),
      buildPriceSection(pricing),
      buildMethodSection([...Object.values(PROJECT_METHOD_NOTES), CRITICAL_PATH_NOTE]),
    ],
  };
}
