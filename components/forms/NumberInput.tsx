import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/components/ui/UnitsContext';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatFieldText } from '@/lib/display/formatNumber';
import { convertToDisplayUnit, findConversion, type UnitLabel } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { getInputRule } from '@/lib/inputs/validateInput';
import { FieldError, InputBox } from './InputBox';
import { UnitSheet } from './UnitSheet';
import type { FieldFocus } from './useFieldChain';
import type { NumberDraft } from './useNumberDraft';

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MAX_TEXT_LENGTH = 24;

interface NumberInputProps {
  definition: InputDefinition;
  draft: NumberDraft;
  accessibilityLabel: string;
  /** The value displayed in grey while the text is empty. A measurement has none. */
  defaultValue: number | null;
  /** Whether to omit the unit, in a narrow row whose heading names it. */
  isUnitHidden?: boolean;
  focus?: FieldFocus;
}

/** Extends the unit to a 48 dp target. */
const UNIT_HIT_SLOP = { left: 12, right: 12 };

/** The unit at the end of an input. Tapping a convertible one opens its choice. */
function UnitButton({ unit, label }: { unit: Unit; label: UnitLabel }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const quantity = findConversion(unit)?.quantity;
  // A long unit takes two lines, so that the number keeps its room.
  const lines = label.length > 7 ? label.replace(/ (?=\()|(?<=^[^ ]+\/)(?=[^ ]+$|\()| /, '\n') : label;
  const text = (
    <AppText
      variant="caption"
      color="textSecondary"
      align="right"
      maxFontSizeMultiplier={1.3}
      style={[styles.unit, lines !== label && styles.twoLines]}
    >
      {lines}
    </AppText>
  );
  if (!quantity) return text;
  return (
    <>
      <Touchable
        aria-label={`Change the unit ${label}`}
        tabIndex={-1}
        hitSlop={UNIT_HIT_SLOP}
        onPress={() => setIsOpen(true)}
        style={styles.unitButton}
      >
        {text}
      </Touchable>
      {isOpen && <UnitSheet quantity={quantity} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The input box of a number field, without its label and error. */
export function NumberInput({
  definition,
  draft,
  accessibilityLabel,
  defaultValue,
  isUnitHidden,
  focus,
}: NumberInputProps): ReactElement {
  const { choices } = useUnits();
  const { min, decimals, unitLabel } = getInputRule(definition, choices);
  return (
    <InputBox
      aria-label={accessibilityLabel}
      accessibilityHint={unitLabel}
      value={draft.text}
      onChangeText={draft.changeText}
      onBlur={draft.finishEdit}
      placeholder={
        defaultValue === null
          ? undefined
          : formatFieldText(convertToDisplayUnit(defaultValue, definition.unit, choices), decimals)
      }
      keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      maxLength={MAX_TEXT_LENGTH}
      autoCorrect={false}
      shouldSelectOnFocus
      {...focus}
      submitBehavior={focus && 'submit'}
      isInvalid={draft.errorMessage !== null}
      isDashed={draft.text === '' && defaultValue !== null}
      trailing={!isUnitHidden && <UnitButton unit={definition.unit} label={unitLabel} />}
    />
  );
}

/** The error or the query under a number input. */
export function DraftMessage({
  draft: { errorMessage, query, confirmValue },
  fieldName,
}: {
  draft: NumberDraft;
  fieldName: string;
}): ReactElement | null {
  useAnnouncement(confirmValue && query);
  if (errorMessage || !query) return <FieldError message={errorMessage} />;
  return (
    <Row gap="xs" justify="space-between" shouldWrap>
      <AppText role={confirmValue ? 'alert' : undefined} variant="caption" color="warning">
        {query}
      </AppText>
      {confirmValue && (
        <TextButton
          label="It is right"
          accessibilityLabel={`Confirm ${fieldName}`}
          isSmall
          onPress={confirmValue}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  unitButton: { alignSelf: 'stretch', justifyContent: 'center' },
  unit: { flexShrink: 0 },
  twoLines: { fontSize: 11, lineHeight: 13 },
});
