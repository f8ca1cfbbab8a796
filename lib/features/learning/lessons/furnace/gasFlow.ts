import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { calculateErgunResistance } from '@/lib/engine/furnace/charging/chargeMixes';
import { buildGasFlowDrawing } from '@/lib/features/furnace/permeability/buildGasFlowDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSamplePermeability } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const cokeResistance = calculateErgunResistance({ type: 'coke', sizeIndex: 40 });
  const sinterResistance = calculateErgunResistance({ type: 'sinter', sizeIndex: 13 });
  const fineResistance = calculateErgunResistance({ type: 'sinter', sizeIndex: 10 });
  return {
    problem:
      'Compare the resistance of coke and sinter. Then let a blinded screen lower the mean sinter size from 13 to 10 mm.',
    steps: [
      {
        label: 'Coke, 40 mm',
        working: '1.75 × 0.50 ÷ (0.50³ × 0.75 × 0.040)',
        result: formatQuantity(cokeResistance, 0, 'per m'),
      },
      {
        label: 'Sinter, 13 mm',
        working: '1.75 × 0.55 ÷ (0.45³ × 0.65 × 0.013)',
        result: formatQuantity(sinterResistance, 0, 'per m'),
      },
      {
        label: 'Sinter, 10 mm',
        working: 'The same, with d = 0.010',
        result: formatQuantity(fineResistance, 0, 'per m'),
      },
    ],
    conclusion: `Sinter resists gas ${formatNumber(sinterResistance / cokeResistance, 1)} times as much as coke. The finer sinter adds another ${formatQuantity(100 * (fineResistance / sinterResistance - 1), 0, '%')}, before counting the voidage that the fines take away.`,
  };
}

export const FURNACE_GAS_FLOW_LESSON: Lesson = {
  id: 'furnace-gas-flow',
  title: 'Gas flow and permeability',
  summary: 'Why fines limit production',
  introduction:
    'Output follows the blast, and the blast is limited by how easily gas can pass through the charge. Blow harder than the bed allows and the gas begins to hold it up.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildGasFlowDrawing(evaluateSamplePermeability(), width),
    caption:
      'How the gas of the sample furnace divides between three zones of equal area. The split is an estimate from the layers.',
  },
  sections: [
    {
      heading: 'Size and voidage',
      paragraphs: [
        'Gas loses pressure as it twists between the lumps. Ergun’s equation describes the loss. At furnace speeds it is proportional to the density of the gas, the square of its velocity and a resistance R that belongs to the bed.',
        'R = 1.75 × (1 − ε) ÷ (ε³ × φ × d). Here d is the particle size, φ tells how nearly round the particles are, and ε is the voidage, the share of the bed that is empty. Voidage is cubed, so it matters most. Fines do double harm: they lower the mean size, and they fill the gaps between larger pieces. That is why everything is screened just before it is charged, and why ore and coke go in as separate layers.',
      ],
    },
    {
      heading: 'The tightest place',
      paragraphs: [
        'The cohesive zone takes the largest part of the pressure drop, because all the gas must squeeze through the coke slits. Ore that stays firm to a high temperature and then melts quickly keeps this zone thin. With a strong centre flow the zone stands like an inverted V, with many slits. With a closed centre it lies flat and low, and offers few.',
        'Injecting more coal means charging less coke, so the slits get thinner. High injection rates therefore call for stronger coke and cleaner ore.',
      ],
    },
    {
      heading: 'What the operator sees',
      paragraphs: [
        'The pressure drop is blast pressure minus top pressure. Each furnace has a limit above which the charge stops descending smoothly. A slow rise over days points to raw materials. A rise between casts points to a filling hearth.',
        'Raising the top pressure compresses the gas. The same mass then moves more slowly, loses less pressure and lifts less dust, so the furnace accepts more blast.',
      ],
    },
  ],
  plantAdvice:
    'Before you blame the matrix for a rising pressure drop, visit the stockhouse. Ask for the share below 5 mm in the sinter after the screens, and when the screens were last cleaned. Wet weather, bins run nearly empty and material reclaimed from a stockpile all send extra fines to the furnace.',
  keyFigures: [
    { label: 'Coke size in the stack', value: '40', unit: 'mm' },
    { label: 'Sinter size', value: '13', unit: 'mm' },
    { label: 'Voidage of coke', value: '50', unit: '%' },
    { label: 'Voidage of sinter', value: '45', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Gas velocity rises by 10 % at the same density. The pressure drop rises by about:',
      options: ['5 %', '10 %', '21 %'],
      correctIndex: 2,
      explanation:
        'The loss goes with the square of velocity, and 1.1 × 1.1 is 1.21. The last few per cent of blast are the hardest to get in.',
    },
    {
      prompt: 'Why does a higher top pressure allow more blast?',
      options: [
        'The compressed gas moves more slowly',
        'It pushes the charge down',
        'It makes the coke stronger',
      ],
      correctIndex: 0,
      explanation:
        'For the same mass flow, doubling the density halves the velocity, and that halves the pressure drop.',
    },
    {
      prompt: 'Which bed lets gas through most easily?',
      options: ['Large and small lumps mixed', 'Large lumps of one size', 'Small lumps of one size'],
      correctIndex: 1,
      explanation:
        'Even sizing keeps the gaps open, and large lumps make large gaps. In a mixture the small pieces fill them.',
    },
  ],
  exercise: 'Lower the size of the sinter and see how the gas divides between centre, middle and wall.',
  tool: { name: 'Permeability', route: '/furnace/[furnaceId]/permeability' },
};
