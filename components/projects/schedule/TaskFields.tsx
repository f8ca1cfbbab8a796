import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, OverrideField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { createSuccess } from '@/lib/core/result';
import {
  moveTaskEnd,
  moveTaskStart,
  resetPredecessors,
  togglePredecessor,
  type TaskChange,
} from '@/lib/features/projects/schedule/editTasks';
import { resolveTasks, type Task } from '@/lib/features/projects/schedule/resolveTasks';
import { formatScheduleDay, getScheduleDate } from '@/lib/features/projects/schedule/scheduleDates';
import { TASK_INPUTS } from '@/lib/features/projects/schedule/taskInputs';
import { bindInputs } from '@/lib/inputs/inputEntries';
import type { ScheduleEditor } from './scheduleEditor';

interface TaskFieldsProps {
  editor: ScheduleEditor;
  task: Task;
  onChange: (change: TaskChange) => void;
}

const EMPTY_VALUES = { durationDays: null, cost: null, progressPct: null };

export function TaskNumberFields({ editor: { costInput }, task, onChange }: TaskFieldsProps): ReactElement {
  const fields = bindInputs(
    TASK_INPUTS,
    task.edit ?? EMPTY_VALUES,
    { ...task.defaults, progressPct: 0 },
    (patch) => onChange(createSuccess(patch)),
  );
  if (!costInput) return <OverrideField {...fields.durationDays} />;
  return (
    <>
      <NumberField {...fields.progressPct} />
      <FieldGrid>
        <OverrideField {...fields.durationDays} />
        <OverrideField {...fields.cost} definition={costInput} />
      </FieldGrid>
    </>
  );
}

/** Renders nothing while the schedule has no dates. */
export function TaskDateFields({
  editor: { source, schedule },
  task,
  onChange,
}: TaskFieldsProps): ReactElement | null {
  const timedTask = schedule.isOk && schedule.value.tasks.find(({ id }) => id === task.id);
  if (!timedTask) return null;
  return (
    <>
      <FieldGrid>
        <DateTimeField
          label="Start"
          modes={['date']}
          value={getScheduleDate(source.startDate, timedTask.startDay)}
          onChange={(date) => onChange(moveTaskStart(schedule.value, task, date))}
        />
        <DateTimeField
          label="End"
          modes={['date']}
          value={getScheduleDate(source.startDate, timedTask.finishDay - 1)}
          onChange={(date) => onChange(moveTaskEnd(source, timedTask, date))}
        />
      </FieldGrid>
      {task.edit?.start ? (
        <Row gap="sm" justify="space-between">
          <AppText variant="caption" color="textSecondary">
            Starts no earlier than {formatScheduleDay(source.startDate, task.minStartDay)}
          </AppText>
          <TextButton
            label="Reset"
            accessibilityLabel="Reset Start"
            isSmall
            onPress={() => onChange(createSuccess({ start: null }))}
          />
        </Row>
      ) : null}
    </>
  );
}

export function TaskPredecessorList({ editor: { source }, task, onChange }: TaskFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const otherTasks = resolveTasks(source).filter(({ id }) => id !== task.id);
  const predecessorNames = otherTasks
    .filter(({ id }) => task.predecessorIds.includes(id))
    .map(({ name }) => name);
  return (
    <ListCard>
      <ListRow
        title="Waits for"
        subtitle={predecessorNames.join(' · ') || 'No other task'}
        trailing={
          <AppText variant="button" color="primary">
            {isExpanded ? 'Hide' : 'Change'}
          </AppText>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {task.edit?.predecessorIds && !task.edit.isCustom && (
        <TextButton
          label="Reset to the starting links"
          isSmall
          onPress={() => onChange(resetPredecessors(source, task))}
        />
      )}
      {isExpanded &&
        otherTasks.map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={task.predecessorIds.includes(id)}
            onChange={() => onChange(togglePredecessor(source, task, id))}
          />
        ))}
    </ListCard>
  );
}
