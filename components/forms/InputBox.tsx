import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Row } from '@/components/ui/Layout';
import { InputFocusContext } from '@/components/ui/ScreenScrollView';
import { useColors, useThemeName } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { FONT_FAMILIES, RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET } from '@/lib/display/tokens';

interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  isInvalid?: boolean;
  isDashed?: boolean;
  /** Selects the text on focus. `selectTextOnFocus` selects again on Android's next layout, and not after Next on iOS. */
  shouldSelectOnFocus?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered text input inside every field. */
export function InputBox({
  isInvalid,
  isDashed,
  shouldSelectOnFocus,
  leading,
  trailing,
  onBlur,
  ref,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useColors();
  const colorStyles = useColorStyles();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const notifyFocus = useContext(InputFocusContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const validBorderColor = isFocused ? 'primary' : 'inputBorder';
  const borderColor = isInvalid ? 'danger' : validBorderColor;
  return (
    <Row
      gap="xs"
      style={[
        inputStyles.box,
        colorStyles.background.surface,
        colorStyles.border[borderColor],
        isDashed && !isFocused ? styles.dashed : styles.solid,
        isFocused && { boxShadow: `0 0 0 1px ${colors[borderColor]}` },
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textDefaultValue}
        ref={inputRef}
        onFocus={() => {
          setIsFocused(true);
          if (inputRef.current) notifyFocus(inputRef.current);
          if (shouldSelectOnFocus) inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          colorStyles.text.text,
          !inputProps.value && styles.empty,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    fontVariant: ['tabular-nums'],
  },
  solid: { borderStyle: 'solid' },
  dashed: { borderStyle: 'dashed' },
  empty: { fontFamily: FONT_FAMILIES.regular },
  multiline: { ...TEXT_VARIANTS.body, minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
