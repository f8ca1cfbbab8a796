import { calculateCircleArea } from '@/lib/core/geometry';
import { formatQuantity } from '@/lib/display/formatNumber';
import { buildProfileDrawing } from '@/lib/features/furnace/setup/buildProfileDrawing';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { resolveSampleProfile } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const { innerVolumeM3, workingVolumeM3, hearthDiameterM, ratedOutputTpd } = resolveSampleProfile();
  const hearthAreaM2 = calculateCircleArea(hearthDiameterM);
  const output = formatQuantity(ratedOutputTpd, 0, 't/d');
  return {
    problem: `The sample furnace makes ${output}. State its productivity in the three usual ways.`,
    steps: [
      {
        label: 'On inner volume',
        working: `${output} ÷ ${formatQuantity(innerVolumeM3, 0, 'm³')}`,
        result: formatQuantity(ratedOutputTpd / innerVolumeM3, 2, 't/(m³·d)'),
      },
      {
        label: 'On working volume',
        working: `${output} ÷ ${formatQuantity(workingVolumeM3, 0, 'm³')}`,
        result: formatQuantity(ratedOutputTpd / workingVolumeM3, 2, 't/(m³·d)'),
      },
      {
        label: 'Hearth area',
        working: `π ÷ 4 × (${formatQuantity(hearthDiameterM, 2, 'm')})²`,
        result: formatQuantity(hearthAreaM2, 1, 'm²'),
      },
      {
        label: 'On hearth area',
        working: `${output} ÷ ${formatQuantity(hearthAreaM2, 1, 'm²')}`,
        result: formatQuantity(ratedOutputTpd / hearthAreaM2, 1, 't/(m²·d)'),
      },
    ],
    conclusion: `The same furnace on the same day looks ${formatQuantity(100 * (innerVolumeM3 / workingVolumeM3 - 1), 0, '%')} better on working volume. Check the basis before you compare two plants.`,
  };
}

export const FURNACE_PROFILE_LESSON: Lesson = {
  id: 'furnace-profile',
  title: 'The furnace and its plant',
  summary: 'Profile, cooling, stoves and gas',
  introduction:
    'The outline of a blast furnace follows what happens to the charge. It widens where the solids need room to slide, and narrows where they melt and shrink.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildProfileDrawing(resolveSampleProfile(), width),
    caption: 'The inner profile of the sample furnace, drawn to scale.',
  },
  sections: [
    {
      heading: 'From throat to hearth',
      paragraphs: [
        'The throat is a short armoured cylinder that takes the impact of the falling charge. The level at which the charge is held is the stockline. Below it the stack widens downward, so that the warming, swelling solids fall away from the wall instead of wedging against it. The belly is the widest part.',
        'The bosh narrows again, because the ore has melted and only coke remains. The hearth is the crucible at the bottom, with the tuyeres near its top and the tapholes lower down. Under the tapholes lies the sump, a pool of iron that is never drained and protects the bottom from fast-flowing metal.',
        'Size is quoted in two ways. Inner volume runs from taphole to stockline, and working volume from tuyeres to stockline. Productivity is daily output divided by one of them, so always ask which.',
      ],
    },
    {
      heading: 'A wall that survives by cooling',
      paragraphs: [
        'No brick withstands the lower furnace for long. Water-cooled panels of iron or copper, called staves, freeze a skin of slag onto their faces, and that skin is the real lining. The hearth is built of carbon blocks, which conduct heat well enough to freeze a protective layer too. Hearth wear usually decides when the campaign, the run between two relines, must end.',
      ],
    },
    {
      heading: 'The plant around it',
      paragraphs: [
        'A stockhouse screens and weighs each batch, and a belt or skips lift it to the top. A blower supplies the air. Three or four stoves heat it: each is a tower of perforated brick that is fired with gas for a time, then switched over to give its stored heat to the blast.',
        'Top gas passes a dust catcher and then a scrubber or bag filter. On a large furnace it drives a turbine as its pressure falls, and then goes to the stoves and the power plant as fuel.',
      ],
    },
  ],
  plantAdvice:
    'Find the drawing that shows the thermocouples in the hearth wall, and ask which has read highest during this campaign. Worn carbon does not grow back, so the highest reading ever reached marks the thinnest wall. A fall since then only means that a frozen layer now covers it.',
  keyFigures: [
    { label: 'Working ÷ inner volume', value: '0.85' },
    { label: 'Daily output, large furnace', value: '2.1–2.3', unit: 't/m³' },
    { label: 'Sump ÷ hearth diameter', value: '0.2' },
    { label: 'Top-gas turbine', value: '15–40', unit: 'kWh/tHM' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why does the bosh narrow toward the hearth?',
      options: ['To speed up the blast', 'To save refractory', 'The charge shrinks as the ore melts'],
      correctIndex: 2,
      explanation:
        'Once the ore has melted and drained away, only coke is left. The narrowing wall follows that loss of volume and guides the coke to the raceways.',
    },
    {
      prompt: 'What protects the staves in the bosh for most of a campaign?',
      options: ['A frozen skin of slag', 'The original brickwork', 'A film of cool gas'],
      correctIndex: 0,
      explanation:
        'The first bricks wear away early. Strong cooling freezes slag onto the staves, and the skin grows back whenever a piece falls off.',
    },
    {
      prompt: 'Why does a furnace need more than one stove?',
      options: [
        'Each stove feeds its own tuyeres',
        'One heats the blast while the others are reheated',
        'One heats air and another heats coal',
      ],
      correctIndex: 1,
      explanation:
        'A stove stores heat and cools as it gives it up. The stoves take turns so that the hot blast never stops.',
    },
  ],
  exercise: 'Compare the typical dimensions in the setup with the drawing of a furnace that you know.',
  tool: { name: 'Furnace setup', route: '/furnace/[furnaceId]/setup' },
};
