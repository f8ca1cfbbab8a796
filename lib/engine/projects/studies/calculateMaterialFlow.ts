import { KG_PER_TONNE } from '@/lib/core/constants';
import { applyOverride, type Overridable } from '@/lib/core/overridable';
import { buildRecord } from '@/lib/core/records';
import {
  INTERMEDIATES,
  type FlowKey,
  type Intermediate,
  type ProjectInputs,
  type Sourcing,
} from './projectInputs';

/** The share of oven coke that is of furnace size. */
export const FURNACE_COKE_PCT = 90;

/** The annual demand in kt below which a material is bought by default. Evidence level: practice. */
const MIN_PLANT_OUTPUT_KT: Record<Intermediate, number> = { sinter: 200, pellet: 600, coke: 200 };

export interface MaterialFlow {
  annualKt: Record<FlowKey, Overridable>;
  sourcing: Record<Intermediate, Sourcing>;
  /** What the site's own plants deliver to the furnaces, in kt a year. */
  madeKt: Record<Intermediate, number>;
}

/** Returns the dry annual flows. Screened-out sinter returns to the strand, so it needs no fresh ore. */
export function calculateMaterialFlow(inputs: ProjectInputs): MaterialFlow {
  const { capacityMtpa, sinterPct, pelletPct, oreKgPerThm, flowOverrides } = inputs;
  // Mt of hot metal × kg per tonne = kt.
  const deriveFurnaceFlow = (key: FlowKey, kgPerThm: number): Overridable =>
    applyOverride(capacityMtpa * kgPerThm, flowOverrides[key]);
  const furnaceKt = {
    sinter: deriveFurnaceFlow('sinter', (oreKgPerThm * sinterPct) / 100),
    pellet: deriveFurnaceFlow('pellet', (oreKgPerThm * pelletPct) / 100),
    lumpOre: deriveFurnaceFlow('lumpOre', (oreKgPerThm * Math.max(0, 100 - sinterPct - pelletPct)) / 100),
    coke: deriveFurnaceFlow('coke', inputs.cokeKgPerThm),
    injectedCoal: deriveFurnaceFlow('injectedCoal', inputs.coalKgPerThm),
    furnaceFlux: deriveFurnaceFlow('furnaceFlux', inputs.fluxKgPerThm),
    slag: deriveFurnaceFlow('slag', inputs.slagKgPerThm),
  };

  const sourcing = buildRecord(
    INTERMEDIATES,
    (key) => inputs.sourcing[key] ?? (furnaceKt[key].value >= MIN_PLANT_OUTPUT_KT[key] ? 'make' : 'buy'),
  );
  const madeKt = buildRecord(INTERMEDIATES, (key) => (sourcing[key] === 'make' ? furnaceKt[key].value : 0));
  const derivePlantFeed = (key: FlowKey, product: Intermediate, kgPerT: number): Overridable =>
    applyOverride((madeKt[product] * kgPerT) / KG_PER_TONNE, madeKt[product] > 0 ? flowOverrides[key] : null);
  const annualKt = {
    ...furnaceKt,
    sinterOre: derivePlantFeed('sinterOre', 'sinter', inputs.sinterOreKgPerT),
    sinterFlux: derivePlantFeed('sinterFlux', 'sinter', inputs.sinterFluxKgPerT),
    pelletOre: derivePlantFeed('pelletOre', 'pellet', inputs.pelletOreKgPerT),
    pelletFlux: derivePlantFeed('pelletFlux', 'pellet', inputs.pelletFluxKgPerT),
    cokingCoal: derivePlantFeed(
      'cokingCoal',
      'coke',
      KG_PER_TONNE / (inputs.cokeYieldPct / 100) / (FURNACE_COKE_PCT / 100),
    ),
  };
  return { annualKt, sourcing, madeKt };
}
