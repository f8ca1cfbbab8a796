import { buildBarChart } from '@/lib/charts/buildBarChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { MinorElements } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { unwrapResult } from '@/lib/features/learning/lessons/samples/sampleResults';

const CHARTED_ELEMENTS = [
  ['p', 'Phosphorus'],
  ['mn', 'Manganese'],
  ['tio2', 'Titanium'],
  ['s', 'Sulphur'],
  ['k2o', 'Potassium'],
] as const;

function calculateSampleMinorElements(): MinorElements {
  return unwrapResult(evaluateBurden(createSampleFurnace())).minor;
}

function buildRecoveryChart(width: number): Drawing {
  const { flows } = calculateSampleMinorElements();
  const bars = CHARTED_ELEMENTS.map(([key, label]) => {
    const value = (100 * flows[key].metal) / flows[key].load;
    return { label, value, valueText: formatQuantity(value, 0, '%') };
  });
  return buildBarChart(bars, width);
}

function buildExample(): WorkedExample {
  const { flows, hotMetalPct } = calculateSampleMinorElements();
  return {
    problem:
      'The sample burden brings three times as much sulphur as phosphorus. Which has more in the iron?',
    steps: [
      {
        label: 'Phosphorus load',
        working: 'Mostly from the ore',
        result: formatQuantity(flows.p.load, 2, 'kg/t'),
      },
      {
        label: 'Phosphorus in the iron',
        working: 'All but what the dust takes',
        result: formatQuantity(hotMetalPct.p, 3, '%'),
      },
      {
        label: 'Sulphur load',
        working: 'Mostly from coke and coal',
        result: formatQuantity(flows.s.load, 2, 'kg/t'),
      },
      {
        label: 'Sulphur in the iron',
        working: 'What the slag and the gas leave',
        result: formatQuantity(hotMetalPct.s, 3, '%'),
      },
    ],
    conclusion:
      'Phosphorus, by nearly four times. The operator controls sulphur with slag and heat. Only the buyer of the ore and coke controls phosphorus.',
  };
}

export const FURNACE_MINOR_ELEMENTS_LESSON: Lesson = {
  id: 'furnace-minor-elements',
  title: 'Minor elements',
  summary: 'Sulphur, phosphorus, alkalis and zinc',
  introduction:
    'A few kilograms in each tonne decide whether the steel shop accepts the iron, and whether the furnace runs smoothly. For each element, ask two things: how much comes in, which is its load, and by which way it leaves.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildRecoveryChart,
    caption: 'The share of each element’s load that ends in the hot metal of the sample furnace.',
  },
  sections: [
    {
      heading: 'Those that reach the iron',
      paragraphs: [
        'Phosphorus is reduced completely, and no slag or temperature keeps it out. About seven tenths of the manganese follows it. Both are set by what is bought and by what is recycled: steel slag in the sinter brings them back.',
        'Titanium is harder to reduce, and behaves like silicon: more enters the iron when the furnace is hot. It forms crystals that settle on the cooled hearth wall and protect it, so it is sometimes charged on purpose. Too much makes iron and slag sluggish.',
      ],
    },
    {
      heading: 'Sulphur divides',
      paragraphs: [
        'Most sulphur comes with coke and coal, and most leaves in the slag. The slag takes more when it is more basic, when there is more of it, and when the hearth is hot. A sudden rise of sulphur in the iron is therefore more often a cooling furnace than a change of fuel.',
      ],
    },
    {
      heading: 'Those that go round',
      paragraphs: [
        'The alkalis, potassium and sodium, evaporate low in the furnace, rise with the gas, condense on the burden and sink again. The furnace so holds many times its daily load. They weaken coke and cement the burden into scaffolds. Their main way out is the slag, and a less basic slag takes more: the opposite of what sulphur wants.',
        'Zinc circles higher up, and the slag takes almost none. It leaves with the top gas or stays on the wall. Recycling the dust and sludge brings it back.',
      ],
    },
  ],
  plantAdvice:
    'Ask which dusts, sludges and slags return to the sinter plant, and when they were last analysed for zinc, alkalis and phosphorus. A small stream often brings most of a load.',
  keyFigures: [
    { label: 'Hot metal S, usual limit', value: '0.05', unit: '%' },
    { label: 'Hot metal P, usual limit', value: '0.15', unit: '%' },
    { label: 'Alkali load, usual limit', value: '3', unit: 'kg/t' },
    { label: 'Zinc load, usual limit', value: '0.15', unit: 'kg/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Phosphorus in the iron is too high. What lowers it?',
      options: ['A more basic slag', 'A hotter furnace', 'Materials with less of it'],
      correctIndex: 2,
      explanation: 'Practically all phosphorus enters the iron, whatever the slag and the heat.',
    },
    {
      prompt: 'You lower the basicity to flush out alkalis. What is the price?',
      options: ['More sulphur in the iron', 'More zinc on the wall', 'More phosphorus in the iron'],
      correctIndex: 0,
      explanation: 'A less basic slag holds alkalis better and sulphur worse, so a flush lasts only a while.',
    },
    {
      prompt: 'Sulphur rises over three casts on the same burden. What do you check first?',
      options: ['The ore analysis', 'Silicon and temperature', 'The top pressure'],
      correctIndex: 1,
      explanation: 'A cooling hearth desulphurises badly, and it needs action long before the sulphur does.',
    },
  ],
  exercise:
    'Open the sinter and enter a phosphorus of 0.10 %. Then see what the hot metal holds, and which material brings it.',
  tool: { name: 'Burden and charge', route: '/furnace/[furnaceId]/burden' },
};
