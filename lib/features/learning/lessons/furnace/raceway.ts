import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing, Point } from '@/lib/charts/drawing';
import { formatQuantity, formatValue } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleHeatBalance } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildFlameChart(width: number): Drawing {
  const listPoints = (oxygenEnrichmentPct: number): Point[] =>
    [100, 150, 200].map((coalKgPerThm) => ({
      x: coalKgPerThm,
      y: calculateSampleHeatBalance({ oxygenEnrichmentPct }, { coalKgPerThm }).flameTemperatureC,
    }));
  return buildLineChart(
    {
      description: 'Flame temperature falls with coal injection and rises with oxygen enrichment.',
      xAxis: { label: 'Injected coal, kg/tHM' },
      yAxis: { label: 'Flame temperature', unit: '°C', domain: [1900, 2400] },
      series: [
        { label: '3 % enrichment', points: listPoints(3), hasDots: true },
        { label: '1 % enrichment', points: listPoints(1), color: 'ore', isDashed: true, hasDots: true },
      ],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const base = calculateSampleHeatBalance({ oxygenEnrichmentPct: 3 }, { coalKgPerThm: 150 });
  const withCoal = calculateSampleHeatBalance({ oxygenEnrichmentPct: 3 }, { coalKgPerThm: 180 });
  const withOxygen = calculateSampleHeatBalance({ oxygenEnrichmentPct: 5 }, { coalKgPerThm: 180 });
  return {
    problem:
      'At 3 % enrichment, coal goes from 150 to 180 kg/tHM. What is saved, and do two more points of oxygen restore the flame?',
    steps: [
      {
        label: 'Coke saved',
        working: `${formatValue(base.cokeKgPerThm, 1, 'kg/t')} − ${formatValue(withCoal.cokeKgPerThm, 1, 'kg/t')}`,
        result: formatQuantity(base.cokeKgPerThm - withCoal.cokeKgPerThm, 0, 'kg/tHM'),
      },
      {
        label: 'Flame, more coal',
        working: `Down from ${formatQuantity(base.flameTemperatureC, 0, '°C')}`,
        result: formatQuantity(withCoal.flameTemperatureC, 0, '°C'),
      },
      {
        label: 'Flame, more oxygen',
        working: 'At 5 % enrichment',
        result: formatQuantity(withOxygen.flameTemperatureC, 0, '°C'),
      },
      {
        label: 'Top gas',
        working: `${formatQuantity(withCoal.topGasTemperatureC, 0, '°C')} before the extra oxygen`,
        result: formatQuantity(withOxygen.topGasTemperatureC, 0, '°C'),
      },
    ],
    conclusion:
      'The flame is back near where it started and the top is still above 110 °C, so the new point lies inside the window.',
  };
}

export const FURNACE_RACEWAY_LESSON: Lesson = {
  id: 'furnace-raceway',
  title: 'Blast and raceway',
  summary: 'Flame temperature, coal and oxygen',
  introduction:
    'Nearly all the heat and reducing gas of the furnace are made in a ring of cavities, each little more than a metre deep. What you send through the tuyeres is your fastest means of control.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildFlameChart,
    caption:
      'Coal cools the flame and oxygen restores it. Published flame formulas differ by up to 155 °C, so compare only like with like.',
  },
  sections: [
    {
      heading: 'Inside the raceway',
      paragraphs: [
        'The blast leaves each tuyere at about 220 m/s and sweeps lumps of coke round in a loop. Oxygen first burns carbon to CO₂, but in white-hot coke CO₂ cannot survive. The gas that leaves, called bosh gas, is only CO, hydrogen and nitrogen.',
        'Velocity matters. A weak jet makes a short raceway, so gas climbs the wall and the centre of the hearth goes cold. Too strong a jet grinds the coke to fines. Plants choose the tuyere diameter to suit their usual blast volume.',
      ],
    },
    {
      heading: 'Flame temperature',
      paragraphs: [
        'The raceway adiabatic flame temperature, RAFT, is the calculated temperature of that gas if no heat were lost. When it is too low, coal burns badly and melting slows. When it is too high, silica vaporises, silicon rises and the charge tends to hang.',
        'Hotter blast raises it, by about 84 °C per 100 °C. So does oxygen enrichment, the percentage points of oxygen above the 21 % of air, because there is less nitrogen to heat. Steam lowers it by about 6 °C per g/Nm³, since splitting water takes heat. Injected coal lowers it too: coke arrives white-hot, but coal arrives cold and must first be cracked.',
      ],
    },
    {
      heading: 'The operating window',
      paragraphs: [
        'Pulverised coal is cheaper than coke, and a kilogram replaces about 0.9 kg. Oxygen makes high rates possible and raises output. But less nitrogen also means less gas to carry heat up the stack, so the top cools. Below about 110 °C it no longer dries the charge. Coal and oxygen must therefore rise together, between a flame that is too cold and a top that is too cold.',
      ],
    },
  ],
  plantAdvice:
    'Join a tuyere round, with a gas monitor and the proper dark glass. A healthy raceway is dazzling, with coke dancing in it and a dark plume at the coal lance. Compare each tuyere with its neighbours. A dull one with slow lumps is getting cold material, or water.',
  keyFigures: [
    { label: 'Flame temperature', value: '2,050–2,350', unit: '°C' },
    { label: 'Blast temperature', value: '1,100–1,250', unit: '°C' },
    { label: 'Tuyere velocity', value: '180–270', unit: 'm/s' },
    { label: 'Coke saved by coal', value: '0.9', unit: 'kg/kg' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Which change lowers the flame temperature?',
      options: ['More oxygen', 'More steam', 'Hotter blast'],
      correctIndex: 1,
      explanation:
        'Steam reacts with carbon to give CO and hydrogen, and the reaction absorbs heat. A humid day has the same effect.',
    },
    {
      prompt: 'What limits oxygen enrichment at the top of the furnace?',
      options: [
        'The top gas gets too cold',
        'The top gas holds free oxygen',
        'The top pressure gets too high',
      ],
      correctIndex: 0,
      explanation:
        'All the oxygen is used in the raceway. With less nitrogen, there is less gas per tonne to warm and dry the charge.',
    },
    {
      prompt: 'A tuyere is blocked. What comes first?',
      options: ['Raise its coal to clear it', 'Shut off its cooling water', 'Stop its coal'],
      correctIndex: 2,
      explanation:
        'With no blast to carry it in, coal packs the blowpipe and can ignite there. The cooling water must stay on.',
    },
  ],
  exercise: 'Add 10 g/Nm³ of humidity, then find the blast temperature that brings the flame back.',
  tool: { name: 'Blast and fuel', route: '/furnace/[furnaceId]/blast' },
};
