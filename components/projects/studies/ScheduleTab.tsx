import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { TaskScheduleSection } from '@/components/projects/schedule/TaskScheduleSection';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { formatIsoDate, getScheduleDate } from '@/lib/features/projects/schedule/scheduleDates';
import { CRITICAL_PATH_NOTE } from '@/lib/features/projects/schedule/scheduleMethod';
import type { StudyEditor } from '@/lib/features/projects/studies/bindProjectInputs';
import { PROJECT_SCHEDULE_OPTIONS } from '@/lib/features/projects/studies/buildProjectTemplate';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';

export function ScheduleTab({ study, updateProject }: StudyEditor): ReactElement {
  const { duration, finish } = buildStudyFigures(study);
  return (
    <ScreenScrollView>
      <ResultPane>
        <Card>
          <FigureRow figures={[duration, finish]} />
          <ResultFooter inputGroups={[]} methodNotes={[PROJECT_METHOD_NOTES.schedule, CRITICAL_PATH_NOTE]} />
        </Card>
        <DateTimeField
          label="Project start"
          modes={['date']}
          value={getScheduleDate(study.project.startDate, 0)}
          onChange={(date) => updateProject((current) => ({ ...current, startDate: formatIsoDate(date) }))}
        />
      </ResultPane>
      <TaskScheduleSection
        editor={{
          source: study.scheduleSource,
          schedule: study.schedule,
          options: PROJECT_SCHEDULE_OPTIONS,
          updateEdits: (getNextEdits) =>
            updateProject((current) => ({ ...current, schedule: getNextEdits(current.schedule) })),
        }}
      />
    </ScreenScrollView>
  );
}
