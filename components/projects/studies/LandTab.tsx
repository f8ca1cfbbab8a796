import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, OverrideField } from '@/components/forms/NumberField';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { Card, Divider } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { FigureRow, FigureView } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { useDebouncedValue } from '@/components/ui/useDebouncedValue';
import type { SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import {
  bindProjectInputs,
  bindTotal,
  type StudyEditor,
} from '@/lib/features/projects/studies/bindProjectInputs';
import { buildSitePlan, formatDimensions } from '@/lib/features/projects/studies/buildSitePlan';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildStudyFigures, listLandUseFigures } from '@/lib/features/projects/studies/studyFigures';
import { SITE_INPUTS } from '@/lib/features/projects/studies/studyInputs';
import { FacilityValueGrid } from './BindingGrid';
import { SiteView } from './SiteView';

/** Building the site's geometry takes many frames, so it waits for a pause in typing. */
const SCENE_DELAY_MS = 700;

function SiteExplorer({ layout: currentLayout }: { layout: SiteLayout }): ReactElement {
  const layout = useDebouncedValue(currentLayout, SCENE_DELAY_MS);
  const [selectedType, setSelectedType] = useState<string | null>(null);
  const focusedType = layout.plots.find(({ type }) => type === selectedType)?.type ?? null;
  const caption = focusedType ? undefined : formatDimensions(layout.widthM, layout.depthM);
  return (
    <>
      <SiteView layout={layout} focusedType={focusedType} caption={caption} />
      <ChoiceChips
        label="Plot in view"
        choices={[
          { value: null, label: 'Whole site' },
          ...layout.plots.map(({ type }) => ({ value: type, label: FACILITY_LABELS[type].shortName })),
        ]}
        value={focusedType}
        onChange={setSelectedType}
        isScrollable
      />
    </>
  );
}

export function LandTab(editor: StudyEditor): ReactElement {
  const { study, updateProject } = editor;
  const { layout } = study;
  const { siteFactor } = bindProjectInputs(SITE_INPUTS, study.project.inputs, updateProject);
  return (
    <ScreenScrollView>
      <ResultPane>
        <OutcomeGate outcome={layout}>
          {(value) => (
            <>
              <SiteExplorer layout={value} />
              <Card>
                <FigureView {...buildStudyFigures(study).land} size="headline" />
                <Divider />
                <FigureRow figures={listLandUseFigures(value, study.plan.landHa.value)} size="title" />
                <ResultFooter
                  inputGroups={[{ id: study.project.id, title: 'Site', bindings: [siteFactor] }]}
                  methodNotes={[PROJECT_METHOD_NOTES.land]}
                />
              </Card>
            </>
          )}
        </OutcomeGate>
      </ResultPane>
      <FieldGrid>
        <OverrideField {...bindTotal(editor, 'landHa')} />
        <NumberField {...siteFactor} />
      </FieldGrid>
      {!layout.isOk && <Notice tone="red" text={layout.error} />}
      <Section title="Area by unit">
        <FacilityValueGrid {...editor} valueKey="areaHa" />
      </Section>
      <ResultPane>
        {layout.isOk && (
          <Section title="Site plan">
            <ResultGate isSecondary>
              <Card>
                <Chart buildDrawing={(width) => buildSitePlan(layout.value, width)} />
              </Card>
            </ResultGate>
          </Section>
        )}
      </ResultPane>
    </ScreenScrollView>
  );
}
