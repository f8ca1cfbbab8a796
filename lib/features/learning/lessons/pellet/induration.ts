import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { buildIndurationDrawing } from '@/lib/features/learning/lessons/drawings/buildIndurationDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSamplePellet } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSamplePellet();
  const solidFuelHeatGj = inputs.heatGjPerT - balance.burnerHeatGj;
  return {
    problem: `The sample blend needs ${formatQuantity(inputs.heatGjPerT, 1, 'GJ/t')} of pellets. How much water must go, and what must the burners supply?`,
    steps: [
      {
        label: 'Water to remove',
        working: `${formatQuantity(balance.greenBallsKg, 0, 'kg per tonne')} of green balls × ${formatQuantity(inputs.ballMoisturePct, 1, '%')}`,
        result: formatQuantity(balance.greenBallsKg - balance.totalKg, 0, 'kg per tonne'),
      },
      {
        label: 'Heat from the mix',
        working: `${formatQuantity(balance.solidCarbonKg, 1, 'kg per tonne')} of carbon burning inside the balls`,
        result: formatQuantity(solidFuelHeatGj, 1, 'GJ/t'),
      },
      {
        label: 'Heat from burners',
        working: `${formatValue(inputs.heatGjPerT, 1, 'GJ/t')} − ${formatValue(solidFuelHeatGj, 1, 'GJ/t')}`,
        result: formatQuantity(balance.burnerHeatGj, 1, 'GJ/t'),
      },
    ],
    conclusion: `Carbon in the mix supplies ${formatQuantity((100 * solidFuelHeatGj) / inputs.heatGjPerT, 0, '%')} of the heat, and releases it evenly through the bed, including the bottom that the burners reach last.`,
  };
}

export const PELLET_INDURATION_LESSON: Lesson = {
  id: 'pellet-induration',
  title: 'Drying and firing',
  summary: 'The zones of the grate',
  introduction:
    'In about forty minutes, a ball that you could crush between two fingers becomes a pellet that would bear the weight of three people. Each stage of the heating has its own speed limit.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildIndurationDrawing,
    caption: 'The zones of a straight grate in order of travel, with typical gas temperatures.',
  },
  sections: [
    {
      heading: 'Drying without damage',
      paragraphs: [
        'Green balls are laid about 400 mm deep on a layer of fired pellets, which shields the grate from the full heat. Warm gas is first blown upward. If it went downward, water from the top would condense on the bottom balls, which carry the whole load, and they would collapse. Once the bottom is dry, the flow is reversed to dry the top.',
        'Drying must be gentle. If steam forms faster than it can escape through the pores, the ball bursts. The fragments then block the bed for every later zone.',
      ],
    },
    {
      heading: 'Preheating and firing',
      paragraphs: [
        'As the bed climbs toward 1,000 °C, combined water is driven off, carbonates lose their CO₂, added carbon burns and magnetite oxidises. The first bridges form between grains.',
        'In the firing zone, burners bring the gas to about 1,300 °C. The bridges thicken, the grains grow together and a little slag forms between them. Too cool, and the pellets are weak. Too hot, and they fuse into clusters and lose the pores that the furnace gas will need. The top of the bed is fired first and longest, so an after-firing zone with no burners carries the heat on down to the bottom.',
      ],
    },
    {
      heading: 'Using the heat twice',
      paragraphs: [
        'Cold air is blown up through the fired bed. The hottest of it, at 800 to 1,000 °C, is led to the firing zone, so the burners have only to top it up. Cooler air from the end of the machine, and hot gas from under the firing zone, do the drying.',
        'This recovery is why induration needs so little fuel. It also ties every zone to the others: a tight bed in drying or a leak in cooling soon appears as a higher fuel rate.',
      ],
    },
  ],
  plantAdvice:
    'Ask for crushing strengths from the top, middle and bottom of the bed, and from beside the pallet walls. The average can hide a weak layer. Operators watch the peak temperature in the wind boxes for the same reason: it shows whether the heat has reached the bottom, and whether the grate is at risk.',
  keyFigures: [
    { label: 'Firing temperature', value: '1,250–1,350', unit: '°C' },
    { label: 'Green bed depth', value: '300–450', unit: 'mm' },
    { label: 'Heat, hematite', value: '0.9–1.4', unit: 'GJ/t' },
    { label: 'Carbon in hematite mix', value: '10–14', unit: 'kg/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why does drying begin with gas flowing upward?',
      options: [
        'Hot gas rises by itself',
        'To blow dust off the bed',
        'To keep the bottom balls from getting wetter',
      ],
      correctIndex: 2,
      explanation:
        'Moisture condenses wherever the gas leaves the bed. At the top the softened balls carry no load, but at the bottom they would be crushed.',
    },
    {
      prompt: 'Balls are bursting in the drying zone. What helps?',
      options: ['Cooler drying gas', 'A faster grate with hotter gas', 'Larger balls'],
      correctIndex: 0,
      explanation: 'Slower heating gives the steam time to escape. Larger balls make its path longer.',
    },
    {
      prompt: 'On a straight grate, where are underfired pellets most likely?',
      options: ['At the top of the bed', 'At the bottom of the bed', 'They are spread evenly'],
      correctIndex: 1,
      explanation:
        'Firing gas flows downward and cools as it goes, so the bottom has the lowest peak and the shortest time at it.',
    },
  ],
  exercise: 'Set the solid fuel to zero and see how much more the burners must supply.',
  tool: { name: 'Pellet plant', route: '/plants/pellet' },
};
