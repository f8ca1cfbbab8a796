import { MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { sumOxides } from '@/lib/engine/furnace/burden/slagOxides';
import type { FeedAnalysis } from '@/lib/engine/plants/cases/solveFeedMix';

/** A complete laboratory analysis can total slightly more than 100 %. */
const MAX_TOTAL_PCT = 101.5;
const FEO_PER_FE = MOLAR_MASS_KG_PER_KMOL.feo / MOLAR_MASS_KG_PER_KMOL.fe;

/** Returns a red error for an impossible sinter or pellet feed, an amber warning for an implausible one, or null. */
export function checkFeedAnalysis(feed: FeedAnalysis & { name: string }): Advice | null {
  const { name, fe, feo, loi, c } = feed;
  const nonIronPct = sumOxides(feed) + loi;
  if (fe + nonIronPct > MAX_TOTAL_PCT) {
    const totalText = formatQuantity(fe + nonIronPct, 1, '%');
    return {
      tone: 'red',
      text: `${name}: Fe, SiO₂, Al₂O₃, CaO, MgO and loss on ignition add up to ${totalText}. Check the analysis.`,
    };
  }
  if (c > loi) {
    return {
      tone: 'red',
      text: `${name}: carbon burns off, so loss on ignition must be at least as high as C.`,
    };
  }
  if (feo > fe * FEO_PER_FE) {
    return { tone: 'red', text: `${name}: its FeO holds more iron than its total Fe.` };
  }
  if (fe * FEO_PER_FE + nonIronPct > MAX_TOTAL_PCT) {
    const totalText = formatQuantity(fe * FEO_PER_FE + nonIronPct, 1, '%');
    return {
      tone: 'amber',
      text: `${name} adds up to ${totalText} with its iron counted as FeO. Check the analysis.`,
    };
  }
  return null;
}
