import { KG_PER_TONNE } from '@/lib/core/constants';
import { formatQuantity } from '@/lib/display/formatNumber';
import { convertToTonnesPerMinute } from '@/lib/engine/furnace/heat-balance/calculateBlastRates';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateSampleBurden,
  calculateSampleHeatBalance,
  resolveSampleProfile,
} from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const { ratedOutputTpd } = resolveSampleProfile();
  const { oreKgPerThm, cokeKgPerThm, slagKgPerThm } = calculateSampleBurden();
  const { airNm3PerThm } = calculateSampleHeatBalance();
  const output = formatQuantity(ratedOutputTpd, 0, 't');
  const formatDailyMass = (kgPerThm: number): string =>
    formatQuantity((kgPerThm * ratedOutputTpd) / KG_PER_TONNE, 0, 't/d');
  return {
    problem: `The sample furnace makes ${output} of hot metal a day. What must the plant move to keep it going?`,
    steps: [
      {
        label: 'Ore in',
        working: `${formatQuantity(oreKgPerThm, 1, 'kg/tHM')} × ${output}`,
        result: formatDailyMass(oreKgPerThm),
      },
      {
        label: 'Coke in',
        working: `${formatQuantity(cokeKgPerThm, 1, 'kg/tHM')} × ${output}`,
        result: formatDailyMass(cokeKgPerThm),
      },
      {
        label: 'Slag out',
        working: `${formatQuantity(slagKgPerThm, 1, 'kg/tHM')} × ${output}`,
        result: formatDailyMass(slagKgPerThm),
      },
      {
        label: 'Air in',
        working: `${formatQuantity(airNm3PerThm, 0, 'Nm³/t')} × ${output} ÷ 1,440 min`,
        result: formatQuantity(airNm3PerThm * convertToTonnesPerMinute(ratedOutputTpd), 0, 'Nm³/min'),
      },
    ],
    conclusion:
      'Gas volumes are stated at a fixed temperature and atmospheric pressure. Air is light, yet the furnace takes in more air, by weight, than it makes iron.',
  };
}

export const FURNACE_OVERVIEW_LESSON: Lesson = {
  id: 'furnace-overview',
  title: 'How a blast furnace works',
  summary: 'Solids down, gas up, five zones',
  introduction:
    'Iron ore is iron bound to oxygen and mixed with rock. A blast furnace takes away the oxygen, melts what is left and lets the iron separate from the rock, without a break, for fifteen years or more.',
  illustration: {
    kind: 'interior',
    scenarioId: null,
    caption: 'A 2,200 m³ furnace in cutaway. Every example in this course is worked on this sample furnace.',
  },
  sections: [
    {
      heading: 'Two streams that meet',
      paragraphs: [
        'Ore and coke are charged at the top in alternate layers. Near the bottom, hot air called the blast enters through a ring of water-cooled copper nozzles, the tuyeres. It burns coke to carbon monoxide, CO, at over 2,000 °C. The burning and melting make room, so the whole column sinks under its own weight.',
        'The solids take six to eight hours to reach the tuyeres. The gas passes them on its way up in a few seconds, giving up its heat and taking oxygen from the ore. This counter-current is why the furnace is so efficient: the hottest, richest gas meets the material that is hardest to finish, and the spent gas still dries the fresh charge.',
      ],
    },
    {
      heading: 'Five zones',
      paragraphs: [
        'In the lumpy zone, the upper part, everything is still solid. The ore warms up and loses most of its oxygen. From about 1,150 °C it softens and sticks together. This is the cohesive zone, where gas can pass only through the coke layers between the sheets of soft ore.',
        'Below it, in the dripping zone, coke is the only solid left. Iron and slag trickle through it, and the iron dissolves carbon as it goes. In front of each tuyere the blast blows a cavity, the raceway, in which coke and injected coal burn. Between the raceways stands a slowly renewed cone of coke, the deadman.',
        'The liquids collect in the fifth zone, the hearth. Slag, the molten rock, floats on the iron, and both leave through a taphole.',
      ],
    },
    {
      heading: 'What comes out',
      paragraphs: [
        'The iron, called hot metal, holds about 4.5 % carbon and goes liquid to the steel plant. The slag is quenched and sold for cement. The top gas is cleaned and burnt, first of all in the stoves that heat the blast. To compare furnaces of any size, engineers quote every flow per tonne of hot metal, written tHM.',
      ],
    },
  ],
  plantAdvice:
    'Ask the control room for a day’s stock rod chart. Each tooth is one batch: the slope is the stock sinking, and the jump is the next layer landing. Even teeth mean that everything in this lesson is happening smoothly. Learn that pattern first, so that you notice when it changes.',
  keyFigures: [
    { label: 'Ore', value: '1,600–1,700', unit: 'kg/tHM' },
    { label: 'Coke and coal', value: '490–560', unit: 'kg/tHM' },
    { label: 'Hot metal', value: '1,480–1,510', unit: '°C' },
    { label: 'Descent time', value: '6–8', unit: 'h' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Which material is still solid at the level of the tuyeres?',
      options: ['Sinter', 'Coke', 'Limestone'],
      correctIndex: 1,
      explanation:
        'Coke does not melt. It carries the column and leaves the gaps through which gas rises and liquids drain, which is why coal can replace only part of it.',
    },
    {
      prompt: 'What makes the charge descend?',
      options: [
        'Coke burns and ore melts beneath it',
        'The top pressure pushes it down',
        'Suction from the taphole',
      ],
      correctIndex: 0,
      explanation:
        'Burning and melting free space at the bottom, and gravity does the rest. More blast burns coke faster, so the blast sets the production rate.',
    },
    {
      prompt: 'How does gas get through the cohesive zone?',
      options: ['Through pores in the soft ore', 'Along the cooling pipes', 'Through the coke layers'],
      correctIndex: 2,
      explanation:
        'Softened ore is almost gas-tight. The coke layers between the ore stay open and act as slits that spread the gas into the stack.',
    },
  ],
  exercise: 'Turn the furnace round and tap each zone to see its temperature and what happens there.',
  tool: { name: 'Furnace interior', route: '/furnace/[furnaceId]/interior' },
};
