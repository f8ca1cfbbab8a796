import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { formatFieldText } from '@/lib/display/formatNumber';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { FieldError, InputBox } from './InputBox';
import type { NumberDraft } from './useNumberDraft';

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MAX_TEXT_LENGTH = 24;

interface NumberInputProps {
  definition: InputDefinition;
  draft: NumberDraft;
  accessibilityLabel: string;
  /** Shown in grey while the text is empty. Null for a measurement, which has no default. */
  defaultValue: number | null;
}

/** The input box of a number field, without its label and error. */
export function NumberInput({
  definition,
  draft,
  accessibilityLabel,
  defaultValue,
}: NumberInputProps): ReactElement {
  return (
    <InputBox
      aria-label={accessibilityLabel}
      accessibilityHint={definition.unit}
      value={draft.text}
      onChangeText={draft.changeText}
      onBlur={draft.finishEdit}
      placeholder={defaultValue === null ? undefined : formatFieldText(defaultValue, definition.decimals)}
      keyboardType={definition.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      maxLength={MAX_TEXT_LENGTH}
      autoCorrect={false}
      shouldSelectOnFocus
      isInvalid={draft.errorMessage !== null}
      isDashed={draft.text === '' && defaultValue !== null}
      trailing={
        <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {definition.unit}
        </AppText>
      }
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
