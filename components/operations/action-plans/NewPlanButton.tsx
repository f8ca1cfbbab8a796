import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { NameForm } from '@/components/forms/NameForm';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { createPlantPlan } from '@/lib/features/operations/action-plans/planEdits';
import { saveRecord } from '@/lib/storage/records';
import { ACTION_PLAN_EDITS_TABLE } from '@/lib/storage/tables/operations/actionPlanEdits';

export function NewPlanButton(): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [isNaming, setIsNaming] = useState(false);

  async function addPlan(title: string): Promise<void> {
    const plan = createPlantPlan(title);
    const isSaved = await writeDatabase((connection) =>
      saveRecord(connection, ACTION_PLAN_EDITS_TABLE, plan),
    );
    setIsNaming(false);
    if (isSaved) router.push(`/action-plans/${plan.id}/edit`);
  }

  return (
    <>
      <IconButton label="Add a plan" icon={Plus} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <Sheet title="Your plant’s own plan" onClose={() => setIsNaming(false)}>
          <AppText color="textSecondary">
            Name the situation as the crew would search for it, such as “Dust catcher valve stuck”.
          </AppText>
          <NameForm initialName="" submitLabel="Write its steps" onSubmit={addPlan} />
        </Sheet>
      )}
    </>
  );
}
