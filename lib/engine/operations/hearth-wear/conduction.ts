import { findRoot } from '@/lib/core/findRoot';
import {
  convertToDepth,
  convertToFlatDistance,
  findLayerIndex,
  replaceLiningBeyond,
  SKULL_CONDUCTIVITY,
  type Conductivity,
  type Lining,
} from './lining';

/**
 * Steady one-dimensional conduction by the Kirchhoff transform U(T) = k0·T + k1·T²/2, which is linear in
 * the flat distance. Every flux is in W/m² at the carbon's cold face. Evidence level: derived.
 */

/** Iron freezes at about this temperature, so lining beyond its isotherm counts as lost. */
export const IRON_FREEZING_C = 1150;
/** The thermal resistance between the carbon's cold face and the water, in m²·K/W. */
const COOLER_RESISTANCE = 0.012;
/** The sensor errors and margins of the low bound. */
const LOW_BOUND = { temperatureC: 3, depthM: 0.005, fluxFactor: 1.2, conductivityFactor: 0.6 };

export interface Sensor {
  depthM: number;
  temperatureC: number;
}

/** What gives the flux through the hot sensor: a colder sensor in the same layer, or the cooling water. */
export type FluxSource = { coldSensor: Sensor } | { waterC: number; staveFluxWPerM2: number };

function transformTemperature({ k0, k1 }: Conductivity, temperatureC: number): number {
  return (k0 + (k1 * temperatureC) / 2) * temperatureC;
}

function restoreTemperature({ k0, k1 }: Conductivity, transformed: number): number {
  return (2 * transformed) / (k0 + Math.sqrt(Math.max(0, k0 * k0 + 2 * k1 * transformed)));
}

export function calculatePairHeatFlux(lining: Lining, coldSensor: Sensor, hotSensor: Sensor): number {
  const layer = lining.layers[findLayerIndex(lining, (coldSensor.depthM + hotSensor.depthM) / 2)];
  const distanceM =
    convertToFlatDistance(hotSensor.depthM, lining.radiusM) -
    convertToFlatDistance(coldSensor.depthM, lining.radiusM);
  return (
    (transformTemperature(layer, hotSensor.temperatureC) -
      transformTemperature(layer, coldSensor.temperatureC)) /
    distanceM
  );
}

/** Returns the flux from `sensor` to the water, with each layer's conductivity at the sensor's temperature. */
function calculateWaterHeatFlux(lining: Lining, { depthM, temperatureC }: Sensor, waterC: number): number {
  const sensorIndex = findLayerIndex(lining, depthM);
  let [resistance, startM] = [COOLER_RESISTANCE, 0];
  for (let index = 0; index <= sensorIndex; index += 1) {
    const { k0, k1, endDepthM } = lining.layers[index];
    const endM = convertToFlatDistance(index === sensorIndex ? depthM : endDepthM, lining.radiusM);
    resistance += (endM - startM) / (k0 + k1 * temperatureC);
    startM = endM;
  }
  return (temperatureC - waterC) / resistance;
}

export function calculateHeatFlux(lining: Lining, hotSensor: Sensor, source: FluxSource): number {
  return 'coldSensor' in source
    ? calculatePairHeatFlux(lining, source.coldSensor, hotSensor)
    : Math.max(source.staveFluxWPerM2, calculateWaterHeatFlux(lining, hotSensor, source.waterC));
}

/** Returns the depth of the 1,150 °C isotherm for a positive flux. `conductivityFactor` scales every k beyond `sensor`. */
export function calculateIsothermDepth(
  lining: Lining,
  sensor: Sensor,
  fluxWPerM2: number,
  conductivityFactor = 1,
): number {
  const { layers, radiusM } = lining;
  const gradient = fluxWPerM2 / conductivityFactor;
  let { temperatureC } = sensor;
  let distanceM = convertToFlatDistance(sensor.depthM, radiusM);
  for (let index = findLayerIndex(lining, sensor.depthM); ; index += 1) {
    const layer = layers[index];
    const transformed = transformTemperature(layer, temperatureC);
    const isothermM = distanceM + (transformTemperature(layer, IRON_FREEZING_C) - transformed) / gradient;
    const endM = index === layers.length - 1 ? Infinity : convertToFlatDistance(layer.endDepthM, radiusM);
    if (isothermM <= endM) return Math.max(0, convertToDepth(isothermM, radiusM));
    temperatureC = restoreTemperature(layer, transformed + gradient * (endM - distanceM));
    distanceM = endM;
  }
}

/** Returns the isotherm depth with every sensor error and the conductivity taken on the thin side. */
export function calculateIsothermLowerBound(lining: Lining, hotSensor: Sensor, source: FluxSource): number {
  const shiftSensor = ({ depthM, temperatureC }: Sensor, sign: 1 | -1): Sensor => ({
    depthM: Math.max(0, depthM - sign * LOW_BOUND.depthM),
    temperatureC: temperatureC + sign * LOW_BOUND.temperatureC,
  });
  const sensor = shiftSensor(hotSensor, 1);
  const fluxWPerM2 =
    'coldSensor' in source
      ? calculatePairHeatFlux(lining, shiftSensor(source.coldSensor, -1), sensor)
      : LOW_BOUND.fluxFactor * calculateHeatFlux(lining, sensor, source);
  return calculateIsothermDepth(lining, sensor, fluxWPerM2, LOW_BOUND.conductivityFactor);
}

/** Returns the temperature of the carbon's cold face, extrapolated from `sensor`. */
export function calculateColdFaceTemperature(lining: Lining, sensor: Sensor, fluxWPerM2: number): number {
  const { layers, radiusM } = lining;
  let { temperatureC } = sensor;
  let distanceM = convertToFlatDistance(sensor.depthM, radiusM);
  for (let index = findLayerIndex(lining, sensor.depthM); index >= 0; index -= 1) {
    const startM = index === 0 ? 0 : convertToFlatDistance(layers[index - 1].endDepthM, radiusM);
    const transformed = transformTemperature(layers[index], temperatureC) - fluxWPerM2 * (distanceM - startM);
    temperatureC = restoreTemperature(layers[index], transformed);
    distanceM = startM;
  }
  return temperatureC;
}

/** Returns the skull on the worn face at `wornFaceM`, or 0 if the isotherm lies before that face. */
export function calculateSkullThickness(
  lining: Lining,
  sensor: Sensor,
  fluxWPerM2: number,
  wornFaceM: number,
): number {
  const wornLining = replaceLiningBeyond(lining, wornFaceM, SKULL_CONDUCTIVITY);
  return Math.max(0, calculateIsothermDepth(wornLining, sensor, fluxWPerM2) - wornFaceM);
}

/** Returns the flux and cold-face temperature of a lining that is worn to `thicknessM` and has no skull. */
export function calculateWornWallState(
  lining: Lining,
  thicknessM: number,
  waterC: number,
): { fluxWPerM2: number; coldFaceC: number } {
  const hotFace = { depthM: thicknessM, temperatureC: IRON_FREEZING_C };
  const getColdFace = (fluxWPerM2: number): number => waterC + COOLER_RESISTANCE * fluxWPerM2;
  const maxFluxWPerM2 = (IRON_FREEZING_C - waterC) / COOLER_RESISTANCE;
  const fluxWPerM2 =
    findRoot(
      (flux) => getColdFace(flux) - calculateColdFaceTemperature(lining, hotFace, flux),
      0,
      maxFluxWPerM2,
    ) ?? 0;
  return { fluxWPerM2, coldFaceC: getColdFace(fluxWPerM2) };
}
