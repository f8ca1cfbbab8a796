import { THOUSAND } from '@/lib/core/constants';
import type { Advice } from '@/lib/display/figures';
import { formatCount, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { estimateFurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { Facility } from '@/lib/engine/projects/studies/calculateProjectPlan';
import { countStoves } from '@/lib/engine/projects/studies/facilityReferences';
import { FACILITY_TYPES } from '@/lib/engine/projects/studies/facilityTypes';
import { UNIT_SIZES } from '@/lib/engine/projects/studies/sizeFacility';
import type { Study } from './evaluateProject';
import { FACILITY_SIZE_INPUTS } from './facilityInputs';
import { FACILITY_LABELS } from './facilityLabels';

/** A shortfall within this is rounding. */
const MIN_COVERAGE = 0.99;

/** Returns text such as "2 × 4,090 m³". */
export function formatFacilitySize({ type, count, size }: Facility): string {
  return `${formatNumber(count.value, 0)} × ${formatQuantity(size.value, 0, FACILITY_SIZE_INPUTS[type].unit)}`;
}

/** Returns text such as "2 batteries of 54 ovens". */
export function describeFacilitySize({ type, count, size }: Facility): string {
  return `${formatCount(count.value, ...FACILITY_LABELS[type].unitNames)} of ${formatQuantity(size.value, 0, FACILITY_SIZE_INPUTS[type].unit)}`;
}

/** Returns a sentence on the duty and the main equipment of `facility`. */
export function describeFacility(
  { inputs, plan }: Study,
  { type, count, size, throughput, requiredSize }: Facility,
): string {
  const output = formatQuantity(throughput, 2, 'Mt/y');
  switch (type) {
    case 'rawMaterialYard':
      return `Holds ${formatQuantity(count.value * size.value, 0, 'kt')} of ore, coal and flux, against ${formatQuantity(requiredSize, 0, 'kt')} for ${formatCount(Math.round(inputs.stockDays), 'day')} of use.`;
    case 'sinterPlant':
      return `Has to make ${output}, including the fines screened out at the stockhouse.`;
    case 'pelletPlant':
      return `Has to make ${output} of fired pellets.`;
    case 'cokeOvens':
      return `Has to make ${output} of furnace coke in ovens of ${formatQuantity(inputs.dryChargeT, 0, 't')}, with by-product recovery.`;
    case 'blastFurnace': {
      const { hearthDiameterM, tuyereCount, tapholeCount } = estimateFurnaceProfile(size.value);
      return `A hearth of about ${formatQuantity(hearthDiameterM, 1, 'm')}, with ${formatCount(tuyereCount, 'tuyere')} and ${formatCount(tapholeCount, 'taphole')}.`;
    }
    case 'stoves':
      return `A set is ${formatCount(countStoves(size.value), 'stove')} and an electric blower.`;
    case 'gasCleaning':
      return 'A line is a dust catcher, a scrubber and a top-pressure recovery turbine.';
    case 'castHouse': {
      const slagTpd = (size.value * plan.flow.annualKt.slag.value) / (inputs.capacityMtpa * THOUSAND);
      return `With slag granulation for ${formatQuantity(slagTpd, 0, 't/d')} and pig casting for ${formatQuantity((size.value * inputs.pigCastingPct) / 100, 0, 't/d')}.`;
    }
    case 'powerPlant':
      return `Burns surplus top gas for a mean of ${formatQuantity(plan.generationMw, 1, 'MW')}.`;
    case 'waterTreatment':
      return `Treats a mean of ${formatQuantity(plan.waterM3h, 0, 'm³/h')} of make-up water, and cools the circuits.`;
  }
}

/** Names the plants that the study does not build. Null when it builds all. */
export function describeOmittedFacilities({ plan }: Study): string | null {
  const names = FACILITY_TYPES.filter(
    (type) => !plan.facilities.some((facility) => facility.type === type),
  ).map((type) => FACILITY_LABELS[type].name.toLowerCase());
  return names.length > 0
    ? `Not built: ${names.join(', ')}. Change that under Make or buy in the Capacity tab.`
    : null;
}

/** Warns when an override leaves `facility` too small for its duty, or its units larger than usual. */
export function listFacilityAdvice({ type, count, size, requiredSize }: Facility): Advice[] {
  const { name } = FACILITY_LABELS[type];
  const formatSize = (value: number): string => formatQuantity(value, 0, FACILITY_SIZE_INPUTS[type].unit);
  const installedSize = count.value * size.value;
  const advice: Advice[] = [];
  if (installedSize < MIN_COVERAGE * requiredSize) {
    advice.push({
      tone: 'amber',
      text: `${name}: ${formatSize(installedSize)} is less than the ${formatSize(requiredSize)} needed. Raise the count or the size.`,
    });
  }
  if (size.value > UNIT_SIZES[type].max) {
    advice.push({
      tone: 'amber',
      text: `${name}: a unit of ${formatSize(size.value)} is above the usual limit of ${formatSize(UNIT_SIZES[type].max)}. Consider more units.`,
    });
  }
  return advice;
}
