import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateSampleHeatBalance,
  resolveSampleProfile,
} from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const durationH = 4;
  const normal = calculateSampleHeatBalance();
  const channelling = calculateSampleHeatBalance({ shaftEfficiencyPct: 78 });
  const deficitKgPerThm = channelling.cokeKgPerThm - normal.cokeKgPerThm;
  const productionTph = resolveSampleProfile().ratedOutputTpd / HOURS_PER_DAY;
  const ironT = productionTph * durationH;
  return {
    problem: `A channel holds the shaft efficiency down at 78 % for ${durationH} hours. How much coke is the furnace owed?`,
    steps: [
      {
        label: 'Coke needed',
        working: 'Heat balance at 78 %',
        result: formatQuantity(channelling.cokeKgPerThm, 1, 'kg/tHM'),
      },
      {
        label: 'Shortfall',
        working: `Against the ${formatQuantity(normal.cokeKgPerThm, 1, 'kg/tHM')} charged`,
        result: formatQuantity(deficitKgPerThm, 1, 'kg/tHM'),
      },
      {
        label: 'Iron made',
        working: `${formatQuantity(productionTph, 0, 't/h')} × ${durationH} h`,
        result: formatQuantity(ironT, 0, 't'),
      },
      {
        label: 'Coke owed',
        working: `${formatQuantity(deficitKgPerThm, 1, 'kg/tHM')} × ${formatQuantity(ironT, 0, 't')}`,
        result: formatQuantity((deficitKgPerThm * ironT) / KG_PER_TONNE, 0, 't'),
      },
    ],
    conclusion:
      'Closing the channel does not repay this heat. A steady-state balance gives only the order of size, so follow your plant’s rule for extra coke.',
  };
}

export const FURNACE_IRREGULARITIES_LESSON: Lesson = {
  id: 'furnace-irregularities',
  title: 'When things go wrong',
  summary: 'Hanging, channelling and chills',
  introduction:
    'A healthy furnace is dull to watch: the stock sinks evenly and the pressures hardly move. Most serious trouble starts as a small break in that rhythm, and nearly all of it ends by taking heat from the hearth.',
  illustration: {
    kind: 'interior',
    scenarioId: 'hanging',
    caption: 'A hanging furnace. The charge has bridged, and a void grows under it as coke goes on burning.',
  },
  sections: [
    {
      heading: 'Hanging and slipping',
      paragraphs: [
        'When the stock rods stop and the blast pressure climbs, the charge is hanging. Fines, a full hearth or too hot a flame are the usual causes. The longer it hangs, the larger the void and the harder the fall. That fall is a slip. It can blow open the bleeders, the relief valves at the top, and it drops cold, unreduced ore into the lower furnace.',
        'Clear people from the tuyere platform, the stack and the top. Confirm that the rods work. Stop charging, oxygen and coal, reduce the blast and cast the hearth dry. Only then, with the sprays off and on the supervisor’s order, is the pressure dropped to bring the charge down. Never raise the blast.',
      ],
    },
    {
      heading: 'Channels and scaffolds',
      paragraphs: [
        'In channelling, gas blows a narrow path through the charge. One sector of the top turns hot, the pressure spikes and CO utilisation falls. Reduce the blast so that the channel closes, correct the distribution and add coke.',
        'A scaffold is a mass stuck to the wall, often cemented by alkalis and zinc. It shows as a cold wall sector and uneven descent. Charge extra coke before you try to dislodge it, because it arrives in the hearth cold.',
        'A low stockline, after a slip or a charging fault, does similar harm. The top overheats, and the refill reaches the lower furnace poorly heated. Reduce the blast and add coke in proportion to the depth lost.',
      ],
    },
    {
      heading: 'The chilled hearth',
      paragraphs: [
        'If heat is lost for long enough, slag stops flowing and the taphole gives nothing. First find and stop any water. Recovery then means lancing a path from the taphole to the tuyeres just above it, blowing on those alone and reopening their neighbours only as fast as the liquid drains. It takes days or weeks, which is why coke added early is always the cheaper mistake.',
      ],
    },
  ],
  plantAdvice:
    'Ask for the records of the last serious upset, and read them from two days before it began. Note the first sign, the first action and the time between the two. There is usually more than one cause, such as poor coke together with late casts or a small water leak.',
  keyFigures: [
    { label: 'Top gas, act above', value: '220', unit: '°C' },
    { label: 'Stockline, act when low by', value: '0.5', unit: 'm' },
    { label: 'Extra coke, under 3 m low', value: '5–12', unit: '%' },
    { label: 'Extra coke, deeper', value: '15–25', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'The furnace is hanging. What must come before the pressure drop?',
      options: ['Casting the hearth dry', 'Raising the blast', 'Filling the top with ore'],
      correctIndex: 0,
      explanation:
        'The falling charge would drive any slag in the hearth into the tuyeres, just when there is no pressure to hold it back.',
    },
    {
      prompt: 'One top thermocouple jumps and CO utilisation falls. What is most likely?',
      options: ['A scaffold', 'A channel', 'A short taphole'],
      correctIndex: 1,
      explanation:
        'Gas that takes a short cut gives up neither its heat nor its CO. A scaffold shows as a cold sector instead.',
    },
    {
      prompt: 'Why add coke after a heavy slip?',
      options: [
        'To weigh down the charge',
        'To cool the top',
        'Unreduced ore has dropped into the lower furnace',
      ],
      correctIndex: 2,
      explanation:
        'That ore must now be heated and reduced directly by carbon, and both take heat from the hearth.',
    },
  ],
  exercise:
    'Read the plans for hanging and for a cooling furnace. Note the order of the steps and what each says never to do.',
  tool: { name: 'Action plans', route: '/action-plans' },
};
