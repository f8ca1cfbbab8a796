import { formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { resolveSampleProfile } from '@/lib/features/learning/lessons/samples/sampleFurnace';
import { planSampleBlowIn } from '@/lib/features/learning/lessons/samples/sampleOperations';
import { buildFillingDrawing } from '@/lib/features/planners/common/buildFillingDrawing';

function buildExample(): WorkedExample {
  const { filling, firstSlagH, firstCastH, firstSiPct } = planSampleBlowIn();
  return {
    problem:
      'The sample furnace is filled as in the drawing. When should the cast house be ready, and for what iron?',
    steps: [
      {
        label: 'Coke ratio',
        working: `${formatQuantity(filling.cokeT, 0, 't')} of coke ÷ ${formatQuantity(filling.ironT, 0, 't')} of iron in the filling`,
        result: formatQuantity(filling.cokeRatio, 2, 't/t'),
      },
      {
        label: 'First slag',
        working: 'The fluxed blank reaches the tuyeres',
        result: formatQuantity(firstSlagH, 1, 'h'),
      },
      {
        label: 'First cast',
        working: 'Enough liquid has collected to tap',
        result: formatQuantity(firstCastH, 1, 'h'),
      },
      {
        label: 'First silicon',
        working: 'Estimated from the coke ratio, ±1 point',
        result: formatQuantity(firstSiPct.value, 1, '%'),
      },
    ],
    conclusion:
      'Allow five hours either way. The timing is calibrated on six published blow-ins, all of larger furnaces, so have the runners dry and ready early.',
  };
}

export const FURNACE_BLOW_IN_LESSON: Lesson = {
  id: 'furnace-blow-in',
  title: 'Blowing in',
  summary: 'From a cold lining to the first cast',
  introduction:
    'A new furnace is thousands of tonnes of cold brick. Blowing in is the art of heating the hearth before the first liquid reaches it, because whatever arrives too early will freeze there.',
  illustration: {
    kind: 'drawing',
    buildDrawing: (width) => buildFillingDrawing(planSampleBlowIn().filling, resolveSampleProfile(), width),
    caption: 'The filling of the sample furnace after a reline: fuel below, and ore only in the stack.',
  },
  sections: [
    {
      heading: 'The filling',
      paragraphs: [
        'First the lining is dried, the shell is pressure-tested and every cooler is checked for leaks. The hearth is then filled with wood and coke. Wood lights easily and burns away, which starts the column moving. The bosh gets coke with no ore, called a coke blank. Above it comes coke with flux, to turn the ash into a slag that will flow.',
        'Ore begins only in the stack, in layers that grow heavier toward the top, from about 0.7 to 2.4 t per tonne of coke. A working furnace carries over 4. Coke ash is rich in alumina, so each layer is fluxed to dilute it, and the basicity is held near 1.0 for a slag that melts easily.',
      ],
    },
    {
      heading: 'Lighting up',
      paragraphs: [
        'Blast at 650 to 800 °C lights the fuel. It starts at 25 to 40 % of the rated volume and rises slowly. Some tuyeres may be plugged with clay so that the others keep their velocity. The first gas meets the air left in the system, so it is vented under a purge. It joins the gas network only when its oxygen is below the plant’s limit of 0.6 to 1 % and a gas test has been passed.',
      ],
    },
    {
      heading: 'First cast and ramp-up',
      paragraphs: [
        'Progress follows the total blast blown, not the clock, because each cubic metre burns a known weight of carbon. The first iron is rich in silicon yet physically cool, since the hearth is still soaking up heat. It goes to dry pits or ladles, and the first slag is not granulated.',
        'After each hot, dry cast, one or two more tuyeres are opened and the blast and ore are raised. Coal injection starts after three to nine days, once the blast is above 950 °C.',
      ],
    },
  ],
  plantAdvice:
    'A furnace is blown in so seldom that few of the crew will have done it twice. Find the report of the last one, and compare planned and actual blast hour by hour. Look at what held things up. It is often a taphole, a ladle or a conveyor, and not the process.',
  keyFigures: [
    { label: 'Coke per tonne of iron', value: '2.0–3.6', unit: 't' },
    { label: 'First cast', value: '12–30', unit: 'h' },
    { label: 'First silicon', value: '3–5', unit: '%' },
    { label: 'First iron', value: '1,300–1,450', unit: '°C' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Why is there no ore in the lower part of the filling?',
      options: [
        'It would damage the tuyeres',
        'It would make the gas too rich',
        'It would melt before the hearth is hot',
      ],
      correctIndex: 2,
      explanation:
        'The coke blank burns for hours and heats the hearth. Liquid that arrived sooner would freeze in front of the taphole.',
    },
    {
      prompt: 'The first iron holds 4 % silicon. Is the hearth hot?',
      options: [
        'Not necessarily: measure the temperature',
        'Yes, silicon always proves it',
        'No, high silicon means a cold flame',
      ],
      correctIndex: 0,
      explanation:
        'The usual link does not hold at blow-in. Surplus coke makes silicon at the tuyeres, while the cold hearth still takes heat from the iron.',
    },
    {
      prompt: 'The blast has run below plan for six hours. The first cast will be:',
      options: ['Earlier', 'Later', 'On time'],
      correctIndex: 1,
      explanation: 'Less blast has burnt less coke, so the ore has not come down as far.',
    },
  ],
  exercise:
    'The blow-in planner, part of Premium, builds this filling and an hourly schedule for any furnace.',
  tool: { name: 'the planners', route: '/furnace/[furnaceId]/plans' },
};
