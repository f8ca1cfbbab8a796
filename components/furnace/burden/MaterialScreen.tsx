import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { NameField } from '@/components/forms/TextField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard } from '@/components/ui/Section';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { MATERIAL_TYPES } from '@/lib/engine/furnace/burden/materials';
import { listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_METHOD_NOTES } from '@/lib/features/furnace/burden/burdenMethod';
import { checkAnalysis } from '@/lib/features/furnace/burden/checkAnalysis';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { SlagSummaryCard } from './SlagSummaryCard';
import { useBurdenEditor, type BurdenEditor } from './useBurdenEditor';

const TYPE_CHOICES = MATERIAL_TYPES.map((type) => ({ value: type, label: MATERIAL_TYPE_LABELS[type] }));

function MaterialForm({ editor, material }: { editor: BurdenEditor; material: Material }): ReactElement {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { furnace } = editor.furnaceBurden;
  const fields = editor.bindMaterial(material);
  const outcome = evaluateBurden(editor.furnaceBurden);
  const finding = checkAnalysis(material.name, resolveMaterial(material, furnace));
  const isFindingShownAsResult = !outcome.isOk && outcome.error === finding?.text;
  const patchMaterial = (patch: Partial<Material>): void => editor.patchMaterial(material.id, patch);

  function deleteMaterial(): void {
    editor.updateBurden((current) => ({
      ...current,
      materials: current.materials.filter(({ id }) => id !== material.id),
    }));
    navigateBack();
  }

  return (
    <Screen
      title={material.name}
      subtitle={`${furnace.name} · dry analysis`}
      summary={outcome.isOk ? listSummaryFigures(outcome.value) : undefined}
    >
      <SlagSummaryCard title="Slag" outcome={outcome}>
        <ResultFooter inputGroups={editor.inputGroups} methodNotes={BURDEN_METHOD_NOTES} />
      </SlagSummaryCard>
      <ListCard>
        <CheckboxRow
          title="In the charge"
          subtitle={
            material.isCharged
              ? 'Untick to keep the analysis without charging it'
              : 'Tick to charge it and set its weight'
          }
          isChecked={material.isCharged}
          onChange={(isCharged) => patchMaterial({ isCharged })}
        />
      </ListCard>
      <FieldGrid>
        <NumberField {...fields.fe} />
        <NumberField {...fields.sio2} />
        <NumberField {...fields.al2o3} />
        <NumberField {...fields.cao} />
        <NumberField {...fields.mgo} />
        <NumberField {...fields.c} />
        <NumberField {...fields.moisture} />
        {material.isCharged && <NumberField {...fields.chargeKg} />}
      </FieldGrid>
      {finding && !isFindingShownAsResult && <Notice {...finding} />}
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
