import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { calculateStrandArea } from '@/lib/engine/plants/cases/plantCapacity';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';

function buildExample(): WorkedExample {
  const hotMetalTpy = 2_000_000;
  const chargedTpy = 1.2 * hotMetalTpy;
  const sinterTpy = 1.12 * chargedTpy;
  const areaM2 = calculateStrandArea(sinterTpy, { productivityTPerM2H: 1.25, operatingDays: 330 });
  return {
    problem:
      'A works makes 2,000,000 t of hot metal a year and charges 1.2 tonnes of sinter for each tonne. How large a strand does it need?',
    steps: [
      {
        label: 'Sinter charged',
        working: `${formatQuantity(hotMetalTpy, 0, 't')} × 1.2`,
        result: formatQuantity(chargedTpy, 0, 't/y'),
      },
      {
        label: 'Sinter made',
        working: 'Add 12 % for fines screened out at the furnace',
        result: formatQuantity(sinterTpy, 0, 't/y'),
      },
      {
        label: 'Strand area',
        working: `${formatValue(sinterTpy, 0, 't/y')} ÷ (330 days × 24 h × 1.25 t/(m²·h))`,
        result: formatQuantity(areaM2, 0, 'm²'),
      },
    ],
    conclusion:
      'A strand is sized by its area because air does the work, and each square metre can pass only so much of it.',
  };
}

export const SINTER_OVERVIEW_LESSON: Lesson = {
  id: 'sinter-overview',
  title: 'Why we sinter',
  summary: 'The plant, from bins to screens',
  introduction:
    'Mining and crushing leave most iron ore as fines. Charged as they are, they would choke a blast furnace or blow out of it. A sinter plant fuses them into porous lumps and builds the flux in at the same time.',
  illustration: {
    kind: 'facility',
    facility: { type: 'sinterPlant', count: 1, size: 312 },
    caption: 'A sinter plant with a 312 m² strand, the machine used as the sample in this course.',
  },
  sections: [
    {
      heading: 'The route through the plant',
      paragraphs: [
        'Ore fines from several mines are laid in long, thin layers on a blending bed and dug out across the layers, which evens out their chemistry. Weigh feeders then add limestone, dolomite and coke breeze, the fine coke that is too small for the furnace. A drum mixes them with water and rolls the mixture into granules.',
        'The mix is spread on the strand, an endless train of grate cars called pallets. Burners light the surface, and a fan draws air down through the bed. A thin burning layer travels to the bottom as the pallets move along, partly melting the mix and leaving a solid cake behind it.',
        'At the end the cake tips into a breaker, is cooled with air and is screened. Pieces of about 5 to 50 mm go to the furnace. The undersize, called return fines, goes back into the mix.',
      ],
    },
    {
      heading: 'What the furnace gains',
      paragraphs: [
        'Sinter is open enough for gas to reach its interior, so it reduces quickly. Its limestone has already lost its CO₂, using cheap breeze instead of furnace coke. And because the lime sits next to the gangue, slag forms evenly.',
        'The strand also takes back what the works would otherwise dump: mill scale, furnace dust and steelmaking slag. The limit is what they bring with them, namely oil, zinc, alkalis and phosphorus.',
      ],
    },
    {
      heading: 'What it costs',
      paragraphs: [
        'Sinter breaks each time it is handled, so the plant stands beside the furnace, whereas pellets can cross an ocean. Its waste gas is large in volume and carries dust, sulphur dioxide, nitrogen oxides and traces of dioxins. Cleaning that gas is a major part of a modern plant, and the main fan is its largest user of power.',
      ],
    },
  ],
  plantAdvice:
    'Follow the sinter from the cooler to the furnace bins and count the places where it falls. Then compare the size analysis at the two ends. Every drop makes fines that have already been paid for, which is why the sinter plant and the furnace so often quote different figures for the same sinter.',
  keyFigures: [
    { label: 'Ore fines', value: '800–900', unit: 'kg/t' },
    { label: 'Flux', value: '130–200', unit: 'kg/t' },
    { label: 'Coke breeze', value: '40–65', unit: 'kg/t' },
    { label: 'Electricity', value: '30–45', unit: 'kWh/t' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why are ore fines not charged straight into the furnace?',
      options: ['They hold too little iron', 'They block the gas or are blown out', 'They cannot be reduced'],
      correctIndex: 1,
      explanation:
        'Their chemistry is fine and their size is not. Fines fill the gaps that the gas needs, and the smallest leave as dust.',
    },
    {
      prompt: 'Why is limestone better added on the strand than in the furnace?',
      options: ['Cheap breeze drives off its CO₂', 'It makes no slag that way', 'It raises the iron content'],
      correctIndex: 0,
      explanation:
        'The lime ends in the slag either way. Calcining it on the strand spares the furnace both the heat and the CO₂, which would attack its coke.',
    },
    {
      prompt: 'Where does most of the heat for sintering come from?',
      options: ['Burners along the whole strand', 'Hot blast from the stoves', 'Coke breeze in the mix'],
      correctIndex: 2,
      explanation:
        'The burners only light the surface. After that the bed burns its own fuel in the air drawn through it.',
    },
  ],
  exercise: 'Start a new case and follow its flow diagram from the bins to the product.',
  tool: { name: 'Sinter plant', route: '/plants/sinter' },
};
