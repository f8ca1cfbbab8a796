import type { MethodNote } from '@/lib/display/methodNote';

export const COMPARISON_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Rules of thumb',
    evidence: 'secondHand',
    text: 'Each cause is its change times a coefficient, and the remainder is the coke change less their sum. The typical coefficients for coal, blast temperature, humidity, oxygen, silicon, slag and top pressure are from Geerdes and others, Modern Blast Furnace Ironmaking. They hold for modest changes between steady periods.',
  },
  {
    title: 'Ash, raw flux and metal',
    evidence: 'practice',
    text: '1 % of coke ash costs 4 to 7 kg/t of coke, and 100 kg/t of scrap or HBI saves 25 to 35 kg/t. The raw flux coefficient is what the heat balance of this app gives for calcining alone.',
  },
  {
    title: 'Gas, hydrogen, oil and tar',
    evidence: 'derived',
    text: 'Their coefficients are what the heat balance of this app gives for a typical furnace. They have not been checked against a plant log. Hydrogen is the least certain, at ±30 %.',
  },
  {
    title: 'Nothing counted twice',
    evidence: 'derived',
    text: 'The slag that comes with a change in coke ash or silicon is taken off the slag change. Silicon stands for the thermal level, so hot metal temperature is not added. CO utilisation follows from the other causes and gets no share.',
    formula: 'Counted slag = slag change − mean coke rate × ash change + 2.139 × silicon change',
  },
];
