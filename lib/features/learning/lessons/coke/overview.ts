import { formatNumber, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { calculateCokeCapacity, calculateOvenCount } from '@/lib/engine/plants/cases/plantCapacity';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSampleCoke } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSampleCoke();
  const duty = { ...inputs, yieldFraction: balance.yieldFraction };
  const demandTpy = 0.4 * 2_000_000;
  const ovenOutputTpy = calculateCokeCapacity(1, duty);
  return {
    problem:
      'A works makes 2,000,000 t of hot metal a year with 400 kg/t of coke. How many ovens does it need?',
    steps: [
      { label: 'Coke needed', working: '2,000,000 t × 0.40', result: formatQuantity(demandTpy, 0, 't/y') },
      {
        label: 'From one push',
        working: `${formatQuantity(inputs.dryChargeT, 0, 't')} of coal × yield ${formatNumber(balance.yieldFraction, 3)} × ${formatQuantity(inputs.furnaceCokePct, 0, '%')} of furnace size`,
        result: formatQuantity(balance.outputTpd / balance.pushesPerDay, 1, 't'),
      },
      {
        label: 'From one oven',
        working: `A push every ${formatQuantity(inputs.cycleH, 0, 'h')}, all year`,
        result: formatQuantity(ovenOutputTpy, 0, 't/y'),
      },
      {
        label: 'Ovens',
        working: `${formatValue(demandTpy, 0, 't/y')} ÷ ${formatValue(ovenOutputTpy, 0, 't/y')}, rounded up`,
        result: formatNumber(calculateOvenCount(demandTpy, duty), 0),
      },
    ],
    conclusion:
      'The sum uses all 365 days, because a battery is never allowed to cool during its life of several decades.',
  };
}

export const COKE_OVERVIEW_LESSON: Lesson = {
  id: 'coke-overview',
  title: 'Why the furnace needs coke',
  summary: 'Three jobs, and the battery',
  introduction:
    'Coal would soften, swell and choke a blast furnace with tar. Heated without air, certain coals give up their volatile matter and leave coke, a porous carbon that stays strong when it is white-hot.',
  illustration: {
    kind: 'facility',
    facility: { type: 'cokeOvens', count: 1, size: 67 },
    caption: 'A battery of 67 ovens, the plant used as the sample in this course.',
  },
  sections: [
    {
      heading: 'Three jobs',
      paragraphs: [
        'Coke is a fuel, burning at the tuyeres to give heat. It is a chemical, supplying the CO that reduces the ore and the carbon that dissolves in the iron. And it is a structure: below the level where ore melts it is the only solid, holding up the charge while gas rises and liquids drain through it.',
        'Injected coal or gas can take over much of the first two jobs. Nothing can take over the third. As injection rises, each lump of coke carries more ore and stays longer in the furnace, so a furnace that uses less coke needs better coke.',
      ],
    },
    {
      heading: 'The battery',
      paragraphs: [
        'A coke oven is a slot of silica brick, about 450 mm wide, 4 to 8 m high and 12 to 20 m long. It is narrow because coal conducts heat badly. Dozens stand side by side in a battery, with a wall of gas-fired flues between each pair. Flame never touches the coal.',
        'A charging car drops crushed coal through holes in the roof. Some 16 to 24 hours later, both doors are taken off and a ram pushes the glowing coke into a car. It is quenched at once, before it can burn, and then screened. The large coke goes to the furnace, and the fine breeze to the sinter plant.',
      ],
    },
    {
      heading: 'Two kinds of plant',
      paragraphs: [
        'A by-product plant collects the gas from the ovens, takes out tar and chemicals, and supplies a rich fuel to the rest of the works. A heat-recovery plant uses wide, low ovens under suction and burns all the gas on the spot to raise steam. It leaks less, but it exports only power. This course follows the by-product plant.',
      ],
    },
  ],
  plantAdvice:
    'Put a lump of cold coke beside a piece of the coal that made it. Good coke is silver-grey, light for its size and evenly porous, and it rings when dropped. The rounded end, like a cauliflower, lay against the oven wall. The darker end came from the centre.',
  keyFigures: [
    { label: 'Dry coal per tonne of coke', value: '1.3', unit: 't' },
    { label: 'Carbon in coke', value: '86', unit: '%' },
    { label: 'Coking time', value: '16–24', unit: 'h' },
    { label: 'Coke of furnace size', value: '90', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Which job of coke can injected coal not do?',
      options: ['Supplying heat', 'Making reducing gas', 'Keeping the lower furnace open'],
      correctIndex: 2,
      explanation:
        'Coal burns as a powder in the raceway. Only lumps of coke can form the bed through which gas and liquids pass.',
    },
    {
      prompt: 'Why is a coke oven so narrow?',
      options: ['Heat travels slowly through coal', 'To keep air out', 'To squeeze out the tar'],
      correctIndex: 0,
      explanation:
        'All the heat is conducted in from the two walls. Even at 450 mm it takes most of a day to reach the centre.',
    },
    {
      prompt: 'A furnace raises its coal injection. Its coke should be:',
      options: ['Cheaper, since less is used', 'Stronger', 'Smaller'],
      correctIndex: 1,
      explanation:
        'Less coke has to do the same structural job, and each lump is exposed to attack for longer.',
    },
  ],
  exercise: 'Start a new case and change the number of ovens until the output matches your furnace.',
  tool: { name: 'Coke ovens', route: '/plants/coke' },
};
