import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FormScope } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { buildRecord } from '@/lib/core/records';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  convertEntries,
  CONVERTER_INPUTS,
  resolveConverterBasis,
  type ConverterEntries,
  type ConverterKey,
} from '@/lib/features/operations/corrections/converters';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';

const OUTPUT_KEYS = ['outputTpd', 'chargesPerHour', 'airNm3min'] as const;
const INJECTION_KEYS = ['injectionTph', 'injectionKgPerThm'] as const;

/** Converts between output, charging rate and air, and between the flow and the rate of injection. Nothing is stored. */
export function ConverterSheet({
  context,
  onClose,
}: {
  context: CorrectionContext;
  onClose: () => void;
}): ReactElement {
  const [entries, setEntries] = useState<ConverterEntries>({});
  const basis = resolveConverterBasis(context);
  const values = convertEntries(basis, entries);

  const renderFields = (keys: readonly ConverterKey[]): ReactElement => (
    <FieldGrid>
      {keys
        .filter((key) => values[key] !== null)
        .map((key) => (
          <NumberField
            key={key}
            definition={CONVERTER_INPUTS[key]}
            value={entries[key] ?? null}
            defaultValue={values[key]}
            onChange={(value) =>
              setEntries((current) => ({ ...current, ...buildRecord(keys, () => null), [key]: value }))
            }
          />
        ))}
    </FieldGrid>
  );

  return (
    <FormScope>
      <Sheet title="Converters" onClose={onClose}>
        <AppText variant="caption" color="textSecondary">
          {`Type one value, and the grey ones follow. One charge makes ${formatQuantity(basis.hotMetalPerChargeT, 2, 't')} of hot metal.`}
        </AppText>
        {renderFields(OUTPUT_KEYS)}
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {`At ${formatQuantity(values.outputTpd, 0, 't/d')}. The flow is wet, with ${formatQuantity(basis.injectionMoisturePct, 1, '%')} of moisture, and the rate is dry.`}
        </AppText>
        {renderFields(INJECTION_KEYS)}
      </Sheet>
    </FormScope>
  );
}
