import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ResultPane } from '@/components/ui/ResultPane';
import { Section } from '@/components/ui/Section';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import { SPACING } from '@/lib/display/tokens';
import type { ChecklistChange, ChecklistItem } from '@/lib/features/planners/common/planState';
import { getFindingsStatus, STEP_TITLES } from '@/lib/features/planners/common/planSteps';
import { createId } from '@/lib/storage/createId';
import { ChecklistItemForm } from './ChecklistItemForm';
import { ScheduleText } from './ScheduleRow';
import { StepLayout } from './StepLayout';
import { StepResults } from './StepResults';
import type { WizardProps } from './wizard';

function StateNotice({ wizard: { plan, editor, evaluation } }: WizardProps): ReactElement | null {
  const { findings, checklist, outcome } = evaluation;
  if (!outcome.isOk) return null;
  const invalidStepId = getKeys(findings).find((stepId) => getFindingsStatus(findings[stepId]) === 'red');
  if (invalidStepId) {
    return (
      <Notice
        tone="red"
        text={`The plan stays a draft while “${STEP_TITLES[invalidStepId]}” breaches a limit.`}
        action={{ label: 'Review', onPress: () => editor.openStep(invalidStepId) }}
      />
    );
  }
  if (plan.state === 'done')
    return <Notice tone="green" text="Every item is ticked. Any edit returns the plan to ready." />;
  if (!checklist.every((item) => item.done))
    return <Notice tone="info" text="Every step is valid. The plan is done when all items are ticked." />;
  return (
    <Notice
      tone="amber"
      text="The plan has changed since these items were ticked. Check that they still hold."
      action={{ label: 'Mark as done', onPress: () => editor.changeChecklist({}, evaluation) }}
    />
  );
}

export function ChecklistStep({ wizard }: WizardProps): ReactElement {
  const { editor, evaluation } = wizard;
  return (
    <StepLayout wizard={wizard}>
      <ResultPane>
        <StepResults wizard={wizard} />
        <StateNotice wizard={wizard} />
      </ResultPane>
      <Checklist
        checklist={evaluation.checklist}
        onChange={(change) => editor.changeChecklist(change, evaluation)}
      />
    </StepLayout>
  );
}

interface ChecklistProps {
  checklist: readonly ChecklistItem[];
  onChange: (change: ChecklistChange) => void;
}

export function Checklist({ checklist, onChange: changeChecklist }: ChecklistProps): ReactElement {
  const [itemToDelete, setItemToDelete] = useState<ChecklistItem | null>(null);
  const doneCount = checklist.filter((item) => item.done).length;

  function deleteItem({ id }: ChecklistItem): void {
    setItemToDelete(null);
    changeChecklist({ customChecks: { [id]: null } });
  }

  return (
    <>
      <Section title="Checks" trailing={<ScheduleText detail={`${doneCount} of ${checklist.length} done`} />}>
        <ProgressBar label="Checks done" fraction={doneCount / checklist.length} />
        <ListCard>
          {checklist.map((item) => (
            <Row key={item.id}>
              {item.isCustom && (
                <IconButton
                  label={`Delete ${item.text}`}
                  icon={Trash}
                  onPress={() => setItemToDelete(item)}
                />
              )}
              <Column shouldFill style={item.isCustom && styles.customItem}>
                <CheckboxRow
                  title={item.text}
                  isChecked={item.done}
                  onChange={(done) => changeChecklist({ ticks: { [item.id]: done } })}
                />
              </Column>
            </Row>
          ))}
        </ListCard>
      </Section>
      <ChecklistItemForm
        checklist={checklist}
        onAdd={(text) => changeChecklist({ customChecks: { [createId()]: { text, position: Date.now() } } })}
      />
      {itemToDelete && (
        <ConfirmSheet
          title="Delete this item?"
          message={itemToDelete.text}
          confirmLabel="Delete"
          onConfirm={() => deleteItem(itemToDelete)}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customItem: { marginLeft: -SPACING.xs },
});
