import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { getKeys } from '@/lib/core/records';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import { CORRECTION_COEFFICIENT_INPUTS } from '@/lib/features/operations/corrections/correctionInputs';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { saveRecord } from '@/lib/storage/records';
import {
  CORRECTION_SETTINGS_TABLE,
  type CorrectionSettings,
} from '@/lib/storage/tables/operations/correctionSettings';

const METHOD_CHOICES: Choice<CorrectionSettings['replacementMethod']>[] = [
  { value: 'moreCoke', label: 'More coke' },
  { value: 'lessOre', label: 'Less ore' },
];

export function CoefficientSheet({
  context,
  onClose,
}: {
  context: CorrectionContext;
  onClose: () => void;
}): ReactElement {
  const { settings, coefficientDefaults } = context;
  const { writeError, saveEntry } = useRecordWrite(
    CORRECTION_SETTINGS_TABLE,
    settings.id,
    'Coefficients',
    onClose,
  );
  const [draft, setDraft] = useState<CorrectionSettings | null>(null);
  const shown = draft ?? settings;
  const fields = bindInputs(CORRECTION_COEFFICIENT_INPUTS, shown.inputs, coefficientDefaults, (patch) =>
    setDraft((current) => ({
      ...(current ?? settings),
      inputs: { ...(current ?? settings).inputs, ...patch },
    })),
  );

  return (
    <EntrySheet
      title="Coefficients"
      hasUnsavedInput={draft !== null}
      writeError={writeError}
      onClose={onClose}
      onSave={() => saveEntry((connection) => saveRecord(connection, CORRECTION_SETTINGS_TABLE, shown))}
    >
      <FieldGrid>
        {getKeys(fields).map((key) => (
          <NumberField key={key} {...fields[key]} />
        ))}
      </FieldGrid>
      <Column gap="xs">
        <AppText variant="caption" color="textSecondary">
          Make up for lost injection with
        </AppText>
        <SegmentedControl
          label="Make up for lost injection with"
          choices={METHOD_CHOICES}
          value={shown.replacementMethod}
          onChange={(replacementMethod) => setDraft({ ...shown, replacementMethod })}
        />
      </Column>
    </EntrySheet>
  );
}
