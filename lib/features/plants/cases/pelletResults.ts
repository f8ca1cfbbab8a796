import { roundToDecimals } from '@/lib/core/arithmetic';
import { interpolateLinear } from '@/lib/core/interpolation';
import { convertProse } from '@/lib/display/convertProse';
import { describeValue, formatQuantity } from '@/lib/display/formatNumber';
import type { PelletBalance } from '@/lib/engine/plants/cases/calculatePelletBalance';
import {
  buildMixFlow,
  buildMixTable,
  listChemistryFigures,
  listMissedTargets,
  listMixSummaryFigures,
  type ResolvedFeeds,
} from './feedMixResults';
import { calculateMagnetiteFraction, type PelletInputKey } from './pelletInputs';
import type { ResolvedMaterial } from './plantMaterials';
import {
  describeAnnualOutput,
  describeDailyOutput,
  type PlantCheck,
  type PlantResults,
} from './plantResults';

export interface PelletEvaluation {
  inputs: Record<PelletInputKey, number> &
    ResolvedFeeds &
    Record<'bentonite' | 'solidFuel', ResolvedMaterial>;
  balance: PelletBalance;
}

/** China's pellet plant design code advises against a basicity between these limits. */
const ACID_MAX_B2 = 0.3;
const FLUXED_MIN_B2 = 0.8;
const SWELLING_ADVICE =
  'Pellets between B2 0.3 and 0.8 tend to swell in the furnace. Aim below 0.3 for acid pellets, or at 0.9 to 1.2 for fluxed.';

/** Checks `b2` against the band of the nearer pellet grade. */
function buildBasicityCheck(b2: number): PlantCheck {
  const check = { label: 'Basicity B2', value: b2, decimals: 2, unit: '', scale: [0, 1.6] } as const;
  if (b2 < (ACID_MAX_B2 + FLUXED_MIN_B2) / 2) {
    return {
      ...check,
      bandId: 'acidB2',
      note: 'acid',
      band: { greenMax: ACID_MAX_B2 },
      advice: { high: SWELLING_ADVICE },
    };
  }
  return {
    ...check,
    bandId: 'fluxedB2',
    note: 'fluxed',
    band: { greenMin: FLUXED_MIN_B2, greenMax: 1.3 },
    advice: {
      low: SWELLING_ADVICE,
      high: 'At high basicity pellets stick together on the grate. Lower the target.',
    },
  };
}

/** The band runs from 0.9–1.4 GJ/t for hematite to 0.3–0.6 GJ/t for magnetite, whose oxidation supplies heat. */
function buildHeatCheck(heatGjPerT: number, blendFeoPct: number): PlantCheck {
  const interpolateLimit = (hematiteGjPerT: number, magnetiteGjPerT: number): number =>
    roundToDecimals(
      interpolateLinear(hematiteGjPerT, magnetiteGjPerT, calculateMagnetiteFraction(blendFeoPct)),
      2,
    );
  return {
    bandId: 'heat',
    label: 'Heat',
    value: heatGjPerT,
    decimals: 2,
    unit: 'GJ/t',
    band: { greenMin: interpolateLimit(0.9, 0.3), greenMax: interpolateLimit(1.4, 0.6) },
    scale: [0, 2],
    advice: {
      low: 'This is little heat for this blend, and the pellets may be underfired. Check the total heat and the feed’s FeO.',
      high: 'Heat use is high for this blend. Check hood leaks, green ball moisture and heat recovery from the cooler.',
    },
  };
}

function listPelletChecks({ inputs, balance }: PelletEvaluation): PlantCheck[] {
  return [
    buildBasicityCheck(balance.b2),
    {
      bandId: 'binder',
      label: 'Binder',
      value: inputs.bentoniteKgPerT,
      decimals: 1,
      unit: 'kg/t product',
      band: { greenMin: 5, greenMax: 10 },
      scale: [0, 15],
      advice: {
        low: 'With this little bentonite green balls may crack. Check their drop number and dry strength.',
        high: 'This much bentonite dilutes the iron. Grind finer or filter drier, and cut it.',
      },
    },
    {
      bandId: 'carbon',
      label: 'Carbon in the mix',
      value: balance.solidCarbonKg,
      decimals: 1,
      unit: 'kg/t product',
      band: { greenMax: 14 },
      scale: [0, 22],
      advice: {
        high: 'This much carbon overheats the pellet cores and weakens them. Cut solid fuel or flue dust.',
      },
    },
    buildHeatCheck(inputs.heatGjPerT, balance.blendAnalysis.feo),
    {
      bandId: 'grateLoad',
      label: 'Grate load',
      value: inputs.grateFactorTPerM2D,
      decimals: 1,
      unit: 't/(m²·d)',
      band: { greenMin: 18, greenMax: 33 },
      scale: [10, 41],
      advice: {
        low: 'The grate factor is low. Check bed permeability and fan capacity.',
        high: 'The largest machines reach a grate factor of 33. Check the figure.',
      },
    },
  ];
}

export function buildPelletResults(evaluation: PelletEvaluation): PlantResults {
  const { inputs, balance } = evaluation;
  const output = describeDailyOutput(balance.outputTpd);
  const [fe, b2, flux] = listMixSummaryFigures(balance);
  return {
    headlineFigures: [output, fe, b2],
    summaryFigures: [output, fe, b2, flux],
    productFigures: listChemistryFigures(balance),
    operatingFigures: [
      { label: 'Burner fuel', ...describeValue(balance.burnerHeatGj, 2, 'GJ/t') },
      { label: 'Green balls', ...describeValue(balance.greenBallsKg, 0, 'kg/t product') },
      describeAnnualOutput(balance.outputTpy),
    ],
    checks: listPelletChecks(evaluation),
    warnings: [...listMissedTargets(inputs, balance), ...inputs.analysisWarnings],
    flowDiagram: buildMixFlow({
      outputTpd: balance.outputTpd,
      feeds: [
        { label: 'Blend', kgPerT: balance.blendKg, color: 'ore' },
        {
          label: 'Flux and binder',
          kgPerT: balance.limestoneKg + balance.dolomiteKg + inputs.bentoniteKgPerT,
          color: 'flux',
        },
        { label: 'Fuel', kgPerT: inputs.solidFuelKgPerT, color: 'coke' },
      ],
      wetMixKg: balance.greenBallsKg,
      returnFinesKg: 0,
      mixerLabel: 'Balling discs',
      machineLabel: 'Indurating grate',
      machineText: formatQuantity(inputs.grateFactorTPerM2D, 1, 't/(m²·d)'),
      productLabel: 'Pellets',
    }),
    balanceTitle: convertProse('Mix per tonne of pellets'),
    balanceTable: buildMixTable(inputs, balance, [
      { material: inputs.bentonite, dryKg: inputs.bentoniteKgPerT },
      { material: inputs.solidFuel, dryKg: inputs.solidFuelKgPerT },
    ]),
    productAnalysis: { ...balance.productPct, c: 0 },
  };
}
