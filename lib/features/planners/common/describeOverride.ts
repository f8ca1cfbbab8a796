import { formatEnteredNumber, formatEnteredQuantity } from '@/lib/display/formatNumber';
import type { Override, OverrideQuantity } from '@/lib/engine/planners/common/overrides';
import { LAYER_LABELS } from './describeFilling';
import { OVERRIDE_INPUTS } from './overrideInputs';
import type { PlanBasis } from './planBasis';

const TARGET_NOUNS: Partial<Record<OverrideQuantity, string>> = {
  castTimeH: 'Cast',
  castOpenH: 'Cast',
  castIronT: 'Cast',
  castSlagT: 'Cast',
  dailyOutputT: 'Day',
  dailyOreRatio: 'Day',
};
const TARGET_LABELS: Record<string, string> = { ...LAYER_LABELS, lightCharge: 'Light burden' };

/** Returns texts such as "Hour 12: Blast" and "1,400 Nm³/min". */
export function describeOverride(
  { quantity, target, materialId, value }: Override,
  basis: PlanBasis,
): { label: string; valueText: string } {
  const definition = OVERRIDE_INPUTS[quantity];
  const name =
    basis.burden.materials.find((material) => material.id === materialId)?.name ?? definition.label;
  const valueText = formatEnteredQuantity(value, definition);
  if (target === null) return { label: name, valueText };
  const targetLabel =
    typeof target === 'number'
      ? `${TARGET_NOUNS[quantity] ?? 'Hour'} ${formatEnteredNumber(target)}`
      : TARGET_LABELS[target];
  return { label: `${targetLabel}: ${name}`, valueText };
}
