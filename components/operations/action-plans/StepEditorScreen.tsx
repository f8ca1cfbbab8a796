import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FieldError, InputBox } from '@/components/forms/InputBox';
import { navigateBack } from '@/components/navigation/navigateBack';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import {
  hasEditedSteps,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  selectPlanEdit,
  swapSteps,
} from '@/lib/features/operations/action-plans/planSteps';
import { createId } from '@/lib/storage/createId';
import { deleteRecord } from '@/lib/storage/records';
import {
  ACTION_PLAN_EDITS_TABLE,
  type ActionPlanEdit,
} from '@/lib/storage/tables/operations/actionPlanEdits';
import type { ActionPlanProps } from './ActionPlanRoute';

const TITLE = 'Edit the steps';

type Steps = ActionPlanEdit['steps'];

interface StepFieldProps {
  text: string;
  index: number;
  stepCount: number;
  updateSteps: (getNextSteps: (steps: Steps) => Steps) => void;
}

function StepField({ text, index, stepCount, updateSteps }: StepFieldProps): ReactElement {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const stepNo = index + 1;
  return (
    <Column>
      <Row justify="space-between">
        <AppText variant="button">{`Step ${stepNo}`}</AppText>
        <Row>
          <IconButton
            label={`Move step ${stepNo} up`}
            icon={ArrowUp}
            isDisabled={index === 0}
            onPress={() => updateSteps((steps) => swapSteps(steps, index - 1))}
          />
          <IconButton
            label={`Move step ${stepNo} down`}
            icon={ArrowDown}
            isDisabled={stepNo === stepCount}
            onPress={() => updateSteps((steps) => swapSteps(steps, index))}
          />
          <IconButton
            label={`Delete step ${stepNo}`}
            icon={Trash}
            isDisabled={stepCount === 1}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </Row>
      </Row>
      <InputBox
        aria-label={`Step ${stepNo}`}
        placeholder="An empty step is left out of the plan"
        multiline
        maxLength={MAX_STEP_LENGTH}
        value={text}
        onChangeText={(nextText) =>
          updateSteps((steps) =>
            steps.map((step, stepIndex) => (stepIndex === index ? { ...step, text: nextText } : step)),
          )
        }
      />
      {text.length >= MAX_STEP_LENGTH && (
        <FieldError message={`A step holds up to ${MAX_STEP_LENGTH} characters.`} />
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete step ${stepNo}?`}
          message={text || 'This step is empty.'}
          confirmLabel="Delete"
          onConfirm={() => updateSteps((steps) => steps.filter((_, stepIndex) => stepIndex !== index))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Column>
  );
}

function StepEditor({ plan, edit }: ActionPlanProps & { edit: ActionPlanEdit }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { steps } = edit;
  const updateEdit = useRecordUpdate(selectPlanEdit(plan));
  const [isConfirmingRestore, setIsConfirmingRestore] = useState(false);
  const updateSteps: StepFieldProps['updateSteps'] = (getNextSteps) =>
    updateEdit((current) => ({ ...current, steps: getNextSteps(current.steps) }));

  function addStep(): void {
    const step = { id: createId(), text: '' };
    updateSteps((current) => [...current, step]);
  }

  async function restoreOriginals(): Promise<void> {
    setIsConfirmingRestore(false);
    if (await writeDatabase((connection) => deleteRecord(connection, ACTION_PLAN_EDITS_TABLE, plan.id)))
      navigateBack();
  }

  return (
    <Screen title={TITLE} subtitle={plan.title}>
      <Notice
        tone="info"
        text="Edits save themselves and apply to every furnace. An open incident keeps the steps it started with. Keep the steps that protect people first."
      />
      {steps.map(({ id, text }, index) => (
        <StepField key={id} text={text} index={index} stepCount={steps.length} updateSteps={updateSteps} />
      ))}
      <Button
        label={steps.length < MAX_STEP_COUNT ? 'Add a step' : `A plan holds up to ${MAX_STEP_COUNT} steps`}
        icon={Plus}
        variant="secondary"
        isDisabled={steps.length >= MAX_STEP_COUNT}
        onPress={addStep}
      />
      {hasEditedSteps(
        plan,
        steps.map((step) => step.text),
      ) && (
        <Button
          label="Restore the original steps"
          variant="danger"
          onPress={() => setIsConfirmingRestore(true)}
        />
      )}
      {isConfirmingRestore && (
        <ConfirmSheet
          title="Restore the original steps?"
          message="Your plant’s version of this plan is deleted. Recorded incidents do not change."
          confirmLabel="Restore"
          onConfirm={() => void restoreOriginals()}
          onClose={() => setIsConfirmingRestore(false)}
        />
      )}
    </Screen>
  );
}

export function StepEditorScreen({ plan }: ActionPlanProps): ReactElement {
  const query = useRecord(selectPlanEdit(plan));
  return (
    <QueryScreen title={TITLE} query={query}>
      {(edit) => <StepEditor plan={plan} edit={edit} />}
    </QueryScreen>
  );
}
