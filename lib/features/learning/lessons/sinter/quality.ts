import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { KG_PER_TONNE, MM_PER_M } from '@/lib/core/constants';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateSinterVariant,
  evaluateSampleSinter,
} from '@/lib/features/learning/lessons/samples/samplePlants';
import { buildSinterResults } from '@/lib/features/plants/cases/sinterResults';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleSinter();
  const weakSinter = calculateSinterVariant({ returnFinesPct: 35 });
  return {
    problem: `What does the sample strand make, and what is lost if return fines rise from ${formatNumber(inputs.returnFinesPct, 0)} to 35 % of the mix?`,
    steps: [
      {
        label: 'Yield',
        working: `${formatQuantity(KG_PER_TONNE, 0, 'kg per tonne')} ÷ ${formatQuantity(balance.wetMixKg, 0, 'kg per tonne')} of wet mix`,
        result: formatNumber(balance.yieldFraction, 3),
      },
      {
        label: 'Productivity',
        working: `60 × ${formatQuantity(inputs.flameFrontMmPerMin / MM_PER_M, 3, 'm/min')} × ${formatQuantity(inputs.bulkDensityTPerM3, 1, 't/m³')} × ${formatNumber(balance.yieldFraction, 3)}`,
        result: formatQuantity(balance.productivityTPerM2H, 2, 't/(m²·h)'),
      },
      {
        label: 'Daily output',
        working: `On ${formatQuantity(inputs.strandAreaM2, 0, 'm²')} for 24 h`,
        result: formatQuantity(balance.outputTpd, 0, 't'),
      },
      {
        label: 'With weak sinter',
        working: `The yield falls to ${formatNumber(weakSinter.yieldFraction, 3)}`,
        result: formatQuantity(weakSinter.outputTpd, 0, 't'),
      },
    ],
    conclusion: `Five points of return fines cost ${formatQuantity(balance.outputTpd - weakSinter.outputTpd, 0, 't')} a day, with the fan working just as hard.`,
  };
}

export const SINTER_QUALITY_LESSON: Lesson = {
  id: 'sinter-quality',
  title: 'Quality and output',
  summary: 'Strength, return fines, productivity',
  introduction:
    'A sinter plant is paid for the tonnes that reach the furnace in one piece. Sinter that breaks has to be made twice, so quality and output are the same problem.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildFlowDiagram(buildSinterResults(evaluateSampleSinter()).flowDiagram, width),
    caption: 'Daily flows of the sample plant. Return fines go round again and take up room on the strand.',
  },
  sections: [
    {
      heading: 'Three tests',
      paragraphs: [
        'The tumbler index measures cold strength. A sample is turned 200 times in a standard drum, and the index is the share still larger than 6.3 mm. It tells you how the sinter will survive belts and bins.',
        'The reduction degradation index, RDI, measures what happens in the upper stack. Near 550 °C hematite turns to magnetite, swells and cracks the bond around it. The test reduces a sample, tumbles it and reports the share below about 3 mm, so lower is better. Some laboratories report the oversize instead, so check before you compare.',
        'The reducibility index is the share of oxygen removed in three hours at 900 °C. The three pull against each other. More fuel improves strength and RDI but harms reducibility.',
      ],
    },
    {
      heading: 'The return fines loop',
      paragraphs: [
        'In steady running, the screens make return fines exactly as fast as the mix uses them. Having the same analysis as the product, they do not change its chemistry. They do take the place of fresh feed, and they need heating again.',
        'A rising level in the return fines bin is an early sign of weak sinter. Look at burn-through, moisture, ignition and fuel, in that order. Speeding up the strand to recover the lost tonnes usually makes things worse.',
      ],
    },
    {
      heading: 'What sets productivity',
      paragraphs: [
        'Productivity is the product made on each square metre in an hour. It is the speed of the flame front, times the bulk density of the bed, times the yield. A faster front leaves less time for bonding and lowers the yield, so the best output comes a little short of the highest speed. Air that leaks past worn pallet seals loads the fan and sinters nothing, which makes sealing one of the cheapest ways to gain output.',
      ],
    },
  ],
  plantAdvice:
    'Compare the oxygen in the waste gas under the bed with that at the fan. Any rise is air that has leaked in on the way. On a walk along the strand you can often hear where: worn seals, missing grate bars and holes in the wind boxes all whistle.',
  keyFigures: [
    { label: 'Productivity', value: '1.1–1.5', unit: 't/(m²·h)' },
    { label: 'Tumbler index', value: '70–80', unit: '%' },
    { label: 'RDI, below 3 mm', value: '20–35', unit: '%' },
    { label: 'Reducibility index', value: '60–70', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Sinter arrives strong but makes fines in the upper stack. Which test shows this?',
      options: ['Tumbler index', 'Reducibility index', 'Reduction degradation index'],
      correctIndex: 2,
      explanation:
        'The tumbler test is done cold and in air. Only the RDI test reproduces the cracking as hematite turns to magnetite.',
    },
    {
      prompt: 'The plant’s own return fines rise and then hold steady. The basicity of the product:',
      options: ['Rises', 'Stays the same', 'Falls'],
      correctIndex: 1,
      explanation:
        'What goes round the loop has the same analysis as what leaves it. Only the fresh feed sets the chemistry.',
    },
    {
      prompt: 'What is the risk in adding breeze to improve strength?',
      options: ['Sinter that is harder to reduce', 'Sinter with too little FeO', 'More free lime'],
      correctIndex: 0,
      explanation:
        'More heat gives more melt and more magnetite. The sinter is denser, and the furnace pays in coke.',
    },
  ],
  exercise: 'Find how much faster the flame front must move to make up for five more points of return fines.',
  tool: { name: 'Sinter plant', route: '/plants/sinter' },
};
