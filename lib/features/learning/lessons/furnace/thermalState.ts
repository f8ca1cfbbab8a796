import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { calculateMedian } from '@/lib/core/statistics';
import { formatQuantity } from '@/lib/display/formatNumber';
import { forecastNextCast } from '@/lib/engine/operations/analyses/forecastNextCast';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';

/** Twelve consecutive casts of a furnace that is cooling. */
const SI_PCT = [0.52, 0.48, 0.55, 0.61, 0.5, 0.46, 0.53, 0.58, 0.49, 0.44, 0.36, 0.31];
const TEMPERATURES_C = [1494, 1490, 1497, 1503, 1492, 1487, 1495, 1500, 1491, 1484, 1475, 1468];
const CAST_INTERVAL_MS = 2 * MS_PER_HOUR;

function buildSiliconChart(width: number): Drawing {
  return buildLineChart(
    {
      description: 'Silicon stays near 0.5 % for nine casts, and then falls three times running.',
      xAxis: { label: 'Cast', domain: [1, SI_PCT.length], ticks: [1, 4, 8, 12] },
      yAxis: { label: 'Silicon, %', domain: [0.2, 0.7] },
      series: [{ points: SI_PCT.map((y, index) => ({ x: index + 1, y })), hasDots: true }],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const { siPct, temperatureC } = forecastNextCast(
    SI_PCT.map((value, index) => ({
      atMs: index * CAST_INTERVAL_MS,
      siPct: value,
      temperatureC: TEMPERATURES_C[index],
    })),
  );
  return {
    problem:
      'The last of the twelve casts in the chart has 0.31 % Si at 1,468 °C. Where is the next cast likely to be?',
    steps: [
      {
        label: 'Median silicon',
        working: 'The middle of the twelve casts',
        result: formatQuantity(calculateMedian(SI_PCT), 3, '%'),
      },
      {
        label: 'Next silicon',
        working: 'It keeps 0.6 of the last cast’s distance from the median',
        result: formatQuantity(siPct && siPct.center, 2, '%'),
      },
      {
        label: 'Next temperature',
        working: 'It keeps half of its distance, and follows the silicon',
        result: formatQuantity(temperatureC && temperatureC.center, 0, '°C'),
      },
    ],
    conclusion:
      'Still low, and a little nearer to usual. These are only the centres of wide ranges. They assume that nothing is driving the furnace colder, so find the cause before you rely on a recovery.',
  };
}

export const FURNACE_THERMAL_STATE_LESSON: Lesson = {
  id: 'furnace-thermal-state',
  title: 'Reading the thermal state',
  summary: 'Cold, normal or hot, from the casts',
  introduction:
    'No thermometer survives in the hearth. What the operator has instead is the iron that leaves it: its temperature at once, and its silicon when the laboratory reports. Together they tell how much heat the hearth has in hand.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildSiliconChart,
    caption:
      'Twelve casts. The first nine are scatter. The last three, with a falling temperature, are a cooling furnace.',
  },
  sections: [
    {
      heading: 'Two thermometers',
      paragraphs: [
        'Reducing silica takes a great deal of heat, so a hot furnace puts more silicon into the iron, and a cold one less. Sulphur moves the other way. Temperature is quicker to measure, but it reads low early in a cast and in a cold runner. Trust the two most when they agree.',
        'Each furnace has its own level, so compare a cast with the furnace’s own past. The usual range holds the middle eight in ten of its last 100 casts. One cast in ten is therefore below it in silicon with nothing wrong. The state is cold when both values are below it, when two casts running are low in either, or when silicon is under half its median.',
      ],
    },
    {
      heading: 'Everything arrives late',
      paragraphs: [
        'A cast shows the furnace of some hours ago, and a remedy takes hours more. Blast moisture acts within the hour, and injected coal in a few hours. Extra coke must first sink to the tuyeres, which takes most of a shift.',
        'The common mistake is to correct the same cold spell twice, because the first correction has not shown yet. Both then arrive, the furnace runs hot, fuel is cut, and the swing begins again. Before you add anything, look at what is already on its way.',
      ],
    },
    {
      heading: 'What it cannot tell you',
      paragraphs: [
        'The casts give no early warning. A water leak, wet coke or a falling scaffold shows first at the tuyeres, in the top gas or in the charging rate. A slow drift is hidden too, because the usual range drifts with it. That is why every cast is also held against the specification.',
      ],
    },
  ],
  plantAdvice:
    'Ask the shift in-charge what was last changed, and when it will reach the tuyeres. Then watch the runner: cold iron throws many small sparks, and its slag turns dark.',
  keyFigures: [
    { label: 'Silicon, typical', value: '0.3–0.7', unit: '%' },
    { label: 'Temperature, typical', value: '1,470–1,520', unit: '°C' },
    { label: 'Very cold below', value: '1,430', unit: '°C' },
    { label: 'An analysis is current for', value: '4', unit: 'h' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'One cast is just below the usual range in silicon, at a usual temperature. What is the state?',
      options: ['Cold', 'Normal: watch the next cast', 'Unknown'],
      correctIndex: 1,
      explanation:
        'One cast in ten is below the range by chance. A second low cast, or a low temperature with it, makes it cold.',
    },
    {
      prompt: 'Extra coke was charged two hours ago, and the new cast is still cold. What does that show?',
      options: ['The coke was too little', 'The analysis is wrong', 'Nothing yet about the coke'],
      correctIndex: 2,
      explanation:
        'The coke is still in the stack. If the fall goes on, use something that acts at the tuyeres, and look for a leak.',
    },
    {
      prompt: 'Silicon and temperature fall. What does sulphur in the iron usually do?',
      options: ['It rises', 'It falls', 'It stays the same'],
      correctIndex: 0,
      explanation: 'A colder, less reducing hearth leaves a slag that takes up less sulphur.',
    },
  ],
  exercise:
    'Add an analysis of 1,492 °C and 0.52 % Si, and then a new cast of 1,462 °C and 0.28 % Si. Watch the state change.',
  tool: { name: 'Thermal state', route: '/furnace/[furnaceId]/thermal' },
};
