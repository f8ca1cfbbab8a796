import type { RangeCheck } from '@/lib/display/rangeCheck';
import type { BlastBands } from './blastBandInputs';
import type { BlastResult } from './calculateBlast';

export type BlastChecks = Record<'flame' | 'topGas' | 'utilization' | 'velocity' | 'boshGas', RangeCheck>;

/** How far a temperature may leave its green band before it turns red. Evidence level: practice. */
const AMBER_MARGIN_C = { flame: 100, coldTopGas: 20, hotTopGas: 100 };

export function buildBlastChecks(result: BlastResult, bands: BlastBands): BlastChecks {
  const { flameMinC, flameMaxC, topGasMinC, topGasMaxC, velocityMinMPerS, velocityMaxMPerS } = bands;
  return {
    flame: {
      label: 'Flame',
      value: result.flameTemperatureC,
      decimals: 0,
      unit: '°C',
      band: {
        greenMin: flameMinC,
        greenMax: flameMaxC,
        amberMin: flameMinC - AMBER_MARGIN_C.flame,
        amberMax: flameMaxC + AMBER_MARGIN_C.flame,
      },
      scale: [flameMinC - 200, flameMaxC + 200],
    },
    topGas: {
      label: 'Top gas',
      value: result.topGasTemperatureC,
      decimals: 0,
      unit: '°C',
      band: {
        greenMin: topGasMinC,
        greenMax: topGasMaxC,
        amberMin: topGasMinC - AMBER_MARGIN_C.coldTopGas,
        amberMax: topGasMaxC + AMBER_MARGIN_C.hotTopGas,
      },
      scale: [topGasMinC - 90, topGasMaxC + 90],
    },
    utilization: {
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
    boshGas: {
      label: 'Bosh gas index',
      value: result.boshGasIndexMPerMin,
      decimals: 0,
      unit: 'm/min',
      band: { greenMax: bands.boshGasIndexMaxMPerMin },
      scale: [bands.boshGasIndexMaxMPerMin - 30, bands.boshGasIndexMaxMPerMin + 15],
    },
  };
}
