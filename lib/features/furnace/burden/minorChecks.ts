import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { getWorstStatus, type Status } from '@/lib/core/status';
import { classifyRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import {
  PARTITION_KEYS,
  type ChemistryInputs,
  type MinorElements,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import type { MinorKey } from '@/lib/engine/furnace/burden/materials';
import { COAL_KEYS, readStream } from '@/lib/storage/tables/furnace/burdenKeys';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { resolveMinorBands } from './minorBandInputs';
import { LOAD_CHECK_KEYS, MINOR_QUANTITIES, type MinorCheckKey } from './minorQuantities';
import { isMinorEntered, listEnteredMinorKeys } from './resolveMaterial';

/** `s` is null above the range of the sulfur fit. */
export type MinorChecks = Record<Exclude<MinorCheckKey, 's'>, RangeCheck> & { s: RangeCheck | null };

/** Marks a value that is a lower bound. */
export const MINIMUM_NOTE = 'more than';
export const TYPICAL_LABEL = 'Typical';
/** The range bar ends this far beyond the red limit. */
const SCALE_PER_RED_LIMIT = 1.25;

export function getMinorValue({ hotMetalPct, flows }: MinorElements, key: MinorCheckKey): number {
  if (key === 'p' || key === 's' || key === 'mn' || key === 'ti') return hotMetalPct[key];
  return sumBy(MINOR_QUANTITIES[key].sourceKeys, (sourceKey) => flows[sourceKey].load);
}

/**
 * Checks `minor` against the limits of the furnace. A result has a status once its element is entered for a
 * charged material, or calibrated. An entry for an injected fuel alone gives amber or red, but not green.
 */
export function buildMinorChecks(
  furnaceBurden: FurnaceBurden,
  inputs: ChemistryInputs,
  minor: MinorElements,
): MinorChecks {
  const { burden, materials } = furnaceBurden;
  const bands = resolveMinorBands(furnaceBurden);
  const enteredKeys = listEnteredMinorKeys(materials);
  const enteredCoal = readStream(burden.inputs, COAL_KEYS);
  const calibratedKeys: MinorCheckKey[] = PARTITION_KEYS.filter((key) => burden.calibration?.factors[key]);
  const greenMins: Partial<Record<MinorCheckKey, number>> = {
    mn: bands.mnGreenMin,
    tio2Load: bands.tio2LoadGreenMin,
  };

  const isEnteredInFuel = (key: MinorKey): boolean =>
    (inputs.coalKgPerThm > 0 && isMinorEntered(enteredCoal, key, true)) ||
    (key === 's' && (burden.inputs.oilS ?? burden.inputs.tarS) !== null);

  function buildCheck(key: MinorCheckKey, note?: string): RangeCheck {
    const { label, unit, decimals, sourceKeys } = MINOR_QUANTITIES[key];
    const amberMax = bands[`${key}AmberMax`];
    const check: RangeCheck = {
      label,
      value: getMinorValue(minor, key),
      decimals,
      unit,
      note,
      band: { greenMin: greenMins[key] || undefined, greenMax: bands[`${key}GreenMax`], amberMax },
      scale: [0, SCALE_PER_RED_LIMIT * amberMax || 1],
    };
    const isRated =
      calibratedKeys.includes(key) ||
      sourceKeys.some((sourceKey) => enteredKeys.includes(sourceKey)) ||
      (sourceKeys.some(isEnteredInFuel) && classifyRangeCheck(check).status !== 'green');
    return isRated ? check : { ...check, unratedLabel: TYPICAL_LABEL };
  }

  function buildSulfurCheck(): RangeCheck | null {
    if (minor.sulfurValidity === 'unknown') return null;
    if (minor.sulfurValidity === 'estimate') return buildCheck('s');
    const check = buildCheck('s', MINIMUM_NOTE);
    return classifyRangeCheck(check).status === 'green' ? { ...check, unratedLabel: 'Uncertain' } : check;
  }

  return {
    p: buildCheck('p', calibratedKeys.includes('p') ? undefined : 'upper estimate'),
    s: buildSulfurCheck(),
    ...buildRecord(['mn', 'ti', ...LOAD_CHECK_KEYS], (key) => buildCheck(key)),
  };
}

/** Returns the worst status of the `checks` that have one, or null when none has. */
export function getMinorStatus(checks: readonly (RangeCheck | null)[]): Status | null {
  const statuses = checks.flatMap((check) =>
    check && !check.unratedLabel ? classifyRangeCheck(check).status : [],
  );
  return statuses.length > 0 ? getWorstStatus(statuses) : null;
}
