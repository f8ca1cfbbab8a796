import type { ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow } from '@/components/ui/Figures';
import { StatusChip } from '@/components/ui/StatusChip';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatDate } from '@/lib/display/formatDate';
import { duplicateRecord } from '@/lib/features/projects/studies/editProject';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { SKYLINE_DRAWING } from '@/lib/features/projects/studies/illustrations';
import { describeCapacity, listSummaryFigures } from '@/lib/features/projects/studies/studyFigures';
import type { RecordList } from '@/lib/storage/records';
import { PROJECTS_TABLE, saveProject, type Project } from '@/lib/storage/tables/projects/projects';
import { RecordRow } from './RecordRow';

function ProjectRow({ project }: { project: Project }): ReactElement {
  const outcome = evaluateProject(project);
  return (
    <RecordRow
      record={project}
      subtitle={`${describeCapacity(project)} · ${formatDate(project.updatedAt)}`}
      recordPath={`/projects/${project.id}`}
      table={PROJECTS_TABLE}
      duplicateItem={duplicateRecord}
      saveItem={saveProject}
      deleteMessage="Its inputs, the values that you typed over and its schedule are deleted."
    >
      {outcome.isOk ? (
        <FigureRow figures={listSummaryFigures(outcome.value)} size="title" />
      ) : (
        <StatusChip tone="red" label="Inputs need correcting" isPlain />
      )}
    </RecordRow>
  );
}

export function ProjectList({ records, unreadableCount }: RecordList<Project>): ReactElement {
  return (
    <VirtualList
      items={records}
      header={unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
      renderRow={(project) => <ProjectRow project={project} />}
      emptyState={
        <EmptyState
          illustration={<DrawingView drawing={SKYLINE_DRAWING} />}
          title="Plan an iron complex"
          message="Type the hot metal capacity to get its facilities, land, budget, manpower and schedule."
        />
      }
    />
  );
}
