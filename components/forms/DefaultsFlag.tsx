import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import { TOUCH_TARGET } from '@/lib/display/tokens';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';

function confirmDefault({ definition, defaultValue, onChange }: InputBinding): void {
  onChange(roundToDecimals(defaultValue, definition.decimals));
}

function DefaultsGroup({ title, bindings }: InputGroup): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="button">{title}</AppText>
      <ListCard>
        {bindings.map((binding, index) => {
          const { label, decimals, unit } = binding.definition;
          return (
            <ListRow
              key={index}
              title={label}
              subtitle={formatQuantity(binding.defaultValue, decimals, unit)}
              trailing={
                <TextButton
                  label="Confirm"
                  accessibilityLabel={`Confirm ${title}, ${label}`}
                  onPress={() => confirmDefault(binding)}
                />
              }
            />
          );
        })}
      </ListCard>
    </Column>
  );
}

/** The "Uses defaults" chip. It lists the empty inputs of `groups`, to confirm singly or together. */
export function DefaultsFlag({ groups }: { groups: readonly InputGroup[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const defaultedGroups = groups
    .map((group) => ({ ...group, bindings: group.bindings.filter((binding) => binding.value === null) }))
    .filter((group) => group.bindings.length > 0);
  const defaultedBindings = defaultedGroups.flatMap((group) => group.bindings);
  if (defaultedBindings.length === 0) {
    if (isOpen) setIsOpen(false);
    return null;
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.target}>
        <StatusChip tone="neutral" label={`Uses defaults · ${defaultedBindings.length}`} />
      </Touchable>
      {isOpen && (
        <Sheet
          title="Typical values in use"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Confirm all" onPress={() => defaultedBindings.forEach(confirmDefault)} />}
        >
          <AppText color="textSecondary">
            These inputs are empty, so the results rest on typical values. Type your own, or confirm the ones
            that match your plant.
          </AppText>
          {defaultedGroups.map((group, index) => (
            <DefaultsGroup key={index} {...group} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.regular, justifyContent: 'center' },
});
