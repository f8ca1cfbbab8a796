import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import {
  listPlanItems,
  MAX_ITEM_COUNT,
  restorePlanItems,
  updatePlanItems,
  type PlanListKey,
} from '@/lib/features/operations/action-plans/planEdits';
import { createId } from '@/lib/storage/createId';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { ActionPlanEdit, PlanItem } from '@/lib/storage/tables/operations/actionPlanEdits';
import { PlanItemField } from './PlanItemField';

const LIST_TEXTS = {
  steps: {
    itemName: 'Step',
    listName: 'steps',
    placeholder: 'What to do',
    help: 'Put the steps that protect people first. Write “follow” and a plan’s title to link to that plan.',
  },
  signs: {
    itemName: 'Sign',
    listName: 'signs',
    placeholder: 'What the crew sees or hears',
    help: 'Search finds a plan by its signs, and the list of plans shows the first one.',
  },
  prohibitions: {
    itemName: 'Rule',
    listName: 'Never list',
    placeholder: 'Never…',
    help: 'What nobody may do. Begin each rule with “Never”, so that it cannot be read as a step.',
  },
} satisfies Record<PlanListKey, object>;

interface PlanListEditorProps {
  edit: ActionPlanEdit;
  listKey: PlanListKey;
  updateEdit: UpdateValue<ActionPlanEdit>;
}

export function PlanListEditor({ edit, listKey, updateEdit }: PlanListEditorProps): ReactElement {
  const [addedItemId, setAddedItemId] = useState<string | null>(null);
  const [isConfirmingRestore, setIsConfirmingRestore] = useState(false);
  const { itemName, listName, placeholder, help } = LIST_TEXTS[listKey];
  const items = listPlanItems(edit, listKey);
  const isBuiltIn = edit.details === null;
  const isFull = items.length >= MAX_ITEM_COUNT;
  const updateItems: UpdateValue<PlanItem[]> = (update) =>
    updateEdit((current) => updatePlanItems(current, listKey, update));

  function addItem(): void {
    const item = { id: createId(), text: '' };
    setAddedItemId(item.id);
    updateItems((current) => [...current, item]);
  }

  function restoreOriginal(): void {
    setIsConfirmingRestore(false);
    updateEdit((current) => restorePlanItems(current, listKey));
  }

  return (
    <>
      <AppText color="textSecondary">{help}</AppText>
      {items.map((item, index) => (
        <PlanItemField
          key={item.id}
          label={`${itemName} ${index + 1}`}
          placeholder={placeholder}
          item={item}
          index={index}
          itemCount={items.length}
          isStep={listKey === 'steps'}
          isDeletable={!isBuiltIn || items.length > 1}
          shouldFocus={item.id === addedItemId}
          updateItems={updateItems}
        />
      ))}
      {isBuiltIn && items.every(({ text }) => text.trim() === '') && (
        <Notice tone="amber" text={`While this list is blank, the plan shows the original ${listName}.`} />
      )}
      <Button
        label={isFull ? `A list holds up to ${MAX_ITEM_COUNT} entries` : `Add a ${itemName.toLowerCase()}`}
        icon={Plus}
        variant="secondary"
        isDisabled={isFull}
        onPress={addItem}
      />
      {isBuiltIn && edit[listKey] !== null && (
        <Button
          label={`Restore the original ${listName}`}
          variant="danger"
          onPress={() => setIsConfirmingRestore(true)}
        />
      )}
      {isConfirmingRestore && (
        <ConfirmSheet
          title={`Restore the original ${listName}?`}
          message="Your plant’s version of this list is deleted. The rest of the plan and recorded incidents do not change."
          confirmLabel="Restore"
          onConfirm={restoreOriginal}
          onClose={() => setIsConfirmingRestore(false)}
        />
      )}
    </>
  );
}
