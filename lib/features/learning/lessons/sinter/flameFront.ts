import { formatQuantity } from '@/lib/display/formatNumber';
import { buildSinterBedDrawing } from '@/lib/features/learning/lessons/drawings/buildSinterBedDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateSinterVariant,
  evaluateSampleSinter,
} from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleSinter();
  const depth = formatQuantity(inputs.bedDepthMm, 0, 'mm');
  const frontSpeed = formatQuantity(inputs.flameFrontMmPerMin, 0, 'mm/min');
  const length = formatQuantity(inputs.strandAreaM2 / inputs.strandWidthM, 0, 'm');
  const duration = formatQuantity(balance.sinteringTimeMin, 1, 'min');
  const tighterBed = calculateSinterVariant({ flameFrontMmPerMin: inputs.flameFrontMmPerMin - 2 });
  return {
    problem: `The bed is ${depth} deep and the front moves at ${frontSpeed}. How fast can the strand run?`,
    steps: [
      { label: 'Sintering time', working: `${depth} ÷ ${frontSpeed}`, result: duration },
      {
        label: 'Strand length',
        working: `${formatQuantity(inputs.strandAreaM2, 0, 'm²')} ÷ ${formatQuantity(inputs.strandWidthM, 0, 'm')} of width`,
        result: length,
      },
      {
        label: 'Strand speed',
        working: `${length} ÷ ${duration}`,
        result: formatQuantity(balance.strandSpeedMPerMin, 2, 'm/min'),
      },
    ],
    conclusion: `If a tighter bed slows the front by 2 mm/min, the strand must slow to ${formatQuantity(tighterBed.strandSpeedMPerMin, 2, 'm/min')}, and the plant loses ${formatQuantity(balance.outputTpd - tighterBed.outputTpd, 0, 't')} a day.`,
  };
}

export const SINTER_FLAME_FRONT_LESSON: Lesson = {
  id: 'sinter-flame-front',
  title: 'The flame front',
  summary: 'Ignition to burn-through',
  introduction:
    'At any moment only a thin slice of the bed is burning. The operator’s task is to bring that slice to the grate just before the pallet reaches the end of the machine.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildSinterBedDrawing,
    caption:
      'A section along the strand, with the depth exaggerated. The pale band ahead of the flame is mix that is drying.',
  },
  sections: [
    {
      heading: 'Layers in the bed',
      paragraphs: [
        'The ignition hood heats the surface to about 1,150 °C for a minute or so. From then on, cold air enters from above, cools the finished sinter and arrives at the flame already hot. There the breeze burns, the temperature peaks near 1,300 °C and part of the mix melts.',
        'Just below, the hot gas calcines the limestone and dries the mix. It gives up its heat within a few centimetres. Lower still, some of its steam condenses on the cold granules, and this overwet layer can slump if they are weak. The molten layer and the wet layer make most of the resistance to air.',
      ],
    },
    {
      heading: 'Why deep beds save fuel',
      paragraphs: [
        'Heat is handed down from each layer to the next, so the bottom gets hotter than the top with the same fuel. The top few centimetres, chilled at once by cold air, are weak and mostly become return fines. In a deeper bed that poor skin is a smaller share and more heat is reused. The price is a stronger fan or a more permeable mix.',
      ],
    },
    {
      heading: 'Finding burn-through',
      paragraphs: [
        'Thermocouples in the wind boxes under the strand read below 100 °C for as long as wet mix remains above them. As the flame nears the grate they climb to a peak of 350 to 450 °C. That peak marks the burn-through point, and the strand speed is set to hold it near the last wind box but one.',
        'If the strand runs too fast, raw mix is tipped off the end, return fines rise and fuel goes on burning in the cooler. If it runs too slowly, the end of the machine does nothing but cool sinter.',
      ],
    },
  ],
  plantAdvice:
    'Watch the cake break at the discharge end, on the camera or through the viewing port. You want a thin, level, glowing band just above the grate. Dark mix under the band means that burn-through is late. A thick band means too much fuel, and a crooked one uneven loading.',
  keyFigures: [
    { label: 'Flame front speed', value: '20–26', unit: 'mm/min' },
    { label: 'Peak temperature', value: '1,250–1,350', unit: '°C' },
    { label: 'Bed depth', value: '500–800', unit: 'mm' },
    { label: 'Ignition heat', value: '0.06–0.12', unit: 'GJ/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'The wind box temperature is still rising at the last box. What do you do?',
      options: ['Slow the strand', 'Speed up the strand', 'Deepen the bed'],
      correctIndex: 0,
      explanation:
        'There is no peak yet, so the flame has not reached the grate. The bed needs more time, and a deeper one would need more still.',
    },
    {
      prompt: 'Which part of the cake is weakest?',
      options: ['The bottom', 'The middle', 'The top'],
      correctIndex: 2,
      explanation:
        'It gets no preheated air and is chilled straight after ignition, so it forms little melt and that melt freezes as brittle glass.',
    },
    {
      prompt: 'The bed is made deeper and the front speed stays the same. The strand must run:',
      options: ['Faster', 'More slowly', 'At the same speed'],
      correctIndex: 1,
      explanation: 'The flame has further to go. Each pallet carries more, so output stays about the same.',
    },
  ],
  exercise: 'Change the bed depth, then the flame front speed. See which one moves the daily output.',
  tool: { name: 'Sinter plant', route: '/plants/sinter' },
};
