import { sumBy } from '@/lib/core/arithmetic';
import { calculateChargeProducts } from '@/lib/engine/furnace/burden/calculateBurden';
import {
  calculateDustLoss,
  calculateInjectedLoad,
  KG_PER_HOT_METAL_PCT,
  type ChemistryInputs,
  type ChemistryMaterial,
} from '@/lib/engine/furnace/burden/calculateMinorElements';
import { inferCarbonateCo2Pct, inferMetallicFePct } from '@/lib/engine/furnace/burden/inferredConstituents';
import {
  calculateDryMass,
  isCokeType,
  type ChargeMaterial,
  type MinorKey,
} from '@/lib/engine/furnace/burden/materials';
import { sumOxides, type SlagOxides } from '@/lib/engine/furnace/burden/slagOxides';
import { CAUSE_STEPS } from '@/lib/engine/furnace/periods/compareFuelRates';

/** The causes of a change in coke rate that the choice of materials controls. */
export const BURDEN_CAUSES = ['slagKgPerThm', 'rawFluxKgPerThm', 'metallicIronKgPerThm'] as const;
export type BurdenCause = (typeof BURDEN_CAUSES)[number];

/** The CO2 content of the flux that the raw flux coefficient refers to. */
const RAW_FLUX_CO2_PCT = 43;

/** A material that the optimizer may charge. Its `chargeKg` only seeds the search. */
export interface CostCandidate extends ChemistryMaterial {
  /** The material's price per wet tonne. */
  pricePerT: number;
  minSharePct: number;
  maxSharePct: number;
}

/** Hot metal P and Mn in per cent, and loads in kg per tonne. Hot metal S is not linear in the weights. */
export type MinorQuantity = 'p' | 'mn' | 'sLoad' | 'alkaliLoad' | 'znLoad' | 'tio2Load';

export interface MinorLimit {
  quantity: MinorQuantity;
  side: 'min' | 'max';
  bound: number;
}

export interface CostProblem {
  /** The current burden. It must hold coke, and it sets the hot metal per charge and the thermal level. */
  burden: ChemistryInputs;
  candidates: readonly CostCandidate[];
  slagLimits: Record<
    'b2Min' | 'b2Max' | 'al2o3MaxPct' | 'mgoMinPct' | 'mgoMaxPct' | 'slagMaxKgPerThm',
    number
  >;
  minorLimits: readonly MinorLimit[];
  /** kg of coke per step of `CAUSE_STEPS`. */
  cokeCoefficients: Record<BurdenCause, number>;
}

/** What a weight of one material adds to the charge. Every field is proportional to that weight. */
export interface Contribution {
  hmPerChargeT: number;
  slagOxidesKg: SlagOxides;
  slagKg: number;
  /** The material's carbon, less the carbon in the coke that its slag, carbonate and metal account for. */
  netCarbonKg: number;
}

export function calculateContributions(
  { burden, cokeCoefficients }: CostProblem,
  materials: readonly ChargeMaterial[],
): Contribution[] {
  const cokes = burden.materials.filter((material) => isCokeType(material.type));
  const cokeCarbonPct =
    sumBy(cokes, (coke) => calculateDryMass(coke) * coke.c) / sumBy(cokes, calculateDryMass);
  return materials.map((material) => {
    const { hmPerChargeT, slagOxidesKg } = calculateChargeProducts({ ...burden, materials: [material] });
    const dryKg = calculateDryMass(material);
    const slagKg = (sumOxides(slagOxidesKg) * 100) / (100 - burden.otherSlagPct);
    const causeKg: Record<BurdenCause, number> = {
      slagKgPerThm: slagKg,
      rawFluxKgPerThm: (dryKg * inferCarbonateCo2Pct(material)) / RAW_FLUX_CO2_PCT,
      metallicIronKgPerThm: (dryKg * inferMetallicFePct(material)) / 100,
    };
    const cokeKg = sumBy(
      BURDEN_CAUSES,
      (cause) => (cokeCoefficients[cause] * causeKg[cause]) / CAUSE_STEPS[cause],
    );
    return {
      hmPerChargeT,
      slagOxidesKg,
      slagKg,
      netCarbonKg: (dryKg * material.c - cokeKg * cokeCarbonPct) / 100,
    };
  });
}

/** Returns `quantity` × hot metal for a weight of `material`, with the injectants and dust of its `hmPerChargeT`. */
export function calculateMinorContribution(
  burden: ChemistryInputs,
  material: ChemistryMaterial,
  hmPerChargeT: number,
  quantity: MinorQuantity,
): number {
  const calculateLoadKg = (key: MinorKey): number =>
    (calculateDryMass(material) * material[key]) / 100 + hmPerChargeT * calculateInjectedLoad(burden, key);
  switch (quantity) {
    case 'p':
    case 'mn': {
      const netKg = calculateLoadKg(quantity) - hmPerChargeT * calculateDustLoss(burden, quantity);
      return (burden.partition[quantity] * netKg) / KG_PER_HOT_METAL_PCT;
    }
    case 'sLoad':
      return calculateLoadKg('s');
    case 'alkaliLoad':
      return calculateLoadKg('k2o') + calculateLoadKg('na2o');
    case 'znLoad':
      return calculateLoadKg('zn');
    case 'tio2Load':
      return calculateLoadKg('tio2');
  }
}
