import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { RADIUS } from '@/lib/display/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface SelectionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
}

interface ToggleRowProps extends SelectionRowProps {
  onChange: (isChecked: boolean) => void;
}

export function CheckMark({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }): ReactElement {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.inputBorder };
  return (
    <View style={[styles.mark, isRound && styles.round, colorStyle]}>
      {isChecked && <Icon icon={Check} size={18} color="onPrimary" />}
    </View>
  );
}

export function CheckboxRow({ onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { isChecked } = rowProps;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      onPress={() => onChange(!isChecked)}
      control={<CheckMark isChecked={isChecked} />}
    />
  );
}

export function RadioRow({
  onSelect,
  ...rowProps
}: SelectionRowProps & { onSelect: () => void }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      onPress={onSelect}
      control={<CheckMark isChecked={rowProps.isChecked} isRound />}
    />
  );
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    // The whole row is the touch target. Screen readers use the switch.
    <Pressable accessible={false} focusable={false} onPress={() => onChange(!isChecked)}>
      <ListRow
        {...rowProps}
        control={
          <Switch
            aria-label={rowProps.title}
            value={isChecked}
            onValueChange={onChange}
            thumbColor={colors.onDarkMaterial}
            trackColor={{ true: colors.primary, false: colors.inputBorder }}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADIUS.pill },
});
