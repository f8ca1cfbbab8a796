import { THOUSAND } from '@/lib/core/constants';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateIsotherm, type Isotherm } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { floorToCarbonStep } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import { calculateSkullThickness } from '@/lib/engine/operations/hearth-wear/conduction';
import { MATERIAL_PROPERTIES, type Lining } from '@/lib/engine/operations/hearth-wear/lining';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { buildDatumDrawing } from '@/lib/features/operations/hearth-wear/buildDatumDrawing';

const EXAMPLE_LINING: Lining = {
  radiusM: 6.4,
  layers: [
    { ...MATERIAL_PROPERTIES.microporeCarbon, endDepthM: 1.2 },
    { ...MATERIAL_PROPERTIES.ceramicCup, endDepthM: 1.5 },
  ],
};

function calculateExampleIsotherm(coldC: number, hotC: number): Isotherm {
  return calculateIsotherm(
    EXAMPLE_LINING,
    { depthM: 0.25, temperatureC: hotC },
    { coldSensor: { depthM: 0.1, temperatureC: coldC } },
  );
}

function buildExample(): WorkedExample {
  const high = calculateExampleIsotherm(300, 490);
  const today = calculateExampleIsotherm(150, 240);
  const formatDepth = (depthM: number): string => formatQuantity(floorToCarbonStep(depthM), 0, 'mm');
  return {
    problem:
      'A wall was built with 1,200 mm of micropore carbon and a cup. Its pair, at 100 and 250 mm, once read 300 and 490 °C. Today it reads 150 and 240 °C. How much carbon is left?',
    steps: [
      {
        label: 'Flux at the high',
        working: 'From the difference across the pair',
        result: formatQuantity(high.fluxWPerM2 / THOUSAND, 1, 'kW/m²'),
      },
      {
        label: 'Worn face',
        working: 'Where that flux reaches 1,150 °C',
        result: formatDepth(high.estimateM),
      },
      {
        label: 'Low bound',
        working: 'With every error on the thin side',
        result: formatDepth(high.lowBoundM),
      },
      {
        label: 'Skull today',
        working: 'What explains the lower readings',
        result: formatDepth(
          calculateSkullThickness(EXAMPLE_LINING, today.sensor, today.fluxWPerM2, high.estimateM),
        ),
      },
    ],
    conclusion: `The low bound of the high stands, and it is amber. Today’s readings alone would suggest ${formatDepth(today.estimateM)}: a wall that has hardly worn.`,
  };
}

export const FURNACE_HEARTH_WEAR_LESSON: Lesson = {
  id: 'furnace-hearth-wear',
  title: 'Hearth wear',
  summary: 'How much carbon is left',
  introduction:
    'Staves can be changed during a campaign, but the hearth’s carbon cannot. It sets the life of the furnace, and when it fails, iron meets the shell and the cooling water. Nobody can see it, so its thickness is worked out from thermocouples.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildDatumDrawing('wall', 'coldFace', width),
    caption:
      'A cut through the wall. A depth that was measured from the shell, and is taken as one from the carbon, invents about 300 mm.',
  },
  sections: [
    {
      heading: 'From two temperatures to a thickness',
      paragraphs: [
        'Heat flows from the iron through the carbon to the water. Two thermocouples at different depths show how steeply the temperature climbs. Follow that slope inward to 1,150 °C, where iron freezes, and you have the face of the lining. The thinner the wall, the steeper the slope.',
        'The slope is measured over a hand’s width and extended several times as far, so small errors grow. Heat also spreads sideways from a groove, which makes it look shallower than it is. The estimate therefore tends to show too much carbon. Decisions use a low bound, and even that is no guarantee between sensors.',
      ],
    },
    {
      heading: 'Carbon never grows back',
      paragraphs: [
        'When a hot spot cools, iron and slag freeze on the worn face. This skull insulates well, so the readings soon look like those of a new wall. But skull can melt away in hours. The carbon that is left is set by the hottest day of the campaign, which is why past highs matter more than today’s reading.',
        'Cracked, brittle carbon insulates just as skull does. A lasting fall that output, cooling and titanium do not explain is a reason to drill a core.',
      ],
    },
    {
      heading: 'Where it wears, and what to do',
      paragraphs: [
        'Iron flows fastest below the tapholes and around the corner of wall and bottom, where it cuts a groove called an elephant foot. Longer tapholes, full cooling, lower output, plugged tuyeres and titanium in the burden all help a skull to form. Treat a rising reading as real until it is disproved, and a sensor that dies after a rise as the worst news of all.',
      ],
    },
  ],
  plantAdvice:
    'Ask to see the record of each thermocouple’s highest reading, and which face the drawing measures depths from. Then ask how many sensors are dead, and where they were.',
  keyFigures: [
    { label: 'Iron freezes at about', value: '1,150', unit: '°C' },
    { label: 'Wall carbon, amber below', value: '600', unit: 'mm' },
    { label: 'Wall carbon, red below', value: '400', unit: 'mm' },
    { label: 'Wall carbon, stop below', value: '300', unit: 'mm' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'A wall pair has cooled to half of last year’s high. What has happened to the carbon?',
      options: ['It is thicker', 'It is no thicker than at the high', 'It has been replaced by the cup'],
      correctIndex: 1,
      explanation:
        'Skull, or a brittle layer, now insulates the worn face. Neither is carbon that can be relied on.',
    },
    {
      prompt: 'A sensor rises for two days and then fails. How should it be treated?',
      options: ['As a real hot spot', 'As a faulty instrument', 'As unchanged since last week'],
      correctIndex: 0,
      explanation:
        'Advancing heat is one of the things that destroy a thermocouple. The rise is real until it is disproved.',
    },
    {
      prompt: 'Two neighbouring levels each show 800 mm. What is known about the wall between them?',
      options: ['It is about 800 mm', 'It is at least 600 mm', 'Little: it may be much thinner'],
      correctIndex: 2,
      explanation:
        'A groove half a metre from a sensor can hardly show in it. Each result holds only at its own sensor.',
    },
  ],
  exercise:
    'Set up the wall of the example, enter today’s readings, and see what changes when you add the past high.',
  tool: { name: 'Hearth wear', route: '/furnace/[furnaceId]/hearth-wear' },
};
