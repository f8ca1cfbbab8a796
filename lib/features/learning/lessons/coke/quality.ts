import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatNumber } from '@/lib/display/formatNumber';
import type { CokeBalance } from '@/lib/engine/plants/cases/calculateCokeBalance';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  applyBlendShares,
  calculateCokeVariant,
  evaluateSampleCoke,
} from '@/lib/features/learning/lessons/samples/samplePlants';

/** Replaces hard coal with semi-soft coal, at a constant 30 % of semi-hard coal. */
function calculateBlend(semiSoftPct: number): CokeBalance {
  const { blend } = evaluateSampleCoke().inputs;
  return calculateCokeVariant({ blend: applyBlendShares(blend, [70 - semiSoftPct, 30, semiSoftPct]) });
}

function buildStrengthChart(width: number): Drawing {
  const points = [0, 10, 20, 30, 40].map((sharePct) => ({
    x: sharePct,
    y: calculateBlend(sharePct).csr.value,
  }));
  return buildLineChart(
    {
      description: 'Estimated CSR falls as semi-soft coal replaces hard coal.',
      xAxis: { label: 'Semi-soft coal in the blend, %' },
      yAxis: { label: 'Estimated CSR', domain: [50, 75] },
      series: [
        { label: 'Blend', points, hasDots: true },
        {
          label: 'Usual minimum',
          points: points.map(({ x }) => ({ x, y: 65 })),
          color: 'warning',
          isDashed: true,
        },
      ],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const before = calculateBlend(10);
  const after = calculateBlend(25);
  const [hardCsr, semiHardCsr, semiSoftCsr] = evaluateSampleCoke().inputs.blend.map((coal) => coal.csr);
  return {
    problem:
      'A buyer wants to raise semi-soft coal from 10 to 25 % in place of hard coal. Will the coke still reach a CSR of 65?',
    steps: [
      {
        label: 'CSR now',
        working: `0.60 × ${hardCsr} + 0.30 × ${semiHardCsr} + 0.10 × ${semiSoftCsr}`,
        result: formatNumber(before.csr.value, 1),
      },
      {
        label: 'CSR proposed',
        working: `0.45 × ${hardCsr} + 0.30 × ${semiHardCsr} + 0.25 × ${semiSoftCsr}`,
        result: formatNumber(after.csr.value, 1),
      },
      {
        label: 'CRI proposed',
        working: `(100 − ${formatNumber(after.csr.value, 1)}) ÷ 1.45`,
        result: formatNumber(after.cri.value, 1),
      },
    ],
    conclusion: `Probably not. Averaging the coals is rough, and the true CSR could lie anywhere from ${formatNumber(after.csr.min, 0)} to ${formatNumber(after.csr.max, 0)}, so only a test oven can settle it.`,
  };
}

export const COKE_QUALITY_LESSON: Lesson = {
  id: 'coke-quality',
  title: 'Judging coke',
  summary: 'Cold strength, CRI and CSR',
  introduction:
    'Coke that looks perfect on the belt may crumble by the time it reaches the tuyeres. The tests that matter imitate what the furnace will do to it.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildStrengthChart,
    caption:
      'Hot strength as cheap coal replaces hard coking coal. Each point is uncertain by about 6 either way.',
  },
  sections: [
    {
      heading: 'Cold strength',
      paragraphs: [
        'On its way to the stockline, coke is dropped and rubbed many times. The Micum test imitates this with 100 turns in a steel drum. M40 is the share still larger than 40 mm, and shows resistance to breaking along fissures. M10 is the share ground below 10 mm, and shows how easily the surface wears. You want a high M40 and a low M10.',
      ],
    },
    {
      heading: 'Hot strength',
      paragraphs: [
        'In the furnace, from about 950 °C, CO₂ eats into the pore walls and turns them to CO. The weakened surface then rubs off as fines. The standard test holds 200 g of coke in CO₂ at 1,100 °C for two hours. The percentage of weight lost is the coke reactivity index, CRI.',
        'What remains is tumbled for 600 turns. The share still above 10 mm is the coke strength after reaction, CSR. The two are closely linked: CSR is roughly 100 − 1.45 × CRI. Iron, lime and alkalis in the ash speed up the attack, so two coals of the same rank can give very different coke.',
      ],
    },
    {
      heading: 'What the furnace feels',
      paragraphs: [
        'Fines from weak coke collect in the deadman and behind the raceways. Gas is turned toward the wall, the pressure drop rises and the furnace accepts less blast and coal. In the hearth, slag drains badly and iron is forced round the edge, where it wears the wall. The deadman is renewed slowly, so a few days of poor coke can be felt for weeks.',
        'Size and moisture matter too. A narrow size range keeps the bed open. Moisture does little harm in itself, but if it changes unnoticed, so does the carbon in every charge.',
      ],
    },
  ],
  plantAdvice:
    'Find out where the coke is sampled. Every drop breaks lumps along their fissures, so coke taken at the furnace is smaller than coke taken at the ovens but scores better in the drum. Compare results only from the same point, and note how many days old a CSR result is when you get it.',
  keyFigures: [
    { label: 'CSR, at least', value: '65', unit: '%' },
    { label: 'CRI, at most', value: '25', unit: '%' },
    { label: 'M40, at least', value: '80', unit: '%' },
    { label: 'M10, at most', value: '7', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Which coke is best for a large furnace?',
      options: ['CRI 22, CSR 68', 'CRI 32, CSR 54', 'CRI 28, CSR 59'],
      correctIndex: 0,
      explanation:
        'Low reactivity leaves the pore walls intact, so the lumps are still strong when they reach the lower furnace.',
    },
    {
      prompt: 'M40 is normal, but the hearth drains badly after a change of blend. What do you check?',
      options: ['Coke moisture', 'The volatile matter of the coke', 'CSR and CRI'],
      correctIndex: 2,
      explanation:
        'M40 is measured cold, on coke that has not reacted. It cannot show how the coke stands up to CO₂.',
    },
    {
      prompt: 'Why do alkalis harm coke?',
      options: ['They raise its sulphur', 'They speed up its reaction with CO₂', 'They stop it from burning'],
      correctIndex: 1,
      explanation:
        'Potassium and sodium are catalysts for solution loss. The attack starts at a lower temperature and goes faster.',
    },
  ],
  exercise:
    'Find the largest share of semi-soft coal that still meets the CSR limit when the rest is all hard coal.',
  tool: { name: 'Coke ovens', route: '/plants/coke' },
};
