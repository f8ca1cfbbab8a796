import { useState, type ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import { NewRecordScreen } from '@/components/projects/studies/NewRecordScreen';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { getKeys } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';
import { REPAIR_SCOPES, type RepairScope } from '@/lib/engine/projects/repairs/estimateRepairCost';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import { bindRepairInputs } from '@/lib/features/projects/repairs/bindRepairInputs';
import { createRepairPlan, getFurnaceCapacity } from '@/lib/features/projects/repairs/editRepairPlan';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { REPAIR_UNITS, SCOPE_LABELS } from '@/lib/features/projects/repairs/repairUnits';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { saveRepairPlan, type RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { FurnaceChips } from './FurnaceChips';
import { useLinkTargets } from './FurnaceLinksSection';

const UNIT_CHOICES = getKeys(REPAIR_UNITS).map((unit) => ({
  value: unit,
  label: FACILITY_LABELS[unit].shortName,
}));

function describeScope(plan: RepairPlan, scope: RepairScope): string {
  const { schedule } = evaluateRepairPlan({ ...plan, scope });
  return SCOPE_LABELS[scope] + (schedule.isOk ? ` · ${formatCount(schedule.value.outageDays, 'day')}` : '');
}

export function NewRepairPlanScreen(): ReactElement {
  const furnaces = useLinkTargets()?.furnaces ?? [];
  const [plan, setPlan] = useState(() =>
    createRepairPlan({ name: '', unit: 'blastFurnace', scope: 'revamp' }),
  );
  const patchPlan = (patch: Partial<RepairPlan>): void => setPlan((current) => ({ ...current, ...patch }));

  function selectUnit(unit: FacilityType): void {
    // A capacity that came from a furnace does not apply to another unit.
    if (unit !== plan.unit)
      patchPlan({ unit, furnaceId: null, capacityMtpa: plan.furnaceId ? null : plan.capacityMtpa });
  }

  return (
    <NewRecordScreen
      noun="repair plan"
      defaultName={`${FACILITY_LABELS[plan.unit].name} ${SCOPE_LABELS[plan.scope].toLowerCase()}`}
      hasInput={plan.capacityMtpa !== null}
      saveWithName={(connection, name) => saveRepairPlan(connection, { ...plan, name })}
      recordPath={`/projects/repairs/${plan.id}`}
    >
      <ChoiceChips label="Unit" choices={UNIT_CHOICES} value={plan.unit} onChange={selectUnit} />
      <Section title={FACILITY_LABELS[plan.unit].name}>
        <ListCard>
          {REPAIR_SCOPES.map((scope) => (
            <RadioRow
              key={scope}
              title={describeScope(plan, scope)}
              subtitle={REPAIR_UNITS[plan.unit].templates[scope].summary}
              isChecked={scope === plan.scope}
              onSelect={() => patchPlan({ scope })}
            />
          ))}
        </ListCard>
      </Section>
      {plan.unit === 'blastFurnace' && furnaces.length > 0 && (
        <Section title="Which furnace">
          <FurnaceChips
            furnaces={furnaces}
            furnaceId={plan.furnaceId}
            onChange={(furnace) =>
              patchPlan({
                furnaceId: furnace && furnace.id,
                capacityMtpa: furnace && getFurnaceCapacity(furnace),
              })
            }
          />
        </Section>
      )}
      <NumberField {...bindRepairInputs(evaluateRepairPlan(plan), setPlan).capacityMtpa} />
    </NewRecordScreen>
  );
}
