import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { isWeightChanged } from '@/lib/features/furnace/burden/weightChanges';
import type { Burden } from '@/lib/storage/tables/furnace/burdens';
import type { FluxProposal } from './proposeFlux';

/** A rise of the slag rate above this deserves a second look at the targets. */
const LARGE_SLAG_INCREASE_KG_PER_THM = 30;

export function listFluxAdvice(proposal: FluxProposal, burden: Burden): Advice[] {
  if (proposal.unreachableMessage) return [];
  const advice: Advice[] = [];
  if (!proposal.fluxChanges.some(isWeightChanged))
    advice.push({ tone: 'green', text: 'The charge already meets these targets.' });
  const slagIncrease = proposal.proposedEvaluation.result.slagKgPerThm - proposal.currentResult.slagKgPerThm;
  if (slagIncrease > LARGE_SLAG_INCREASE_KG_PER_THM) {
    advice.push({
      tone: 'amber',
      text: `These targets add ${formatQuantity(slagIncrease, 0, 'kg/t')} of slag, which costs coke. A higher Al₂O₃ ceiling or an MgO target closer to the current slag may need less flux.`,
    });
  }
  if (Object.values(burden.overrides).some((value) => value !== null)) {
    advice.push({
      tone: 'amber',
      text: 'The flux is solved from the material analyses, not from the slag analysis that you entered. Apply clears that analysis, because it belongs to the old charge.',
    });
  }
  return advice;
}
