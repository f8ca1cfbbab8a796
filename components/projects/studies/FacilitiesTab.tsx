import { useState, type ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { Deferred } from '@/components/ui/Deferred';
import { FigureView } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import {
  bindFacilityValue,
  bindProjectInputs,
  type StudyEditor,
} from '@/lib/features/projects/studies/bindProjectInputs';
import {
  describeFacility,
  describeFacilitySize,
  describeOmittedFacilities,
  listFacilityAdvice,
} from '@/lib/features/projects/studies/describeFacility';
import { DESIGN_INPUTS } from '@/lib/features/projects/studies/designInputs';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildFacilityTable } from '@/lib/features/projects/studies/studyTables';
import { BindingGrid } from './BindingGrid';
import { FacilityView } from './FacilityView';

const SIZE_KEYS = ['count', 'size'] as const;
const UTILITY_KEYS = ['powerMw', 'waterM3h'] as const;
const METHOD_NOTES = [PROJECT_METHOD_NOTES.sizing, PROJECT_METHOD_NOTES.utilities];

export function FacilitiesTab(editor: StudyEditor): ReactElement {
  const { study, updateProject } = editor;
  const { facilities } = study.plan;
  const [selectedType, setSelectedType] = useState<FacilityType | null>(null);
  const facility = facilities.find(({ type }) => type === selectedType) ?? facilities[0];
  const designBindings = Object.values(bindProjectInputs(DESIGN_INPUTS, study.project.inputs, updateProject));
  const omittedText = describeOmittedFacilities(study);
  return (
    <ScreenScrollView>
      <ResultPane>
        <Deferred>
          <FacilityView type={facility.type} count={facility.count.value} size={facility.size.value} />
        </Deferred>
        <ChoiceChips
          label="Facility"
          choices={facilities.map(({ type }) => ({ value: type, label: FACILITY_LABELS[type].shortName }))}
          value={facility.type}
          onChange={setSelectedType}
          isScrollable
        />
        <ResultGate>
          <Card>
            <Column gap="xs">
              <FigureView
                label={FACILITY_LABELS[facility.type].name}
                value={describeFacilitySize(facility)}
              />
              <AppText color="textSecondary">{describeFacility(study, facility)}</AppText>
            </Column>
            <ResultFooter
              inputGroups={[{ id: study.project.id, title: 'Design basis', bindings: designBindings }]}
              methodNotes={METHOD_NOTES}
            />
          </Card>
        </ResultGate>
      </ResultPane>
      <Column key={facility.type} gap="md">
        <BindingGrid bindings={SIZE_KEYS.map((key) => bindFacilityValue(editor, facility, key))} isOverride />
        {listFacilityAdvice(facility).map((advice) => (
          <Notice key={advice.text} {...advice} />
        ))}
        <BindingGrid
          bindings={UTILITY_KEYS.map((key) => bindFacilityValue(editor, facility, key))}
          isOverride
        />
      </Column>
      <Section title="All facilities">
        <ResultGate isSecondary>
          <DataTable {...buildFacilityTable(study)} />
          {omittedText ? (
            <AppText variant="caption" color="textSecondary">
              {omittedText}
            </AppText>
          ) : null}
        </ResultGate>
        <CollapsibleCard title="Design basis" summary="Productivity, operating days, ovens, stock and gas">
          <BindingGrid bindings={designBindings} />
        </CollapsibleCard>
      </Section>
    </ScreenScrollView>
  );
}
