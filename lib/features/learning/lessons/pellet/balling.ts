import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { buildBallingDiscDrawing } from '@/lib/features/learning/lessons/drawings/buildBallingDiscDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculatePelletVariant } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const before = calculatePelletVariant({ bentoniteKgPerT: 7 });
  const after = calculatePelletVariant({ bentoniteKgPerT: 14 });
  return {
    problem:
      'The filters are leaving the cake too wet, and the shift doubles the bentonite from 7 to 14 kg per tonne to cope. What does that do to the pellet?',
    steps: [
      {
        label: 'Silica',
        working: `Up from ${formatQuantity(before.productPct.sio2, 2, '%')}`,
        result: formatQuantity(after.productPct.sio2, 2, '%'),
      },
      {
        label: 'Alumina',
        working: `Up from ${formatQuantity(before.productPct.al2o3, 2, '%')}`,
        result: formatQuantity(after.productPct.al2o3, 2, '%'),
      },
      {
        label: 'Iron',
        working: `Down from ${formatQuantity(before.productPct.fe, 2, '%')}`,
        result: formatQuantity(after.productPct.fe, 2, '%'),
      },
    ],
    conclusion: `The extra clay costs ${formatNumber(before.productPct.fe - after.productPct.fe, 1)} points of iron, and the furnace must flux and melt all of it. Mending the filters is the better cure.`,
  };
}

export const PELLET_BALLING_LESSON: Lesson = {
  id: 'pellet-balling',
  title: 'Making green balls',
  summary: 'Water, fineness and binder',
  introduction:
    'Firing cannot mend a bad ball. The size, shape and soundness of every pellet are set in the few minutes that it spends rolling on a disc.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildBallingDiscDrawing,
    caption: 'The growth of a ball on a disc, simplified. The largest ride on top and spill over the rim.',
  },
  sections: [
    {
      heading: 'Held by water',
      paragraphs: [
        'A green ball is held together as a sandcastle is. Water in the narrow pores pulls the grains toward each other, and the finer the pores, the harder it pulls. That is why the feed must be so fine. Plants track fineness as the Blaine number, the surface area of one gram, and usually want 1,600 to 2,200 cm².',
        'The pull is greatest when the pores are almost full. A little too dry, and the balls stay small and crumbly. A little too wet, and the surface floods, so that they stick together and squash. The working range is only about half a percentage point.',
      ],
    },
    {
      heading: 'Seeds and layers',
      paragraphs: [
        'A balling disc is a pan 5 to 7.5 m across, tilted at about 45°. Drops of water gather fines into seeds. As the seeds roll, they pick up fresh feed layer by layer, like snowballs. The disc sorts them as it turns: small ones are carried up and round again, and finished ones roll over the rim.',
        'Water sprayed on fresh feed makes more seeds, and so smaller balls. Water sprayed on growing balls makes them larger. A roller screen then returns whatever is too small or too large, because an even size keeps the bed open to gas.',
      ],
    },
    {
      heading: 'The binder',
      paragraphs: [
        'Bentonite is a clay that swells in water. It steadies the growth of the balls, and it holds them together after drying, when the water has gone and firing has not yet begun. But it is mostly silica and alumina, the very things that were removed from the ore at such cost. Organic binders burn away and leave nothing, though they give a weaker ball during preheating.',
        'Operators test green balls by counting the drops from 45 cm that they survive, and by crushing them wet and dry.',
      ],
    },
  ],
  plantAdvice:
    'Watch the belt that brings rejected balls back from the screen. Its load is the quickest measure of how well balling is going. When it swings up and down, seeds are forming in bursts. Check the moisture of the filter cake before you touch the speed or tilt of the disc.',
  keyFigures: [
    { label: 'Green ball moisture', value: '9–10', unit: '%' },
    { label: 'Bentonite', value: '5–10', unit: 'kg/t' },
    { label: 'Drops survived, at least', value: '4' },
    { label: 'Wet strength, at least', value: '10', unit: 'N' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'What gives a wet green ball most of its strength?',
      options: [
        'Chemical setting of the flux',
        'The pull of water in fine pores',
        'Magnetism between the grains',
      ],
      correctIndex: 1,
      explanation:
        'Capillary suction draws the grains together. It vanishes on drying, and the binder then takes over.',
    },
    {
      prompt: 'The balls come off large, soft and shiny. What is the likely cause?',
      options: ['The feed is too dry', 'The screen is worn', 'The feed is too wet'],
      correctIndex: 2,
      explanation:
        'Free water on the surface makes balls grow quickly and merge. They will flatten in the bed and block the gas.',
    },
    {
      prompt: 'Why use as little bentonite as possible?',
      options: ['It adds gangue to the pellet', 'It weakens the dry balls', 'It burns and overheats the bed'],
      correctIndex: 0,
      explanation:
        'Bentonite strengthens dry balls, but its silica and alumina stay in the pellet and become furnace slag.',
    },
  ],
  exercise: 'Change the bentonite rate and watch the iron and silica of the product.',
  tool: { name: 'Pellet plant', route: '/plants/pellet' },
};
