import { convertProse } from '@/lib/display/convertProse';
import { describeValue, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { SinterBalance } from '@/lib/engine/plants/cases/calculateSinterBalance';
import {
  buildMixFlow,
  buildMixTable,
  listChemistryFigures,
  listMissedTargets,
  listMixSummaryFigures,
  type ResolvedFeeds,
} from './feedMixResults';
import type { ResolvedMaterial } from './plantMaterials';
import {
  describeAnnualOutput,
  describeDailyOutput,
  type PlantCheck,
  type PlantResults,
} from './plantResults';
import { SINTER_DEFAULTS } from './sinterInputs';

export interface SinterEvaluation {
  inputs: typeof SINTER_DEFAULTS & ResolvedFeeds & { breeze: ResolvedMaterial };
  balance: SinterBalance;
}

/** The bands are the usual operating ranges. Evidence level: practice. */
function listSinterChecks({ inputs, balance }: SinterEvaluation): PlantCheck[] {
  return [
    {
      bandId: 'b2',
      label: 'Basicity B2',
      value: balance.b2,
      decimals: 2,
      unit: '',
      band: { greenMin: 1.7, greenMax: 2.2 },
      scale: [1.2, 2.7],
      advice: {
        low: 'At low basicity the sinter is glassy and weak, and makes more fines. Raise the target.',
        high: 'At high basicity flux dilutes the iron. Lower the target unless the furnace takes much acid burden.',
      },
    },
    {
      bandId: 'mgo',
      label: 'MgO',
      value: balance.productPct.mgo,
      decimals: 2,
      unit: '%',
      band: { greenMin: 1.5, greenMax: 2.5 },
      scale: [0.5, 3.5],
      advice: {
        low: 'Sinter MgO is low, so the furnace may need raw dolomite. Check its slag with “Use in burden”.',
        high: 'High MgO weakens sinter and needs more fuel. Cut dolomite or steel slag.',
      },
    },
    {
      bandId: 'feo',
      label: 'FeO',
      value: balance.productPct.feo,
      decimals: 1,
      unit: '%',
      band: { greenMin: 7, greenMax: 10 },
      scale: [4, 13],
      advice: {
        low: 'Low FeO points to too little heat, and the sinter breaks down in the stack. Add breeze.',
        high: 'High FeO makes sinter hard to reduce. Cut breeze.',
      },
    },
    {
      bandId: 'breeze',
      label: 'Breeze',
      value: inputs.breezeKgPerT,
      decimals: 0,
      unit: 'kg/t product',
      band: { greenMin: 40, greenMax: 65 },
      scale: [20, 85],
      advice: {
        low: 'This is little fuel unless the blend brings carbon or magnetite. Watch strength and return fines.',
        high: 'The breeze rate is high. Check its size, the bed depth and air leaks.',
      },
    },
    {
      bandId: 'returnFines',
      label: 'Fines in the mix',
      value: inputs.returnFinesPct,
      decimals: 0,
      unit: '%',
      band: { greenMin: 20, greenMax: 35 },
      scale: [5, 50],
      advice: {
        low: 'With so few return fines the mix granulates poorly. Check the weigher and the screens.',
        high: 'Return fines are taking strand capacity. Check fuel, moisture and the burn-through point.',
      },
    },
    {
      bandId: 'moisture',
      label: 'Water in the mix',
      value: inputs.mixMoisturePct,
      decimals: 1,
      unit: '%',
      band: { greenMin: 6.5, greenMax: 8 },
      scale: [5, 9.5],
      advice: {
        low: 'A mix this dry granulates poorly, so the strand is unlikely to reach this output. Add water at the drum.',
        high: 'A mix this wet chokes the bed and needs more breeze. Cut water at the drum.',
      },
    },
    {
      bandId: 'productivity',
      label: 'Productivity',
      value: balance.productivityTPerM2H,
      decimals: 2,
      unit: 't/(m²·h)',
      band: { greenMin: 1, greenMax: 1.8 },
      scale: [0.5, 2.3],
      advice: {
        low: 'Productivity is low. Improve granulation with burnt lime, and cut return fines.',
        high: 'Few machines reach this productivity. Check the flame front speed and bulk density.',
      },
    },
  ];
}

export function buildSinterResults(evaluation: SinterEvaluation): PlantResults {
  const { inputs, balance } = evaluation;
  const output = describeDailyOutput(balance.outputTpd);
  const [fe, b2, flux] = listMixSummaryFigures(balance);
  return {
    headlineFigures: [output, fe, b2],
    summaryFigures: [output, fe, b2, flux],
    productFigures: listChemistryFigures(balance),
    operatingFigures: [
      { label: 'Strand speed', ...describeValue(balance.strandSpeedMPerMin, 2, 'm/min') },
      { label: 'Burn-through', value: formatNumber(balance.sinteringTimeMin, 0), unit: 'min' },
      describeAnnualOutput(balance.outputTpy),
      { label: 'Return fines', ...describeValue(balance.returnFinesKg, 0, 'kg/t product') },
      { label: 'Wet mix', ...describeValue(balance.wetMixKg, 0, 'kg/t product') },
      { label: 'Yield on mix', value: formatNumber(100 * balance.yieldFraction, 1), unit: '%' },
    ],
    checks: listSinterChecks(evaluation),
    warnings: [...listMissedTargets(inputs, balance), ...inputs.analysisWarnings],
    flowDiagram: buildMixFlow({
      outputTpd: balance.outputTpd,
      feeds: [
        { label: 'Blend', kgPerT: balance.blendKg, color: 'ore' },
        { label: 'Flux', kgPerT: balance.limestoneKg + balance.dolomiteKg, color: 'flux' },
        { label: 'Breeze', kgPerT: inputs.breezeKgPerT, color: 'coke' },
      ],
      wetMixKg: balance.wetMixKg,
      returnFinesKg: balance.returnFinesKg,
      mixerLabel: 'Mixing drum',
      machineLabel: 'Strand and screens',
      machineText: formatQuantity(balance.strandSpeedMPerMin, 2, 'm/min'),
      productLabel: 'Sinter',
    }),
    balanceTitle: convertProse('Mix per tonne of sinter'),
    balanceTable: buildMixTable(inputs, balance, [{ material: inputs.breeze, dryKg: inputs.breezeKgPerT }]),
    productAnalysis: { ...balance.productPct, c: 0 },
  };
}
