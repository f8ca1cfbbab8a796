import { useState, type ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { bindCapacity } from '@/lib/features/projects/studies/bindProjectInputs';
import { createProject } from '@/lib/features/projects/studies/editProject';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';
import { saveProject } from '@/lib/storage/tables/projects/projects';
import { NewRecordScreen } from './NewRecordScreen';
import { StudySummary } from './StudySummary';

export function NewProjectScreen(): ReactElement {
  const [project, setProject] = useState(() => createProject('Iron complex', null));
  return (
    <NewRecordScreen
      noun="study"
      defaultName={project.name}
      hasInput={project.capacityMtpa !== null}
      saveWithName={(connection, name) => saveProject(connection, { ...project, name })}
      recordPath={`/projects/${project.id}`}
    >
      <AppText color="textSecondary">
        One number is enough for a first study. You can type over everything that follows from it.
      </AppText>
      <NumberField {...bindCapacity(project, setProject)} />
      <OutcomeGate outcome={evaluateProject(project)}>
        {(study) => (
          <Card>
            <StudySummary study={study} />
            <FigureView {...buildStudyFigures(study).furnaces} />
          </Card>
        )}
      </OutcomeGate>
    </NewRecordScreen>
  );
}
