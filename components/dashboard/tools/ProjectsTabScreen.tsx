import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { RepairPlanList } from '@/components/projects/repairs/RepairPlanList';
import { ProjectList } from '@/components/projects/studies/ProjectList';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Button } from '@/components/ui/Button';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { listProjects } from '@/lib/storage/tables/projects/projects';
import { listRepairPlans } from '@/lib/storage/tables/projects/repairPlans';

const CREATE_ACTIONS = {
  projects: { label: 'New study', onPress: () => router.push('/projects/new') },
  repairPlans: { label: 'New repair plan', onPress: () => router.push('/projects/repairs/new') },
};
type ListId = keyof typeof CREATE_ACTIONS;

const LIST_CHOICES: Choice<ListId>[] = [
  { value: 'projects', label: 'Feasibility studies' },
  { value: 'repairPlans', label: 'Repair plans' },
];

export function ProjectsTabScreen(): ReactElement {
  const [listId, setListId] = useState<ListId>('projects');
  const query = useDatabaseQuery(['projectsTab'], async (connection) => ({
    projects: await listProjects(connection),
    repairPlans: await listRepairPlans(connection),
  }));
  return (
    <QueryScreen title="Projects" isTabRoot query={query}>
      {({ projects, repairPlans }) => (
        <Screen
          title="Projects"
          isTabRoot
          isScrollable={false}
          toolbar={
            <SegmentedControl label="List" choices={LIST_CHOICES} value={listId} onChange={setListId} />
          }
          footer={<Button {...CREATE_ACTIONS[listId]} icon={Plus} shouldFill />}
        >
          {listId === 'projects' ? <ProjectList {...projects} /> : <RepairPlanList {...repairPlans} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
