import type { Drawing } from '@/lib/charts/drawing';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { calculateCircleArea } from '@/lib/core/geometry';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleHearth } from '@/lib/features/learning/lessons/samples/sampleOperations';
import { buildHearthDrawing } from '@/lib/features/operations/hearth/buildHearthDrawing';

const CLOSED_MIN = 30;

function buildLevelDrawing(width: number): Drawing {
  const { hearth, level } = calculateSampleHearth(CLOSED_MIN);
  return buildHearthDrawing(level, hearth.tapholeToTuyereM, width);
}

function buildExample(): WorkedExample {
  const { hearth, level } = calculateSampleHearth(CLOSED_MIN);
  const areaM2 = calculateCircleArea(hearth.diameterM);
  const openArea = formatQuantity(areaM2 * hearth.porosity, 1, 'm²');
  const slagMadeT = (level.ironStoredT * hearth.slagKgPerThm) / KG_PER_TONNE;
  return {
    problem: `The sample furnace makes ${formatQuantity(level.productionTph, 0, 't/h')}. How high is the liquid ${CLOSED_MIN} minutes after a dry cast?`,
    steps: [
      {
        label: 'Area open to liquid',
        working: `${formatQuantity(areaM2, 1, 'm²')} × porosity ${formatNumber(hearth.porosity, 2)}`,
        result: openArea,
      },
      {
        label: 'Iron',
        working: `${formatQuantity(level.ironStoredT, 1, 't')} ÷ 7.0 t/m³ ÷ ${openArea}`,
        result: formatQuantity(level.ironLevelM, 2, 'm'),
      },
      {
        label: 'Slag',
        working: `${formatQuantity(slagMadeT, 1, 't')} ÷ 2.6 t/m³ ÷ ${openArea}, plus ${formatQuantity(hearth.residualSlagM, 2, 'm')} residual`,
        result: formatQuantity(level.slagLayerM, 2, 'm'),
      },
      {
        label: 'Level',
        working: `${formatQuantity(level.topLevelM, 2, 'm')} of the ${formatQuantity(hearth.tapholeToTuyereM, 2, 'm')} to the tuyeres`,
        result: formatQuantity(level.levelPct, 0, '%'),
      },
    ],
    conclusion:
      'At this rate the level turns amber in about another half hour. Drilling can take 15 minutes, so the decision to open has to come well before the limit.',
  };
}

export const FURNACE_HEARTH_LESSON: Lesson = {
  id: 'furnace-hearth',
  title: 'Hearth and casting',
  summary: 'Keeping liquids below the tuyeres',
  introduction:
    'The furnace makes iron and slag every minute, whether or not a taphole is open. The hearth holds much less than its size suggests, so casting on time is the first duty of every shift.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildLevelDrawing,
    caption: 'The sample hearth half an hour after a dry cast, with every taphole closed.',
  },
  sections: [
    {
      heading: 'A vessel full of coke',
      paragraphs: [
        'The hearth is packed with coke, and liquid can fill only the gaps, about a third of the volume. Iron, at 7.0 t/m³, lies under slag at 2.6 t/m³. So although there is only a third as much slag by weight, it takes up almost as much room.',
        'Slag is also far more viscous and drains slowly through the coke. Its surface dips toward the taphole, and gas blows out while slag still stands higher further away. Even a cast that ends dry leaves this residual layer.',
        'As the level rises it squeezes the raceways and lifts the coke. Blast pressure climbs and descent slows. If slag reaches the tuyeres and the pressure then drops, it runs back into the blowpipes.',
      ],
    },
    {
      heading: 'One cast',
      paragraphs: [
        'A drill opens the taphole. Iron usually comes first, and slag joins it later. In the main runner a skimmer holds back the floating slag and lets the iron pass beneath to the ladles. The stream grows as the hole wears. When gas blows, the mud gun plugs the hole with clay.',
        'The clay spreads inside the wall into a mushroom that shields the carbon blocks. The drilled length shows its condition. A run of short holes means that the protection is wearing away and that the hearth is not being fully drained.',
      ],
    },
    {
      heading: 'When a cast is late',
      paragraphs: [
        'Open another taphole if there is one. If not, cut oxygen, coal and blast in steps, so that less liquid is made. Do it early, because reducing pressure is dangerous once the hearth is full. Ironstave turns amber at 70 % of the height from taphole to tuyeres, and red at 90 %.',
      ],
    },
  ],
  plantAdvice:
    'Over one shift, compare the iron that the charges should have made with the iron weighed in the ladles. A gap that grows from cast to cast is liquid left in the hearth, even if every cast ended with gas blowing. Pass it on at the handover, with the time of the last dry cast.',
  keyFigures: [
    { label: 'Hearth porosity', value: '30–40', unit: '%' },
    { label: 'Iron flow at 2,200 m³', value: '5', unit: 't/min' },
    { label: 'Taphole at 2,200 m³', value: '2.6–3.5', unit: 'm' },
    { label: 'Casts at 2,200 m³', value: '8–12', unit: 'a day' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'A taphole is running iron but no slag. Is the slag layer under control?',
      options: ['Yes, the furnace is casting', 'No, it is still growing', 'Yes, it dissolves in the iron'],
      correctIndex: 1,
      explanation:
        'Slag is made all the time, and none is leaving. Watch the time without slag as closely as the time with all holes closed.',
    },
    {
      prompt: 'Why is a sudden cut in blast dangerous on a full hearth?',
      options: ['The iron freezes at once', 'The taphole gets longer', 'Slag can run into the tuyeres'],
      correctIndex: 2,
      explanation:
        'Blast pressure holds the liquid away from the tuyeres. Without it, slag floods the blowpipes and freezes there.',
    },
    {
      prompt: 'Fine coke lowers the porosity of the hearth. The level then rises:',
      options: ['Faster', 'More slowly', 'At the same rate'],
      correctIndex: 0,
      explanation: 'The same volume of liquid has less open space in each metre of height.',
    },
  ],
  exercise: 'Set the end of the last cast to an hour ago and see how much time is left.',
  tool: { name: 'Hearth level', route: '/furnace/[furnaceId]/hearth' },
};
