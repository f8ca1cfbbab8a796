import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { FUELS, type Fuel } from '@/lib/engine/operations/days/fuels';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import type { DayRecord, DayValueKey } from '@/lib/storage/tables/operations/dayRecords';
import { DayFieldGroup, DayFields, type DayForm } from './DayField';

const ENTRY_CHOICES = [
  { value: false, label: 'As amounts' },
  { value: true, label: 'As rates' },
];

interface FuelFieldsProps {
  form: DayForm;
  /** This day's record and those of the days before, oldest first. The last one with a fuel sets how it is entered. */
  records: readonly DayRecord[];
}

function hasEntry({ values }: DayRecord, key: DayValueKey): boolean {
  return values[key] !== null;
}

/** The fuels that the furnace uses, as amounts or as rates, and the others in a collapsed card. */
export function FuelFields({ form, records }: FuelFieldsProps): ReactElement {
  const [isRateEntry, setIsRateEntry] = useState(() => {
    const lastRecord = records
      .filter((record) => hasEntry(record, 'cokeT') || hasEntry(record, 'cokeKgPerThm'))
      .at(-1);
    return lastRecord !== undefined && !hasEntry(lastRecord, 'cokeT');
  });
  // Fixed at first, so that a field does not move while it is being typed in.
  const [usedFuels] = useState(() =>
    FUELS.filter(
      (fuel) =>
        fuel === 'coke' ||
        fuel === 'nutCoke' ||
        records.some(
          (record) =>
            record.burden?.[FUEL_RATE_KEYS[fuel]] ||
            record.values[FUEL_RATE_KEYS[fuel]] ||
            record.values[FUEL_DEFINITIONS[fuel].amountKey],
        ),
    ),
  );
  const getKey = (fuel: Fuel): DayValueKey =>
    isRateEntry ? FUEL_RATE_KEYS[fuel] : FUEL_DEFINITIONS[fuel].amountKey;
  const moistureKeys = isRateEntry ? [] : (['cokeMoisturePct', 'nutCokeMoisturePct'] as const);
  const otherFuels = FUELS.filter((fuel) => !usedFuels.includes(fuel));
  return (
    <Section title="Fuel">
      <SegmentedControl
        label="Enter fuels"
        choices={ENTRY_CHOICES}
        value={isRateEntry}
        onChange={setIsRateEntry}
      />
      <DayFields
        form={form}
        keys={[...usedFuels.slice(0, 2).map(getKey), ...moistureKeys, ...usedFuels.slice(2).map(getKey)]}
      />
      {otherFuels.length > 0 && (
        <DayFieldGroup title="Other injectants" form={form} keys={otherFuels.map(getKey)} />
      )}
    </Section>
  );
}
