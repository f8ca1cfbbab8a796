import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateChuteTrajectory, calculateLandingRadius } from '@/lib/engine/furnace/charging/trajectory';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { resolveSampleProfile } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const chute = { chuteLengthM: 3.5, chuteFriction: 0.45, entrySpeedMps: 1.5, rotationRpm: 8 };
  const calculateRadius = (angleDeg: number, stocklineDepthM: number): number =>
    calculateLandingRadius(calculateChuteTrajectory(chute, angleDeg, stocklineDepthM));
  const normalRadiusM = calculateRadius(35, 1.5);
  const lowStockRadiusM = calculateRadius(35, 2.5);
  return {
    problem: `The wall of the sample throat is ${formatQuantity(resolveSampleProfile().throatDiameterM / 2, 2, 'm')} from its centre. At what radius does the stream from a ${formatQuantity(chute.chuteLengthM, 1, 'm')} chute land?`,
    steps: [
      {
        label: 'Centre coke',
        working: 'Chute at 13°, stockline 1.5 m',
        result: formatQuantity(calculateRadius(13, 1.5), 2, 'm'),
      },
      {
        label: 'An ore ring',
        working: 'Chute at 35°, stockline 1.5 m',
        result: formatQuantity(normalRadiusM, 2, 'm'),
      },
      {
        label: 'Same ring, low stock',
        working: 'Chute at 35°, stockline 2.5 m',
        result: formatQuantity(lowStockRadiusM, 2, 'm'),
      },
    ],
    conclusion: `Losing 1 m of stockline moves the ore about ${formatQuantity(lowStockRadiusM - normalRadiusM, 1, 'm')} toward the wall with no change to the matrix. These paths are calculated, so plants measure the real ones during a stop.`,
  };
}

export const FURNACE_CHARGING_LESSON: Lesson = {
  id: 'furnace-charging',
  title: 'Charging the furnace',
  summary: 'Rings, layers and centre coke',
  introduction:
    'You cannot reach inside a furnace to steer the gas. What you can choose is where each batch lands, and the layers keep that pattern most of the way down.',
  illustration: {
    kind: 'charging',
    caption: 'A bell-less top laying coke and ore in rings on the sample furnace.',
  },
  sections: [
    {
      heading: 'Through a gas lock',
      paragraphs: [
        'The top is under pressure, so each batch enters through a lock hopper that is sealed, pressurised and then opened to the furnace. Older furnaces lower a cone, the bell, and the batch slides off into one ring near the wall. Movable armour can deflect it a little inward.',
        'A bell-less top pours the batch down a chute that turns about eight times a minute and can be tilted. A small angle from the vertical drops material near the centre, and a large angle throws it toward the wall. The table of angles, with the number of turns at each, is the charging matrix. Many plants split a charge into more batches, such as coke, centre coke and two of ore, each with its own rings.',
      ],
    },
    {
      heading: 'Ore closes, coke opens',
      paragraphs: [
        'Coke is about three times the size of sinter and lets gas through far more easily. So the share of ore at each radius decides where the gas goes. More ore means less gas, more work for that gas, and a cooler zone.',
        'Most plants keep a narrow chimney of almost pure coke in the centre. It gives the gas a sure way out, carries off alkalis and feeds the deadman with large, unreacted coke. The broad middle carries most of the ore and uses the gas well. The wall needs just enough gas to stay free of build-ups. Too much there overheats the staves and wastes fuel.',
      ],
    },
    {
      heading: 'What moves after landing',
      paragraphs: [
        'Material rolls until it reaches its natural slope. Pellets lie flatter than sinter and run toward the centre, where they can choke the chimney. Coarse pieces roll furthest and fines stay where they fall. A low stockline lengthens the fall, so every ring lands further out. Change a matrix by one turn or one angle at a time, and give the furnace at least a day to answer.',
      ],
    },
  ],
  plantAdvice:
    'Look at the temperatures from the probe above the burden. A sharp peak in the centre, a cool middle and a slight rise at the wall are what most matrices aim for. Read them together with the heat load on the staves and the CO utilisation, since one sign alone can mislead.',
  keyFigures: [
    { label: 'Chute speed', value: '8', unit: 'rpm' },
    { label: 'Stockline depth', value: '1.5', unit: 'm' },
    { label: 'Slope of sinter', value: '28–32', unit: 'degrees' },
    { label: 'Slope of pellets', value: '19–24', unit: 'degrees' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'The staves are running hot all round. Which change helps?',
      options: ['More coke at the wall', 'Less coke in the centre', 'More ore at the wall'],
      correctIndex: 2,
      explanation:
        'Ore resists gas. More of it at the wall sends gas inward and cools the staves. Both other changes would push more gas along the wall.',
    },
    {
      prompt: 'Why charge coke alone in the centre?',
      options: ['To raise CO utilisation there', 'To keep a stable path for gas', 'To protect the chute'],
      correctIndex: 1,
      explanation:
        'The chimney actually wastes a little gas. Plants accept that in return for steady descent and a clean deadman.',
    },
    {
      prompt: 'The share of pellets goes up. What should you watch for?',
      options: ['Ore rolling into the centre', 'Steeper ore layers', 'Larger coke at the wall'],
      correctIndex: 0,
      explanation:
        'Round pellets settle at a flatter slope and roll further than sinter, so they can cover the centre coke.',
    },
  ],
  exercise:
    'Remove the turns of the innermost coke ring and watch the centre’s ore/coke rise against the faint line. Then tap Undo.',
  tool: { name: 'Charging matrix', route: '/furnace/[furnaceId]/charging' },
};
