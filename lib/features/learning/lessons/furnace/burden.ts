import { buildBarChart, type ChartBar } from '@/lib/charts/buildBarChart';
import type { Drawing, Paint } from '@/lib/charts/drawing';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateDryMass, isOreType } from '@/lib/engine/furnace/burden/materials';
import type { Lesson, WorkedExample } from '@/lib/features/learning/lessons/lesson';
import {
  calculateSampleBurden,
  resolveSampleBurden,
} from '@/lib/features/learning/lessons/samples/sampleFurnace';

function buildChargeChart(width: number): Drawing {
  const burden = calculateSampleBurden();
  const createBar = (label: string, value: number, color: Paint): ChartBar => ({
    label,
    value,
    color,
    valueText: formatQuantity(value, 0, 'kg'),
  });
  return buildBarChart(
    [
      createBar('Ore in', burden.oreKgPerThm, 'ore'),
      createBar('Coke in', burden.cokeKgPerThm, 'steel'),
      createBar('Coal in', burden.fuelKgPerThm - burden.cokeKgPerThm, 'steel'),
      createBar('Flux in', burden.fluxKgPerThm, 'flux'),
      createBar('Hot metal out', KG_PER_TONNE, 'hotMetal'),
      createBar('Slag out', burden.slagKgPerThm, 'slag'),
    ],
    width,
  );
}

function buildExample(): WorkedExample {
  const { materials, hotMetalFePct } = resolveSampleBurden();
  const burden = calculateSampleBurden();
  const ores = materials.filter((material) => isOreType(material.type));
  const dryOreKg = sumBy(ores, calculateDryMass);
  const ironKg = sumBy(ores, (ore) => (calculateDryMass(ore) * ore.fe) / 100);
  return {
    problem: `One charge of the sample furnace holds ${formatQuantity(
      sumBy(ores, (ore) => ore.chargeKg),
      0,
      'kg',
    )} of wet sinter, pellets and lump ore. How much does it make?`,
    steps: [
      {
        label: 'Dry ore',
        working: 'Each wet weight, less its moisture',
        result: formatQuantity(dryOreKg, 0, 'kg'),
      },
      {
        label: 'Iron in the ore',
        working: `${formatQuantity(dryOreKg, 0, 'kg')} × ${formatQuantity((100 * ironKg) / dryOreKg, 2, '%')} Fe`,
        result: formatQuantity(ironKg, 0, 'kg'),
      },
      {
        label: 'Hot metal',
        working: `Add iron in fuel, take off dust and losses, divide by ${formatQuantity(hotMetalFePct, 1, '%')}`,
        result: formatQuantity(burden.hmPerChargeT, 2, 't'),
      },
      {
        label: 'Slag rate',
        working: `${formatQuantity(burden.slagPerChargeKg, 0, 'kg')} of slag ÷ ${formatQuantity(burden.hmPerChargeT, 2, 't')}`,
        result: formatQuantity(burden.slagKgPerThm, 0, 'kg/tHM'),
      },
    ],
    conclusion: `Count the charges and you know the production: five an hour make ${formatQuantity(5 * burden.hmPerChargeT, 0, 't')} of iron, whether or not it has been tapped.`,
  };
}

export const FURNACE_BURDEN_LESSON: Lesson = {
  id: 'furnace-burden',
  title: 'Burden and mass balance',
  summary: 'What goes in must come out',
  introduction:
    'The burden is the ore and flux charged with the coke. From its weights and analyses alone you can tell how much iron and slag the furnace will make, hours before either reaches the taphole.',
  illustration: {
    kind: 'drawing',
    buildDrawing: buildChargeChart,
    caption:
      'Solids in and liquids out for one tonne of hot metal. Nearly all of the difference leaves as gas.',
  },
  sections: [
    {
      heading: 'Three kinds of ore',
      paragraphs: [
        'Sinter is ore fines fused with lime into porous lumps. It holds about 55 % iron and brings most of the lime that the slag needs. Pellets are fired balls of finely ground ore, with about 64 % iron. Lump ore is charged as mined. It is the cheapest, but it cracks on heating and softens early, so most plants keep it below a fifth of the ore.',
        'Whatever is not iron oxide is gangue, mainly silica (SiO₂) and alumina (Al₂O₃). The ash of coke and coal is much the same. Fluxes adjust the mixture so that it melts and flows: limestone brings lime (CaO), dolomite brings lime and magnesia (MgO), and quartzite brings silica.',
      ],
    },
    {
      heading: 'Follow each element',
      paragraphs: [
        'Scales weigh wet material, but laboratories report on dry. So take off the moisture first, then multiply each dry weight by its analysis. Add the injected coal and subtract the dust that the gas carries out.',
        'Almost all the iron goes to the hot metal, which is about 94.6 % iron. Lime, magnesia and alumina all go to the slag. Silica divides: a small part is reduced to silicon and dissolves in the metal, and each kilogram of silicon takes 2.14 kg of silica away from the slag.',
      ],
    },
    {
      heading: 'The elements you do not want',
      paragraphs: [
        'Phosphorus goes almost wholly into the metal, so it can be controlled only by what you buy. Sulphur comes mostly with the fuel, and a good slag captures most of it. Potassium, sodium and zinc boil off in the lower furnace, condense higher up and come down again. They build up in this loop, weaken the coke and glue fines to the wall.',
      ],
    },
  ],
  plantAdvice:
    'Compare a week of calculated slag with the laboratory’s results. Differences of about 0.04 in CaO ÷ SiO₂ and half a point of alumina are normal. A larger gap that always has the same sign points to a drifting scale, an old analysis or the wrong material in a bin.',
  keyFigures: [
    { label: 'Iron in sinter', value: '55.5', unit: '%' },
    { label: 'Iron in pellets', value: '64', unit: '%' },
    { label: 'Iron recovered to metal', value: '99.85', unit: '%' },
    { label: 'Silica per kg of silicon', value: '2.14', unit: 'kg' },
  ],
  buildExample,
  questions: [
    {
      prompt: 'Rain raises the moisture of the coke, and its wet weight stays the same. What happens?',
      options: [
        'The furnace gets less carbon and cools',
        'Nothing, because the water evaporates',
        'The furnace gets hotter',
      ],
      correctIndex: 0,
      explanation:
        'Part of what was weighed as coke is now water. Unless the weight is corrected, every charge is short of fuel.',
    },
    {
      prompt: 'Where does the alumina of the burden end up?',
      options: ['In the hot metal', 'In the top gas', 'In the slag'],
      correctIndex: 2,
      explanation:
        'Alumina is too stable for the furnace to reduce. Its share of the slag falls only if you buy less of it or dilute it with more slag.',
    },
    {
      prompt: 'Hot metal phosphorus is too high. What will lower it?',
      options: ['More limestone', 'Raw materials with less phosphorus', 'A hotter blast'],
      correctIndex: 1,
      explanation:
        'Nearly all the phosphorus charged is reduced into the iron, whatever the slag or the temperature.',
    },
  ],
  exercise:
    'Move 5,000 kg from sinter to pellets. Watch the slag rate fall, and see what happens to the lime in the slag.',
  tool: { name: 'Burden and charge', route: '/furnace/[furnaceId]/burden' },
};
