import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { buildOvenDrawing } from '@/lib/features/learning/lessons/drawings/buildOvenDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateCokeVariant,
  evaluateSampleCoke,
} from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleCoke();
  const slowBattery = calculateCokeVariant({ cycleH: 20 });
  const pushes = formatNumber(balance.pushesPerDay, 1);
  return {
    problem: `The sample battery has ${inputs.ovenCount} ovens on a cycle of ${formatQuantity(inputs.cycleH, 0, 'h')}. What pace must the machines keep, and what does a 20 h cycle cost?`,
    steps: [
      { label: 'Pushes a day', working: `${inputs.ovenCount} × 24 ÷ ${inputs.cycleH}`, result: pushes },
      {
        label: 'Time per oven',
        working: `1,440 min ÷ ${pushes}`,
        result: formatQuantity((HOURS_PER_DAY * MINUTES_PER_HOUR) / balance.pushesPerDay, 1, 'min'),
      },
      {
        label: 'Furnace coke',
        working: `From ${formatQuantity(balance.dryCoalTpd, 0, 't')} of dry coal a day`,
        result: formatQuantity(balance.outputTpd, 0, 't/d'),
      },
      {
        label: 'On a 20 h cycle',
        working: `${formatNumber(slowBattery.pushesPerDay, 1)} pushes a day`,
        result: formatQuantity(slowBattery.outputTpd, 0, 't/d'),
      },
    ],
    conclusion: `The slower cycle gives up ${formatQuantity(100 * (1 - slowBattery.outputTpd / balance.outputTpd), 0, '%')} of the output. In return the flues run cooler, the coke is larger and the walls last longer.`,
  };
}

export const COKE_CARBONIZATION_LESSON: Lesson = {
  id: 'coke-carbonization',
  title: 'Inside the oven',
  summary: 'From coal to coke in 17 hours',
  introduction:
    'An oven does not turn to coke all at once. Heat creeps in from both walls, so for most of the cycle there is finished coke at the sides and damp coal in the middle.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildOvenDrawing,
    caption: 'A section across one oven, with its width exaggerated. The arrows show the flow of heat.',
  },
  sections: [
    {
      heading: 'Four stages',
      paragraphs: [
        'First the coal dries, staying near 100 °C until its water has gone. From about 350 °C it softens and gives off gas and tar. The grains swell, fuse and foam, and the bubbles become the pores of the coke. Near 500 °C the foam sets into a brittle solid called semi-coke.',
        'In the last stage, up to about 1,000 °C, semi-coke loses hydrogen, shrinks and hardens. Because each layer shrinks at a different time, it cracks. These fissures set the size of the lumps: faster heating gives more cracks and smaller coke.',
      ],
    },
    {
      heading: 'The plastic layers',
      paragraphs: [
        'The soft zone is only a centimetre or two thick. One moves in from each wall, at about 15 mm an hour, and they meet in the centre. Gas trapped in them presses outward through the coke onto the walls. After they have met, the whole mass shrinks clear of the brick, and that is what allows it to be pushed.',
        'The coke is left to soak for a few more hours so that the centre is finished too. An oven pushed too early gives green coke, which is weak and sends up black smoke and flame.',
      ],
    },
    {
      heading: 'Running a battery',
      paragraphs: [
        'The flues run at 1,200 to 1,350 °C. Every 20 or 30 minutes the flow through them is reversed, so that brick regenerators under the ovens can return the waste heat to the incoming air. Ovens are pushed in a fixed order, such as every fifth one, so that each fresh charge has neighbours in mid-cycle.',
        'Silica brick is stable when hot but cracks if it cools through a few hundred degrees. When less coke is wanted, the cycle is lengthened and the flues are turned down, but they are never put out.',
      ],
    },
  ],
  plantAdvice:
    'Look at the current drawn by the pusher ram, oven by oven. One oven that gets steadily harder to push has carbon building up, a damaged wall or a cold flue. If all of them get harder together, suspect a blend that does not shrink enough.',
  keyFigures: [
    { label: 'Plastic range', value: '350–500', unit: '°C' },
    { label: 'Final coke temperature', value: '1,000–1,050', unit: '°C' },
    { label: 'Heating flues', value: '1,200–1,350', unit: '°C' },
    { label: 'Heat per tonne of coal', value: '2.3–2.9', unit: 'GJ' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Which part of the charge turns to coke last?',
      options: ['The part next to the walls', 'The centre', 'All of it finishes together'],
      correctIndex: 1,
      explanation:
        'Heat comes only from the walls. The centre stays near 100 °C for hours, until the drying front reaches it.',
    },
    {
      prompt: 'A push gives thick black smoke. What does it show?',
      options: [
        'Part of the charge was not fully coked',
        'The coke was left in too long',
        'The coal had too little ash',
      ],
      correctIndex: 0,
      explanation:
        'The smoke is volatile matter that should have left in the oven. Look for a cold flue or a shortened cycle.',
    },
    {
      prompt: 'Demand for coke falls for three months. What does the plant do?',
      options: ['It lets the battery cool', 'It half fills each oven', 'It lengthens the cycle'],
      correctIndex: 2,
      explanation:
        'Cooling would crack the silica walls. A longer cycle at a lower flue temperature cuts output and keeps the brick hot.',
    },
  ],
  exercise: 'Lengthen the cycle and see how many more ovens it takes to hold the same output.',
  tool: { name: 'Coke ovens', route: '/plants/coke' },
};
