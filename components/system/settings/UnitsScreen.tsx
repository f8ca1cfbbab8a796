import { useState, type ReactElement } from 'react';
import { UnitSheet } from '@/components/forms/UnitSheet';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useUnits } from '@/components/ui/UnitsContext';
import { getKeys } from '@/lib/core/records';
import { createPresetSystems, describeUnitChoice } from '@/lib/display/units';
import { QUANTITY_LABELS, type QuantityId } from '@/lib/display/unitTable';

const PRESET_CHOICES = [
  { value: 'si', label: 'SI' },
  { value: 'india', label: 'India' },
  { value: 'us', label: 'US' },
] as const;

export function UnitsScreen(): ReactElement {
  const { choices, updateChoices } = useUnits();
  const [openQuantity, setOpenQuantity] = useState<QuantityId | null>(null);
  const quantities = getKeys(QUANTITY_LABELS);
  const preset = PRESET_CHOICES.find(({ value }) => {
    const systems = createPresetSystems(value);
    return quantities.every((quantity) => (choices.systems[quantity] ?? 'si') === systems[quantity]);
  });
  return (
    <Screen title="Units">
      <SegmentedControl
        label="Preset"
        choices={PRESET_CHOICES}
        value={preset?.value ?? null}
        onChange={(system) =>
          updateChoices((current) => ({ ...current, systems: createPresetSystems(system) }))
        }
      />
      <AppText variant="caption" color="textSecondary">
        Fields, results and reports follow your choice. Saved values do not change. CBAM stays metric.
      </AppText>
      <ListCard>
        {quantities.map((quantity) => (
          <ListRow
            key={quantity}
            title={QUANTITY_LABELS[quantity]}
            trailing={<AppText color="primary">{describeUnitChoice(quantity, choices)}</AppText>}
            onPress={() => setOpenQuantity(quantity)}
          />
        ))}
      </ListCard>
      {openQuantity && <UnitSheet quantity={openQuantity} onClose={() => setOpenQuantity(null)} />}
    </Screen>
  );
}
