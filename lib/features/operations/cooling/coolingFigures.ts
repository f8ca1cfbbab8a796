import { THOUSAND } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatEnteredQuantity,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import type { WallZone } from '@/lib/engine/operations/cooling/coolingZones';
import { calculateWaterVelocity } from '@/lib/engine/operations/cooling/heatLoad';
import { COOLING_ZONE_LABELS } from './coolingLabels';
import type { CircuitEvaluation, CoolingTotal, ZoneLoad } from './evaluateCooling';
import type { LoopEvaluation } from './evaluateLoop';
import { calculateDesignFlow, type ResolvedCircuit } from './resolveCircuits';
import { LOOP_INPUTS } from './waterSupplyInputs';

/** The usual heat flux of each zone in kW/m². Evidence level: practice. */
export const USUAL_FLUXES: Record<WallZone, { min: number; max: number }> = {
  upperStack: { min: 4, max: 12 },
  middleStack: { min: 8, max: 25 },
  lowerStack: { min: 15, max: 35 },
  belly: { min: 20, max: 40 },
  bosh: { min: 15, max: 35 },
  hearthWall: { min: 3, max: 10 },
  bottom: { min: 1, max: 5 },
};
export const USUAL_TUYERE_LOAD_KW = { min: 80, max: 250 };

export function listTotalFigures(total: CoolingTotal | null): Figure[] {
  const suffix = total?.isPartial ? ', partial' : '';
  return [
    { label: `Heat load${suffix}`, ...describeValue(total && total.loadKw / THOUSAND, 1, 'MW heat') },
    { label: `Loss${suffix}`, ...describeValue(total && total.lossMjPerT, 0, 'MJ/t') },
  ];
}

/** Returns what the loss per tonne is based on and can be compared with. */
export function describeLoss({ outputTpd, isPartial, balanceRatio }: CoolingTotal): string {
  const basis = `The loss is at ${formatQuantity(outputTpd, 0, 't/d')}.`;
  if (isPartial)
    return `${basis} Some of the furnace has no usable reading, so the total is not compared with the heat balance.`;
  const usual = convertProse('200 to 450 MJ/t is usual above 1,000 m³, and more in a smaller furnace.');
  if (balanceRatio === null) return `${basis} ${usual} Calibrate the heat balance to compare the two.`;
  return `${basis} It is ${formatNumber(balanceRatio, 2)} of the heat balance’s calibrated loss, which also holds uncooled losses. ${usual}`;
}

export function buildZoneTable(zones: readonly ZoneLoad[]): TableData {
  return {
    columns: [
      { label: 'Zone', weight: 1.4 },
      { label: formatHeading('Load', 'MW heat'), isNumeric: true },
      { label: formatHeading('Flux', 'kW/m²'), isNumeric: true, weight: 1.2 },
    ],
    rows: [...zones]
      .reverse()
      .map(({ zone, loadKw, fluxKwPerM2, isComplete }) => [
        isComplete || loadKw === null ? COOLING_ZONE_LABELS[zone] : `${COOLING_ZONE_LABELS[zone]}, partial`,
        formatValue(loadKw && loadKw / THOUSAND, 2, 'MW heat'),
        formatValue(fluxKwPerM2, 1, 'kW/m²'),
      ]),
  };
}

/** Returns the flux of a wall circuit, or the load per tuyere. */
export function describeIntensity({ circuit, values, loadKw, fluxKwPerM2 }: CircuitEvaluation): Figure {
  return circuit.zone === 'tuyeres'
    ? {
        label: 'Load per tuyere',
        ...describeValue(loadKw && loadKw / (values.tuyereCount ?? 1), 0, 'kW heat'),
      }
    : { label: 'Flux', ...describeValue(fluxKwPerM2, 1, 'kW/m²') };
}

/** Returns "± 18 %", "Rough, ± 29 %", or why the load has no value. */
export function describeUncertainty({ condition: { latest } }: CircuitEvaluation): string {
  if (!latest?.load) return '';
  const { quality, uncertainty } = latest.load;
  if (quality === 'refused') return 'Check the thermometers';
  if (uncertainty === null) return 'As imported';
  return `${quality === 'rough' ? 'Rough, ' : ''}±\u00A0${formatQuantity(100 * uncertainty, 0, '%')}`;
}

export function listCircuitFigures({
  condition: { latest },
  model: { pipes },
  loadKw,
}: CircuitEvaluation): Figure[] {
  const { flowM3h = null, outletC = null, bodyC = null } = latest?.reading ?? {};
  const velocityMPerS = pipes && flowM3h !== null ? calculateWaterVelocity(flowM3h, pipes) : null;
  return [
    { label: 'Heat load', ...describeValue(loadKw, 0, 'kW heat') },
    { label: 'Flow', ...describeValue(flowM3h, 0, 'm³/h') },
    { label: 'Rise', ...describeValue(latest?.riseC ?? null, 1, '°C difference') },
    { label: 'Outlet', ...describeValue(outletC, 1, '°C') },
    {
      label: 'Velocity',
      ...describeValue(velocityMPerS, 2, 'm/s'),
      note: pipes ? undefined : 'Needs the pipes',
    },
    ...(bodyC === null ? [] : [{ label: 'Body', ...describeValue(bodyC, 0, '°C') }]),
  ];
}

export function describeLoopLoss({ condition: { balance } }: LoopEvaluation): Omit<Figure, 'label'> {
  return {
    ...describeValue(balance?.lossKgPerH ?? null, 0, 'kg/h'),
    note: balance ? `±\u00A0${formatQuantity(balance.uncertaintyKgPerH, 0, 'kg/h')}` : undefined,
  };
}

type DesignFlow = ReturnType<typeof calculateDesignFlow>;

export function listDesignFigures(design: DesignFlow, flowM3h: number | null): Figure[] {
  const isShort = design !== null && flowM3h !== null && Math.round(flowM3h) < Math.round(design.flowM3h);
  return [
    { label: 'Required flow', ...describeValue(design?.flowM3h ?? null, 0, 'm³/h') },
    {
      label: 'Last flow',
      ...describeValue(flowM3h, 0, 'm³/h'),
      note: isShort ? 'Below the required flow' : undefined,
    },
  ];
}

export function describeDesignFlow(design: DesignFlow): string {
  if (!design) return 'Enter the circuit’s area first.';
  const { loadKw, forLoadM3h, forVelocityM3h } = design;
  const velocityText =
    forVelocityM3h === null
      ? 'Velocity is not checked: it needs the pipes and a minimum.'
      : `The minimum velocity needs ${formatQuantity(forVelocityM3h, 0, 'm³/h')}.`;
  return `A load of ${formatQuantity(loadKw, 0, 'kW heat')} needs ${formatQuantity(forLoadM3h, 0, 'm³/h')}. ${velocityText}`;
}

export function describeLeakCost({ cokeKgPerT }: LoopEvaluation): string {
  return `This water costs about ${formatQuantity(cokeKgPerT, 1, 'kg/t')} of coke. Fuel is no remedy: stop the leak.`;
}

export function describeLoop({ loop }: LoopEvaluation): string {
  return `${formatEnteredQuantity(loop.volumeM3, LOOP_INPUTS.volumeM3)} · normal loss ${formatQuantity(loop.normalLossKgPerH ?? 0, 0, 'kg/h')}`;
}

export function describeDefaultArea({ circuit, defaults: { areaM2 } }: ResolvedCircuit): string {
  return `${areaM2 === null ? 'Nothing' : formatQuantity(areaM2, 1, 'm²')}: all of this ${circuit.quadrant ? 'quadrant' : 'ring'} that no other circuit cools`;
}
