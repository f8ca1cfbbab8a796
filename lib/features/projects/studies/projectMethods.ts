import type { MethodNote } from '@/lib/display/methodNote';

export const PROJECT_METHOD_NOTES = {
  flow: {
    title: 'Material flow',
    evidence: 'derived',
    text: 'The app’s burden, flux, sinter, pellet and coke balances run on typical analyses and your burden mix. Quantities are dry and exclude handling losses. Coke breeze, 10 % of the oven coke, fuels the sinter plant and is not drawn. Unless you choose, pellets are bought below 600 kt a year, and sinter and coke below 200 kt.',
  },
  utilities: {
    title: 'Power and water',
    evidence: 'practice',
    text: 'Each facility uses a typical amount per tonne, with electric blowers. Figures are means over the year, not peaks. Generation burns the surplus top gas at 3.3 MJ/Nm³; coke oven gas and the recovery turbine are not counted.',
  },
  sizing: {
    title: 'Facility sizes',
    evidence: 'derived',
    text: 'Each facility has the fewest equal units of a usual size: at most 5,500 m³ a furnace, 500 m² a strand, 770 m² a grate and 70 ovens a battery. Sizes are within 15 % of the published furnaces at Nagarnar and Rourkela, RINL’s sinter machines and ovens, and the Zhaofeng pellet grate. The 3D views are block models, not designs.',
    formula:
      'Furnace volume = output ÷ days ÷ productivity\nStrand area = sinter with screening ÷ hours ÷ productivity\nGrate area = pellets ÷ days ÷ grate factor\nOvens = coke × cycle ÷ (8,760 × charge × yield × 0.90)',
  },
  land: {
    title: 'Land',
    evidence: 'practice',
    text: 'Plots are scaled from reference plants and set out in material-flow order, with a road around each and rail on three sides. The rest of the site is green belt. The ground is to scale. In 3D the buildings are enlarged to fill their plots, and at most eight of a kind are drawn.',
    formula: 'Plot = reference area × (size ÷ reference size)^0.7, for each line',
  },
  budget: {
    title: 'Budget',
    evidence: 'practice',
    text: 'Reference costs per annual tonne are USD 200 for a 3 Mt/y furnace with its stoves, gas cleaning and cast house, 45 for 4 Mt/y of sinter, 60 for 4 Mt/y of pellets and 400 for 1 Mt/y of coke. They are taken as 2020 prices, when RINL’s battery 5 cost USD 400. Economy of scale applies to each furnace, machine or pair of batteries. Interest, taxes and working capital are not included.',
    formula:
      'Cost = reference cost × (size ÷ reference size)^0.67 × escalation × location factor × exchange rate\nTotal = facilities × (1 + owner’s cost) × (1 + contingency)',
  },
  manpower: {
    title: 'Manpower',
    evidence: 'practice',
    text: 'People who run and maintain each facility are scaled from reference plants. Shift workers form four equal crews: three shifts and a relief. Administration, security and contractors are not included.',
    formula: 'People = reference people × (size ÷ reference size)^0.4, for each line',
  },
  schedule: {
    title: 'Project durations',
    evidence: 'practice',
    text: 'Approvals take 15 months, and a plant of reference size 18 to 34 months from contract. That time scales with size^0.15, plus three months for each further line. Start-up follows the published order at Tata Kalinganagar: battery heat-up, then sinter, then the furnace.',
  },
} satisfies Record<string, MethodNote>;
