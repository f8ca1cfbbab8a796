import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { SubmitButton } from '@/components/forms/FormScope';
import { TextField } from '@/components/forms/TextField';
import { ConflictNotice, FurnaceFields } from '@/components/furnace/setup/FurnaceFields';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { RadioRow } from '@/components/ui/SelectionRows';
import { useToast } from '@/components/ui/ToastProvider';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { FURNACE_KIND_DESCRIPTIONS } from '@/lib/features/furnace/setup/furnaceKinds';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { nameSchema } from '@/lib/inputs/names';
import { FURNACE_KINDS, type Furnace } from '@/lib/storage/tables/furnace/furnaces';

export function NewFurnaceScreen(): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  const [emptyFurnace] = useState(() => createFurnace());
  const [furnace, setFurnace] = useState(emptyFurnace);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const parsedName = nameSchema.safeParse(furnace.name);
  const conflict = findProfileConflict(resolveFurnaceProfile(furnace));

  // Navigation waits for the render in which `DiscardGuard` is released.
  useEffect(() => {
    if (isSaved) router.dismissTo('/furnace');
  }, [isSaved]);

  function patchFurnace(patch: Partial<Furnace>): void {
    setFurnace((current) => ({ ...current, ...patch }));
  }

  async function submitFurnace(): Promise<void> {
    setIsSubmitted(true);
    if (!parsedName.success) {
      showToast({ text: 'Check the furnace name.' });
      return;
    }
    const furnaceBurden = createStartingBurden({ ...furnace, name: parsedName.data });
    setIsSaved(await writeDatabase((connection) => addFurnace(connection, furnaceBurden)));
  }

  return (
    <Screen
      title="New furnace"
      footer={
        conflict ? (
          <ConflictNotice conflict={conflict} />
        ) : (
          <SubmitButton label="Create furnace" shouldFill onPress={() => void submitFurnace()} />
        )
      }
    >
      <TextField
        label="Furnace name"
        placeholder="For example, BF 2"
        value={furnace.name}
        onChangeText={(name) => patchFurnace({ name })}
        errorMessage={isSubmitted ? parsedName.error?.issues[0].message : null}
      />
      <Column gap="xs">
        <AppText variant="caption" color="textSecondary">
          Kind of furnace. It sets the starting burden, blast and bands.
        </AppText>
        <Column role="radiogroup" aria-label="Kind of furnace">
          <ListCard>
            {FURNACE_KINDS.map((kind) => (
              <RadioRow
                key={kind}
                {...FURNACE_KIND_DESCRIPTIONS[kind]}
                isChecked={furnace.kind === kind}
                onSelect={() => patchFurnace({ kind })}
              />
            ))}
          </ListCard>
        </Column>
      </Column>
      <FurnaceFields furnace={furnace} onPatch={patchFurnace} />
      <DiscardGuard
        hasUnsavedInput={furnace !== emptyFurnace && !isSaved}
        message="This furnace has not been created yet."
      />
    </Screen>
  );
}
