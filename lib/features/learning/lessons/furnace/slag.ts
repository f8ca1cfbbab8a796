import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { appendUnit, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { calculateSlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { calculateSlagViscosity } from '@/lib/engine/furnace/burden/calculateSlagViscosity';
import { SLAG_OXIDES } from '@/lib/engine/furnace/burden/slagOxides';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleBurden } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildViscosityChart(width: number): Drawing {
  const { slagPct } = calculateSampleBurden();
  const points = [1440, 1460, 1480, 1500, 1520, 1540, 1560].flatMap((temperatureC) => {
    const viscosityPaS = calculateSlagViscosity(slagPct, temperatureC);
    return viscosityPaS === null ? [] : [{ x: temperatureC, y: viscosityPaS }];
  });
  return buildLineChart(
    {
      description: 'Slag viscosity falls as temperature rises.',
      xAxis: { label: 'Slag temperature', unit: '°C', ticks: [1440, 1480, 1520, 1560] },
      yAxis: { label: 'Viscosity, Pa·s' },
      series: [{ points, hasDots: true, isFilled: true }],
    },
    width,
  );
}

function buildExample(): WorkedExample {
  const { slagPct } = calculateSampleBurden();
  const { b2, mgoToAl2o3, liquidusC, viscosityPaS } = calculateSlagProperties(slagPct);
  const [cao, sio2, al2o3, mgo] = SLAG_OXIDES.map((oxide) => formatNumber(slagPct[oxide], 1));
  return {
    problem: `The sample burden gives a slag of ${cao} % CaO, ${sio2} % SiO₂, ${al2o3} % Al₂O₃ and ${mgo} % MgO. Will it run?`,
    steps: [
      { label: 'Basicity B2', working: `${cao} ÷ ${sio2}`, result: formatNumber(b2, 2) },
      { label: 'MgO ÷ Al₂O₃', working: `${mgo} ÷ ${al2o3}`, result: formatNumber(mgoToAl2o3, 2) },
      {
        label: 'Liquidus',
        working: 'From a fit to measured four-oxide slags',
        result: formatQuantity(liquidusC, 0, '°C'),
      },
      {
        label: 'Viscosity',
        working: 'Urbain model at 1,500 °C',
        result: appendUnit(formatNumber(viscosityPaS, 2), 'Pa·s'),
      },
    ],
    conclusion:
      'Yes. Slag leaves about 40 °C hotter than the iron, near 1,530 °C, so it is well above its liquidus, and its viscosity is inside the usual range.',
  };
}

export const FURNACE_SLAG_LESSON: Lesson = {
  id: 'furnace-slag',
  title: 'Slag and flux',
  summary: 'Basicity, melting and flow',
  introduction:
    'Slag carries the gangue, the ash and most of the sulphur out of the furnace. It must be fully liquid, thin enough to drain through coke, and stay that way when the furnace has a cold day.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildViscosityChart,
    caption: 'The sample slag by the Urbain model, which holds only while the slag is fully liquid.',
  },
  sections: [
    {
      heading: 'Four oxides',
      paragraphs: [
        'Lime, silica, alumina and magnesia make up about 97 % of the slag. Molten silica links into long networks that make a melt as stiff as honey, and alumina joins in. Lime and magnesia, the basic oxides, cut those links and let it run.',
        'The balance is called basicity. The simplest measure is B2, which is CaO ÷ SiO₂ by weight. B4 counts all four: (CaO + MgO) ÷ (SiO₂ + Al₂O₃). A more basic slag takes more sulphur from the iron. A less basic one carries out more alkalis and forgives a loss of heat.',
      ],
    },
    {
      heading: 'Liquidus and viscosity',
      paragraphs: [
        'The liquidus is the temperature at which the first crystals form on cooling. Above it, viscosity changes gently. Below it, a basic slag turns to paste within a few tens of degrees. Too much lime raises the liquidus, so operators lower the basicity before a stop or when the furnace is cooling.',
        'High-alumina ores give a thick slag. Magnesia thins it, and above 17 % alumina a usual aim is 0.45 to 0.55 kg of MgO per kg of Al₂O₃. There is a limit: in such slags, more than 10 % magnesia raises the liquidus again.',
      ],
    },
    {
      heading: 'Choosing the flux',
      paragraphs: [
        'Three targets need three fluxes. Limestone sets B2, dolomite sets magnesia, and quartzite, with the lime that balances it, dilutes alumina. Each changes the slag mass and so disturbs the other two, which is why they are solved together. Use the least that will do. All slag has to be melted, and raw limestone takes more heat still to drive off its CO₂.',
      ],
    },
  ],
  plantAdvice:
    'Ask the cast house crew to show you cold slag samples. An acid slag draws into long threads and breaks like glass. A basic slag breaks short, with a dull, stony face. A black sample holds unreduced iron oxide and warns of a cold hearth well before the analysis comes back.',
  keyFigures: [
    { label: 'Basicity B2, typical aim', value: '1.10' },
    { label: 'Magnesia, typical aim', value: '8', unit: '%' },
    { label: 'Alumina, typical ceiling', value: '17.8', unit: '%' },
    { label: 'Viscosity at 1,500 °C', value: '0.3–0.8', unit: 'Pa·s' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Hot metal silicon rises and the burden is unchanged. What does B2 do?',
      options: ['It falls', 'It rises', 'It stays the same'],
      correctIndex: 1,
      explanation:
        'The silicon comes out of the silica that would have gone to the slag. The lime is unchanged, so CaO ÷ SiO₂ goes up.',
    },
    {
      prompt: 'Why lower the basicity before a long stop?',
      options: [
        'To remove more sulphur',
        'To make less top gas',
        'To keep the slag liquid in a cooler hearth',
      ],
      correctIndex: 2,
      explanation:
        'The hearth loses heat during a stop. A less basic slag has a lower liquidus and still drains at the restart.',
    },
    {
      prompt: 'What is the price of diluting alumina with quartzite and limestone?',
      options: ['More slag, and so more fuel', 'More phosphorus in the iron', 'Less carbon in the iron'],
      correctIndex: 0,
      explanation: 'Dilution works by making more slag. That slag must be heated, melted and drained.',
    },
  ],
  exercise: 'Lower the alumina ceiling by one point and see how much flux and slag it costs.',
  tool: { name: 'Flux balance', route: '/furnace/[furnaceId]/flux' },
};
