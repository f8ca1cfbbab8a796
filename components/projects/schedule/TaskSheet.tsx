import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FormScope, SubmitButton } from '@/components/forms/FormScope';
import { NameField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/Choices';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { PHASE_LABELS } from '@/lib/features/projects/schedule/buildGanttSections';
import {
  moveTaskToPhase,
  patchTaskEdit,
  type TaskChange,
  type TaskPatch,
} from '@/lib/features/projects/schedule/editTasks';
import type { Task } from '@/lib/features/projects/schedule/resolveTasks';
import type { TaskPhase } from '@/lib/storage/tables/projects/planningSchemas';
import type { ScheduleEditor } from './scheduleEditor';
import { TaskDateFields, TaskNumberFields, TaskPredecessorList } from './TaskFields';

interface TaskSheetProps {
  editor: ScheduleEditor;
  task: Task;
  onDone: () => void;
  onClose: () => void;
}

/** Stores the edits of `task`. A change that would break the schedule is refused with its reason. */
export function TaskSheet({ editor, task, onDone, onClose }: TaskSheetProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);
  const [isDeleting, setIsDeleting] = useState(false);

  function patchTask(patch: TaskPatch): void {
    setErrorMessage(null);
    editor.updateEdits((edits) => patchTaskEdit(edits, task.id, patch));
  }

  function applyChange(change: TaskChange): void {
    if (change.isOk) patchTask(change.value);
    else setErrorMessage(change.error);
  }

  // Stable handlers let the name, the phase and the footer skip rendering while a number is typed.
  const renameTask = useStableCallback((name: string) => patchTask({ task: name }));
  const selectPhase = useStableCallback((phase: TaskPhase) =>
    patchTask(moveTaskToPhase(editor.source, task, phase)),
  );
  const deleteTask = useStableCallback(() => {
    onDone();
    patchTask({ isDeleted: true });
  });

  const fieldProps = { editor, task, onChange: applyChange };
  const footer = (
    <>
      {errorMessage ? (
        <ScrollView role="alert" style={styles.error}>
          <Notice tone="red" title="Not changed" text={errorMessage} />
        </ScrollView>
      ) : null}
      <Row gap="sm">
        <Button label="Delete" variant="danger" onPress={() => setIsDeleting(true)} />
        <SubmitButton label="Done" shouldFill onPress={onDone} />
      </Row>
    </>
  );
  return (
    <FormScope>
      <Sheet
        title={isDeleting ? `Delete ${task.name}?` : 'Edit task'}
        onClose={onClose}
        footer={!isDeleting && footer}
      >
        {isDeleting ? (
          <Confirmation
            message="Tasks that wait for it will wait for the tasks before it."
            confirmLabel="Delete task"
            onConfirm={deleteTask}
            onClose={() => setIsDeleting(false)}
          />
        ) : (
          <>
            <NameField label="Task name" value={task.name} onChange={renameTask} />
            <SegmentedControl
              label="Phase"
              choices={editor.options.phases.map((value) => ({ value, label: PHASE_LABELS[value] }))}
              value={task.phase}
              onChange={selectPhase}
            />
            <TaskNumberFields {...fieldProps} />
            <TaskDateFields {...fieldProps} />
            <TaskPredecessorList {...fieldProps} />
          </>
        )}
      </Sheet>
    </FormScope>
  );
}

const styles = StyleSheet.create({
  // The message for a long cycle would otherwise cover the fields.
  error: { maxHeight: 190 },
});
