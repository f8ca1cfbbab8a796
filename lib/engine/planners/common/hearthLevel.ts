import { IRON_DENSITY_T_PER_M3, SLAG_DENSITY_T_PER_M3 } from '@/lib/core/constants';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateLiquidHeight } from '@/lib/engine/operations/hearth/liquidHeight';

/**
 * Returns the height of `ironT` and `slagT` in the hearth, as a fraction of taphole to tuyere.
 * Height = (iron ÷ its density + slag ÷ its density) ÷ (area × porosity). Assumes a cylindrical hearth of
 * uniform porosity. Evidence level: derived.
 */
export function calculateLevelFraction(ironT: number, slagT: number, profile: FurnaceProfile): number {
  const hearth = { diameterM: profile.hearthDiameterM, porosity: profile.hearthPorosity };
  const heightM =
    calculateLiquidHeight(ironT, IRON_DENSITY_T_PER_M3, hearth) +
    calculateLiquidHeight(slagT, SLAG_DENSITY_T_PER_M3, hearth);
  return heightM / profile.tapholeToTuyereM;
}
