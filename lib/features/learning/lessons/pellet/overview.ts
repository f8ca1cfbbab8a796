import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { calculateGrateArea } from '@/lib/engine/plants/cases/plantCapacity';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { evaluateSamplePellet } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildExample(): WorkedExample {
  const { inputs, balance } = evaluateSamplePellet();
  const demandTpy = 0.3 * 2_000_000;
  return {
    problem: `What does the sample plant make? And what grate would suit a works that needs only ${formatQuantity(demandTpy, 0, 't')} of pellets a year?`,
    steps: [
      {
        label: 'Daily output',
        working: `${formatQuantity(inputs.grateAreaM2, 0, 'm²')} × ${formatQuantity(inputs.grateFactorTPerM2D, 0, 't/(m²·d)')}`,
        result: formatQuantity(balance.outputTpd, 0, 't'),
      },
      {
        label: 'Annual output',
        working: `${formatQuantity(balance.outputTpd, 0, 't')} × ${inputs.operatingDays} days`,
        result: formatQuantity(balance.outputTpy, 0, 't'),
      },
      {
        label: 'Grate for the works',
        working: `${formatValue(demandTpy, 0, 't/y')} ÷ (${formatValue(inputs.grateFactorTPerM2D, 0, 't/(m²·d)')} × ${inputs.operatingDays})`,
        result: formatQuantity(calculateGrateArea(demandTpy, inputs), 0, 'm²'),
      },
    ],
    conclusion:
      'So small a machine is at the edge of what pays. That is why most works buy their pellets from a few large plants and make only their sinter.',
  };
}

export const PELLET_OVERVIEW_LESSON: Lesson = {
  id: 'pellet-overview',
  title: 'Why we pelletise',
  summary: 'From concentrate to fired balls',
  introduction:
    'A lean ore must be ground to powder before its iron minerals can be separated from the rock. The concentrate is rich, but far too fine for a sinter bed. Pelletising rolls it into balls and fires them hard.',
  illustration: {
    kind: 'facility',
    facility: { type: 'pelletPlant', count: 1, size: 342 },
    caption: 'A pellet plant with a 342 m² grate, the machine used as the sample in this course.',
  },
  sections: [
    {
      heading: 'Three steps',
      paragraphs: [
        'First the feed is prepared. It is ground until most of it is finer than 45 µm, about as fine as cement, and filtered to a damp cake. A little binder and ground flux are mixed in, and for hematite ores some ground coal or coke.',
        'Next the mix is rolled in discs or drums into green balls, so called because they are unfired. Last comes induration, which means hardening by heat. The balls are dried, fired at about 1,300 °C and cooled. Firing makes them some two hundred times stronger.',
      ],
    },
    {
      heading: 'How pellets differ from sinter',
      paragraphs: [
        'Sinter is bonded by a melt and heated by fuel in its own bed. Pellets are bonded mainly by grains of oxide growing together while still solid, and most of their heat is brought by hot gas. They use less fuel per tonne and make a cleaner waste gas, but the grinding takes a good deal of power.',
        'Pellets are even in size, rich in iron and strong enough to be stocked and shipped, so the plant can stand at the mine or at a port. In the furnace they make less slag. On the other hand they roll, which makes the layers harder to control, and they usually cost more than sinter made on site.',
      ],
    },
    {
      heading: 'Two machines',
      paragraphs: [
        'On a straight grate, the balls lie still in one deep bed and travel through every stage. In a grate-kiln plant, a shallower grate dries and preheats them, a rotary kiln fires them, and a separate ring cooler recovers the heat. Tumbling in the kiln fires every pellet alike, but the balls must already be strong when they enter it. Either machine is rated by its grate factor, the daily output of each square metre of grate.',
      ],
    },
  ],
  plantAdvice:
    'Read the certificate of a pellet delivery, and find the iron, silica, basicity, crushing strength and share of fines. Then compare it with a sample taken at your own stockhouse. The chemistry should match. Any extra fines were made on the way, and have to be screened out before charging.',
  keyFigures: [
    { label: 'Pellet size', value: '9–16', unit: 'mm' },
    { label: 'Iron content', value: '63–67', unit: '%' },
    { label: 'Straight grate factor', value: '23–33', unit: 't/(m²·d)' },
    { label: 'Electricity', value: '25–40', unit: 'kWh/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why is fine concentrate pelletised instead of sintered?',
      options: [
        'It would make a sinter bed too tight for air',
        'It holds too much iron to melt',
        'It cannot be fluxed',
      ],
      correctIndex: 0,
      explanation:
        'A sinter mix needs coarse nuclei to stay open. The fineness that spoils a sinter bed is exactly what makes a strong ball.',
    },
    {
      prompt: 'What mainly holds a fired pellet together?',
      options: ['The binder', 'Frozen metallic iron', 'Oxide grains that have grown together'],
      correctIndex: 2,
      explanation: 'The binder matters only until firing. No metal is made: a pellet is still iron oxide.',
    },
    {
      prompt: 'Why can a pellet plant be far from the furnace?',
      options: [
        'Pellets are lighter than sinter',
        'Pellets survive handling and storage',
        'Pellets must age before use',
      ],
      correctIndex: 1,
      explanation:
        'Strong, round pellets make few fines in ships and stockyards. Sinter breaks at every transfer.',
    },
  ],
  exercise: 'Start a new case and change the grate area and grate factor to match a plant that you know.',
  tool: { name: 'Pellet plant', route: '/plants/pellet' },
};
