import { buildRecord } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import { formatNumber, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { getUnitLabel } from '@/lib/display/units';
import { ANALYSIS_KEYS, calculateDryMass } from '@/lib/engine/furnace/burden/materials';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import { listInputEntries } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import {
  DEPENDENT_BAND_KEYS,
  SLAG_BAND_KEYS,
  type FurnaceBurden,
} from '@/lib/storage/tables/furnace/burdens';
import type { MaterialInputKey } from '@/lib/storage/tables/furnace/materials';
import { BAND_INPUTS, listBandEntries, listEnteredEntries } from './bandInputs';
import { listBurdenAdvice } from './burdenAdvice';
import { getFuelLabel, listDetailFigures, listHeadlineFigures } from './burdenFigures';
import { listBurdenEntries } from './burdenInputs';
import { BURDEN_METHOD_NOTES, MINOR_METHOD_NOTES } from './burdenMethod';
import type { BurdenEvaluation } from './evaluateBurden';
import { MATERIAL_INPUTS } from './materialInputs';
import { getMinorBandDefaults, MINOR_BAND_INPUTS } from './minorBandInputs';
import {
  listAnalysisSections,
  listMinorBalanceSections,
  listMinorCheckSections,
} from './minorReportSections';
import { resolveMaterial } from './resolveMaterial';

function buildChargeSection({ furnace, materials }: FurnaceBurden, hmPerChargeT: number): ReportSection {
  const rows = materials
    .filter((material) => material.isCharged)
    .map((material) => {
      const resolved = resolveMaterial(material, furnace);
      const formatCell = (key: MaterialInputKey): string =>
        (material[key] === null ? '*' : '') +
        formatValue(resolved[key], MATERIAL_INPUTS[key].decimals, MATERIAL_INPUTS[key].unit);
      const dryRate = formatValue(calculateDryMass(resolved) / hmPerChargeT, 0, 'kg/t');
      return [
        material.name,
        formatCell('chargeKg'),
        dryRate,
        ...ANALYSIS_KEYS.map(formatCell),
        formatCell('moisture'),
      ];
    });
  return {
    kind: 'table',
    title: 'Charge and analyses in % (* typical, or from the ash)',
    columns: [
      { label: 'Material', weight: 1.9 },
      { label: `Wet ${getUnitLabel('kg')}`, isNumeric: true, weight: 1.25 },
      { label: `Dry ${getUnitLabel('kg/t')}`, isNumeric: true, weight: 1.25 },
      ...ANALYSIS_KEYS.map((key) => ({ label: MATERIAL_INPUTS[key].label, isNumeric: true })),
      { label: 'Moisture', isNumeric: true, weight: 1.3 },
    ],
    rows,
  };
}

function buildSlagSection({ result, slag, overriddenOxides }: BurdenEvaluation): ReportSection {
  const calculatedRow = ['Calculated', ...SLAG_OXIDES.map((oxide) => formatNumber(result.slagPct[oxide], 1))];
  const enteredRow = [
    'Entered (sets the status)',
    ...SLAG_OXIDES.map((oxide) =>
      overriddenOxides.includes(oxide) ? formatNumber(slag.compositionPct[oxide], 1) : MISSING_VALUE_TEXT,
    ),
  ];
  return {
    kind: 'table',
    title: 'Slag analysis',
    columns: [
      { label: 'Source', weight: 2 },
      ...SLAG_OXIDES.map((oxide) => ({ label: `${MATERIAL_INPUTS[oxide].label}, %`, isNumeric: true })),
    ],
    rows: overriddenOxides.length > 0 ? [calculatedRow, enteredRow] : [calculatedRow],
  };
}

export function buildBurdenReport(furnaceBurden: FurnaceBurden, evaluation: BurdenEvaluation): Report {
  const { furnace } = furnaceBurden;
  const slagFigures = Object.values(evaluation.checks)
    .filter((check) => check !== null)
    .map(describeRangeCheck);
  return {
    title: 'Burden and charge',
    subject: furnace.name,
    sections: [
      {
        kind: 'figures',
        title: convertProse('Per charge and per tonne of hot metal'),
        figures: [
          ...listHeadlineFigures(evaluation.result, getFuelLabel(evaluation.inputs)),
          ...listDetailFigures(evaluation),
        ],
      },
      { kind: 'figures', title: 'Slag checks', figures: slagFigures },
      ...listMinorCheckSections(evaluation),
      { kind: 'advice', title: 'Advice', items: listBurdenAdvice(evaluation) },
      buildChargeSection(furnaceBurden, evaluation.result.hmPerChargeT),
      ...listAnalysisSections(furnaceBurden),
      buildSlagSection(evaluation),
      ...listMinorBalanceSections(furnaceBurden, evaluation),
      buildInputsSection('Injection, dust and hot metal', listBurdenEntries(furnaceBurden, 'main')),
      buildInputsSection('Minor elements in coal and dust', listBurdenEntries(furnaceBurden, 'minor')),
      buildInputsSection('Slag bands', [
        ...listBandEntries(furnaceBurden, SLAG_BAND_KEYS),
        ...listEnteredEntries(
          buildRecord(DEPENDENT_BAND_KEYS, (key) => BAND_INPUTS[key]),
          furnaceBurden.burden.bands,
        ),
      ]),
      buildInputsSection(
        'Hot metal and load limits',
        listInputEntries(MINOR_BAND_INPUTS, furnaceBurden.burden.bands, getMinorBandDefaults(furnaceBurden)),
      ),
      buildMethodSection([...BURDEN_METHOD_NOTES, ...MINOR_METHOD_NOTES]),
    ],
  };
}
