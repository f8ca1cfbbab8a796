import { memo, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { OverrideField, type NumberFieldProps } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatQuantity } from '@/lib/display/formatNumber';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import type { FilledValues } from '@/lib/features/operations/days/dayValues';
import type { PlausibleRange } from '@/lib/inputs/plausibleRange';
import type { DayValueKey, DayValues } from '@/lib/storage/tables/operations/dayRecords';

/** What the fields of one day record share. */
export interface DayForm {
  values: DayValues;
  filledValues: FilledValues;
  plausibleRanges: Partial<Record<DayValueKey, PlausibleRange>>;
  onChange: (key: DayValueKey, value: number | null) => void;
}

interface DayValueFieldProps extends Pick<NumberFieldProps, 'value' | 'defaultValue'> {
  valueKey: DayValueKey;
  source: string | undefined;
  min: number | undefined;
  max: number | undefined;
  onChange: DayForm['onChange'];
}

/** A field whose props are plain values, so that it skips rendering while the user types in another field. */
const DayValueField = memo(function DayValueField({
  valueKey,
  source,
  min,
  max,
  onChange,
  ...values
}: DayValueFieldProps): ReactElement {
  return (
    <OverrideField
      {...values}
      definition={DAY_INPUTS[valueKey]}
      plausibleRange={min === undefined || max === undefined ? undefined : { min, max }}
      sourceLabel={source === undefined ? null : `From ${source}`}
      onChange={(value) => onChange(valueKey, value)}
    />
  );
});

/** The fields `keys` of a day record. A filled-in value is grey, names its source, and can be typed over. */
export function DayFields({ form, keys }: { form: DayForm; keys: readonly DayValueKey[] }): ReactElement {
  const { values, filledValues, plausibleRanges, onChange } = form;
  return (
    <FieldGrid>
      {keys.map((key) => (
        <DayValueField
          key={key}
          valueKey={key}
          value={values[key]}
          defaultValue={filledValues[key]?.value ?? null}
          source={filledValues[key]?.source}
          min={plausibleRanges[key]?.min}
          max={plausibleRanges[key]?.max}
          onChange={onChange}
        />
      ))}
    </FieldGrid>
  );
}

/** A collapsed card of fields, whose summary names the first values that it holds. */
export function DayFieldGroup({
  title,
  form,
  keys,
}: {
  title: string;
  form: DayForm;
  keys: readonly DayValueKey[];
}): ReactElement {
  const texts = keys.flatMap((key) => {
    const { label, decimals, unit } = DAY_INPUTS[key];
    const value = form.values[key] ?? form.filledValues[key]?.value;
    return value === undefined ? [] : `${label} ${formatQuantity(value, decimals, unit)}`;
  });
  return (
    <CollapsibleCard title={title} summary={texts.slice(0, 2).join(' · ') || 'Not recorded'}>
      <DayFields form={form} keys={keys} />
    </CollapsibleCard>
  );
}
