import { memo, type ReactElement } from 'react';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { NumberPair, type NumberCellProps } from '@/components/forms/NumberPair';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { CollapsibleCard } from '@/components/ui/Section';
import { getKeys } from '@/lib/core/records';
import { INJECTANT_RATE_INPUTS } from '@/lib/features/furnace/burden/injectantInputs';
import { hasPeriodValue } from '@/lib/features/furnace/periods/evaluateComparison';
import { PERIOD_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import type { UpdateValue } from '@/lib/storage/recordSource';
import { INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import type { PeriodKey } from '@/lib/storage/tables/furnace/operatingPeriods';
import type { PeriodComparison, PeriodSide } from '@/lib/storage/tables/furnace/periodComparisons';
import { PeriodColumnHeader } from './PeriodColumnHeader';

const SIDE_LABELS: Record<PeriodSide, string> = { base: 'before', compared: 'after' };

interface PeriodRowProps {
  periodKey: PeriodKey;
  baseValue: number | null;
  comparedValue: number | null;
  updateComparison: UpdateValue<PeriodComparison>;
}

const PeriodRow = memo(function PeriodRow({
  periodKey,
  baseValue,
  comparedValue,
  updateComparison,
}: PeriodRowProps): ReactElement {
  const definition = PERIOD_INPUTS[periodKey];
  const bindCell = (side: PeriodSide, value: number | null): NumberCellProps => ({
    definition,
    value,
    defaultValue: null,
    accessibilityLabel: `${definition.label} ${SIDE_LABELS[side]}`,
    onChange: (nextValue) =>
      updateComparison((current) => ({
        ...current,
        [side]: { ...current[side], values: { ...current[side].values, [periodKey]: nextValue } },
      })),
  });
  return (
    <Column gap="xs">
      <FieldLabel definition={definition} label={definition.label} />
      <NumberPair left={bindCell('base', baseValue)} right={bindCell('compared', comparedValue)} />
    </Column>
  );
});

interface PeriodColumnsProps {
  comparison: PeriodComparison;
  updateComparison: UpdateValue<PeriodComparison>;
}

export function PeriodColumns({ comparison, updateComparison }: PeriodColumnsProps): ReactElement {
  const injectantKeys = Object.values(INJECTANT_RATE_KEYS);
  const renderRow = (key: PeriodKey): ReactElement => (
    <PeriodRow
      key={key}
      periodKey={key}
      baseValue={comparison.base.values[key]}
      comparedValue={comparison.compared.values[key]}
      updateComparison={updateComparison}
    />
  );
  const injectantLabels = injectantKeys
    .filter((key) => hasPeriodValue(comparison, key))
    .map((key) => PERIOD_INPUTS[key].label);
  return (
    <>
      <Card>
        <Row gap="md" align="flex-end">
          {getKeys(SIDE_LABELS).map((side) => (
            <PeriodColumnHeader
              key={side}
              furnaceId={comparison.furnaceId}
              sideLabel={SIDE_LABELS[side]}
              column={comparison[side]}
              onChange={(column) => updateComparison((current) => ({ ...current, [side]: column }))}
            />
          ))}
        </Row>
        <Divider />
        {getKeys(PERIOD_INPUTS)
          .filter((key) => !(key in INJECTANT_RATE_INPUTS))
          .map(renderRow)}
      </Card>
      <CollapsibleCard
        title="Gas, hydrogen, oil and tar"
        summary={injectantLabels.join(' · ') || 'Type 0 for a period without the fuel'}
        isInitiallyExpanded={injectantLabels.length > 0}
      >
        {injectantKeys.map(renderRow)}
      </CollapsibleCard>
    </>
  );
}
