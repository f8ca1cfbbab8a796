export const OXYGEN_IN_AIR_PCT = 21;

/** The three values that calibration fits to a furnace. */
export interface ModelParameters {
  /** The approach of the gas to equilibrium with wustite in the reserve zone. */
  shaftEfficiencyPct: number;
  lowerHeatLossMjPerThm: number;
  upperHeatLossMjPerThm: number;
}

/** Fuel analyses are dry mass per cent, except moisture, which is per cent of the wet coal. */
export interface HeatBalanceConditions extends ModelParameters {
  blastTemperatureC: number;
  /** The water in the blast, per Nm³ of dry air. */
  blastHumidityGPerNm3: number;
  /** Percentage points of O2 in the dry blast above the 21 % of air. */
  oxygenEnrichmentPct: number;
  oxygenPurityPct: number;
  hotMetalTemperatureC: number;
  /** The temperature of the thermal reserve zone, from 800 to 950 °C. */
  reserveZoneC: number;
  coalHPct: number;
  coalNPct: number;
  coalOPct: number;
  coalAshPct: number;
  coalMoisturePct: number;
  cokeHPct: number;
  cokeNPct: number;
}

/** Returns the Nm³ of plant oxygen per Nm³ of dry air that gives `oxygenEnrichmentPct`. */
export function calculateOxygenPerAir({
  oxygenEnrichmentPct,
  oxygenPurityPct,
}: HeatBalanceConditions): number {
  return oxygenEnrichmentPct / (oxygenPurityPct - OXYGEN_IN_AIR_PCT - oxygenEnrichmentPct);
}
