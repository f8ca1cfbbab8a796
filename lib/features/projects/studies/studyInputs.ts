import type { BudgetKey, SiteKey, TotalKey } from '@/lib/engine/projects/studies/projectInputs';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import defaults from './projectDefaults.json';

const HEAD_EFFECT = 'It moves cost from or to equipment. The total does not change.';

function defineShare(
  key: BudgetKey,
  label: string,
  max: number,
  meaning: string,
  effect = HEAD_EFFECT,
): InputDefinition {
  return {
    label,
    unit: '%',
    min: 0,
    max,
    decimals: 0,
    defaultValue: defaults[key],
    help: { meaning, source: 'Your estimating standard, or a recent project.', effect },
  };
}

/** The maxima of the four cost heads add up to less than 100, so equipment is never negative. */
export const BUDGET_INPUTS: InputDefinitions<BudgetKey> = {
  utilitiesPct: defineShare(
    'utilitiesPct',
    'Utilities',
    100,
    'Handling, power and water, as per cent of the process plants.',
    'It sets the cost of the yard, the power plant and the water treatment.',
  ),
  ownersCostPct: defineShare(
    'ownersCostPct',
    'Owner’s cost',
    50,
    'Land, permits, the project team, spares and start-up, as per cent of all facilities.',
    'It adds to the total.',
  ),
  contingencyPct: defineShare(
    'contingencyPct',
    'Contingency',
    50,
    'An allowance for what is not yet known, as per cent of the facilities and owner’s cost.',
    'It adds to the total.',
  ),
  civilPct: defineShare(
    'civilPct',
    'Civil and structural',
    35,
    'Foundations, buildings and steelwork, as per cent of all facilities.',
  ),
  electricalPct: defineShare(
    'electricalPct',
    'Electrics, controls',
    20,
    'Power supply, drives and automation, as per cent of all facilities.',
  ),
  erectionPct: defineShare(
    'erectionPct',
    'Erection',
    25,
    'Erection and commissioning, as per cent of all facilities.',
  ),
  engineeringPct: defineShare(
    'engineeringPct',
    'Engineering',
    15,
    'Design and supervision, as per cent of all facilities.',
  ),
};

export const SITE_INPUTS: InputDefinitions<SiteKey> = {
  siteFactor: {
    label: 'Site factor',
    unit: '× plots',
    min: 1.7,
    max: 5,
    decimals: 1,
    defaultValue: defaults.siteFactor,
    help: {
      meaning: 'The site area as a multiple of the plots.',
      source: 'Local green belt rules, and your plans to expand.',
      effect: 'What is left after plots, roads and rail is green belt.',
    },
  },
  shiftWorkersPct: {
    label: 'Shift workers',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: defaults.shiftWorkersPct,
    help: {
      meaning: 'The share of the people who work in rotating shifts.',
      source: 'Your company’s manning norms.',
      effect: 'They form four equal crews. The others work the general shift.',
    },
  },
};

export const TOTAL_INPUTS: InputDefinitions<TotalKey> = {
  landHa: {
    label: 'Site area',
    unit: 'ha',
    min: 1,
    max: 50_000,
    decimals: 0,
    defaultValue: 'The plots × the site factor',
    help: {
      meaning: 'All the land inside the boundary wall.',
      source: 'The land that you hold or can acquire.',
      effect: 'The green belt grows or shrinks to fit.',
    },
  },
  budget: {
    label: 'Total budget',
    unit: '',
    min: 0,
    max: 100_000_000,
    decimals: 1,
    defaultValue: 'The sum of the cost heads',
    help: {
      meaning: 'The capital cost of the complex, in the study’s currency.',
      source: 'A sanctioned figure or an outside estimate.',
      effect: 'Its difference from the calculated total is shown as an adjustment.',
    },
  },
  manpower: {
    label: 'Total manpower',
    unit: 'people',
    min: 1,
    max: 200_000,
    decimals: 0,
    isInteger: true,
    defaultValue: 'The sum of the facilities',
    help: {
      meaning: 'All the people on the site’s roll.',
      source: 'Your organisation chart, with administration and security.',
      effect: 'Its difference from the facilities is shown as an adjustment.',
    },
  },
};
