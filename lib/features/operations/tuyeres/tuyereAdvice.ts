import type { Advice } from '@/lib/display/figures';
import type { TuyereObservation } from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import { listTuyereNumbers, type TuyereEvaluation } from './evaluateTuyeres';

interface FaultAdvice extends Advice {
  observation: TuyereObservation;
  actionPlanIds: readonly ActionPlanId[];
}

function getDarkAdvice({ hasAdjacentDark, isDarkShareExceeded }: TuyereEvaluation): FaultAdvice {
  if (!hasAdjacentDark && !isDarkShareExceeded)
    return {
      observation: 'dark',
      tone: 'amber',
      text: 'Check its cooling water and coal lance, and look again soon.',
      actionPlanIds: [],
    };
  const cause = isDarkShareExceeded
    ? 'Over a quarter of the open tuyeres are dark.'
    : 'Neighbouring tuyeres are dark.';
  return {
    observation: 'dark',
    tone: 'red',
    text: `${cause} Look for a water leak or a cooling furnace.`,
    actionPlanIds: ['cooling-furnace'],
  };
}

/** Returns one advice per kind of fault, with the tuyeres that have it in `title`. */
export function listTuyereAdvice(evaluation: TuyereEvaluation): (FaultAdvice & { title: string })[] {
  const faults: FaultAdvice[] = [
    {
      observation: 'leaking',
      tone: 'red',
      text: 'Clear the tuyere platform and stop that coal lance.',
      actionPlanIds: ['tuyere-water-leak'],
    },
    {
      observation: 'flooded',
      tone: 'red',
      text: 'The hearth is full or chilled. Keep clear, stop that coal lance and cast. Never drop pressure suddenly.',
      actionPlanIds: ['taphole-will-not-open', 'chilled-hearth'],
    },
    getDarkAdvice(evaluation),
    {
      observation: 'blocked',
      tone: 'amber',
      text: 'Stop its coal at once: coal can ignite in the blowpipe.',
      actionPlanIds: [],
    },
  ];
  return faults.flatMap((fault) => {
    const numbers = listTuyereNumbers(evaluation.tuyeres, fault.observation);
    if (numbers.length === 0) return [];
    const subject = numbers.length === 1 ? `Tuyere ${numbers[0]} is` : `Tuyeres ${numbers.join(', ')} are`;
    return { ...fault, title: `${subject} ${fault.observation}` };
  });
}
