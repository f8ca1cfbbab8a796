import { useState, type ReactElement } from 'react';
import { FieldError } from '@/components/forms/InputBox';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import {
  createCircuitLayout,
  WALL_COOLERS,
  type LayoutChoices,
} from '@/lib/features/operations/cooling/circuitLayout';
import { COOLER_LABELS } from '@/lib/features/operations/cooling/coolingLabels';
import { saveRecords } from '@/lib/storage/records';
import { COOLING_CIRCUITS_TABLE } from '@/lib/storage/tables/operations/coolingSetup';
import { ChoiceField } from './ChoiceField';

const COOLER_CHOICES = WALL_COOLERS.map((value) => ({ value, label: COOLER_LABELS[value] }));

/** Makes the first circuits of a furnace from its profile. */
export function LayoutSheet({
  furnaceId,
  onClose,
}: {
  furnaceId: string;
  onClose: () => void;
}): ReactElement {
  const [choices, setChoices] = useState<LayoutChoices>({
    lowerCooler: 'castIronStave',
    upperCooler: 'castIronStave',
    hasQuadrants: true,
    isOpenCircuit: false,
  });
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const patchChoices = (patch: Partial<LayoutChoices>): void =>
    setChoices((current) => ({ ...current, ...patch }));
  const circuits = createCircuitLayout(furnaceId, choices);
  const footer = (
    <>
      <FieldError message={writeError} />
      <Button
        label={`Create ${circuits.length} circuits`}
        size="large"
        onPress={() => writeEntry((connection) => saveRecords(connection, COOLING_CIRCUITS_TABLE, circuits))}
      />
    </>
  );
  return (
    <Sheet title="Your cooling system" onClose={onClose} footer={footer}>
      <AppText color="textSecondary">
        Each zone takes its area from the furnace profile. You can then rename, change, add or delete any
        circuit.
      </AppText>
      <ChoiceField
        choices={COOLER_CHOICES}
        label="Bosh, belly and lower stack"
        value={choices.lowerCooler}
        onChange={(lowerCooler) => patchChoices({ lowerCooler })}
      />
      <ChoiceField
        choices={COOLER_CHOICES}
        label="Middle and upper stack"
        value={choices.upperCooler}
        onChange={(upperCooler) => patchChoices({ upperCooler })}
      />
      <ListCard>
        <SwitchRow
          title="Metered by quadrant"
          subtitle="Otherwise one circuit per zone"
          isChecked={choices.hasQuadrants}
          onChange={(hasQuadrants) => patchChoices({ hasQuadrants })}
        />
        <SwitchRow
          title="Open circuit"
          subtitle="Untreated water, which scales sooner"
          isChecked={choices.isOpenCircuit}
          onChange={(isOpenCircuit) => patchChoices({ isOpenCircuit })}
        />
      </ListCard>
    </Sheet>
  );
}
