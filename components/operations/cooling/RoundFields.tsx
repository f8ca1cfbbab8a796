import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DraftMessage, NumberInput } from '@/components/forms/NumberInput';
import { useNumberDraft } from '@/components/forms/useNumberDraft';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useUnits } from '@/components/ui/UnitsContext';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { formatNumber } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { convertToDisplayUnit, getDisplayDecimals, getUnitLabel } from '@/lib/display/units';
import type { RoundField, RoundFormItem } from '@/lib/features/operations/cooling/roundForm';
import type { ChannelValues, RoundReadings } from '@/lib/storage/tables/operations/roundRecords';

type ChangeValue = (key: string, index: number, value: number | null) => void;

interface RoundInputProps extends RoundField {
  itemName: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

function RoundInput({ definition, lastValue, itemName, value, onChange }: RoundInputProps): ReactElement {
  const { choices } = useUnits();
  const { label, decimals, unit } = definition;
  const fieldName = `${itemName}: ${label}`;
  const draft = useNumberDraft({ definition, value, defaultValue: lastValue, onChange }, fieldName);
  // The first digits of every number are far from its last value, so the query waits until the field is left.
  const [isTyping, setIsTyping] = useState(false);

  function changeText(text: string): void {
    setIsTyping(true);
    draft.changeText(text);
  }

  function finishEdit(): void {
    setIsTyping(false);
    draft.finishEdit();
  }

  return (
    <Column gap="xs" style={styles.input}>
      <AppText variant="caption" color="textSecondary">{`${label}, ${getUnitLabel(unit, choices)}`}</AppText>
      <NumberInput
        definition={definition}
        draft={{ ...draft, changeText, finishEdit }}
        accessibilityLabel={fieldName}
        defaultValue={null}
        isUnitHidden
      />
      {lastValue !== null && (
        <AppText variant="caption" color="textDefaultValue">
          {`Last ${formatNumber(convertToDisplayUnit(lastValue, unit, choices), getDisplayDecimals(decimals, unit, choices))}`}
        </AppText>
      )}
      <DraftMessage draft={isTyping ? { ...draft, query: null } : draft} fieldName={fieldName} />
    </Column>
  );
}

const RoundRow = memo(function RoundRow({
  item,
  values,
  onChange,
}: {
  item: RoundFormItem;
  values: ChannelValues | null | undefined;
  onChange: ChangeValue;
}): ReactElement {
  return (
    <Column gap="xs" style={styles.row}>
      <Row justify="space-between" align="baseline" shouldWrap style={styles.heading}>
        <AppText variant="bodyStrong">{item.name}</AppText>
        {item.subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {item.subtitle}
          </AppText>
        ) : null}
      </Row>
      <Row gap="md" align="flex-start" shouldWrap>
        {item.fields.map((field) => (
          <RoundInput
            key={field.index}
            {...field}
            itemName={item.name}
            value={values?.[field.index] ?? null}
            onChange={(value) => onChange(item.key, field.index, value)}
          />
        ))}
      </Row>
    </Column>
  );
});

const RoundGroup = memo(
  function RoundGroup({
    title,
    items,
    readings,
    onChange,
  }: RoundFieldsProps & { title: string }): ReactElement {
    return (
      <Section title={title}>
        <ListCard>
          {items
            .filter(({ group }) => group === title)
            .map((item) => (
              <RoundRow key={item.key} item={item} values={readings[item.key]} onChange={onChange} />
            ))}
        </ListCard>
      </Section>
    );
  },
  (previous, next) =>
    previous.items === next.items &&
    next.items.every(
      ({ key, group }) => group !== next.title || previous.readings[key] === next.readings[key],
    ),
);

interface RoundFieldsProps {
  items: readonly RoundFormItem[];
  readings: RoundReadings;
  onChange: ChangeValue;
}

/** The inputs of a round, in the order in which Next moves through them. A keystroke renders only its own row. */
export function RoundFields({ items, readings, onChange }: RoundFieldsProps): ReactElement {
  const changeValue = useStableCallback(onChange);
  return (
    <>
      {[...new Set(items.map(({ group }) => group))].map((title) => (
        <RoundGroup key={title} title={title} items={items} readings={readings} onChange={changeValue} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { columnGap: SPACING.sm },
  input: { flexGrow: 1, flexBasis: 88 },
});
