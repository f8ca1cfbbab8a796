import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, OverrideField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card, Divider } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import {
  bindProjectInputs,
  bindTotal,
  type StudyEditor,
} from '@/lib/features/projects/studies/bindProjectInputs';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';
import { SITE_INPUTS } from '@/lib/features/projects/studies/studyInputs';
import { buildManpowerTable, listShiftBars } from '@/lib/features/projects/studies/studyTables';
import { FacilityValueGrid } from './BindingGrid';

export function ManpowerTab(editor: StudyEditor): ReactElement {
  const { study, updateProject } = editor;
  const { people, productivity } = buildStudyFigures(study);
  const { shiftWorkersPct } = bindProjectInputs(SITE_INPUTS, study.project.inputs, updateProject);
  return (
    <ScreenScrollView>
      <ResultPane>
        <ResultGate>
          <Card>
            <FigureRow figures={[people, productivity]} />
            <Divider />
            <Deferred>
              <Chart buildDrawing={(width) => buildBarChart(listShiftBars(study), width)} />
            </Deferred>
            <ResultFooter
              inputGroups={[{ id: study.project.id, title: 'Shifts', bindings: [shiftWorkersPct] }]}
              methodNotes={[PROJECT_METHOD_NOTES.manpower]}
            />
          </Card>
        </ResultGate>
      </ResultPane>
      <FieldGrid>
        <OverrideField {...bindTotal(editor, 'manpower')} />
        <NumberField {...shiftWorkersPct} />
      </FieldGrid>
      <Section title="By unit, with four crews">
        <ResultGate isSecondary>
          <DataTable {...buildManpowerTable(study)} />
        </ResultGate>
        <CollapsibleCard title="People by unit" summary="Type over an estimate with your own norms">
          <FacilityValueGrid {...editor} valueKey="headcount" />
        </CollapsibleCard>
      </Section>
    </ScreenScrollView>
  );
}
