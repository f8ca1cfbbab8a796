import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import type { PlanEditor } from '@/components/planners/common/usePlanEditor';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { BLOW_DOWN_INPUTS } from '@/lib/features/planners/blow-down/blowDownInputs';
import { listCurrentGasAdvice, listGasFigures } from '@/lib/features/planners/blow-down/currentGas';
import {
  buildLimitTable,
  DEFAULT_GAS_WARNINGS,
  SAFETY_SYSTEM_LABELS,
  type GasBands,
} from '@/lib/features/planners/blow-down/gasLimits';
import { bindInputs } from '@/lib/inputs/inputEntries';
import {
  SAFETY_SYSTEMS,
  type BlowDownPlan,
  type GasReading,
  type SafetySystem,
} from '@/lib/storage/tables/planners/plans';
import { GasReadingList } from './GasReadingList';
import { GasReadingSheet } from './GasReadingSheet';

interface GasLogProps {
  plan: BlowDownPlan;
  editor: PlanEditor<BlowDownPlan>;
  gasBands: GasBands;
}

/** The latest H₂, O₂ and top temperature against their limits. */
export function GasStatus({ plan, gasBands }: Omit<GasLogProps, 'editor'>): ReactElement {
  const nowMs = useNow();
  return (
    <>
      {' '}
      <Card>
        <FigureRow figures={listGasFigures(plan, gasBands, nowMs)} />
      </Card>
      {listCurrentGasAdvice(plan, gasBands, nowMs).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
    </>
  );
}

/** The gas readings, lost safety systems and limits of a blow-down. It needs no calculated plan. */
export function GasLog({ plan, editor, gasBands }: GasLogProps): ReactElement {
  const { hydrogenWarningPct, oxygenWarningPct } = BLOW_DOWN_INPUTS;
  const fields = bindInputs(
    { hydrogenWarningPct, oxygenWarningPct },
    plan.inputs,
    DEFAULT_GAS_WARNINGS,
    editor.patchInputs,
  );
  const [isAdding, setIsAdding] = useState(false);

  function addReading(values: Omit<GasReading, 'furnaceId' | 'planId'>): void {
    const reading = { ...values, furnaceId: plan.furnaceId, planId: plan.id };
    setIsAdding(false);
    editor.updateLog((current) => ({
      ...current,
      gasReadings: [...current.gasReadings.filter(({ id }) => id !== reading.id), reading],
    }));
  }

  function deleteReading(readingId: string): void {
    editor.updateLog((current) => ({
      ...current,
      gasReadings: current.gasReadings.filter(({ id }) => id !== readingId),
    }));
  }

  function setSystemLost(system: SafetySystem, isLost: boolean): void {
    editor.updateLog((current) => {
      const otherSystems = current.lostSystems.filter((other) => other !== system);
      return { ...current, lostSystems: isLost ? [...otherSystems, system] : otherSystems };
    });
  }

  return (
    <>
      <Button
        label="Add a reading"
        icon={Plus}
        variant="secondary"
        size="large"
        onPress={() => setIsAdding(true)}
      />
      <ListCard>
        {SAFETY_SYSTEMS.map((system) => (
          <SwitchRow
            key={system}
            title={`${SAFETY_SYSTEM_LABELS[system]} lost`}
            isChecked={plan.lostSystems.includes(system)}
            onChange={(isLost) => setSystemLost(system, isLost)}
          />
        ))}
      </ListCard>
      {plan.gasReadings.length > 0 && (
        <GasReadingList readings={plan.gasReadings} bands={gasBands} onDelete={deleteReading} />
      )}
      <Section title="Limits">
        <FieldGrid>
          <NumberField {...fields.hydrogenWarningPct} />
          <NumberField {...fields.oxygenWarningPct} />
        </FieldGrid>
        <DataTable {...buildLimitTable(plan, gasBands)} />
      </Section>
      {isAdding && <GasReadingSheet onSave={addReading} onClose={() => setIsAdding(false)} />}
    </>
  );
}
