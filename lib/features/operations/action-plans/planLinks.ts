import { normalizeSearchText } from '@/lib/display/searchText';
import type { ActionPlan } from './actionPlan';

/** Returns the words of `text`, each between two spaces, so that `includes` matches whole words only. */
function padWords(text: string): string {
  return ` ${normalizeSearchText(text)
    .replace(/[\s.,;:!?"“”()]+/g, ' ')
    .trim()} `;
}

/** Returns the plans that `stepText` names with "follow" and their title. */
export function listFollowedPlans(stepText: string, plans: readonly ActionPlan[]): ActionPlan[] {
  const words = padWords(stepText);
  if (!words.includes(' follow ')) return [];
  return plans.filter(({ title }) => words.includes(padWords(`follow ${title}`)));
}
