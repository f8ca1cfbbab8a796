import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import { selectPlanEdit, type PlanListKey } from '@/lib/features/operations/action-plans/planEdits';
import type { ActionPlanEdit } from '@/lib/storage/tables/operations/actionPlanEdits';
import { PlanDetailsEditor } from './PlanDetailsEditor';
import { PlanListEditor } from './PlanListEditor';

const TITLE = 'Edit plan';

type EditorTab = PlanListKey | 'details';

const LIST_TABS: Choice<EditorTab>[] = [
  { value: 'steps', label: 'Steps' },
  { value: 'signs', label: 'Signs' },
  { value: 'prohibitions', label: 'Never' },
];
const PLANT_PLAN_TABS: Choice<EditorTab>[] = [...LIST_TABS, { value: 'details', label: 'Details' }];

function PlanEditor({ edit }: { edit: ActionPlanEdit }): ReactElement {
  const updateEdit = useRecordUpdate(selectPlanEdit(edit.id));
  const [tab, setTab] = useState<EditorTab>('steps');
  const { id, details } = edit;
  return (
    <Screen
      title={TITLE}
      subtitle={(details ?? findActionPlan(id))?.title}
      contentKey={tab}
      toolbar={
        <SegmentedControl
          label="Part of the plan"
          choices={details ? PLANT_PLAN_TABS : LIST_TABS}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab !== 'details' && <PlanListEditor edit={edit} listKey={tab} updateEdit={updateEdit} />}
      {tab === 'details' && details && (
        <PlanDetailsEditor planId={id} details={details} updateEdit={updateEdit} />
      )}
      <AppText variant="caption" color="textSecondary">
        Edits save themselves and apply to every furnace on this phone. An open incident keeps the text that
        it started with.
      </AppText>
    </Screen>
  );
}

export function PlanEditorScreen(): ReactElement {
  const { actionPlanId } = useLocalSearchParams<{ actionPlanId: string }>();
  const query = useRecord(selectPlanEdit(actionPlanId));
  return (
    <QueryScreen title={TITLE} query={query}>
      {(edit) => <PlanEditor edit={edit} />}
    </QueryScreen>
  );
}
