import { getWorstStatus, type Status } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import { classifyRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import type { SlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import type { SlagOxide } from '@/lib/engine/furnace/burden/slagOxides';
import { resolveB2Band, resolveRatioBand, type SlagBands } from './bandInputs';

/** A null check has no value or no applicable band. */
export interface SlagChecks {
  b2: RangeCheck;
  al2o3: RangeCheck;
  mgo: RangeCheck;
  mgoToAl2o3: RangeCheck | null;
  liquidus: RangeCheck | null;
  viscosity: RangeCheck | null;
}

/** Checks `slag` against `bands`. A check that depends on one of `overriddenOxides` is marked as entered. */
export function buildSlagChecks(
  slag: SlagProperties,
  bands: SlagBands,
  overriddenOxides: readonly SlagOxide[] = [],
): SlagChecks {
  const getNote = (...oxides: SlagOxide[]): string | undefined =>
    oxides.some((oxide) => overriddenOxides.includes(oxide)) ? 'entered' : undefined;
  const { b2Min, b2Max, al2o3GreenMax, al2o3AmberMax, mgoMin, mgoMax } = bands;
  const ratioBand = resolveRatioBand(bands, slag.compositionPct.al2o3);
  return {
    b2: {
      label: 'Basicity B2',
      value: slag.b2,
      decimals: 2,
      unit: '',
      note: getNote('cao', 'sio2'),
      band: resolveB2Band(bands),
      scale: [b2Min - 0.2, b2Max + 0.2],
    },
    al2o3: {
      label: 'Slag Al₂O₃',
      value: slag.compositionPct.al2o3,
      decimals: 1,
      unit: '%',
      note: getNote('al2o3'),
      band: { greenMax: al2o3GreenMax, amberMax: al2o3AmberMax },
      scale: [al2o3GreenMax - 6, al2o3AmberMax + 3],
    },
    mgo: {
      label: 'Slag MgO',
      value: slag.compositionPct.mgo,
      decimals: 1,
      unit: '%',
      note: getNote('mgo'),
      band: { greenMin: mgoMin, greenMax: mgoMax },
      scale: [mgoMin - 3, mgoMax + 3],
    },
    mgoToAl2o3:
      slag.mgoToAl2o3 === null || (ratioBand.greenMin ?? ratioBand.greenMax) === undefined
        ? null
        : {
            label: 'MgO/Al₂O₃',
            value: slag.mgoToAl2o3,
            decimals: 2,
            unit: '',
            band: ratioBand,
            scale: [Math.max(0, (ratioBand.greenMin ?? 0) - 0.2), (ratioBand.greenMax ?? 1) + 0.15],
          },
    liquidus:
      slag.liquidusC === null
        ? null
        : {
            label: 'Liquidus',
            value: slag.liquidusC,
            decimals: 0,
            unit: '°C',
            band: { greenMax: bands.liquidusMaxC },
            scale: [1280, 1580],
          },
    viscosity:
      slag.viscosityPaS === null
        ? null
        : {
            label: convertProse('Viscosity, 1,500 °C'),
            value: slag.viscosityPaS,
            decimals: 2,
            unit: 'Pa·s',
            band: { greenMin: bands.viscosityMinPaS, greenMax: bands.viscosityMaxPaS },
            scale: [0, bands.viscosityMinPaS + bands.viscosityMaxPaS],
          },
  };
}

/** Returns the worst status of B2, Al2O3 and MgO. */
export function getSlagStatus({ b2, al2o3, mgo }: SlagChecks): Status {
  return getWorstStatus([b2, al2o3, mgo].map((check) => classifyRangeCheck(check).status));
}

/** Evidence level: practice. */
const MAX_RELIABLE_TIO2_PCT = 3;

/** Takes the status off the liquidus and viscosity of a slag with `tio2Pct`, where four oxides no longer describe it. */
export function markTitaniaSlag(checks: SlagChecks, tio2Pct: number): SlagChecks {
  if (tio2Pct <= MAX_RELIABLE_TIO2_PCT) return checks;
  const markCheck = (check: RangeCheck | null): RangeCheck | null =>
    check && { ...check, note: 'high TiO₂', unratedLabel: 'Unreliable' };
  return { ...checks, liquidus: markCheck(checks.liquidus), viscosity: markCheck(checks.viscosity) };
}
