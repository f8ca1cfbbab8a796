import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { calculateCokeYield } from '@/lib/engine/plants/cases/calculateCokeBalance';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSampleCoke } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildYieldChart(width: number): Drawing {
  const points = [18, 22, 26, 30, 34].map((volatileMatterPct) => ({
    x: volatileMatterPct,
    y: 100 * calculateCokeYield(volatileMatterPct),
  }));
  return buildLineChart(
    {
      description: 'Coke yield falls as the volatile matter of the coal rises.',
      xAxis: { label: 'Volatile matter in dry coal, %' },
      yAxis: { label: 'Coke yield, %', domain: [60, 90], ticks: [60, 70, 80, 90] },
      series: [{ points, hasDots: true }],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleCoke();
  const { volatileMatter, ash, sulfur } = balance.blendAnalysis;
  const terms = inputs.blend.map(
    (coal) => `${formatNumber(coal.sharePct / 100, 1)} × ${formatNumber(coal.volatileMatter, 0)}`,
  );
  const cokeYield = formatNumber(balance.yieldFraction, 3);
  return {
    problem: 'The sample blend is a hard, a semi-hard and a semi-soft coal. What coke does it give?',
    steps: [
      {
        label: 'Volatile matter',
        working: `${terms.join(' + ')}`,
        result: formatQuantity(volatileMatter, 1, '%'),
      },
      {
        label: 'Yield',
        working: `(100 − ${formatNumber(volatileMatter, 1)}) ÷ 99 + 0.01`,
        result: cokeYield,
      },
      {
        label: 'Coke ash',
        working: `${formatQuantity(ash, 2, '%')} ÷ ${cokeYield}`,
        result: formatQuantity(balance.ashPct, 1, '%'),
      },
      {
        label: 'Coke sulphur',
        working: `0.65 × ${formatQuantity(sulfur, 3, '%')} ÷ ${cokeYield}`,
        result: formatQuantity(balance.sulfurPct, 2, '%'),
      },
    ],
    conclusion:
      'The 99 allows for the 1 % of volatile matter left in coke, and the 0.01 for carbon that the gas deposits on its way out. Ash and sulphur both meet the usual limits.',
  };
}

export const COKE_BLENDING_LESSON: Lesson = {
  id: 'coke-blending',
  title: 'Coals and blending',
  summary: 'Rank, fluidity, ash and yield',
  introduction:
    'Few coals make good coke alone, and those are expensive. A plant blends several so that the strengths of one cover the faults of another. Most of the quality of the coke is fixed at this point.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildYieldChart,
    caption: 'Each extra point of volatile matter costs about one point of coke.',
  },
  sections: [
    {
      heading: 'What makes a coal coke',
      paragraphs: [
        'Rank is how far burial has turned plant matter toward pure carbon. As rank rises, the volatile matter, the part driven off by heat, falls. Only coals in a middle band, with about 18 to 35 % volatile matter, melt when heated. How freely they melt is called fluidity.',
        'Under the microscope, coal is a mixture. The reactive parts, chiefly vitrinite, melt and act as glue. The inert parts stay solid and act as filler. Strong coke needs the right amount of each. Coal that lies for months in a stockpile takes up oxygen and loses its fluidity, though its analysis hardly changes.',
      ],
    },
    {
      heading: 'Building a blend',
      paragraphs: [
        'Hard coking coal is the backbone and gives strength. Semi-hard and semi-soft coals are cheaper, but give less coke and weaker coke. Low-volatile coal raises the yield, but it can press on the oven walls hard enough to damage them, so its share is limited.',
        'The blend is crushed until about 80 % is below 3 mm, which spreads the inert grains evenly. Packing it more densely, by stamping it into a cake before charging, brings the grains closer and lets a plant use more weak coal.',
      ],
    },
    {
      heading: 'What adds up and what does not',
      paragraphs: [
        'Ash, sulphur and volatile matter are simple averages by dry weight. All the ash stays behind in less mass, so coke always has more ash than its coal. About 65 % of the sulphur stays. In the furnace, each extra point of coke ash costs 4 to 7 kg of coke per tonne of iron.',
        'Strength does not average reliably, because coals must be soft at the same temperature to bond. Treat a calculated strength as a first guess, and prove a new blend in a test oven.',
      ],
    },
  ],
  plantAdvice:
    'Ask for the blend sheet and find out why each coal is there: for strength, for fluidity, for low ash or for price. Then ask how long each has been in the yard. When coke quality slips and the recipe has not changed, an old stockpile or a faulty feeder is a common cause.',
  keyFigures: [
    { label: 'Blend volatile matter', value: '22–27', unit: '%' },
    { label: 'Coke yield', value: '73–78', unit: '%' },
    { label: 'Coke ash, at most', value: '12.5', unit: '%' },
    { label: 'Coke sulphur, at most', value: '0.7', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'A blend has 9 % ash and yields 75 % coke. What is the ash of the coke?',
      options: ['6.8 %', '9 %', '12 %'],
      correctIndex: 2,
      explanation: 'All the ash stays in three quarters of the mass, and 9 ÷ 0.75 is 12.',
    },
    {
      prompt: 'Why limit low-volatile coal in a blend?',
      options: ['It lowers the yield', 'It can push the oven walls out of shape', 'It makes too much tar'],
      correctIndex: 1,
      explanation:
        'Its stiff plastic layer traps gas and it shrinks little afterward. That gives high wall pressure and hard pushes.',
    },
    {
      prompt: 'A coal has been stocked for a year and its ash is unchanged. Will it coke as before?',
      options: [
        'Not necessarily: test its fluidity',
        'Yes, ash is what matters',
        'Yes, and better for being drier',
      ],
      correctIndex: 0,
      explanation: 'Weathering destroys the ability to melt long before it shows in a routine analysis.',
    },
  ],
  exercise: 'Move ten points from hard to semi-soft coal and watch the yield, the ash and the strength.',
  tool: { name: 'Coke ovens', route: '/plants/coke' },
};
