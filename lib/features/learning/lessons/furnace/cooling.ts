import { buildBarChart } from '@/lib/charts/buildBarChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import { HEARTH_ZONES, UPPER_ZONES } from '@/lib/engine/operations/cooling/coolingZones';
import {
  calculateHeatLoad,
  calculateWaterVelocity,
  estimateHeatLoadUncertainty,
} from '@/lib/engine/operations/cooling/heatLoad';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { USUAL_FLUXES } from '@/lib/features/operations/cooling/coolingFigures';
import { COOLING_ZONE_LABELS } from '@/lib/features/operations/cooling/coolingLabels';

const EXAMPLE = { flowM3h: 180, riseC: 4, areaM2: 29.6, pipes: { count: 12, boreM: 0.05 } };

function buildFluxChart(width: number): Drawing {
  return buildBarChart(
    [...HEARTH_ZONES, ...UPPER_ZONES].reverse().map((zone) => {
      const { min, max } = USUAL_FLUXES[zone];
      return {
        label: COOLING_ZONE_LABELS[zone],
        value: (min + max) / 2,
        valueText: formatRange(min, max, 0, 'kW/m²'),
      };
    }),
    width,
  );
}

function buildExample(): WorkedExample {
  const { flowM3h, riseC, areaM2, pipes } = EXAMPLE;
  const loadKw = calculateHeatLoad(flowM3h, riseC);
  const [flow, rise, area, load] = [
    formatQuantity(flowM3h, 0, 'm³/h'),
    formatQuantity(riseC, 1, '°C difference'),
    formatQuantity(areaM2, 1, 'm²'),
    formatQuantity(loadKw, 0, 'kW heat'),
  ];
  return {
    problem: `A bosh quadrant of copper staves covers ${area}. Its twelve pipes take ${flow}, and the water warms by ${rise}. Is it in range?`,
    steps: [
      { label: 'Heat load', working: 'Flow × rise × the heat capacity of water', result: load },
      { label: 'Flux', working: `${load} ÷ ${area}`, result: formatQuantity(loadKw / areaM2, 1, 'kW/m²') },
      {
        label: 'Uncertainty',
        working: 'Two ordinary thermometers and a flow meter',
        result: formatQuantity(100 * estimateHeatLoadUncertainty(riseC, 0.5), 0, '%'),
      },
      {
        label: 'Velocity',
        working: 'In pipes of 50 mm bore',
        result: formatQuantity(calculateWaterVelocity(flowM3h, pipes), 2, 'm/s'),
      },
    ],
    conclusion:
      'Yes. The flux is usual for a bosh and far below the 80 kW/m² at which copper turns amber, and the water runs faster than the 2.0 m/s that copper needs.',
  };
}

export const FURNACE_COOLING_LESSON: Lesson = {
  id: 'furnace-cooling',
  title: 'Cooling and leaks',
  summary: 'What the water says about the wall',
  introduction:
    'No lining survives inside a blast furnace unless it is cooled. The water that does it is also the best instrument on the wall, and the greatest danger to the furnace when it gets inside.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildFluxChart,
    caption: 'The usual heat flux of each zone. It peaks where the ore softens and melts.',
  },
  sections: [
    {
      heading: 'Load and flux',
      paragraphs: [
        'Water runs through staves, which are panels inside the shell, or through plates set into the lining. They freeze a coat of slag on their face, and that coat is what protects them. The flow and the rise in temperature give the heat load. Divided by the area, it is the flux, which can be compared between zones and furnaces.',
        'The rise is small, often 2 to 8 °C, so the thermometers matter. Two that are each good to half a degree cannot measure the half-degree rise of a hearth stave at all. Speed matters too: slow water lets steam and sludge settle, and the cooler burns.',
      ],
    },
    {
      heading: 'Reading a pattern',
      paragraphs: [
        'Compare each quadrant with the other three. One that runs hot suggests gas channelling up that side. One that stays cold for days suggests a scaffold, which insulates it. When the whole wall rises or falls together, look at the charging matrix. Loads scatter widely from day to day, so a pattern is a reason to look, and not a diagnosis.',
      ],
    },
    {
      heading: 'Finding a leak',
      paragraphs: [
        'Water is kept at a higher pressure than the blast, so a burnt cooler leaks inward. It chills the hearth, makes hydrogen and attacks the carbon, and it can explode on hot metal. In a closed loop the sign is rising make-up. But water expands as it warms, so a loop that is heating up can leak while its tank stays full. Balance its mass, not its volume, and never answer a leak with more fuel.',
      ],
    },
  ],
  plantAdvice:
    'Walk a round with the water attendant. Ask which thermometers are matched pairs, how a single stave is isolated and tested, and when the emergency tank last ran the furnace in a test.',
  keyFigures: [
    { label: 'Cast iron stave, amber', value: '40', unit: 'kW/m²' },
    { label: 'Copper stave, amber', value: '80', unit: 'kW/m²' },
    { label: 'Cooling loss, large furnace', value: '200–450', unit: 'MJ/t' },
    { label: 'Emergency tank, at least', value: '30', unit: 'min' },
  ],
  buildExample,
  questions: [
    {
      prompt:
        'One belly quadrant has carried half the load of the others for three days. What does that suggest?',
      options: ['A scaffold on that side', 'Gas channelling on that side', 'A hotter hearth'],
      correctIndex: 0,
      explanation:
        'Material stuck to the wall insulates the coolers behind it. A scaled pipe looks the same, so check both.',
    },
    {
      prompt: 'A loop warms by 3 °C while its tank level and make-up meter stand still. What has happened?',
      options: ['Nothing: it is tight', 'It has gained water', 'It has lost water'],
      correctIndex: 2,
      explanation: 'The water expanded, so the level should have risen. What is missing has left the loop.',
    },
    {
      prompt: 'A circuit’s flow meter reads zero. What is its status?',
      options: ['Green, since its load is zero', 'Red', 'Unknown'],
      correctIndex: 1,
      explanation:
        'The heat still arrives, and nothing carries it away. A cooler without water burns quickly.',
    },
  ],
  exercise: 'Set up the circuits, and enter four belly quadrants with one outlet 3 °C hotter than the rest.',
  tool: { name: 'Cooling', route: '/furnace/[furnaceId]/cooling' },
};
