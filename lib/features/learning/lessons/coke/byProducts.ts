import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { MJ_PER_GJ } from '@/lib/core/constants';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSampleCoke } from '@/lib/features/learning/lessons/samples/samplePlants';
import { buildCokeResults } from '@/lib/features/plants/cases/cokeResults';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleCoke();
  const { gasNm3PerT, gasHeatingValueMjPerNm3, underfiringGjPerT } = inputs;
  const burntGasNm3PerT = gasNm3PerT - balance.surplusGasNm3PerT;
  const surplusGjPerDay =
    (balance.surplusGasNm3PerT * balance.dryCoalTpd * gasHeatingValueMjPerNm3) / MJ_PER_GJ;
  return {
    problem: `The sample battery makes ${formatQuantity(gasNm3PerT, 1, 'Nm³/t product')} of gas on its coal and is heated with its own gas. How much is left for the works?`,
    steps: [
      {
        label: 'Gas burnt',
        working: `${formatQuantity(underfiringGjPerT * MJ_PER_GJ, 0, 'MJ/t')} ÷ ${formatQuantity(gasHeatingValueMjPerNm3, 1, 'MJ/Nm³')}`,
        result: formatQuantity(burntGasNm3PerT, 1, 'Nm³/t product'),
      },
      {
        label: 'Gas left',
        working: `${formatValue(gasNm3PerT, 1, 'Nm³/t product')} − ${formatValue(burntGasNm3PerT, 1, 'Nm³/t product')}`,
        result: formatQuantity(balance.surplusGasNm3PerT, 1, 'Nm³/t product'),
      },
      {
        label: 'Energy exported',
        working: `From ${formatQuantity(balance.dryCoalTpd, 0, 't')} of dry coal a day`,
        result: formatQuantity(surplusGjPerDay, 0, 'GJ/d'),
      },
    ],
    conclusion:
      'Firing the battery with blast furnace gas instead would about double the rich gas that the works can use elsewhere.',
  };
}

export const COKE_BY_PRODUCTS_LESSON: Lesson = {
  id: 'coke-by-products',
  title: 'Gas, tar and quenching',
  summary: 'The other quarter of the coal',
  introduction:
    'About a quarter of the coal leaves the oven as vapour, and the coke leaves at 1,000 °C. What a plant does with those two streams decides its energy balance and most of its pollution.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildFlowDiagram(buildCokeResults(evaluateSampleCoke()).flowDiagram, width),
    caption: 'Daily flows of the sample battery.',
  },
  sections: [
    {
      heading: 'Cleaning the gas',
      paragraphs: [
        'Raw gas leaves each oven at about 800 °C. Sprays of ammonia liquor cool it to about 80 °C in the collecting main, and most of the tar drops out. Coolers bring it near to air temperature, and a fan called the exhauster draws it on through the plant.',
        'A precipitator removes the last mist of tar. Scrubbers take out hydrogen sulphide and ammonia, which would corrode the mains and pollute when burnt. Finally an oil wash recovers benzol, a mixture of benzene, toluene and xylene. Tar and benzol are sold to the chemical industry.',
      ],
    },
    {
      heading: 'A valuable fuel',
      paragraphs: [
        'Clean coke oven gas is more than half hydrogen and about a quarter methane. It has over five times the heating value of blast furnace gas. Heating the ovens, called underfiring, would take about half of it. So many works fire their batteries mainly with lean furnace gas, and keep the rich gas for jobs that need a hot flame.',
        'The ovens are held just above atmospheric pressure so that air cannot get in. Any poor seal therefore leaks outward, and the fumes cause cancer. Clean doors and sealed lids are a matter of health, not of tidiness.',
      ],
    },
    {
      heading: 'Wet or dry quenching',
      paragraphs: [
        'In wet quenching, the car runs under a tower and is drenched for a minute or two. It is simple, but all the heat is lost as steam, and the coke keeps a few per cent of water that varies from car to car.',
        'In dry quenching, the coke sinks through a closed chamber against circulating inert gas, which then raises steam in a boiler. The coke comes out dry and, having been spared the shock of water, a little stronger.',
      ],
    },
  ],
  plantAdvice:
    'Ask the energy centre for the gas balance of the works, and see who burns the coke oven gas and how much is flared. Then ask what happens when the blast furnace stops. A battery fired with furnace gas must change to its own, and other users go short.',
  keyFigures: [
    { label: 'Gas per tonne of coal', value: '300', unit: 'Nm³' },
    { label: 'Gas heating value', value: '17.5', unit: 'MJ/Nm³' },
    { label: 'Tar, on dry coal', value: '2.5–4.5', unit: '%' },
    { label: 'Benzol, on dry coal', value: '0.8–1.2', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'What is the largest part of clean coke oven gas?',
      options: ['Carbon monoxide', 'Hydrogen', 'Nitrogen'],
      correctIndex: 1,
      explanation:
        'No air enters the oven, so there is little nitrogen. Hydrogen comes off as the coal breaks down, most of all late in the cycle.',
    },
    {
      prompt: 'Why are the ovens kept slightly above atmospheric pressure?',
      options: ['To make denser coke', 'To shorten the cycle', 'To keep air out'],
      correctIndex: 2,
      explanation: 'Air would burn coke, damage the brick and could make an explosive mixture with the gas.',
    },
    {
      prompt: 'A furnace changes from dry-quenched to wet-quenched coke. What must the operator do?',
      options: ['Raise the coke weight to allow for water', 'Lower the coke weight', 'Nothing'],
      correctIndex: 0,
      explanation:
        'Some of each weighed batch is now water. With 4 % moisture and no correction, the furnace loses 4 % of its coke.',
    },
  ],
  exercise:
    'Raise the underfiring heat to 2.9 GJ/t, as in an ageing battery, and see how much surplus gas is lost.',
  tool: { name: 'Coke ovens', route: '/plants/coke' },
};
