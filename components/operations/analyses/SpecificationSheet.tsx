import { useState, type ReactElement } from 'react';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useRecord } from '@/components/storage/useRecord';
import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import {
  findSpecificationConflict,
  getSpecificationDefaults,
  getSpecificationValues,
  isSpecificationTypical,
  saveSpecification,
  SPECIFICATION_FIELDS,
  type SpecificationValues,
} from '@/lib/features/operations/analyses/specification';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { captureRecord, combineCaptures } from '@/lib/storage/captureRecord';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import { BURDENS_TABLE } from '@/lib/storage/tables/furnace/burdens';
import { LOG_SETTINGS_TABLE, type LogSettings } from '@/lib/storage/tables/operations/logSettings';

type SpecificationSheetProps = FurnaceProps & { onClose: () => void };

function SpecificationForm({
  furnaceBurden,
  settings,
  onClose,
}: SpecificationSheetProps & { settings: LogSettings }): ReactElement {
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const [changes, setChanges] = useState<Partial<SpecificationValues>>({});
  // The first entry describes the specification that the furnace has had all along.
  const [isCorrection, setIsCorrection] = useState(() => isSpecificationTypical(furnaceBurden, settings));
  const values = { ...getSpecificationValues(furnaceBurden, settings), ...changes };
  const conflict = findSpecificationConflict(furnaceBurden, values);
  const fields = bindInputs(SPECIFICATION_FIELDS, values, getSpecificationDefaults(furnaceBurden), (patch) =>
    setChanges((current) => ({ ...current, ...patch })),
  );
  const furnaceId = furnaceBurden.furnace.id;
  return (
    <EntrySheet
      title="Specification"
      hasUnsavedInput={Object.keys(changes).length > 0}
      writeError={writeError ?? conflict}
      isInvalid={conflict !== null}
      onClose={onClose}
      onSave={() =>
        writeEntry((connection) => saveSpecification(connection, furnaceBurden, changes, isCorrection), {
          text: 'Specification saved',
          capture: combineCaptures([
            captureRecord(LOG_SETTINGS_TABLE, furnaceId),
            captureRecord(BURDENS_TABLE, furnaceId),
          ]),
        })
      }
    >
      <FieldGrid>
        {getKeys(fields).map((key) => (
          <NumberField key={key} {...fields[key]} />
        ))}
      </FieldGrid>
      <ListCard>
        <SwitchRow
          title="Past casts too"
          subtitle={
            isCorrection ? 'Every cast is judged by these limits' : 'Past casts keep the limits of their time'
          }
          isChecked={isCorrection}
          onChange={setIsCorrection}
        />
      </ListCard>
    </EntrySheet>
  );
}

export function SpecificationSheet(props: SpecificationSheetProps): ReactElement | null {
  const { data: settings } = useRecord(
    selectFurnaceRecord(LOG_SETTINGS_TABLE, props.furnaceBurden.furnace.id),
  );
  return settings ? <SpecificationForm {...props} settings={settings} /> : null;
}
