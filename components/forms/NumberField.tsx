import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable, usePressHandler } from '@/components/ui/Touchable';
import { useUnits } from '@/components/ui/UnitsContext';
import { formatNumber } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { convertToDisplayUnit } from '@/lib/display/units';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import type { PlausibleRange } from '@/lib/inputs/plausibleRange';
import { getInputRule } from '@/lib/inputs/validateInput';
import { FieldLabel } from './FieldLabel';
import { DraftMessage, NumberInput } from './NumberInput';
import type { FieldFocus } from './useFieldChain';
import { useNumberDraft } from './useNumberDraft';

export interface NumberFieldProps extends Omit<InputBinding, 'defaultValue' | 'inputId'> {
  /** The default value, or null for a measurement, which has no default. */
  defaultValue: number | null;
  /** Replaces `definition.label`. */
  label?: string;
  /** Replaces the label for screen readers where several fields share one. */
  accessibilityLabel?: string;
  /** A measurement outside it waits for the user to confirm it. */
  plausibleRange?: PlausibleRange;
  /** The field's position in the Next order, from `useFieldChain`. */
  focus?: FieldFocus;
}

/** Extends one line of caption text to a 48 dp target, mostly downward and away from the input. */
const RESET_HIT_SLOP = { top: 6, bottom: 24, left: 12, right: 12 };

/** A labelled number input. While empty, it shows `defaultValue` in grey inside a dashed border. */
export function NumberField({
  defaultValue,
  label: customLabel,
  accessibilityLabel,
  focus,
  ...binding
}: NumberFieldProps): ReactElement {
  const { definition } = binding;
  const label = customLabel ?? definition.label;
  const fieldName = accessibilityLabel ?? label;
  const draft = useNumberDraft({ ...binding, defaultValue }, fieldName);
  return (
    <Column gap="xs">
      <FieldLabel definition={definition} label={label} />
      <NumberInput
        definition={definition}
        draft={draft}
        accessibilityLabel={fieldName}
        defaultValue={defaultValue}
        focus={focus}
      />
      <DraftMessage draft={draft} fieldName={fieldName} />
    </Column>
  );
}

interface OverrideStatusProps {
  isOverridden: boolean;
  fieldName: string;
  sourceLabel: string;
  resetLabel: string;
  onReset: () => void;
}

function OverrideStatus({
  isOverridden,
  fieldName,
  sourceLabel,
  resetLabel,
  onReset,
}: OverrideStatusProps): ReactElement {
  const handlePress = usePressHandler(onReset);
  if (!isOverridden) {
    return (
      <AppText variant="caption" color="textSecondary">
        {sourceLabel}
      </AppText>
    );
  }
  return (
    <Row justify="space-between" shouldWrap style={styles.status}>
      <AppText variant="caption">Entered</AppText>
      <Touchable aria-label={`Reset ${fieldName}`} hitSlop={RESET_HIT_SLOP} onPress={handlePress}>
        <AppText variant="captionStrong" color="primary">
          {resetLabel}
        </AppText>
      </Touchable>
    </Row>
  );
}

/** A field for a calculated value, passed as `defaultValue`. A typed override is marked and can be reset. */
export function OverrideField({
  sourceLabel = 'Calculated',
  ...props
}: NumberFieldProps & {
  /** Says where the value comes from. Null while there is none, which leaves a plain field. */
  sourceLabel?: string | null;
}): ReactElement {
  const { definition, value, defaultValue, onChange } = props;
  const { choices } = useUnits();
  const fieldName = props.accessibilityLabel ?? props.label ?? definition.label;
  return (
    <Column gap="xs">
      <NumberField {...props} />
      {sourceLabel !== null && (
        <OverrideStatus
          sourceLabel={sourceLabel}
          isOverridden={value !== null}
          fieldName={fieldName}
          resetLabel={
            defaultValue === null
              ? 'Reset'
              : `Reset to ${formatNumber(convertToDisplayUnit(defaultValue, definition.unit, choices), getInputRule(definition, choices).decimals)}`
          }
          onReset={() => onChange(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { columnGap: SPACING.sm },
});
