import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { NameField, TextField } from '@/components/forms/TextField';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MAX_ITEM_LENGTH } from '@/lib/features/operations/action-plans/planEdits';
import { deleteRecord } from '@/lib/storage/records';
import type { UpdateValue } from '@/lib/storage/recordSource';
import {
  ACTION_PLAN_EDITS_TABLE,
  type ActionPlanEdit,
} from '@/lib/storage/tables/operations/actionPlanEdits';

type PlanDetails = NonNullable<ActionPlanEdit['details']>;

interface PlanDetailsEditorProps {
  planId: string;
  details: PlanDetails;
  updateEdit: UpdateValue<ActionPlanEdit>;
}

const TEXT_FIELDS = [
  { key: 'hazard', label: 'Main danger', placeholder: 'Shown in red at the top of the plan' },
  { key: 'keywords', label: 'Search words', placeholder: 'Other names that the crew uses for it' },
] as const;

/** The name, danger and search words of a plan of the plant's own, and its deletion. */
export function PlanDetailsEditor({ planId, details, updateEdit }: PlanDetailsEditorProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const updateDetails = (fields: Partial<PlanDetails>): void =>
    updateEdit((edit) => ({ ...edit, details: edit.details && { ...edit.details, ...fields } }));

  async function deletePlan(): Promise<void> {
    setIsConfirmingDeletion(false);
    if (await writeDatabase((connection) => deleteRecord(connection, ACTION_PLAN_EDITS_TABLE, planId)))
      router.dismissTo('/action-plans');
  }

  return (
    <>
      <NameField label="Name" value={details.title} onChange={(title) => updateDetails({ title })} />
      {TEXT_FIELDS.map(({ key, label, placeholder }) => (
        <TextField
          key={key}
          label={label}
          placeholder={placeholder}
          multiline
          maxLength={MAX_ITEM_LENGTH}
          value={details[key]}
          onChangeText={(text) => updateDetails({ [key]: text })}
          errorMessage={
            details[key].length >= MAX_ITEM_LENGTH ? `Use up to ${MAX_ITEM_LENGTH} characters.` : null
          }
        />
      ))}
      <Button
        label="Delete this plan"
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete ${details.title}?`}
          message="Its steps, signs and Never list are deleted. Its incidents, open or closed, keep their text. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => void deletePlan()}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
