import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SCALED_COST_RANGE } from '@/lib/engine/projects/pricing/costRange';
import {
  calculateProjectPlan,
  findProjectFailure,
  type ProjectFailure,
  type ProjectPlan,
} from '@/lib/engine/projects/studies/calculateProjectPlan';
import type { SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import type { ProjectInputs, RateKey } from '@/lib/engine/projects/studies/projectInputs';
import { resolvePricing, type Pricing } from '@/lib/features/projects/pricing/pricing';
import { evaluateSchedule, type DatedSchedule } from '@/lib/features/projects/schedule/evaluateSchedule';
import type { ScheduleSource } from '@/lib/features/projects/schedule/resolveTasks';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import { describeRange, getInputRule } from '@/lib/inputs/validateInput';
import type { Project } from '@/lib/storage/tables/projects/projects';
import { buildProjectTemplate } from './buildProjectTemplate';
import { calculateRates } from './calculateRates';
import { CAPACITY_INPUT } from './capacityInputs';
import { getFacilityOverrides } from './editProject';
import projectDefaults from './projectDefaults.json';

/** A project with everything that is derived from it. */
export interface Study {
  project: Project;
  inputs: ProjectInputs;
  calculatedRates: Record<RateKey, number>;
  pricing: Pricing;
  plan: ProjectPlan;
  layout: Result<SiteLayout, string>;
  scheduleSource: ScheduleSource;
  schedule: Result<DatedSchedule, string>;
}

const FAILURE_MESSAGES: Record<ProjectFailure, string> = {
  capacityOutOfRange: `The hot metal capacity is outside ${describeRange(getInputRule(CAPACITY_INPUT))}. Enter one in that range.`,
  burdenOver100: 'Sinter and pellets add up to more than 100 % of the burden. Lower one of them.',
};

/** An empty sinter or pellet share yields to an entered one, so that the two fit in 100 %. */
export function getProjectDefaults({ sinterPct, pelletPct }: Project['inputs']): typeof projectDefaults {
  return {
    ...projectDefaults,
    sinterPct: Math.min(projectDefaults.sinterPct, 100 - (pelletPct ?? 0)),
    pelletPct: Math.min(projectDefaults.pelletPct, 100 - (sinterPct ?? 0)),
  };
}

function evaluateLayout({ layout }: ProjectPlan): Study['layout'] {
  if (layout.isOk) return layout;
  const minAreaText = formatQuantity(Math.ceil(layout.error.minAreaHa), 0, 'ha');
  return createFailure(
    `The plots, roads and rail need a site of at least ${minAreaText}. Raise the site area or reduce the plots.`,
  );
}

/** A failure holds the message for the user. */
export function evaluateProject(project: Project): Result<Study, string> {
  const values = {
    ...resolveInputs(project.inputs, getProjectDefaults(project.inputs)),
    capacityMtpa: project.capacityMtpa ?? CAPACITY_INPUT.defaultValue,
  };
  const failure = findProjectFailure(values);
  if (failure) return createFailure(FAILURE_MESSAGES[failure]);

  const calculatedRates = calculateRates(values);
  const pricing = resolvePricing(project, SCALED_COST_RANGE);
  const inputs: ProjectInputs = {
    ...values,
    ...resolveInputs(project.overrides, calculatedRates),
    priceFactor: pricing.priceFactor,
    sourcing: project.sourcing,
    flowOverrides: project.overrides,
    facilityOverrides: buildRecord(FACILITY_TYPES, (type) => getFacilityOverrides(project, type)),
    totalOverrides: project,
  };
  const plan = calculateProjectPlan(inputs);
  const scheduleSource = {
    startDate: project.startDate,
    template: buildProjectTemplate(plan.facilities),
    edits: project.schedule,
  };
  return createSuccess({
    project,
    inputs,
    calculatedRates,
    pricing,
    plan,
    layout: evaluateLayout(plan),
    scheduleSource,
    schedule: evaluateSchedule(scheduleSource),
  });
}
