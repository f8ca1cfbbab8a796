import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { useUnits } from '@/components/ui/UnitsContext';
import { describeUnitChoice, findConversion, getQuantityUnit, listUnitSystems } from '@/lib/display/units';
import { QUANTITY_LABELS, type QuantityId, type UnitSystem } from '@/lib/display/unitTable';

const SCF_CHOICES = [
  { value: 60, label: 'At 60 °F' },
  { value: 70, label: 'At 70 °F' },
] as const;

/** The choice of the unit of `quantity` for the whole app. */
export function UnitSheet({
  quantity,
  onClose,
}: {
  quantity: QuantityId;
  onClose: () => void;
}): ReactElement {
  const { choices, updateChoices } = useUnits();
  const unit = getQuantityUnit(quantity);
  const selectedSystem = choices.systems[quantity] ?? 'si';

  function selectSystem(system: UnitSystem): void {
    updateChoices((current) => ({ ...current, systems: { ...current.systems, [quantity]: system } }));
    onClose();
  }

  return (
    <Sheet title={QUANTITY_LABELS[quantity]} onClose={onClose}>
      <ListCard>
        {listUnitSystems(quantity).map((system) => (
          <RadioRow
            key={system}
            title={describeUnitChoice(quantity, { ...choices, systems: { [quantity]: system } })}
            isChecked={system === selectedSystem}
            onSelect={() => selectSystem(system)}
          />
        ))}
      </ListCard>
      {findConversion(unit)?.[selectedSystem]?.scfExponent !== undefined && (
        <SegmentedControl
          label="Standard cubic foot"
          choices={SCF_CHOICES}
          value={choices.scfTemperatureF}
          onChange={(scfTemperatureF) => updateChoices((current) => ({ ...current, scfTemperatureF }))}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        It applies everywhere on this phone. Your saved values and results do not change.
      </AppText>
    </Sheet>
  );
}
