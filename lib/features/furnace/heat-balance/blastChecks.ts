import type { RangeCheck } from '@/lib/display/rangeCheck';
import { resolveTopGasBand, type BlastBands } from './blastBandInputs';
import type { BlastResult } from './calculateBlast';

/** `utilization` is null with charcoal, whose volatile matter the top gas lacks, and `boshGas` without a limit. */
export type BlastChecks = Record<'flame' | 'topGas' | 'velocity', RangeCheck> &
  Record<'utilization' | 'boshGas', RangeCheck | null>;

export function buildBlastChecks(result: BlastResult, bands: BlastBands, isCharcoal: boolean): BlastChecks {
  const isRaceway = result.flameMethod === 'raceway';
  const [flameMinC, flameMaxC] = isRaceway
    ? [bands.racewayMinC, bands.racewayMaxC]
    : [bands.flameMinC, bands.flameMaxC];
  const { boshGasIndexMaxMPerMin, topGasMinC, topGasMaxC, velocityMinMPerS, velocityMaxMPerS } = bands;
  return {
    flame: {
      label: isRaceway ? 'Raceway' : 'Flame',
      value: result.flameTemperatureC,
      decimals: 0,
      unit: '°C',
      band: {
        greenMin: flameMinC,
        greenMax: flameMaxC,
        amberMin: flameMinC - bands.flameMarginC,
        amberMax: flameMaxC + bands.flameMarginC,
      },
      scale: [flameMinC - 200, flameMaxC + 200],
    },
    topGas: {
      label: 'Top gas',
      value: result.topGasTemperatureC,
      decimals: 0,
      unit: '°C',
      band: resolveTopGasBand(bands),
      scale: [topGasMinC - 90, topGasMaxC + 90],
    },
    utilization: isCharcoal
      ? null
      : {
          label: 'CO utilisation',
          value: result.coUtilizationPct,
          decimals: 1,
          unit: '%',
          band: { greenMin: bands.utilizationMinPct },
          scale: [bands.utilizationMinPct - 10, bands.utilizationMinPct + 10],
        },
    velocity: {
      label: 'Tuyere velocity',
      value: result.tuyereVelocityMPerS,
      decimals: 0,
      unit: 'm/s',
      band: { greenMin: velocityMinMPerS, greenMax: velocityMaxMPerS },
      scale: [velocityMinMPerS - 60, velocityMaxMPerS + 60],
    },
    boshGas:
      boshGasIndexMaxMPerMin === null
        ? null
        : {
            label: 'Bosh gas index',
            value: result.boshGasIndexMPerMin,
            decimals: 0,
            unit: 'm/min',
            band: { greenMax: boshGasIndexMaxMPerMin },
            scale: [boshGasIndexMaxMPerMin - 30, boshGasIndexMaxMPerMin + 15],
          },
  };
}

export function listBlastChecks(checks: BlastChecks): RangeCheck[] {
  return Object.values(checks).filter((check) => check !== null);
}
