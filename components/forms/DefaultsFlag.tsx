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

interface DefaultsListProps {
  groups: readonly InputGroup[];
  /** Names each input's group under it, for a list that mixes groups. */
  shouldNameGroups?: boolean;
  onConfirm: (groups: InputGroup[]) => void;
}

function DefaultsList({ groups, shouldNameGroups, onConfirm }: DefaultsListProps): ReactElement {
  return (
    <ListCard>
      {groups.flatMap((group, groupIndex) =>
        group.bindings.map((binding, index) => {
          const { label, decimals, unit } = binding.definition;
          const valueText = formatQuantity(binding.defaultValue, decimals, unit);
          return (
            <ListRow
              key={`${groupIndex}/${index}`}
              title={label}
              subtitle={shouldNameGroups ? `${valueText} · ${group.title}` : valueText}
              trailing={
                <TextButton
                  label="Confirm"
                  accessibilityLabel={`Confirm ${group.title}, ${label}`}
                  onPress={() => onConfirm([{ ...group, bindings: [binding] }])}
                />
              }
            />
          );
        }),
      )}
    </ListCard>
  );
}

/** Returns the `groups` that have a binding for which `isIncluded` holds, with only those bindings. */
function filterBindings(
  groups: readonly InputGroup[],
  isIncluded: (group: InputGroup, binding: InputBinding) => boolean,
): InputGroup[] {
  return groups
    .map((group) => ({ ...group, bindings: group.bindings.filter((binding) => isIncluded(group, binding)) }))
    .filter((group) => group.bindings.length > 0);
}

function matchesInputId(id: string, group: InputGroup, { inputId }: InputBinding): boolean {
  return id === inputId || id === `${group.id}/${inputId}`;
}

interface DefaultsFlagProps {
  groups: readonly InputGroup[];
  /** The few inputs that matter most, in order, each as "group id/input id" or as an input id in any group. */
  keyInputIds?: readonly string[];
}

function DefaultsSections({
  groups,
  keyInputIds = [],
  onConfirm,
}: DefaultsFlagProps & Pick<DefaultsListProps, 'onConfirm'>): ReactElement {
  const keyGroups = keyInputIds.flatMap((id) =>
    filterBindings(groups, (group, binding) => matchesInputId(id, group, binding)),
  );
  const otherGroups = filterBindings(
    groups,
    (group, binding) => !keyInputIds.some((id) => matchesInputId(id, group, binding)),
  );
  return (
    <>
      {keyGroups.length > 0 && (
        <Column gap="sm">
          <AppText variant="section" role="heading">
            These matter most
          </AppText>
          <DefaultsList groups={keyGroups} shouldNameGroups={groups.length > 1} onConfirm={onConfirm} />
        </Column>
      )}
      {keyGroups.length > 0 && otherGroups.length > 0 && (
        <AppText variant="section" role="heading">
          The rest
        </AppText>
      )}
      {otherGroups.map((group, index) => (
        <Column key={index} gap="sm">
          <AppText variant="button">{group.title}</AppText>
          <DefaultsList groups={[group]} onConfirm={onConfirm} />
        </Column>
      ))}
    </>
  );
}

/** The "Uses defaults" chip. It lists the empty inputs of `groups`, to confirm singly or together. */
export function DefaultsFlag({ groups, keyInputIds }: DefaultsFlagProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const writeDatabase = useDatabaseWrite();
  const groupIds = groups.map(({ id }) => id);
  const { data: confirmedIds = [] } = useDatabaseQuery(['confirmedDefaults', ...groupIds], (connection) =>
    listConfirmedDefaults(connection, groupIds),
  );
  const isUnconfirmed = (group: InputGroup, { value, inputId }: InputBinding): boolean =>
    value === null && !confirmedIds.includes(`${group.id}/${inputId}`);
  const defaultedGroups = filterBindings(groups, isUnconfirmed);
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
          <DefaultsSections groups={defaultedGroups} keyInputIds={keyInputIds} onConfirm={confirmGroups} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.regular, justifyContent: 'center' },
});
