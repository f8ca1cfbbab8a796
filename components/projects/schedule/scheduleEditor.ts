import type { Result } from '@/lib/core/result';
import type { ScheduleOptions } from '@/lib/features/projects/schedule/buildGanttSections';
import type { DatedSchedule } from '@/lib/features/projects/schedule/evaluateSchedule';
import type { ScheduleSource } from '@/lib/features/projects/schedule/resolveTasks';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import type { TaskEdit } from '@/lib/storage/tables/projects/planningSchemas';

export interface ScheduleEditor {
  source: ScheduleSource;
  schedule: Result<DatedSchedule, string>;
  options: ScheduleOptions;
  /** The task cost input in the plan's currency, for a schedule that tracks cost and progress. */
  costInput?: InputDefinition;
  updateEdits: (getNextEdits: (current: TaskEdit[]) => TaskEdit[]) => void;
}
