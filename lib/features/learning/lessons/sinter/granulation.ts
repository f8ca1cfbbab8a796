import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { buildGranuleDrawing } from '@/lib/features/learning/lessons/drawings/buildGranuleDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSampleSinter } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleSinter();
  const dryMixKg = balance.totalKg + balance.returnFinesKg;
  return {
    problem: `The mix holds ${formatQuantity(inputs.returnFinesPct, 0, '%')} return fines and ${formatQuantity(inputs.mixMoisturePct, 0, '%')} water. How much passes through the drum for one tonne of sinter?`,
    steps: [
      {
        label: 'Fresh dry feed',
        working: 'Blend, flux and breeze',
        result: formatQuantity(balance.totalKg, 0, 'kg per tonne'),
      },
      {
        label: 'With return fines',
        working: `${formatQuantity(balance.totalKg, 0, 'kg per tonne')} ÷ ${formatNumber(1 - inputs.returnFinesPct / 100, 2)}`,
        result: formatQuantity(dryMixKg, 0, 'kg per tonne'),
      },
      {
        label: 'With water',
        working: `${formatQuantity(dryMixKg, 0, 'kg per tonne')} ÷ ${formatNumber(1 - inputs.mixMoisturePct / 100, 2)}`,
        result: formatQuantity(balance.wetMixKg, 0, 'kg per tonne'),
      },
    ],
    conclusion: `Only ${formatQuantity(100 * balance.yieldFraction, 0, '%')} of what is laid on the strand leaves as product, and the bed must boil off ${formatQuantity(balance.wetMixKg - dryMixKg, 0, 'kg per tonne')} of water for every tonne.`,
  };
}

export const SINTER_GRANULATION_LESSON: Lesson = {
  id: 'sinter-granulation',
  title: 'Mixing and granulation',
  summary: 'Making a bed that air can pass',
  introduction:
    'A strand makes sinter only as fast as air can be drawn through its bed. That is settled in the few minutes that the mix spends in the drums, before anything is lit.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildGranuleDrawing,
    caption:
      'One granule, a few millimetres across. Fines that cling to a nucleus can no longer block the bed.',
  },
  sections: [
    {
      heading: 'Building a granule',
      paragraphs: [
        'As the damp mix tumbles, particles finer than about 0.25 mm stick to those coarser than 1 mm. The coarse ones are called nuclei, and rough, porous return fines make very good ones. Sizes in between are a nuisance, being too large to stick and too small to gather a coat. A good blend has enough nuclei for its fines and little in the middle.',
        'The result is a bed of larger, more even particles with open gaps between them. The granules are weak, so they are laid gently on the strand and never compacted more than necessary.',
      ],
    },
    {
      heading: 'The right amount of water',
      paragraphs: [
        'Water binds by forming tiny bridges between particles. With too little, fines stay loose. With too much, the granules slump into mud. Permeability peaks in between, and half a percentage point either way is noticed on the strand. Porous ores soak up water and need more, so the best moisture must be found again whenever the blend changes.',
        'Burnt lime helps a great deal. One or two per cent slakes to a fine paste that glues the granules and keeps them whole as they are wetted and dried in the bed.',
      ],
    },
    {
      heading: 'Fuel size and loading',
      paragraphs: [
        'Breeze and flux are crushed below about 3 mm. Coarse breeze burns slowly and makes local hot spots, while dust flashes off before it has heated anything. Coarse limestone leaves specks of free lime that later take up water and crack the sinter.',
        'A hearth layer of finished sinter goes on the grate first, to protect the bars. The feeder then lets coarse granules roll to the bottom and keeps finer, fuel-rich ones at the top, where heat will be shortest.',
      ],
    },
  ],
  plantAdvice:
    'Ask an operator to judge a sample of mix by hand. At the right moisture it holds its shape when squeezed, breaks at a light touch and leaves no wet smear on the glove. Then compare with the moisture gauge, and with the suction under the strand a few minutes later.',
  keyFigures: [
    { label: 'Mix moisture', value: '6.5–8', unit: '%' },
    { label: 'Return fines in the mix', value: '20–35', unit: '%' },
    { label: 'Breeze and flux, below', value: '3', unit: 'mm' },
    { label: 'Hearth layer', value: '30–50', unit: 'mm' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'The mix is already at its best moisture. What does more water do?',
      options: ['It raises the air flow further', 'It saves fuel', 'It closes the bed'],
      correctIndex: 2,
      explanation:
        'Overwet granules deform and fill the gaps between them. The extra water also has to be evaporated.',
    },
    {
      prompt: 'Fine concentrate replaces part of a coarse ore. What helps to hold the output?',
      options: ['More burnt lime', 'Finer breeze', 'Pressing the bed down'],
      correctIndex: 0,
      explanation:
        'There are now more fines for each nucleus. A stronger binder lets the granules carry a thicker coat.',
    },
    {
      prompt: 'Where in the bed is extra fuel most useful?',
      options: ['At the bottom', 'At the top', 'Along the centre line'],
      correctIndex: 1,
      explanation:
        'The top burns in cold air. Lower layers receive air that the hot sinter above has already heated.',
    },
  ],
  exercise:
    'Change the return fines and the mix moisture, and watch the load on the strand in the flow diagram.',
  tool: { name: 'Sinter plant', route: '/plants/sinter' },
};
