import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips, type Choice } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import type { InjectedFuel } from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { listMoistMaterials } from '@/lib/features/operations/corrections/chargeCorrections';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import {
  CORRECTION_INPUTS,
  type CorrectionInputKey,
} from '@/lib/features/operations/corrections/correctionInputs';
import { isOutageKind } from '@/lib/features/operations/corrections/correctionLog';
import type { CorrectionAnswer, CorrectionRequest } from '@/lib/features/operations/corrections/proposal';
import { FUEL_DEFINITIONS } from '@/lib/features/operations/days/dayFuels';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';

/** A moisture this many points above the earlier one is queried as a slipped digit. */
const MAX_MOISTURE_RISE_PCT = 12;

interface RequestFieldsProps {
  context: CorrectionContext;
  answer: CorrectionAnswer;
  onChange: (patch: Partial<CorrectionRequest>) => void;
  onInputChange: (key: CorrectionInputKey, value: number | null) => void;
}

function listFuelChoices(
  { injectedFuels }: CorrectionContext,
  kind: CorrectionKind,
): Choice<InjectedFuel | 'coke'>[] {
  if (kind !== 'hotFurnace' && !isOutageKind(kind)) return [];
  const fuels = kind === 'hotFurnace' ? [...injectedFuels, 'coke' as const] : injectedFuels;
  return fuels.map((fuel) => ({ value: fuel, label: FUEL_DEFINITIONS[fuel].label }));
}

/** The choices and the inputs of a correction. Another material or fuel clears the typed values. */
export function RequestFields({
  context,
  answer,
  onChange,
  onInputChange,
}: RequestFieldsProps): ReactElement {
  const { request, defaults } = answer;
  const fuelChoices = listFuelChoices(context, request.kind);
  const keys = getKeys(defaults);

  return (
    <>
      {request.kind === 'wetMaterial' && (
        <ChoiceChips
          label="Material"
          choices={listMoistMaterials(context).map(({ id, name }) => ({ value: id, label: name }))}
          value={request.materialId ?? null}
          onChange={(materialId) => onChange({ materialId, inputs: {} })}
        />
      )}
      {fuelChoices.length > 1 && (
        <ChoiceChips
          label="Fuel"
          choices={fuelChoices}
          value={request.fuel ?? null}
          onChange={(fuel) => onChange({ fuel, inputs: {} })}
        />
      )}
      {keys.length > 0 && (
        <FieldGrid key={request.materialId ?? request.fuel}>
          {keys.map((key) => (
            <NumberField
              key={key}
              definition={CORRECTION_INPUTS[key]}
              value={request.inputs?.[key] ?? null}
              defaultValue={defaults[key] ?? null}
              plausibleRange={
                key === 'newMoisturePct'
                  ? { min: 0, max: (defaults.oldMoisturePct ?? 0) + MAX_MOISTURE_RISE_PCT }
                  : undefined
              }
              onChange={(value) => onInputChange(key, value)}
            />
          ))}
        </FieldGrid>
      )}
      {isOutageKind(request.kind) && keys.length > 0 && (
        <ListCard>
          <SwitchRow
            title="The cut stays"
            subtitle="A lasting cut updates the burden and the blast"
            isChecked={request.isLasting ?? false}
            onChange={(isLasting) => onChange({ isLasting })}
          />
        </ListCard>
      )}
    </>
  );
}
