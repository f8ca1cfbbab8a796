import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useTrial } from '@/components/furnace/setup/TrialContext';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/components/ui/useNow';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { formatQuantity } from '@/lib/display/formatNumber';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { describeAnalysisDate } from '@/lib/features/furnace/burden/analysisDate';
import { listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { describeMaterial } from '@/lib/features/furnace/burden/describeMaterial';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { AddMaterialSheet, openMaterial } from './AddMaterialSheet';
import { SlagSummaryCard } from './SlagSummaryCard';
import { useBurdenEditor } from './useBurdenEditor';

/** A moved row leaves its position to another, which the second tap of a double tap must not move. */
const DOUBLE_TAP_INTERVAL_MS = 500;

function StockRow({
  material,
  furnace,
  onMove,
}: {
  material: Material;
  furnace: Furnace;
  onMove: (material: Material) => void;
}): ReactElement {
  const nowMs = useNow();
  const { name, isCharged, analyzedOn } = material;
  const resolved = resolveMaterial({ ...material, isCharged: true }, furnace);
  const weightText = formatQuantity(resolved.chargeKg, 0, 'kg');

  return (
    <Row gap="sm" style={styles.row}>
      <Touchable aria-label={`Edit ${name}`} onPress={() => openMaterial(material)} style={styles.heading}>
        <Row gap="xs">
          <AppText variant="bodyStrong">{name}</AppText>
          <Icon icon={ChevronRight} size={16} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {describeMaterial(resolved)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[
            isCharged && weightText,
            analyzedOn ? describeAnalysisDate(analyzedOn, nowMs) : 'No analysis date',
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Touchable>
      <TextButton
        label={isCharged ? 'Take out' : 'Charge'}
        accessibilityLabel={`${isCharged ? 'Take out' : 'Charge'} ${name}`}
        onPress={() => onMove(material)}
      />
    </Row>
  );
}

/** Every material of the furnace, each one press from joining or leaving the charge. */
export function StockScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const editor = useBurdenEditor(furnaceBurden);
  const { toolbar } = useTrial();
  const [isAdding, setIsAdding] = useState(false);
  const outcome = evaluateBurden(furnaceBurden);
  const showToast = useToast();
  const blockedUntilMs = useRef(0);

  const moveMaterial = useStableCallback((material: Material) => {
    if (performance.now() < blockedUntilMs.current) return;
    blockedUntilMs.current = performance.now() + DOUBLE_TAP_INTERVAL_MS;
    const { id, name, isCharged, isInStock } = material;
    const { chargeKg } = resolveMaterial({ ...material, isCharged: true }, furnaceBurden.furnace);
    editor.patchMaterial(id, isCharged ? { isCharged: false } : { isCharged: true, isInStock: true });
    showToast({
      text: isCharged
        ? `${name} is out of the charge.`
        : `${name} is in the charge at ${formatQuantity(chargeKg, 0, 'kg')}.`,
      action: { label: 'Undo', onPress: () => editor.patchMaterial(id, { isCharged, isInStock }) },
    });
  });

  const listRows = (isCharged: boolean): ReactElement[] =>
    furnaceBurden.materials
      .filter((material) => material.isCharged === isCharged)
      .map((material) => (
        <StockRow
          key={material.id}
          material={material}
          furnace={furnaceBurden.furnace}
          onMove={moveMaterial}
        />
      ));
  const [stockRows, chargeRows] = [listRows(false), listRows(true)];

  return (
    <Screen
      title="Stock"
      subtitle={furnaceBurden.furnace.name}
      toolbar={toolbar}
      summary={outcome.isOk ? listSummaryFigures(outcome.value) : undefined}
      footer={<Button label="Add material" icon={Plus} shouldFill onPress={() => setIsAdding(true)} />}
    >
      <ResultPane>
        <SlagSummaryCard title="Slag" outcome={outcome} />
      </ResultPane>
      <Section title="Not charged">
        <ListCard>
          {stockRows}
          {stockRows.length === 0 && (
            <ListRow
              icon={PackageOpen}
              title="Everything is in the charge"
              subtitle="Add an ore on offer, to try it or to see its break-even price."
            />
          )}
        </ListCard>
      </Section>
      {chargeRows.length > 0 && (
        <Section title="In the charge">
          <ListCard>{chargeRows}</ListCard>
        </Section>
      )}
      {isAdding && <AddMaterialSheet editor={editor} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  heading: { flex: 1, minHeight: TOUCH_TARGET.regular, justifyContent: 'center' },
});
