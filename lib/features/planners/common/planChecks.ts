import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice, StatusLabel } from '@/lib/display/figures';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { RangeCheck } from '@/lib/display/rangeCheck';
import { calculateB2, calculateB4 } from '@/lib/engine/furnace/burden/slagOxides';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { HEARTH_AMBER_FRACTION, HEARTH_RED_FRACTION } from '@/lib/engine/operations/hearth/liquidHeight';
import type { Filling, FillingCase, FillingFailure } from '@/lib/engine/planners/common/calculateFilling';
import type { ChargeRecipe } from '@/lib/engine/planners/common/chargeRecipe';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import type { PlanningValues } from '@/lib/engine/planners/common/planningInputs';
import { BAND_DEFAULTS, findBandConflict, type SlagBands } from '@/lib/features/furnace/burden/bandInputs';
import { listSlagAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { buildSlagChecks, getSlagStatus, type SlagChecks } from '@/lib/features/furnace/burden/slagChecks';
import { UNREACHABLE_MESSAGES } from '@/lib/features/furnace/flux/proposeFlux';
import { SLAG_BAND_KEYS } from '@/lib/storage/tables/furnace/burdens';
import { LAYER_LABELS, listFilledLayers } from './describeFilling';
import { adviseOnCheck } from './planSteps';

const SLAG_STATUS_LABELS = { green: 'OK', amber: 'Check', red: 'Invalid' };
const NEW_LINING_COKE_RATIO = { min: 2, max: 3.6 };
/** A filling with less than this fraction of its usual coke ratio is red. */
const MIN_COKE_FRACTION = 0.85;

function getSlagBands(planBands: Partial<SlagBands>): SlagBands {
  return { ...BAND_DEFAULTS, ...buildRecord(SLAG_BAND_KEYS, (key) => planBands[key] ?? BAND_DEFAULTS[key]) };
}

/** Returns the B2, Al2O3 and MgO checks of `recipe` against the plan's own bands. */
export function checkRecipeSlag({ slagPct }: ChargeRecipe, values: PlanningValues): SlagChecks | null {
  if (!slagPct) return null;
  const basicities = { b2: calculateB2(slagPct), b4: calculateB4(slagPct) };
  const slag = {
    ...basicities,
    compositionPct: slagPct,
    mgoToAl2o3: null,
    liquidusC: null,
    viscosityPaS: null,
  };
  return buildSlagChecks(slag, getSlagBands(values));
}

function isFluxedLayer(layer: FillingLayer): boolean {
  return layer.id === 'fluxedBlank' || layer.recipe.oreRatio > 0;
}

/** Returns null for an empty layer and for an unfluxed one, whose ash is fluxed by the layers above it. */
export function checkLayerSlag(layer: FillingLayer, values: PlanningValues): SlagChecks | null {
  return isFluxedLayer(layer) && layer.volumeM3 > 0 ? checkRecipeSlag(layer.recipe, values) : null;
}

export function describeSlag({ b2, al2o3, mgo }: SlagChecks): string {
  return `B2\u00A0${formatNumber(b2.value, 2)} · Al₂O₃\u00A0${formatNumber(al2o3.value, 1)} · MgO\u00A0${formatQuantity(mgo.value, 1, '%')}`;
}

export function describeSlagStatus(recipe: ChargeRecipe, checks: SlagChecks): StatusLabel {
  const tone = recipe.fluxFailure ? 'red' : getSlagStatus(checks);
  return { tone, label: SLAG_STATUS_LABELS[tone] };
}

export function listRecipeAdvice(recipe: ChargeRecipe, values: PlanningValues): Advice[] {
  const bandConflict = findBandConflict(getSlagBands(values));
  if (bandConflict) return [{ tone: 'red', text: bandConflict }];
  if (recipe.fluxFailure) {
    const { target, position } = recipe.fluxFailure;
    return [{ tone: 'red', text: `Target unreachable. ${UNREACHABLE_MESSAGES[target][position]}` }];
  }
  const checks = checkRecipeSlag(recipe, values);
  return checks ? listSlagAdvice(checks) : [];
}

/** Returns the slag advice of the fluxed layers. Layers with the same finding share one line. */
function listLayerAdvice(filling: Filling, values: PlanningValues): Advice[] {
  const groups = new Map<string, { advice: Advice; labels: string[] }>();
  for (const layer of listFilledLayers(filling).filter(isFluxedLayer)) {
    for (const advice of listRecipeAdvice(layer.recipe, values)) {
      const key = advice.tone + advice.text;
      groups.set(key, { advice, labels: [...(groups.get(key)?.labels ?? []), LAYER_LABELS[layer.id]] });
    }
  }
  return [...groups.values()].map(({ advice, labels }) => ({
    ...advice,
    text: `${labels.join(', ')}: ${advice.text}`,
  }));
}

/** Returns the whole-filling checks. A stop burden has none: `listStopBurdenAdvice` checks its layers. */
export function checkFilling(
  filling: Filling,
  purpose: FillingCase['purpose'],
): Record<'cokeRatio' | 'slagRatio', RangeCheck> | null {
  if (purpose === 'longStop') return null;
  const greenMin = roundToDecimals(filling.bankingCokeRatio?.calculatedValue ?? NEW_LINING_COKE_RATIO.min, 2);
  const greenMax = Math.max(NEW_LINING_COKE_RATIO.max, greenMin);
  const ratio = { decimals: 2, unit: 't/t' } as const;
  return {
    cokeRatio: {
      ...ratio,
      label: 'Coke ratio',
      value: filling.cokeRatio,
      band: { greenMin, greenMax, amberMin: MIN_COKE_FRACTION * greenMin },
      scale: [0.5, 5],
    },
    slagRatio: {
      ...ratio,
      label: 'Slag rate',
      value: filling.slagRatio,
      // A long bank holds as much coke, and so as much ash, as a new lining.
      band: {
        greenMin: purpose === 'new' ? 0.6 : 0.4,
        greenMax: greenMin >= NEW_LINING_COKE_RATIO.min ? 1 : 0.7,
      },
      scale: [0.1, 1.4],
    },
  };
}

/** Holds each entered ore/coke to that of the stop burden for the length of the stop. */
function listStopBurdenAdvice({ oreRatios }: Filling): Advice[] {
  return getKeys(oreRatios).flatMap((layerId) => {
    const { value, calculatedValue } = oreRatios[layerId];
    const greenMax = roundToDecimals(calculatedValue, 2);
    return adviseOnCheck(
      { value, decimals: 2, band: { greenMax, amberMax: greenMax / MIN_COKE_FRACTION } },
      {
        high: `${LAYER_LABELS[layerId]} is too heavy for a stop this long, which takes an ore/coke of ${formatNumber(greenMax, 2)}. The hearth may chill: check the entry, and charge extra coke from light-up.`,
      },
    );
  });
}

export function listFillingAdvice(
  filling: Filling,
  purpose: FillingCase['purpose'],
  values: PlanningValues,
  profile: FurnaceProfile,
): Advice[] {
  const advice = listLayerAdvice(filling, values);
  if (filling.unfilledM3 > 0) {
    const text = `The layers leave ${formatQuantity(filling.unfilledM3, 0, 'm³')} unfilled. Reset the coke of one lean burden layer so that it fills the rest.`;
    advice.push({ tone: 'amber', text });
  }
  const checks = checkFilling(filling, purpose);
  if (!checks) return [...advice, ...listStopBurdenAdvice(filling)];

  const lowestOreM = Math.min(
    ...filling.layers.filter((layer) => layer.oreT > 0).map((layer) => layer.bottomElevationM),
  );
  const midBoshM = profile.hearthHeightM + profile.boshHeightM / 2;
  return [
    ...advice,
    ...adviseOnCheck(checks.cokeRatio, {
      low: 'The filling has too little coke to heat a cold hearth. Add coke blank or lower the ore/coke of the layers.',
      high: 'The filling has more coke than it needs, which delays the first cast and raises its silicon. Cut the coke blank.',
    }),
    ...adviseOnCheck(checks.slagRatio, {
      low: 'There is little slag to carry heat into the hearth. Lower the Al₂O₃ ceiling to add flux.',
      high: 'The first casts carry a lot of slag. Raise the Al₂O₃ ceiling or prepare more slag pit room.',
    }),
    ...adviseOnCheck(
      { value: lowestOreM, decimals: 2, band: { greenMin: midBoshM, amberMin: profile.hearthHeightM } },
      { low: 'Ore starts close to the tuyeres and would enter a cold hearth unreduced. Add coke blank.' },
    ),
  ];
}

/** Returns the highest hearth level of `casts` against the amber and red limits. */
export function checkHearthLevel(casts: readonly { levelFraction: number }[]): RangeCheck {
  return {
    label: 'Highest level',
    value: 100 * Math.max(...casts.map((cast) => cast.levelFraction)),
    decimals: 0,
    unit: '%',
    band: { greenMax: 100 * HEARTH_AMBER_FRACTION, amberMax: 100 * HEARTH_RED_FRACTION - 1 },
    scale: [0, 110],
  };
}

export function listHearthLevelAdvice(casts: readonly { levelFraction: number }[]): Advice[] {
  const check = checkHearthLevel(casts);
  return adviseOnCheck(check, {
    high: `Slag rises to ${formatQuantity(check.value, 0, '%')} of the height to the tuyeres before a cast. Cast earlier or more often.`,
  });
}

export function describeFillingFailure(failure: FillingFailure): string {
  switch (failure.code) {
    case 'blankTooLarge':
      return `The coke blank is larger than the furnace can hold. At ${formatQuantity(failure.maxBlankT, 0, 't')} it already leaves no room for ore.`;
    case 'overfilled':
      return `The layers need ${formatQuantity(failure.excessM3, 0, 'm³')} more than the furnace holds. Reduce the coke blank or the coke that you entered.`;
    case 'noOreInFilling':
      return 'No ore lies above the tuyeres, so there is no iron to cast. Reduce the coke blank or reset the lean burden layers.';
    case 'siliconExceedsSilica':
      return 'The target silicon takes more silica than the charge brings. Put quartzite in stock or lower Target Si.';
    case 'burdenTooHeavy':
      return 'The ore takes all the carbon before the coke reaches the tuyeres. Lighten the burden, or check the carbon of your coke.';
  }
}
