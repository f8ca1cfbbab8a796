import { DAYS_PER_MONTH, MILLION } from '@/lib/core/constants';
import { formatMoneyUnit } from '@/lib/display/currencies';
import type { Figure } from '@/lib/display/figures';
import {
  describeValue,
  formatEnteredQuantity,
  formatNumber,
  formatQuantity,
  MISSING_VALUE_TEXT,
} from '@/lib/display/formatNumber';
import { sumAreaHa, type SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import { buildCostFigure } from '@/lib/features/projects/pricing/pricing';
import { formatScheduleDay } from '@/lib/features/projects/schedule/scheduleDates';
import type { Project } from '@/lib/storage/tables/projects/projects';
import { CAPACITY_INPUT } from './capacityInputs';
import { formatFacilitySize } from './describeFacility';
import type { Study } from './evaluateProject';

const ACRES_PER_HECTARE = 2.47105;

type FigureKey =
  | 'furnaces'
  | 'budget'
  | 'land'
  | 'people'
  | 'productivity'
  | 'duration'
  | 'finish'
  | 'powerDemand'
  | 'generation'
  | 'grid'
  | 'water';

export function buildStudyFigures({ inputs, plan, pricing, schedule }: Study): Record<FigureKey, Figure> {
  const importMw = plan.powerDemandMw - plan.generationMw;
  const furnaces = plan.facilities.filter(({ type }) => type === 'blastFurnace');
  return {
    furnaces: { label: 'Furnaces', value: furnaces.map(formatFacilitySize).join() },
    budget: buildCostFigure('Budget', plan.budget.total.value, pricing),
    land: {
      label: 'Land',
      value: formatNumber(plan.landHa.value, 0),
      unit: 'ha',
      note: formatQuantity(plan.landHa.value * ACRES_PER_HECTARE, 0, 'acres'),
    },
    people: { label: 'People', value: formatNumber(plan.manpower.total.value, 0) },
    productivity: {
      label: 'Hot metal per person',
      ...describeValue((inputs.capacityMtpa * MILLION) / plan.manpower.total.value, 0, 't/y'),
    },
    duration: {
      label: 'Duration',
      value: formatNumber(schedule.isOk ? schedule.value.durationDays / DAYS_PER_MONTH : null, 0),
      unit: 'months',
    },
    finish: {
      label: 'Finish',
      value: schedule.isOk
        ? formatScheduleDay(schedule.value.startDate, Math.max(0, schedule.value.durationDays - 1))
        : MISSING_VALUE_TEXT,
    },
    powerDemand: { label: 'Power used', value: formatNumber(plan.powerDemandMw, 1), unit: 'MW' },
    generation: { label: 'Power generated', value: formatNumber(plan.generationMw, 1), unit: 'MW' },
    grid: {
      label: importMw >= 0 ? 'From the grid' : 'To the grid',
      value: formatNumber(Math.abs(importMw), 1),
      unit: 'MW',
    },
    water: { label: 'Make-up water', ...describeValue(plan.waterM3h, 0, 'm³/h') },
  };
}

export function listLandUseFigures(layout: SiteLayout, siteAreaHa: number): Figure[] {
  const uses = {
    Plots: layout.plots,
    'Roads and rail': [...layout.roads, ...layout.railways],
    'Green belt': layout.greenBelt,
  };
  return Object.entries(uses).map(([label, rectangles]) => {
    const areaHa = sumAreaHa(rectangles);
    return {
      label,
      value: formatNumber(areaHa, 1),
      unit: 'ha',
      note: formatQuantity((100 * areaHa) / siteAreaHa, 0, '%'),
    };
  });
}

/** Returns the headline figures in their short form. */
export function listSummaryFigures(study: Study): Figure[] {
  const { budget, land, duration } = buildStudyFigures(study);
  return [
    { label: formatMoneyUnit(study.pricing.currency), value: budget.value },
    { ...land, note: undefined },
    duration,
  ];
}

export function describeCapacity({ capacityMtpa }: Project): string {
  return `${formatEnteredQuantity(capacityMtpa ?? CAPACITY_INPUT.defaultValue, CAPACITY_INPUT)} of hot metal`;
}
