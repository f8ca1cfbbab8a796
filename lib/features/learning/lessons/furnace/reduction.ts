import { formatNumber, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { buildRistDiagram } from '@/lib/features/furnace/heat-balance/buildRistDiagram';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleHeatBalance } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const normal = calculateSampleHeatBalance({ shaftEfficiencyPct: 90 });
  const degraded = calculateSampleHeatBalance({ shaftEfficiencyPct: 85 });
  const { co, co2 } = normal.topGasPct;
  return {
    problem:
      'Uneven gas flow lowers the shaft efficiency from 90 to 85 %. What does the analyser show, and what does it cost?',
    steps: [
      {
        label: 'CO utilisation before',
        working: `${formatNumber(co2, 1)} ÷ (${formatNumber(co, 1)} + ${formatNumber(co2, 1)})`,
        result: formatQuantity(normal.coUtilizationPct, 1, '%'),
      },
      {
        label: 'CO utilisation after',
        working: 'Heat balance at 85 %',
        result: formatQuantity(degraded.coUtilizationPct, 1, '%'),
      },
      {
        label: 'Direct reduction',
        working: `Up from ${formatQuantity(normal.directReductionPct, 1, '%')} of the oxygen in wustite`,
        result: formatQuantity(degraded.directReductionPct, 1, '%'),
      },
      {
        label: 'Extra coke',
        working: `${formatValue(degraded.cokeKgPerThm, 1, 'kg/t')} − ${formatValue(normal.cokeKgPerThm, 1, 'kg/t')}`,
        result: formatQuantity(degraded.cokeKgPerThm - normal.cokeKgPerThm, 1, 'kg/tHM'),
      },
    ],
    conclusion:
      'The oxygen that the gas missed must be removed by carbon lower down. Without that extra coke, the hearth pays for it and cools.',
  };
}

export const FURNACE_REDUCTION_LESSON: Lesson = {
  id: 'furnace-reduction',
  title: 'Reducing the ore',
  summary: 'Gas, carbon and the Rist line',
  introduction:
    'Reduction means taking oxygen from the ore. The furnace has a cheap way and a costly way of doing it, and the split between them decides much of the fuel bill.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildRistDiagram(calculateSampleHeatBalance().ristLine, 'shaft', width),
    caption:
      'The Rist diagram of the sample furnace: oxygen held by the iron, upward, against oxygen held by the gas.',
  },
  sections: [
    {
      heading: 'Three steps to iron',
      paragraphs: [
        'Hematite, Fe₂O₃, turns first into magnetite, Fe₃O₄, then into wustite, roughly FeO, and at last into iron. The first two steps are easy, and even nearly spent gas completes them. The last removes 70 % of the oxygen and needs a rich gas.',
        'In the stack the work is done by gas: FeO + CO → Fe + CO₂. This is indirect reduction, and it gives off a little heat. But it stops at equilibrium. At 950 °C only 30 % of the CO can be used on wustite, so a furnace always sends unburnt CO out of the top. Hydrogen, from coal and moisture, does the same job faster and can be used to about 39 %.',
      ],
    },
    {
      heading: 'The costly route',
      paragraphs: [
        'Above about 950 °C, CO₂ attacks coke as fast as it forms: CO₂ + C → 2CO. This is solution loss. Added to the reaction above, the net result is FeO + C → Fe + CO, called direct reduction. It eats coke and takes a great deal of heat from the lower furnace, where heat is dearest.',
        'Because solution loss soaks up heat, the gas cools quickly to about 950 °C and then stays there for several metres. In this thermal reserve zone gas and ore have time to approach equilibrium. How close they come is the shaft efficiency.',
      ],
    },
    {
      heading: 'Reading the Rist diagram',
      paragraphs: [
        'Every atom of oxygen that leaves the ore enters the gas, so the furnace plots as a straight line. Its slope is the reducing gas used per unit of iron: flatter means less fuel. The line cannot pass the point W, the equilibrium with wustite. On shift you watch the same thing as CO utilisation, which is CO₂ ÷ (CO + CO₂) in the top gas.',
      ],
    },
  ],
  plantAdvice:
    'Plot a few days of CO utilisation above the hot metal silicon, and slide one curve along until the dips line up. That lag is the warning time that the analyser gives on your furnace. Before acting on a sudden step, check that the instrument was not being purged or calibrated.',
  keyFigures: [
    { label: 'Reserve zone', value: '950', unit: '°C' },
    { label: 'CO usable on wustite', value: '30', unit: '%' },
    { label: 'Top gas CO utilisation', value: '45–52', unit: '%' },
    { label: 'Shaft efficiency, typical', value: '90', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why does top gas always hold CO?',
      options: [
        'The blast is too cold to burn it',
        'It leaks past the charge at the wall',
        'Wustite is reduced only by gas that is rich in CO',
      ],
      correctIndex: 2,
      explanation:
        'Once about 30 % of the CO has become CO₂, the gas cannot make more iron. The higher oxides use some of the rest, but about half leaves unburnt.',
    },
    {
      prompt: 'CO utilisation falls and the fuel rate is unchanged. What should you expect?',
      options: [
        'A cooler hearth in a few hours',
        'A hotter hearth in a few hours',
        'No change in the hearth',
      ],
      correctIndex: 0,
      explanation:
        'Less reduction in the stack means more direct reduction below, and that absorbs heat. The analyser warns you before the iron does.',
    },
    {
      prompt: 'What does a flatter Rist line mean?',
      options: ['More slag per tonne', 'Less fuel per tonne', 'A lower top pressure'],
      correctIndex: 1,
      explanation:
        'The slope is the amount of reducing gas per unit of iron, and that gas is made from fuel.',
    },
  ],
  exercise: 'Find the Rist diagram, then lower the shaft efficiency and watch the line move away from W.',
  tool: { name: 'Blast and fuel', route: '/furnace/[furnaceId]/blast' },
};
