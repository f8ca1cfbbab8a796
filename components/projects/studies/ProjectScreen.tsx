import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import type { Choice } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabStrip } from '@/components/ui/TabStrip';
import { NO_RESULT_FIGURE } from '@/lib/display/figures';
import { buildProjectReport } from '@/lib/features/projects/studies/buildProjectReport';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { describeCapacity, listSummaryFigures } from '@/lib/features/projects/studies/studyFigures';
import { selectDatedRecord } from '@/lib/storage/recordSource';
import { PROJECTS_TABLE, type Project } from '@/lib/storage/tables/projects/projects';
import { BudgetTab } from './BudgetTab';
import { CapacityTab } from './CapacityTab';
import { FacilitiesTab } from './FacilitiesTab';
import { LandTab } from './LandTab';
import { ManpowerTab } from './ManpowerTab';
import { ScheduleTab } from './ScheduleTab';

const STUDY_TABS = {
  facilities: FacilitiesTab,
  land: LandTab,
  budget: BudgetTab,
  manpower: ManpowerTab,
  schedule: ScheduleTab,
};
type TabId = 'capacity' | keyof typeof STUDY_TABS;

const TABS: Choice<TabId>[] = [
  { value: 'capacity', label: 'Capacity' },
  { value: 'facilities', label: 'Facilities' },
  { value: 'land', label: 'Land' },
  { value: 'budget', label: 'Budget' },
  { value: 'manpower', label: 'Manpower' },
  { value: 'schedule', label: 'Schedule' },
];

function ProjectEditor({ project }: { project: Project }): ReactElement {
  const updateProject = useRecordUpdate(selectDatedRecord(PROJECTS_TABLE, project.id));
  const [tabId, setTabId] = useState<TabId>('capacity');
  const outcome = evaluateProject(project);
  const study = outcome.isOk ? outcome.value : null;
  const StudyTab = tabId === 'capacity' ? null : STUDY_TABS[tabId];
  return (
    <Screen
      title={project.name}
      subtitle={describeCapacity(project)}
      actions={<ReportButton buildReport={study && (() => buildProjectReport(study))} />}
      toolbar={<TabStrip tabs={TABS} value={tabId} onChange={setTabId} />}
      summary={study ? listSummaryFigures(study) : [NO_RESULT_FIGURE]}
      isScrollable={false}
      isWide
      contentKey={tabId}
    >
      {!StudyTab && <CapacityTab project={project} outcome={outcome} updateProject={updateProject} />}
      {StudyTab && study && <StudyTab study={study} updateProject={updateProject} />}
      {StudyTab && !outcome.isOk && (
        <ScreenScrollView>
          <Notice
            tone="red"
            title="No result"
            text={outcome.error}
            action={{ label: 'Open Capacity', onPress: () => setTabId('capacity') }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function ProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useRecord(selectDatedRecord(PROJECTS_TABLE, projectId));
  return (
    <QueryScreen title="Feasibility study" query={query}>
      {(project) => <ProjectEditor key={projectId} project={project} />}
    </QueryScreen>
  );
}
