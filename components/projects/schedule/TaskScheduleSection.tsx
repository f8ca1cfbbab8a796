import { useState, type ReactElement } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { buildGanttSections } from '@/lib/features/projects/schedule/buildGanttSections';
import { isEmptyTaskEdit, patchTaskEdit } from '@/lib/features/projects/schedule/editTasks';
import { resolveTasks } from '@/lib/features/projects/schedule/resolveTasks';
import { MAX_TASK_COUNT } from '@/lib/features/projects/schedule/taskInputs';
import { createId } from '@/lib/storage/createId';
import { GanttChart, GanttLegend } from './GanttChart';
import type { ScheduleEditor } from './scheduleEditor';
import { TaskSheet } from './TaskSheet';

/** The Gantt charts, or without dates a plain list through which the cause can be corrected. */
function TaskOverview({
  editor: { source, schedule, options },
  onSelectTask,
}: {
  editor: ScheduleEditor;
  onSelectTask: (id: string) => void;
}): ReactElement {
  if (!schedule.isOk) {
    return (
      <>
        <Notice tone="red" title="No schedule" text={schedule.error} />
        <ListCard>
          {resolveTasks(source).map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => onSelectTask(id)} />
          ))}
        </ListCard>
      </>
    );
  }
  if (schedule.value.tasks.length === 0) {
    return <AppText color="textSecondary">No tasks. Add one, or reset to the starting list.</AppText>;
  }
  return (
    <>
      <GanttLegend hasProgress={options.hasCostAndProgress} />
      {buildGanttSections(schedule.value, options).map((section) => (
        <GanttChart key={section.title} section={section} onSelectTask={onSelectTask} />
      ))}
    </>
  );
}

export function TaskScheduleSection({ editor }: { editor: ScheduleEditor }): ReactElement {
  const showToast = useToast();
  // The chart is covered while a task is open, so it keeps `initialEditor` and skips each keystroke.
  const [selection, setSelection] = useState<{ taskId: string; initialEditor: ScheduleEditor } | null>(null);
  const [isResetting, setIsResetting] = useState(false);
  const tasks = resolveTasks(editor.source);
  const selectedTask = tasks.find(({ id }) => id === selection?.taskId);
  const selectTask = useStableCallback((taskId: string) => setSelection({ taskId, initialEditor: editor }));

  function addTask(): void {
    if (tasks.length >= MAX_TASK_COUNT) {
      showToast({ text: `A schedule holds up to ${MAX_TASK_COUNT} tasks. Delete one first.` });
      return;
    }
    const id = createId();
    editor.updateEdits((edits) => patchTaskEdit(edits, id, { isCustom: true }));
    selectTask(id);
  }

  /** Closing a task that was just added and not edited takes it back. */
  function dismissTask(): void {
    const isUntouched =
      selectedTask?.edit &&
      !selection?.initialEditor.source.edits.some(({ id }) => id === selectedTask.id) &&
      isEmptyTaskEdit(selectedTask.edit);
    if (isUntouched) editor.updateEdits((edits) => edits.filter(({ id }) => id !== selectedTask.id));
    setSelection(null);
  }

  function resetTasks(): void {
    setIsResetting(false);
    editor.updateEdits(() => []);
  }

  return (
    <Section
      title="Tasks"
      trailing={
        <>
          {editor.source.edits.length > 0 && (
            <TextButton label="Reset" accessibilityLabel="Reset tasks" onPress={() => setIsResetting(true)} />
          )}
          <TextButton label="Add task" onPress={addTask} />
        </>
      }
    >
      <ResultGate isSecondary>
        <TaskOverview
          editor={selection && selectedTask ? selection.initialEditor : editor}
          onSelectTask={selectTask}
        />
      </ResultGate>
      {selectedTask && (
        <TaskSheet
          editor={editor}
          task={selectedTask}
          onDone={() => setSelection(null)}
          onClose={dismissTask}
        />
      )}
      {isResetting && (
        <ConfirmSheet
          title="Reset all tasks?"
          message="The starting task list returns. Tasks that you added, and everything that you entered in a task, are deleted."
          confirmLabel="Reset"
          onConfirm={resetTasks}
          onClose={() => setIsResetting(false)}
        />
      )}
    </Section>
  );
}
