import { roundToStep } from '@/lib/core/arithmetic';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import { calculateSampleHeatBalance } from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildExample(): WorkedExample {
  const ppmPerPct = 10_000;
  const ceilingPpm = 200;
  const roomLitres = 100_000;
  const coPct = calculateSampleHeatBalance().topGasPct.co;
  const coPpm = roundToStep(coPct * ppmPerPct, 1000);
  const dilutionFactor = coPpm / ceilingPpm;
  return {
    problem: 'How much top gas from the sample furnace brings a closed 100 m³ room to the CO ceiling?',
    steps: [
      {
        label: 'CO in the gas',
        working: `${formatQuantity(coPct, 1, '%')} × 10,000`,
        result: formatQuantity(coPpm, 0, 'ppm'),
      },
      {
        label: 'Times the ceiling',
        working: `${formatNumber(coPpm, 0)} ÷ ${ceilingPpm}`,
        result: formatNumber(dilutionFactor, 0),
      },
      {
        label: 'Gas needed',
        working: `${formatNumber(roomLitres, 0)} litres ÷ ${formatNumber(dilutionFactor, 0)}`,
        result: formatQuantity(roomLitres / dilutionFactor, 0, 'litres'),
      },
    ],
    conclusion:
      'That is about one dustbin of gas. A weeping flange or a dry water seal can release it without a sound.',
  };
}

export const FURNACE_SAFETY_LESSON: Lesson = {
  id: 'furnace-safety',
  title: 'Gas, water and hot metal',
  summary: 'The three hazards that kill',
  introduction:
    'A blast furnace holds poisonous gas under pressure and hundreds of tonnes of liquid iron, inside a wall full of water. Safety means keeping the gas in, the air out, and the water away from the iron.',
  illustration: {
    kind: 'interior',
    scenarioId: 'tuyere-water-leak',
    caption:
      'A leaking tuyere lets cooling water into the hearth. This lesson does not replace your site’s training.',
  },
  sections: [
    {
      heading: 'Gas that gives no warning',
      paragraphs: [
        'About a quarter of furnace gas is carbon monoxide. It has no colour or smell, and it binds to blood over 200 times as strongly as oxygen. Headache and confusion come first, so a victim may not think of leaving. Wear a personal monitor and never work alone in a gas area.',
        'On an alarm, move across the wind and then upwind. Never go in after a collapsed colleague without breathing apparatus and a partner. A filter mask is no protection. The nitrogen used for purging kills just as quietly, by displacing air.',
        'The gas also explodes when mixed with air. Mains are therefore kept above atmospheric pressure, and purged with steam or nitrogen before they are opened or put back to work.',
      ],
    },
    {
      heading: 'Water and molten metal',
      paragraphs: [
        'Water trapped under iron or slag flashes to steam and grows about 1,700 times in volume. Runners, ladles, pits and tools must be dry, and water is never put on a breakout.',
        'A leak into the furnace shows as rising hydrogen in the top gas, a difference between the water flowing in and out, wet joints or a dark tuyere. It chills the hearth and may collect there. At Port Talbot in 2001, a short cooling failure led to leaks, a chilled hearth and a fatal explosion during the recovery. Never try to recover a furnace while a leak is still unlocated.',
      ],
    },
    {
      heading: 'People first',
      paragraphs: [
        'In an emergency, people come first: warn them, clear the area and count heads. Do not stand in line with a suspect tuyere, and do not step across a runner. A red spot on a blowpipe means evacuate, stop oxygen and coal, and cut the pressure at once, without waiting for a dry hearth.',
      ],
    },
  ],
  plantAdvice:
    'Before your first shift, walk two escape routes from the cast house and two from the tuyere platform. Find the windsock, the assembly point and the breathing apparatus. Learn what each alarm sounds like, and test your gas monitor as the site requires, wearing it near your face and outside your clothing.',
  keyFigures: [
    { label: 'CO over 8 h (NIOSH)', value: '35', unit: 'ppm' },
    { label: 'CO ceiling (NIOSH)', value: '200', unit: 'ppm' },
    { label: 'CO in top gas', value: '20–26', unit: '%' },
    { label: 'O₂ in gas: isolate at', value: '1', unit: '%' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'A colleague collapses in a gas area. What do you do first?',
      options: [
        'Hold your breath and pull them out',
        'Raise the alarm from a safe place',
        'Go in with a filter mask',
      ],
      correctIndex: 1,
      explanation:
        'Unprotected rescuers become the next victims. Rescue is done in pairs, with breathing apparatus.',
    },
    {
      prompt: 'Top gas hydrogen rises with no change in coal or humidity. What do you suspect?',
      options: ['Better gas utilisation', 'Too much limestone', 'A cooling water leak'],
      correctIndex: 2,
      explanation:
        'Water reacts with hot coke to give hydrogen and CO. Treat an unexplained rise as a leak until it is proved otherwise.',
    },
    {
      prompt: 'Why keep a gas main above atmospheric pressure during a stop?',
      options: ['So that air cannot be drawn in', 'To keep the dust moving', 'To keep the main warm'],
      correctIndex: 0,
      explanation:
        'Gas shrinks as it cools and would suck in air, making an explosive mixture. Steam or nitrogen holds the pressure.',
    },
  ],
  exercise:
    'Read the plans for a gas leak, a tuyere water leak and an emergency blast off before you need them.',
  tool: { name: 'Action plans', route: '/action-plans' },
};
