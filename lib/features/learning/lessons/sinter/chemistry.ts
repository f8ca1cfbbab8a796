import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSinterVariant } from '@/lib/features/learning/lessons/samples/samplePlants';

function buildIronChart(width: number): Drawing {
  const points = [1.6, 1.8, 2, 2.2, 2.4].map((targetB2) => ({
    x: targetB2,
    y: calculateSinterVariant({ targetB2 }).productPct.fe,
  }));
  return buildLineChart(
    {
      description: 'The iron content of sinter falls as its basicity rises.',
      xAxis: { label: 'Sinter basicity B2', formatTick: (value) => formatNumber(value, 1) },
      yAxis: { label: 'Iron in sinter, %', domain: [52, 58], ticks: [52, 54, 56, 58] },
      series: [{ points, hasDots: true }],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const before = calculateSinterVariant({ targetB2: 1.9 });
  const after = calculateSinterVariant({ targetB2: 2.2 });
  return {
    problem:
      'The furnace takes more acid pellets and asks for sinter at B2 2.2 instead of 1.9. What changes in a tonne of sinter?',
    steps: [
      {
        label: 'Lime needed',
        working: `2.2 × ${formatQuantity(after.productPct.sio2, 2, '%')} SiO₂`,
        result: formatQuantity(after.productPct.cao, 1, '%'),
      },
      {
        label: 'Limestone',
        working: `Up from ${formatQuantity(before.limestoneKg, 0, 'kg per tonne')}`,
        result: formatQuantity(after.limestoneKg, 0, 'kg per tonne'),
      },
      {
        label: 'Ore blend',
        working: `Down from ${formatQuantity(before.blendKg, 0, 'kg per tonne')}`,
        result: formatQuantity(after.blendKg, 0, 'kg per tonne'),
      },
      {
        label: 'Iron content',
        working: `Down from ${formatQuantity(before.productPct.fe, 1, '%')}`,
        result: formatQuantity(after.productPct.fe, 1, '%'),
      },
    ],
    conclusion:
      'The sinter looks poorer, but the furnace needed that lime anyway. Compare the iron of two sinters only at the same basicity.',
  };
}

export const SINTER_CHEMISTRY_LESSON: Lesson = {
  id: 'sinter-chemistry',
  title: 'Basicity and bonding',
  summary: 'What holds sinter together',
  introduction:
    'Sinter is grains of unmelted ore held in a frozen melt, much as gravel is held in concrete. The lime and the fuel in the mix decide what kind of cement forms.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildIronChart,
    caption: 'Lime improves the bond but dilutes the iron. The line is for the sample blend.',
  },
  sections: [
    {
      heading: 'Two kinds of bond',
      paragraphs: [
        'From about 1,200 °C, lime reacts with fine hematite to make the first melt, which then dissolves silica and alumina. With plenty of lime, plenty of air and a peak below about 1,300 °C, it freezes as a mesh of fine needles. This is the silico-ferrite of calcium and aluminium, or SFCA. It is strong and easy to reduce, and it is the bond you want.',
        'With little lime or too much heat, hematite turns to magnetite and the melt freezes as silicates and glass, which gas reduces slowly. Sinter with a B2 (CaO ÷ SiO₂) of about 1.0 to 1.4 is the weakest of all, so most plants work well above that.',
      ],
    },
    {
      heading: 'FeO as a thermometer',
      paragraphs: [
        'The FeO in the analysis measures the magnetite, and so records how hot and how short of air the bed was. More breeze raises it. High FeO gives a hard sinter that is slow to reduce. Low FeO gives a reducible sinter that breaks easily. For a given blend, a steady FeO is the best sign of a steady process.',
        'Alumina stiffens the melt and makes the sinter crumble more in the furnace. Magnesia, added as dolomite for the sake of the furnace slag, lessens that crumbling but calls for more heat.',
      ],
    },
    {
      heading: 'Setting the target',
      paragraphs: [
        'The furnace decides the basicity. Sinter must carry enough lime for the acid pellets, lump ore and coke ash charged with it, so the smaller its share of the burden, the more basic it must be.',
        'To calculate the mix, remember that CO₂, combined water and carbon all leave as gas. This is the loss on ignition. Limestone loses 42 % of its weight, and breeze leaves only its ash.',
      ],
    },
  ],
  plantAdvice:
    'Plot the basicity of every sample for a month, and mark where one blending bed ended and the next began. The furnace can allow for almost any steady value, but not for scatter. Remember that a change at the feeders takes two hours or more to reach the sample.',
  keyFigures: [
    { label: 'Basicity B2', value: '1.7–2.2' },
    { label: 'FeO', value: '7–10', unit: '%' },
    { label: 'MgO', value: '1.5–2.5', unit: '%' },
    { label: 'Loss on ignition, dolomite', value: '46', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'FeO climbs from 8 to 11 % on the same blend. What is the likely cause?',
      options: ['Too little breeze', 'Too much carbon in the mix', 'Too thick a hearth layer'],
      correctIndex: 1,
      explanation:
        'More fuel makes the bed hotter and more reducing, which turns hematite to magnetite. Check the breeze feeder and the carbon in recycled dust.',
    },
    {
      prompt: 'Why is SFCA the preferred bond?',
      options: ['It holds no lime', 'It forms without any melting', 'It is both strong and easy to reduce'],
      correctIndex: 2,
      explanation:
        'Its interlocking needles resist cracks and leave fine pores for gas. Glassy silicates are brittle and seal the pores.',
    },
    {
      prompt: 'Sinter falls from 70 to 55 % of the burden, and acid pellets replace it. Its B2 should:',
      options: ['Rise', 'Fall', 'Stay the same'],
      correctIndex: 0,
      explanation:
        'Less sinter has to bring about the same lime. Otherwise the furnace must be given raw limestone.',
    },
  ],
  exercise:
    'Raise the basicity target, then send the product to a furnace burden and see what the slag does.',
  tool: { name: 'Sinter plant', route: '/plants/sinter' },
};
