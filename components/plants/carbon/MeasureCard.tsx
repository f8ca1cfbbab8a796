import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { NumberField } from '@/components/forms/NumberField';
import { ListCard } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Column, Row } from '@/components/ui/Layout';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import { getUnitLabel } from '@/lib/display/units';
import type { MeasureKey } from '@/lib/engine/plants/carbon/applyMeasures';
import { MEASURE_INPUTS } from '@/lib/features/plants/carbon/measureInputs';
import type { CarbonEditor } from './useCarbonEditor';

interface MeasureCardProps extends Pick<CarbonEditor, 'updateCase'> {
  measureKey: MeasureKey;
  amount: number | null;
  isIncluded: boolean;
  changeText: string;
  effectText: string;
}

export const MeasureCard = memo(function MeasureCard({
  measureKey,
  amount,
  isIncluded,
  changeText,
  effectText,
  updateCase,
}: MeasureCardProps): ReactElement {
  const definition = MEASURE_INPUTS[measureKey];
  const isWithheld = useInvalidFieldLabels().length > 0;

  function changeInclusion(shouldInclude: boolean): void {
    updateCase((current) => {
      const otherKeys = current.excludedMeasures.filter((key) => key !== measureKey);
      return { ...current, excludedMeasures: shouldInclude ? otherKeys : [...otherKeys, measureKey] };
    });
  }

  return (
    <ListCard>
      <CheckboxRow
        title={definition.title}
        subtitle={isWithheld ? 'On hold' : effectText}
        isChecked={isIncluded}
        onChange={changeInclusion}
      />
      <Row gap="lg" style={styles.amount}>
        <Column shouldFill>
          <NumberField
            definition={definition}
            value={amount}
            defaultValue={definition.defaultValue}
            onChange={(value) =>
              updateCase((current) => ({
                ...current,
                measures: { ...current.measures, [measureKey]: value },
              }))
            }
          />
        </Column>
        <Column style={styles.change}>
          <FigureView
            label="CO₂, alone"
            value={isWithheld ? MISSING_VALUE_TEXT : changeText}
            unit={getUnitLabel('kg/t product')}
          />
        </Column>
      </Row>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  amount: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  change: { minWidth: 88 },
});
