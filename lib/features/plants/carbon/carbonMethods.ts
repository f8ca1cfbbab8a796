import type { MethodNote } from '@/lib/display/methodNote';

export const FOOTPRINT_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Carbon balance',
    evidence: 'derived',
    text: 'Carbon that enters a plant in fuel, flux and gas, and does not leave in a product, becomes CO₂. Slag and other credits are shown beside the result and are not in it.',
    formula: 'CO₂ = 44/12 × (carbon in − carbon out) + MWh × grid factor',
  },
  {
    title: 'Route',
    evidence: 'derived',
    text: 'Each plant counts by the tonnes of its product that reach the furnace, and what is missing counts as bought. Coke is deducted at the ovens and counted where it burns, and so is gas. The total therefore equals one balance around the whole route, with no carbon counted twice.',
  },
  {
    title: 'Factors and ranges',
    evidence: 'practice',
    text: 'Each factor names its source under Emission factors. The IPCC 2006 carbon contents of coke, coal and tar (second-hand) are too low for dry plant materials, so the typical values are higher. The plausible ranges leave out electricity.',
  },
];

export const MEASURE_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Ranking and combination',
    evidence: 'derived',
    text: 'The whole case is recalculated for each measure, and once more for the ticked ones together, because effects do not add. The ranking is by CO₂ at the amounts shown. It does not weigh cost.',
  },
  {
    title: 'Blast, coal, hydrogen and silicon',
    evidence: 'derived',
    text: 'The two-zone heat balance gives the change in coke and in the top gas left after the stoves, which we take as 80 % efficient. It uses the linked furnace, or a typical one, with this case’s carbon contents. Hydrogen is the least certain: read its effect as ±30 %. One paper gives 3 to 4 times its weight of coke (doi:10.1007/s12613-022-2474-8), and this balance less.',
  },
  {
    title: 'Equipment',
    evidence: 'published',
    text: 'A top-gas turbine gives 15 to 40 kWh/t (Institute for Industrial Productivity). Dry quenching saves 0.11 to 0.14 tCO₂ per tonne of coke (Tata Steel), and cooler heat recovery 24 kg per tonne of sinter (UN CTCN); both avoid fuel at boilers outside the plants. For dry quenching we take the middle of the range.',
  },
  {
    title: 'Scrap and HBI',
    evidence: 'practice',
    text: '100 kg/t saves 25 to 35 kg/t of coke, and the sinter and pellets whose iron it replaces. Making HBI or hydrogen is outside the boundary.',
  },
];
