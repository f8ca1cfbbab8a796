import { formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { resolveSampleProfile } from '@/lib/features/learning/lessons/samples/sampleFurnace';
import { planSampleBlowDown } from '@/lib/features/learning/lessons/samples/sampleOperations';
import { buildDescentDrawing } from '@/lib/features/planners/blow-down/buildStockDrawings';

function buildExample(): WorkedExample {
  const { targetDepthM, durationH, peakSprayTph, sprayCapacityTph, salamander } = planSampleBlowDown();
  return {
    problem: 'The sample furnace is to be blown down for a reline. What must be provided?',
    steps: [
      {
        label: 'Descent time',
        working: `Burning the stock down by ${formatQuantity(targetDepthM.value, 1, 'm')}`,
        result: formatQuantity(durationH, 1, 'h'),
      },
      {
        label: 'Spray capacity',
        working: `About twice the peak need of ${formatQuantity(peakSprayTph, 0, 't/h')}`,
        result: formatQuantity(sprayCapacityTph.value, 0, 't/h'),
      },
      {
        label: 'Salamander',
        working: `The upper estimate; it may be as little as ${formatQuantity(salamander.minT, 0, 't')}`,
        result: formatQuantity(salamander.maxT.value, 0, 't'),
      },
    ],
    conclusion:
      'The descent is a calculation that has not been checked against plant records, so allow 30 % either way. End on the measured level, the total blast and darkening tuyeres.',
  };
}

export const FURNACE_BLOW_DOWN_LESSON: Lesson = {
  id: 'furnace-blow-down',
  title: 'Stops and blowing down',
  summary: 'Pausing, banking and emptying',
  introduction:
    'A furnace cannot simply be switched off. It goes on losing heat while it stands, and whatever is inside at blast off is what you must restart with. Every stop is planned backward from the restart.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildDescentDrawing(planSampleBlowDown(), resolveSampleProfile(), width),
    caption: 'The stock level of the sample furnace as it is blown down to the tuyeres for a reline.',
  },
  sections: [
    {
      heading: 'Stopping full',
      paragraphs: [
        'For a stop of hours or days the furnace stays full. The ore per tonne of coke is cut, by about 5 % for eight hours and 17 % for three days. Injected coal will be missing at the restart, so it is replaced with 0.9 kg of coke per kg. This light burden is timed to reach the bosh at blast off. The hearth is cast dry, leaking coolers are shut and the tuyeres are sealed against air.',
        'For weeks or months the furnace is banked: filled with coke blanks and very light burden, much like a blow-in filling, and sealed.',
      ],
    },
    {
      heading: 'Blowing down',
      paragraphs: [
        'For a reline the furnace must be empty. Charging stops and the blast stays on until the stock has burnt down to the tuyeres. With no cold charge to cool it, the gas gets hotter by the hour, so water sprays hold a bell-less top at 300 to 350 °C. Below 200 °C the water is no longer all evaporating and is reaching the hot bed, where it can explode. The blast is cut in steps as the bed gets thinner.',
        'The top is purged throughout, nobody goes up, and the gas is analysed continuously. At 6 % hydrogen, check for leaks and excess spray. At 12 %, vent and cut spray and blast together. At 15 % hydrogen, or a confirmed 1 % oxygen, isolate, purge and stop. Sprays are always shut and isolated before the blast comes off.',
      ],
    },
    {
      heading: 'The salamander',
      paragraphs: [
        'The iron in the sump lies below the taphole. Left there, it freezes into one block of hundreds of tonnes. This salamander is drained through a special hole drilled low in the hearth wall, into runners and ladles that must be perfectly dry.',
      ],
    },
  ],
  plantAdvice:
    'At the next planned stop, follow the written valve sequence as it is carried out, and ask the reason for each step. Note that the bleeders open before the furnace is isolated from the gas network, and that purge gas keeps every main above atmospheric pressure until the blast is back.',
  keyFigures: [
    { label: 'Bell-less top, aim', value: '300–350', unit: '°C' },
    { label: 'Hydrogen: stop at', value: '15', unit: '%' },
    { label: 'Oxygen: stop at', value: '1', unit: '%' },
    { label: 'Outage for a reline', value: '60–150', unit: 'days' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Oxygen appears in the top gas late in a blow-down. What does it mean?',
      options: ['The blow-down is complete', 'There is a risk of explosion', 'The sprays are too weak'],
      correctIndex: 1,
      explanation:
        'Oxygen in a hot gas full of CO and hydrogen is always a warning, never a sign of completion. At a confirmed 1 %, isolate, purge and stop.',
    },
    {
      prompt: 'The top falls to 180 °C with the sprays on. What do you do?',
      options: ['Reduce the spray', 'Add more spray', 'Nothing, since cooler is safer'],
      correctIndex: 0,
      explanation:
        'So cool a top means that liquid water is falling onto the bed. It makes hydrogen and can cause eruptions.',
    },
    {
      prompt: 'Where should the light burden be at blast off?',
      options: ['At the stockline', 'In the stockhouse', 'In the bosh'],
      correctIndex: 2,
      explanation:
        'Its extra coke is needed in the first hours of the restart, so it must already be just above the tuyeres.',
    },
  ],
  exercise: 'In the blow-down planner, part of Premium, compare a reline with a short planned stop.',
  tool: { name: 'the planners', route: '/furnace/[furnaceId]/plans' },
};
