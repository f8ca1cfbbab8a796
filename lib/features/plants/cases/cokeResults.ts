import type { FlowDiagram, FlowNode } from '@/lib/charts/buildFlowDiagram';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure, TableData } from '@/lib/display/figures';
import { describeValue, formatCount, formatNumber, formatValue } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { Analysis } from '@/lib/engine/furnace/burden/materials';
import type { CokeBalance, Estimate } from '@/lib/engine/plants/cases/calculateCokeBalance';
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import type { CokeInputKey } from './cokeInputs';
import type { ResolvedMaterial } from './plantMaterials';
import {
  describeAnnualOutput,
  describeDailyOutput,
  formatDailyTonnes,
  type PlantCheck,
  type PlantResults,
} from './plantResults';

export interface CokeEvaluation {
  inputs: Record<CokeInputKey, number> & { blend: ResolvedMaterial[] };
  balance: CokeBalance;
}

const FE_PER_FE2O3 = MOLAR_MASS_KG_PER_KMOL.fe / (MOLAR_MASS_KG_PER_KMOL.fe + 1.5 * MOLAR_MASS_KG_PER_KMOL.o);

function formatRange({ min, max }: Estimate): string {
  return `${formatNumber(min, 0)}–${formatNumber(max, 0)}`;
}

function listCokeChecks({ inputs, balance }: CokeEvaluation): PlantCheck[] {
  const { maxAshPct, maxSulfurPct, minCsr, maxCri } = inputs;
  return [
    {
      label: 'Coke ash',
      value: balance.ashPct,
      decimals: 1,
      unit: '%',
      band: { greenMax: maxAshPct },
      scale: [maxAshPct - 4, maxAshPct + 3],
      advice: {
        high: convertProse(
          'Ash is above the specification. Each extra point costs the furnace 4 to 7 kg of coke per tonne. Blend in lower-ash coal.',
        ),
      },
    },
    {
      label: 'Coke sulphur',
      value: balance.sulfurPct,
      decimals: 2,
      unit: '%',
      band: { greenMax: maxSulfurPct },
      scale: [0, 1.75 * maxSulfurPct],
      advice: {
        high: 'Sulphur is above the specification and will reach the hot metal. Cut the highest-sulphur coal.',
      },
    },
    {
      label: 'CSR',
      value: balance.csr.value,
      decimals: 0,
      unit: '%',
      note: `likely ${formatRange(balance.csr)}`,
      band: { greenMin: minCsr },
      scale: [minCsr - 20, minCsr + 15],
      advice: {
        low: 'CSR is likely to miss the specification. Use more hard coking coal, and confirm with a pilot oven test.',
      },
    },
    {
      label: 'CRI',
      value: balance.cri.value,
      decimals: 0,
      unit: '%',
      note: `likely ${formatRange(balance.cri)}`,
      band: { greenMax: maxCri },
      scale: [maxCri - 12, maxCri + 9],
      advice: {
        high: 'The coke is likely to be too reactive and to weaken in the stack. Cut semi-soft coal.',
      },
    },
    {
      bandId: 'volatiles',
      label: 'Blend volatiles',
      value: balance.blendAnalysis.volatileMatter,
      decimals: 1,
      unit: '%',
      band: { greenMin: 22, greenMax: 27 },
      scale: [17, 32],
      advice: {
        low: 'A low-volatile blend can press on the oven walls and stick. Test its wall pressure before charging it.',
        high: 'A high-volatile blend gives less and smaller coke. Add low-volatile or hard coking coal.',
      },
    },
  ];
}

function calculateCokeAnalysis({ inputs, balance }: CokeEvaluation): Analysis & { s: number } {
  const ashFraction = balance.ashPct / 100;
  return {
    fe: ashFraction * inputs.ashFe2o3Pct * FE_PER_FE2O3,
    sio2: ashFraction * inputs.ashSio2Pct,
    al2o3: ashFraction * inputs.ashAl2o3Pct,
    cao: ashFraction * inputs.ashCaoPct,
    mgo: ashFraction * inputs.ashMgoPct,
    c: balance.carbonPct,
    s: balance.sulfurPct,
  };
}

/** Returns the coal's moisture and the water and ammonia formed in the oven, by difference. */
function calculateLiquor({
  wetCoalTpd,
  outputTpd,
  breezeTpd,
  gasTpd,
  tarTpd,
  benzolTpd,
}: CokeBalance): number {
  return wetCoalTpd - outputTpd - breezeTpd - gasTpd - tarTpd - benzolTpd;
}

function buildCokeFlow({ inputs, balance }: CokeEvaluation): FlowDiagram {
  const createNode = (label: string, massTpd: number, kind?: FlowNode['kind']): FlowNode => ({
    id: label,
    label,
    valueText: formatDailyTonnes(massTpd),
    kind,
  });
  const byProducts = [
    { label: 'Gas', massTpd: balance.gasTpd, color: 'rangeBand' },
    { label: 'Tar', massTpd: balance.tarTpd, color: 'steel' },
    { label: 'Benzol', massTpd: balance.benzolTpd, color: 'steel' },
    { label: 'Liquor', massTpd: calculateLiquor(balance), color: 'primary' },
  ] as const;
  const rawGasTpd = sumBy(byProducts, (product) => product.massTpd);
  const pushesText = formatCount(Math.round(balance.pushesPerDay), 'push', 'pushes');
  return {
    title: convertProse('Tonnes per day'),
    rows: [
      [createNode('Wet coal', balance.wetCoalTpd)],
      [{ id: 'ovens', label: formatCount(inputs.ovenCount, 'oven'), valueText: pushesText, kind: 'process' }],
      [
        createNode('Coke', balance.outputTpd, 'product'),
        createNode('Raw gas', rawGasTpd, 'process'),
        createNode('Breeze', balance.breezeTpd),
      ],
      byProducts.map(({ label, massTpd }) => createNode(label, massTpd)),
    ],
    links: [
      { sourceId: 'Wet coal', targetId: 'ovens', value: balance.wetCoalTpd, color: 'coke' },
      { sourceId: 'ovens', targetId: 'Coke', value: balance.outputTpd, color: 'coke' },
      { sourceId: 'ovens', targetId: 'Raw gas', value: rawGasTpd, color: 'rangeBand' },
      { sourceId: 'ovens', targetId: 'Breeze', value: balance.breezeTpd, color: 'coke' },
      ...byProducts.map(({ label, massTpd, color }) => ({
        sourceId: 'Raw gas',
        targetId: label,
        value: massTpd,
        color,
      })),
    ],
  };
}

function buildYieldTable(balance: CokeBalance): TableData {
  const streams = [
    ['Furnace coke', balance.outputTpd],
    ['Breeze', balance.breezeTpd],
    ['Gas', balance.gasTpd],
    ['Tar', balance.tarTpd],
    ['Benzol', balance.benzolTpd],
    ['Liquor', calculateLiquor(balance)],
    ['Wet coal', balance.wetCoalTpd],
  ] as const;
  return {
    columns: [
      { label: 'Stream', weight: 1.8 },
      { label: getUnitLabel('kg/t product'), isNumeric: true },
      { label: getUnitLabel('t/d'), isNumeric: true },
    ],
    rows: streams.map(([label, massTpd]) => [
      label,
      formatValue((KG_PER_TONNE * massTpd) / balance.dryCoalTpd, 0, 'kg/t product'),
      formatValue(massTpd, 0, 't/d'),
    ]),
    hasTotalRow: true,
  };
}

export function buildCokeResults(evaluation: CokeEvaluation): PlantResults {
  const { inputs, balance } = evaluation;
  const productAnalysis = calculateCokeAnalysis(evaluation);
  const cokeYield = {
    label: 'Yield',
    value: formatNumber(100 * balance.yieldFraction, 1),
    unit: '%',
  } as const;
  const headlineFigures: Figure[] = [
    describeDailyOutput(balance.outputTpd),
    { label: 'Ash', value: formatNumber(balance.ashPct, 1), unit: '%' },
    { label: 'CSR', value: formatRange(balance.csr) },
  ];
  return {
    headlineFigures,
    summaryFigures: [...headlineFigures, cokeYield],
    productFigures: (['c', 'fe', 'sio2', 'al2o3', 'cao', 'mgo', 's'] as const).map((key) => ({
      label: FULL_MATERIAL_INPUTS[key].label,
      value: formatNumber(productAnalysis[key], 2),
      unit: '%',
    })),
    operatingFigures: [
      { label: 'Pushes', value: formatNumber(balance.pushesPerDay, 1), unit: '/d' },
      cokeYield,
      describeAnnualOutput(balance.outputTpy),
      { label: 'Dry coal', ...describeValue(balance.dryCoalTpd, 0, 't/d') },
      { label: 'Gas made', ...describeValue(inputs.gasNm3PerT, 0, 'Nm³/t product'), note: 'of dry coal' },
      {
        label: 'Spare gas',
        ...describeValue(balance.surplusGasNm3PerT, 0, 'Nm³/t product'),

        note: 'of dry coal',
      },
    ],
    checks: listCokeChecks(evaluation),
    warnings:
      balance.surplusGasNm3PerT < 0
        ? [
            {
              tone: 'amber',
              text: 'The ovens need more gas than they make. Check the underfiring heat, or heat them with furnace gas.',
            },
          ]
        : [],
    flowDiagram: buildCokeFlow(evaluation),
    balanceTitle: convertProse('Yield per tonne of dry coal'),
    balanceTable: buildYieldTable(balance),
    productAnalysis,
  };
}
