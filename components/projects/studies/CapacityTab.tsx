import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { NumberField } from '@/components/forms/NumberField';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import type { Result } from '@/lib/core/result';
import { convertProse } from '@/lib/display/convertProse';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  bindCapacity,
  bindFlows,
  bindProjectInputs,
  bindRates,
  type StudyEditor,
  type UpdateProject,
} from '@/lib/features/projects/studies/bindProjectInputs';
import { buildMaterialFlowDiagram } from '@/lib/features/projects/studies/buildMaterialFlowDiagram';
import { BURDEN_MIX_INPUTS } from '@/lib/features/projects/studies/capacityInputs';
import type { Study } from '@/lib/features/projects/studies/evaluateProject';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';
import type { Project } from '@/lib/storage/tables/projects/projects';
import { BindingGrid } from './BindingGrid';
import { OverrideNotices } from './OverrideNotices';
import { SourcingSection } from './SourcingSection';
import { StudySummary } from './StudySummary';

const METHOD_NOTES = Object.values(PROJECT_METHOD_NOTES);

function FlowCard({ study }: { study: Study }): ReactElement {
  const { powerDemand, generation, grid, water } = buildStudyFigures(study);
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {convertProse('Thousand dry tonnes a year')}
      </AppText>
      <Chart buildDrawing={(width) => buildMaterialFlowDiagram(study, width)} />
      <Divider />
      <FigureRow figures={[powerDemand, generation, grid, water]} columnCount={2} />
    </Card>
  );
}

function FlowSection({ study }: { study: Study }): ReactElement {
  return (
    <Section title="Annual flow">
      <ResultGate isSecondary>
        <FlowCard study={study} />
      </ResultGate>
    </Section>
  );
}

function FlowFields(editor: StudyEditor): ReactElement {
  const { oreKgPerThm, slagKgPerThm } = editor.study.inputs;
  return (
    <>
      <CollapsibleCard
        title={convertProse('Rates per tonne')}
        summary={`Ore ${formatQuantity(oreKgPerThm, 0, 'kg/t')} · slag ${formatQuantity(slagKgPerThm, 0, 'kg/t')}`}
      >
        <BindingGrid bindings={bindRates(editor)} isOverride />
      </CollapsibleCard>
      <CollapsibleCard title="Annual quantities" summary="Type over any flow">
        <BindingGrid bindings={bindFlows(editor)} isOverride />
      </CollapsibleCard>
    </>
  );
}

interface CapacityTabProps {
  project: Project;
  outcome: Result<Study, string>;
  updateProject: UpdateProject;
}

/** The only tab that works without a study, because every cause of a failure is corrected here. */
export function CapacityTab({ project, outcome, updateProject }: CapacityTabProps): ReactElement {
  const capacity = bindCapacity(project, updateProject);
  const mixBindings = Object.values(bindProjectInputs(BURDEN_MIX_INPUTS, project.inputs, updateProject));
  const study = outcome.isOk ? outcome.value : null;
  return (
    <ScreenScrollView>
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {(value) => (
            <Card>
              <StudySummary study={value} />
              <ResultFooter
                inputGroups={[
                  { id: project.id, title: 'Capacity and burden', bindings: [capacity, ...mixBindings] },
                ]}
                keyInputIds={[capacity.inputId, 'sinterPct', 'cokeKgPerThm']}
                methodNotes={METHOD_NOTES}
              />
            </Card>
          )}
        </OutcomeGate>
      </ResultPane>
      <NumberField {...capacity} />
      {study && <OverrideNotices study={study} updateProject={updateProject} />}
      <Section
        title="Burden mix"
        trailing={
          study && (
            <AppText variant="caption" color="textSecondary">
              Lump ore {formatQuantity(100 - study.inputs.sinterPct - study.inputs.pelletPct, 0, '%')}
            </AppText>
          )
        }
      >
        <BindingGrid bindings={mixBindings} />
      </Section>
      {study && <SourcingSection study={study} updateProject={updateProject} />}
      {study && (
        <ResultPane>
          <FlowSection study={study} />
        </ResultPane>
      )}
      {study && <FlowFields study={study} updateProject={updateProject} />}
    </ScreenScrollView>
  );
}
