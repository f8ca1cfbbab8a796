import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculatePelletVariant,
  evaluateSamplePellet,
} from '@/lib/features/learning/lessons/samples/samplePlants';

function buildFluxChart(width: number): Drawing {
  const points = [0.2, 0.4, 0.6, 0.8, 1, 1.2].map((targetB2) => {
    const { limestoneKg, dolomiteKg } = calculatePelletVariant({ targetB2 });
    return { x: targetB2, y: limestoneKg + dolomiteKg };
  });
  return buildLineChart(
    {
      description: 'The flux in a tonne of pellets rises with their basicity.',
      xAxis: { label: 'Pellet basicity B2', formatTick: (value) => formatNumber(value, 1) },
      yAxis: { label: 'Flux', unit: 'kg/t' },
      series: [{ points, hasDots: true }],
      markers: [
        { axis: 'x', value: 0.3, label: '0.3', color: 'warning' },
        { axis: 'x', value: 0.8, label: '0.8', color: 'warning' },
      ],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const acid = evaluateSamplePellet().balance;
  const fluxed = calculatePelletVariant({ targetB2: 1, targetMgoPct: 0.8 });
  return {
    problem: `A furnace is losing its sinter supply. It asks for pellets at B2 1.0 with 0.8 % MgO, in place of acid ones at ${formatNumber(acid.b2, 2)}. What changes?`,
    steps: [
      {
        label: 'Limestone',
        working: `Up from ${formatQuantity(acid.limestoneKg, 0, 'kg/t product')}`,
        result: formatQuantity(fluxed.limestoneKg, 0, 'kg/t product'),
      },
      {
        label: 'Dolomite',
        working: `Up from ${formatQuantity(acid.dolomiteKg, 0, 'kg/t product')}`,
        result: formatQuantity(fluxed.dolomiteKg, 0, 'kg/t product'),
      },
      {
        label: 'Lime in the pellet',
        working: `1.0 × ${formatQuantity(fluxed.productPct.sio2, 1, '%')} SiO₂`,
        result: formatQuantity(fluxed.productPct.cao, 1, '%'),
      },
      {
        label: 'Iron in the pellet',
        working: `Down from ${formatQuantity(acid.productPct.fe, 1, '%')}`,
        result: formatQuantity(fluxed.productPct.fe, 1, '%'),
      },
    ],
    conclusion:
      'The pellet now carries the lime for its own silica. It holds less iron, but the furnace is spared the coke that raw limestone would cost.',
  };
}

export const PELLET_QUALITY_LESSON: Lesson = {
  id: 'pellet-quality',
  title: 'Flux and pellet quality',
  summary: 'How pellets behave in the furnace',
  introduction:
    'A pellet has to survive two journeys: a cold one to the furnace, and a hot one down through it. The second is the harder, and it depends on the small amount of slag between the grains.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildFluxChart,
    caption:
      'Flux for the sample blend. Acid pellets lie to the left of the two marks and fluxed pellets to the right.',
  },
  sections: [
    {
      heading: 'Cold tests',
      paragraphs: [
        'Cold crushing strength is the mean load that breaks a single pellet. Look at the spread as well as the mean, because the weakest tenth makes most of the fines. The tumbler test gives the share still above 6.3 mm after 200 turns in a drum, and the abrasion index is the dust below 0.5 mm from the same test.',
      ],
    },
    {
      heading: 'Hot tests',
      paragraphs: [
        'Every pellet swells as it is reduced, because the crystal structure changes on the way from hematite to magnetite. Up to 20 % by volume is normal. Beyond that, pellets weaken and pack, and the stack loses permeability. Alkalis and underfiring make swelling worse.',
        'Reducibility depends on open pores, so a pellet fired very hard for the sake of cold strength may reduce slowly. A softening test heats a bed under load in reducing gas. The best burden stays open to a high temperature and then melts over a short range, which gives a thin cohesive zone.',
      ],
    },
    {
      heading: 'Acid or fluxed',
      paragraphs: [
        'Acid pellets have almost no lime. They are simple to fire and very strong. In the furnace, however, their silica joins with FeO to form a slag that melts below 1,200 °C, so they soften early. They suit a burden in which basic sinter brings the lime.',
        'Fluxed pellets have a B2 (CaO ÷ SiO₂) of 0.9 to 1.2, often with magnesia from dolomite or olivine. They reduce better and soften later, and they suit a furnace with little or no sinter. They hold less iron and take more heat to fire. The range in between tends to give a glassy bond and the worst swelling, and China’s design code advises against a basicity of 0.3 to 0.8.',
      ],
    },
  ],
  plantAdvice:
    'When a new pellet is tried, its share is raised in steps of a few per cent, with days between them. Follow the pressure drop, the heat load on the staves and the CO utilisation at each step. Laboratory tests can rule a pellet out, but only the furnace can prove it.',
  keyFigures: [
    { label: 'Crushing strength, at least', value: '2,500', unit: 'N' },
    { label: 'Swelling, at most', value: '20', unit: '%' },
    { label: 'Flux, acid pellets', value: '10–30', unit: 'kg/t' },
    { label: 'Flux, fluxed pellets', value: '40–90', unit: 'kg/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'A furnace runs on 70 % sinter at B2 2.0. Which pellet usually suits it?',
      options: ['A fluxed pellet at B2 1.2', 'A pellet at B2 0.5', 'An acid pellet'],
      correctIndex: 2,
      explanation:
        'The sinter already brings all the lime that the slag needs. Acid pellets balance it and add the most iron.',
    },
    {
      prompt: 'Why not fire every pellet as hard as possible?',
      options: [
        'It closes the pores and slows reduction',
        'It raises the silica',
        'It makes the pellets too large',
      ],
      correctIndex: 0,
      explanation:
        'Strength beyond what handling needs is of no use, and gas must still get in to remove the oxygen.',
    },
    {
      prompt: 'Why do acid pellets soften early in the furnace?',
      options: [
        'They hold too much magnesia',
        'Silica and FeO form a slag that melts easily',
        'Their binder melts',
      ],
      correctIndex: 1,
      explanation:
        'Without lime or magnesia, the unreduced FeO in the core combines with silica and turns liquid below 1,200 °C.',
    },
  ],
  exercise:
    'Raise the basicity to 1.0, then send the product to a furnace burden and see what the slag does.',
  tool: { name: 'Pellet plant', route: '/plants/pellet' },
};
