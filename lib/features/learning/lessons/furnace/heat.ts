import { formatQuantity, formatSignedQuantity, formatValue } from '@/lib/display/formatNumber';
import type { HeatBalanceConditions } from '@/lib/engine/furnace/heat-balance/conditions';
import { buildHeatDiagram } from '@/lib/features/furnace/heat-balance/heatFlows';
import { DEFAULT_HEAT_BALANCE_CONDITIONS } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleHeatBalance } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const { blastTemperatureC, blastHumidityGPerNm3, lowerHeatLossMjPerThm } = DEFAULT_HEAT_BALANCE_CONDITIONS;
  const { cokeKgPerThm } = calculateSampleHeatBalance();
  const formatCokeChange = (changes: Partial<HeatBalanceConditions>): string =>
    formatSignedQuantity(calculateSampleHeatBalance(changes).cokeKgPerThm - cokeKgPerThm, 1, 'kg/tHM');
  return {
    problem: `The sample furnace needs ${formatQuantity(cokeKgPerThm, 0, 'kg/tHM')} of coke. How much more keeps the iron just as hot after each of these upsets?`,
    steps: [
      {
        label: 'A stove is out',
        working: `Blast 100 °C below its usual ${formatQuantity(blastTemperatureC, 0, '°C')}`,
        result: formatCokeChange({ blastTemperatureC: blastTemperatureC - 100 }),
      },
      {
        label: 'Humid weather',
        working: `10 g/Nm³ above the usual ${formatQuantity(blastHumidityGPerNm3, 0, 'g/Nm³')}`,
        result: formatCokeChange({ blastHumidityGPerNm3: blastHumidityGPerNm3 + 10 }),
      },
      {
        label: 'Slag skin falls off',
        working: `Lower wall loss 200 MJ/t above the usual ${formatValue(lowerHeatLossMjPerThm, 0, 'MJ/t')}`,
        result: formatCokeChange({ lowerHeatLossMjPerThm: lowerHeatLossMjPerThm + 200 }),
      },
    ],
    conclusion:
      'The balance and the rules of thumb agree in direction and roughly in size. Trust either for differences, and calibrate on your own furnace before you trust a total.',
  };
}

export const FURNACE_HEAT_LESSON: Lesson = {
  id: 'furnace-heat',
  title: 'Heat and the fuel rate',
  summary: 'Where heat goes, and how to steer it',
  introduction:
    'Fuel is the largest cost that an operator controls. Too much wastes money and makes high-silicon iron. Too little chills the hearth, which can cost weeks.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildHeatDiagram(calculateSampleHeatBalance().heatFlowsMjPerThm, width),
    caption: 'Heat in and heat out of the sample furnace, per tonne of hot metal.',
  },
  sections: [
    {
      heading: 'Only hot heat counts',
      paragraphs: [
        'Heat comes from burning carbon to CO and from the hot blast. It is spent on direct reduction, on melting and superheating iron and slag, and on losses to the cooling water and the top gas.',
        'The costly jobs all happen above 950 °C, and gas that has cooled below that cannot do them. So engineers cut the furnace in two at the reserve zone. The balance of the lower zone sets the fuel rate. The upper zone gets what is left over, and its balance sets the top gas temperature. This is why hot blast is worth so much: it delivers heat to the lower zone, and is made by burning cheap top gas.',
      ],
    },
    {
      heading: 'Reading the thermal state',
      paragraphs: [
        'Nobody can measure the middle of the hearth, so you read what comes out. Hot metal temperature is the direct sign. Silicon is the second, because a hotter furnace reduces more silica. A cooling furnace shows falling silicon, rising sulphur, dull tuyeres and dark slag.',
        'Those signs are hours old. Earlier ones are a fall in CO utilisation and a charging rate that speeds up at the same blast, which means that more ore is arriving for the same heat.',
      ],
    },
    {
      heading: 'Acting in time',
      paragraphs: [
        'Steam and blast temperature act within an hour or two, and coal in three or four. Extra coke does nothing until it reaches the tuyeres, six to eight hours later. The classic mistake is to correct again before the first correction has arrived, which sets the furnace swinging from shift to shift. Make one measured change, write it down and wait for it. The rules of thumb below are from Geerdes and others, Modern Blast Furnace Ironmaking.',
      ],
    },
  ],
  plantAdvice:
    'Take a week of shift logs and mark every change of fuel on the hot metal temperature curve, at the time when it would have reached the hearth. If extra fuel keeps arriving on the peaks and the cuts in the troughs, the corrections themselves are driving the swings.',
  keyFigures: [
    { label: 'Coke for blast +100 °C', value: '−9', unit: 'kg/tHM' },
    { label: 'Coke for silicon +0.1 %', value: '+4', unit: 'kg/tHM' },
    { label: 'Coke for steam +10 g/Nm³', value: '+6', unit: 'kg/tHM' },
    { label: 'Coke for slag +10 kg', value: '+0.5', unit: 'kg/tHM' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Silicon has fallen for three casts and the charging rate is rising. The furnace is:',
      options: ['Cooling', 'Heating up', 'Steady'],
      correctIndex: 0,
      explanation:
        'Less silica is being reduced, and more ore is arriving for the same blast. Look for a water leak or a weighing error, and add heat now.',
    },
    {
      prompt: 'Which action warms the hearth soonest?',
      options: ['Extra coke at the top', 'Less ore in each charge', 'Less steam in the blast'],
      correctIndex: 2,
      explanation:
        'Changes at the tuyeres act at once on the raceway. Anything charged at the top must first travel down the whole furnace.',
    },
    {
      prompt: 'Which balance sets the fuel rate?',
      options: ['The zone above the reserve zone', 'The zone below it', 'The stoves'],
      correctIndex: 1,
      explanation:
        'Direct reduction and melting need heat above 950 °C. Spare heat in the upper stack cannot be sent back down.',
    },
  ],
  exercise:
    'Enter two periods with different blast temperatures and see how much of the change in coke rate is explained.',
  tool: { name: 'Compare periods', route: '/furnace/[furnaceId]/comparison' },
};
