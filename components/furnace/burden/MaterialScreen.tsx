import { parseISO } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { NameField } from '@/components/forms/TextField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Button } from '@/components/ui/Button';
import { Divider, ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard } from '@/components/ui/Section';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { getKeys } from '@/lib/core/records';
import { isCokeType, MATERIAL_TYPES } from '@/lib/engine/furnace/burden/materials';
import { dateChangedAnalysis, formatCalendarDate } from '@/lib/features/furnace/burden/analysisDate';
import { listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import { getMainConstituents } from '@/lib/features/furnace/burden/describeMaterial';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { listMinorFigures, MINOR_KEYS_BY_VIEW } from '@/lib/features/furnace/burden/resultViews';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { FieldHeading, MinorElementFields, MinorElementQuery } from './AnalysisFields';
import { FuelFields, OreFields } from './MaterialAnalysisFields';
import { SlagSummaryCard } from './SlagSummaryCard';
import { useBurdenEditor, type BurdenEditor } from './useBurdenEditor';
import { useCurrentBurden } from './useCurrentBurden';

const TYPE_CHOICES = MATERIAL_TYPES.map((type) => ({ value: type, label: MATERIAL_TYPE_LABELS[type] }));

function MaterialForm({ editor, material }: { editor: BurdenEditor; material: Material }): ReactElement {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDatePicked, setIsDatePicked] = useState(false);
  const { toolbar } = useTrial();
  const current = useCurrentBurden();
  const today = formatCalendarDate(useNow());
  const { furnace } = editor.furnaceBurden;
  const isFuel = isCokeType(material.type);
  const fields = editor.bindMaterial(material, (patch) => {
    const { analyzedOn } = isDatePicked
      ? material
      : dateChangedAnalysis({ ...material, ...patch }, material, today);
    editor.patchMaterial(material.id, { ...patch, analyzedOn });
  });
  const outcome = evaluateBurden(editor.furnaceBurden);
  const finding = checkAnalysis(material.name, resolveMaterial(material, furnace));
  const isFindingShownAsResult = !outcome.isOk && outcome.error === finding?.text;
  const patchMaterial = (patch: Partial<Material>): void => editor.patchMaterial(material.id, patch);

  function changeDate(date: Date | null): void {
    setIsDatePicked(date !== null);
    patchMaterial({ analyzedOn: date && formatCalendarDate(date) });
  }

  function deleteMaterial(): void {
    editor.updateBurden((stored) => ({
      ...stored,
      materials: stored.materials.filter(({ id }) => id !== material.id),
    }));
    navigateBack();
  }

  return (
    <Screen
      title={material.name}
      subtitle={`${furnace.name} · dry analysis`}
      toolbar={toolbar}
      summary={outcome.isOk ? listSummaryFigures(outcome.value) : undefined}
    >
      <ResultPane>
        <SlagSummaryCard title="Slag" outcome={outcome}>
          <ResultFooter
            inputGroups={editor.inputGroups}
            keyInputIds={getMainConstituents(material.type).map((key) => `${material.id}/${key}`)}
            methodNotes={BURDEN_METHOD_NOTES}
          />
        </SlagSummaryCard>
      </ResultPane>
      <ListCard>
        <CheckboxRow
          title="In the charge"
          subtitle={
            material.isCharged
              ? 'Untick to keep it in the stock, uncharged'
              : 'Tick to charge it and set its weight'
          }
          isChecked={material.isCharged}
          onChange={(isCharged) => patchMaterial({ isCharged })}
        />
      </ListCard>
      {isFuel ? (
        <FuelFields fields={fields} isCharged={material.isCharged} />
      ) : (
        <OreFields fields={fields} isCharged={material.isCharged} />
      )}
      {finding && !isFindingShownAsResult && <Notice {...finding} />}
      <CollapsibleCard
        title="Minor elements"
        summary={`P ${formatInputEntry(fields.p)} · Mn ${formatInputEntry(fields.mn)} · TiO₂ ${formatInputEntry(fields.tio2)} %`}
      >
        <MinorElementFields fields={fields} isFuel={isFuel} />
        {outcome.isOk && material.isCharged && (
          <ResultGate isSecondary>
            {getKeys(MINOR_KEYS_BY_VIEW).map((view) => (
              <Fragment key={view}>
                <Divider />
                <FieldHeading>{view === 'metal' ? 'Hot metal' : 'Loads'}</FieldHeading>
                <FigureRow
                  figures={addCurrentValues(
                    listMinorFigures(outcome.value, view),
                    current && listMinorFigures(current.evaluation, view),
                  )}
                  columnCount={2}
                  size="title"
                />
              </Fragment>
            ))}
          </ResultGate>
        )}
      </CollapsibleCard>
      <MinorElementQuery fields={fields} />
      <DateTimeField
        label="Analysis"
        modes={['date']}
        value={material.analyzedOn === null ? null : parseISO(material.analyzedOn)}
        errorMessage={
          material.analyzedOn !== null && material.analyzedOn > today ? 'This date is in the future.' : null
        }
        onChange={changeDate}
        onClear={() => changeDate(null)}
      />
      <CollapsibleCard title="Name and type" summary={MATERIAL_TYPE_LABELS[material.type]}>
        <NameField label="Material name" value={material.name} onChange={(name) => patchMaterial({ name })} />
        <ChoiceChips
          label="Material type"
          choices={TYPE_CHOICES}
          value={material.type}
          onChange={(type) => patchMaterial({ type })}
        />
      </CollapsibleCard>
      <Button
        label="Delete material"
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete ${material.name}?`}
          message="Its analysis and weight are deleted from this burden. Saved recipes keep their own copy."
          confirmLabel="Delete"
          onConfirm={deleteMaterial}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function MaterialScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const editor = useBurdenEditor(furnaceBurden);
  const material = editor.furnaceBurden.materials.find(({ id }) => id === materialId);
  if (material) return <MaterialForm editor={editor} material={material} />;
  return (
    <Screen title="Material">
      <EmptyState
        icon={SearchX}
        title="Not in this burden"
        message="The material may have been deleted. Go back to see the current ones."
      />
    </Screen>
  );
}
