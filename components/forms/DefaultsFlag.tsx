import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { formatQuantity } from '@/lib/display/formatNumber';
import { TOUCH_TARGET } from '@/lib/display/tokens';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';
import { confirmDefaults, listConfirmedDefaults } from '@/lib/storage/confirmedDefaults';

function DefaultsGroup({
  group,
  onConfirm,
}: {
  group: InputGroup;
  onConfirm: (groups: InputGroup[]) => void;
}): ReactElement {
  const { title, bindings } = group;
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
                  onPress={() => onConfirm([{ ...group, bindings: [binding] }])}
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
  const writeDatabase = useDatabaseWrite();
  const groupIds = groups.map(({ id }) => id);
  const { data: confirmedIds = [] } = useDatabaseQuery(['confirmedDefaults', ...groupIds], (connection) =>
    listConfirmedDefaults(connection, groupIds),
  );
  const isUnconfirmed = (group: InputGroup, { value, inputId }: InputBinding): boolean =>
    value === null && !confirmedIds.includes(`${group.id}/${inputId}`);
  const defaultedGroups = groups
    .map((group) => ({
      ...group,
      bindings: group.bindings.filter((binding) => isUnconfirmed(group, binding)),
    }))
    .filter((group) => group.bindings.length > 0);
  const defaultedBindings = defaultedGroups.flatMap((group) => group.bindings);
  if (defaultedBindings.length === 0) {
    if (isOpen) setIsOpen(false);
    return null;
  }

  function confirmGroups(selectedGroups: InputGroup[]): void {
    const actionId = selectedGroups.map(({ id, bindings }) => `${id}/${bindings[0].inputId}`).join();
    void writeDatabase(async (connection) => {
      for (const { id, bindings } of selectedGroups)
        await confirmDefaults(
          connection,
          id,
          bindings.map(({ inputId }) => inputId),
        );
    }, actionId);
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
          footer={<Button label="Confirm all" onPress={() => confirmGroups(defaultedGroups)} />}
        >
          <AppText color="textSecondary">
            These inputs are empty, so the results rest on typical values. Type your own, or confirm the ones
            that match your plant. A confirmed value still follows what it is derived from.
          </AppText>
          {defaultedGroups.map((group, index) => (
            <DefaultsGroup key={index} group={group} onConfirm={confirmGroups} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.regular, justifyContent: 'center' },
});
