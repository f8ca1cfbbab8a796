import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { PelletBalance } from '@/lib/engine/plants/cases/calculatePelletBalance';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  applyBlendShares,
  calculatePelletVariant,
  evaluateSamplePellet,
} from '@/lib/features/learning/lessons/samples/samplePlants';

function calculateBlend(magnetitePct: number): PelletBalance {
  const { blend } = evaluateSamplePellet().inputs;
  return calculatePelletVariant({ blend: applyBlendShares(blend, [100 - magnetitePct, magnetitePct]) });
}

function buildFeedChart(width: number): Drawing {
  const points = [0, 20, 40, 60, 80, 100].map((sharePct) => ({
    x: sharePct,
    y: calculateBlend(sharePct).blendKg,
  }));
  return buildLineChart(
    {
      description: 'The ore needed for a tonne of pellets falls as the share of magnetite rises.',
      xAxis: { label: 'Magnetite in the blend, %' },
      yAxis: { label: 'Dry ore per tonne of pellets', unit: 'kg', domain: [920, 1020] },
      series: [{ points, hasDots: true }],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const hematite = calculateBlend(0);
  const magnetite = calculateBlend(100);
  return {
    problem: `One concentrate is hematite with ${formatQuantity(hematite.blendAnalysis.fe, 1, '%')} iron, another magnetite with ${formatQuantity(magnetite.blendAnalysis.fe, 1, '%')}. How much of each makes a tonne of pellets, and how rich are they?`,
    steps: [
      {
        label: 'Hematite needed',
        working: `It loses ${formatQuantity(hematite.blendAnalysis.loi, 1, '%')} on ignition`,
        result: formatQuantity(hematite.blendKg, 0, 'kg per tonne'),
      },
      {
        label: 'Iron in its pellets',
        working: `${formatQuantity(hematite.blendKg, 0, 'kg per tonne')} × ${formatQuantity(hematite.blendAnalysis.fe, 1, '%')} ÷ ${formatQuantity(KG_PER_TONNE, 0, 'kg per tonne')}`,
        result: formatQuantity(hematite.productPct.fe, 1, '%'),
      },
      {
        label: 'Magnetite needed',
        working: `Its ${formatQuantity(magnetite.blendAnalysis.feo, 0, '%')} of FeO gains 0.111 kg/kg`,
        result: formatQuantity(magnetite.blendKg, 0, 'kg per tonne'),
      },
      {
        label: 'Iron in those pellets',
        working: `${formatQuantity(magnetite.blendKg, 0, 'kg per tonne')} × ${formatQuantity(magnetite.blendAnalysis.fe, 1, '%')} ÷ ${formatQuantity(KG_PER_TONNE, 0, 'kg per tonne')}`,
        result: formatQuantity(magnetite.productPct.fe, 1, '%'),
      },
    ],
    conclusion: `The lead of ${formatNumber(magnetite.blendAnalysis.fe - hematite.blendAnalysis.fe, 0)} points in iron has gone. The real gains from this magnetite are more pellets from each tonne of ore, and less fuel.`,
  };
}

export const PELLET_ORES_LESSON: Lesson = {
  id: 'pellet-ores',
  title: 'Magnetite and hematite',
  summary: 'An ore that brings its own fuel',
  introduction:
    'Whatever ore goes in, a well-fired pellet comes out as hematite. The path that it takes to get there can halve the fuel bill, and even decides whether the pellet gains or loses weight.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildFeedChart,
    caption: 'Magnetite takes up oxygen from the air, so less of it makes a tonne of pellets.',
  },
  sections: [
    {
      heading: 'Magnetite burns',
      paragraphs: [
        'In hot air, magnetite oxidises: 4Fe₃O₄ + O₂ → 6Fe₂O₃. The reaction releases about 0.5 GJ for each tonne, right inside the ball. The new hematite crystals grow across the contacts between grains, so the pellet starts to gain strength at a fairly low temperature.',
        'Oxidation works from the outside in, and needs time and open pores. If the ball is heated too quickly, its shell seals while the core is still magnetite. The two then shrink differently and part along a ring-shaped crack. The laboratory sees this as FeO left in the product.',
      ],
    },
    {
      heading: 'Hematite needs help',
      paragraphs: [
        'Hematite has no such reaction. All its heat must be supplied, and its grains bond only near 1,300 °C. Plants therefore mix in about one per cent of carbon, which burns inside the ball much as magnetite would. More is not better: too much carbon reduces the core to magnetite and overheats it, and strength falls.',
        'Earthy ores that contain goethite are harder still. Their combined water, up to a tenth of their weight, takes heat to remove and can crack the balls, so the grate must run more slowly.',
      ],
    },
    {
      heading: 'Weight and grade',
      paragraphs: [
        'The iron in a ball does not change during firing, but the weight around it does. An ore that loses water ends richer in iron than it began. Magnetite gains oxygen and ends poorer: the pure mineral holds 72.4 % iron, and the hematite made from it 69.9 %. Binder and flux dilute both. So never judge a concentrate by its iron alone. Ask for its FeO and its loss on ignition as well.',
      ],
    },
  ],
  plantAdvice:
    'Ask the laboratory to cut a few fired pellets in half. A sound one looks the same all the way through. A dark, shiny core with a crack round it is magnetite, and a hand magnet will pull on it. The test takes a minute, long before an FeO result is ready.',
  keyFigures: [
    { label: 'Heat, magnetite', value: '0.3–0.6', unit: 'GJ/t' },
    { label: 'Heat, hematite', value: '0.9–1.4', unit: 'GJ/t' },
    { label: 'Gain of pure magnetite', value: '3.45', unit: '%' },
    { label: 'FeO in pellets, below', value: '1', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why does magnetite need less fuel?',
      options: ['Its oxidation releases heat', 'It holds carbon', 'It needs no drying'],
      correctIndex: 0,
      explanation:
        'Turning to hematite supplies a large part of the heat, and does so inside the ball where it is needed.',
    },
    {
      prompt: 'Fired pellets show 3 % FeO and dark cores. What is the likely cause?',
      options: [
        'Too much air in preheating',
        'Heating was too fast for oxygen to reach the core',
        'The balls were too small',
      ],
      correctIndex: 1,
      explanation:
        'The shell closed before oxidation had finished. Longer preheating, more oxygen or smaller balls would all help.',
    },
    {
      prompt: 'Pure magnetite is fired with no additives. Its iron percentage:',
      options: ['Rises', 'Stays the same', 'Falls'],
      correctIndex: 2,
      explanation: 'The same iron now sits in 3.45 % more mass, because oxygen has been added.',
    },
  ],
  exercise: 'Make the blend all magnetite and watch the heat and the ore per tonne fall.',
  tool: { name: 'Pellet plant', route: '/plants/pellet' },
};
