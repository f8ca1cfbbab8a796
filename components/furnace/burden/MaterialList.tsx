import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberRow } from '@/components/forms/NumberRow';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import type { ChargeMaterial } from '@/lib/engine/furnace/burden/materials';
import { describeAnalysisDate } from '@/lib/features/furnace/burden/analysisDate';
import { describeChargeShare, listChargeTotals } from '@/lib/features/furnace/burden/describeCharge';
import { describeMaterial } from '@/lib/features/furnace/burden/describeMaterial';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { getMaterialDefaults, resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { addCurrentValues } from '@/lib/features/furnace/setup/currentValues';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { AddMaterialSheet, openMaterial } from './AddMaterialSheet';
import { BurdenImportButton } from './BurdenImportButton';
import { ChargeMixSheet } from './ChargeMixSheet';
import type { BurdenEditor } from './useBurdenEditor';
import { useCurrentBurden } from './useCurrentBurden';

interface MaterialRowProps {
  material: Material;
  furnace: Furnace;
  subtitle: string;
  patchMaterial: BurdenEditor['patchMaterial'];
}

const MaterialRow = memo(function MaterialRow({
  material,
  furnace,
  subtitle,
  patchMaterial,
}: MaterialRowProps): ReactElement {
  return (
    <NumberRow
      title={material.name}
      subtitle={subtitle}
      onPress={() => openMaterial(material)}
      accessibilityLabel={`${material.name} weight`}
      definition={MATERIAL_INPUTS.chargeKg}
      value={material.chargeKg}
      defaultValue={getMaterialDefaults(material.type, furnace).chargeKg}
      onChange={(chargeKg) => patchMaterial(material.id, { chargeKg })}
    />
  );
});

/** The charged materials with their shares and totals. */
export function MaterialList({
  editor,
  evaluation,
}: {
  editor: BurdenEditor;
  evaluation: BurdenEvaluation | null;
}): ReactElement {
  const { furnace, materials } = editor.furnaceBurden;
  const [openSheet, setOpenSheet] = useState<'add' | 'mix' | null>(null);
  const nowMs = useNow();
  const currentMaterials = useCurrentBurden()?.evaluation.inputs.materials;
  const resolvedMaterials =
    evaluation?.inputs.materials ?? materials.map((material) => resolveMaterial(material, furnace));
  const hasCharge = materials.some((material) => material.isCharged);

  const openStock = (): void => router.push(`/furnace/${furnace.id}/stock`);

  function describeRow({ id, analyzedOn }: Material, resolved: ChargeMaterial): string {
    const currentKg =
      currentMaterials && (currentMaterials.find((material) => material.id === id)?.chargeKg ?? 0);
    const share = describeChargeShare(
      resolved,
      resolvedMaterials,
      evaluation && evaluation.result.hmPerChargeT,
    );
    return [
      [share, describeMaterial(resolved, 1)].filter(Boolean).join(' · '),
      analyzedOn && describeAnalysisDate(analyzedOn, nowMs),
      currentKg !== undefined &&
        currentKg !== resolved.chargeKg &&
        `Was ${formatQuantity(currentKg, 0, 'kg')}`,
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Section
      title="Charge"
      trailing={
        <>
          <BurdenImportButton editor={editor} />
          <TextButton label="Add" accessibilityLabel="Add material" onPress={() => setOpenSheet('add')} />
          <TextButton label="Stock" onPress={openStock} />
        </>
      }
    >
      <ListCard>
        {materials.map(
          (material, index) =>
            material.isCharged && (
              <MaterialRow
                key={material.id}
                material={material}
                furnace={furnace}
                subtitle={describeRow(material, resolvedMaterials[index])}
                patchMaterial={editor.patchMaterial}
              />
            ),
        )}
        {hasCharge ? (
          <Column style={styles.totals}>
            <FigureRow
              figures={addCurrentValues(
                listChargeTotals(resolvedMaterials),
                currentMaterials && listChargeTotals(currentMaterials),
              )}
              size="title"
            />
          </Column>
        ) : (
          <ListRow
            title="Nothing is charged"
            subtitle="Charge an ore and a fuel from the stock."
            onPress={openStock}
          />
        )}
        {evaluation && (
          <ListRow
            icon={Percent}
            title="Enter as shares"
            subtitle="Ore per charge, its mix, fuel rate"
            onPress={() => setOpenSheet('mix')}
          />
        )}
      </ListCard>
      {openSheet === 'add' && <AddMaterialSheet editor={editor} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'mix' && evaluation && (
        <ChargeMixSheet editor={editor} evaluation={evaluation} onClose={() => setOpenSheet(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
