import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { NameField } from '@/components/forms/TextField';
import { ConflictNotice, FurnaceFields } from '@/components/furnace/setup/FurnaceFields';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useFurnaceEditor } from '@/components/furnace/setup/useFurnaceEditor';
import { useTables } from '@/components/storage/DatabaseProvider';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/ToastProvider';
import { duplicateFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { FURNACE_KIND_DESCRIPTIONS } from '@/lib/features/furnace/setup/furnaceKinds';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { DatabaseOperation } from '@/lib/storage/database';
import { deleteRecord } from '@/lib/storage/records';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';

/** `children` follow the fields. */
export function FurnaceSetupScreen({
  furnaceBurden,
  children,
}: PropsWithChildren<FurnaceProps>): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const tables = useTables();
  const showToast = useToast();
  const { furnace, conflict, patchFurnace } = useFurnaceEditor(furnaceBurden.furnace);
  const storedConflict = findProfileConflict(resolveFurnaceProfile(furnaceBurden.furnace));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function writeAndLeave(operation: DatabaseOperation<unknown>, toastText: string): Promise<void> {
    setIsConfirmingDeletion(false);
    if (!(await writeDatabase(operation))) return;
    showToast({ text: toastText });
    router.dismissTo('/furnace');
  }

  return (
    <Screen
      title="Furnace setup"
      subtitle={`${furnace.name} · ${FURNACE_KIND_DESCRIPTIONS[furnace.kind].title.toLowerCase()}`}
      footer={conflict && <ConflictNotice conflict={conflict} />}
    >
      {storedConflict && <Notice tone="amber" text={storedConflict} />}
      {/* Its name marks every screen and report of a sample as made up. */}
      {!furnace.sampleEndsAt && (
        <NameField label="Furnace name" value={furnace.name} onChange={(name) => patchFurnace({ name })} />
      )}
      <FurnaceFields furnace={furnace} onPatch={patchFurnace} />
      {children}
      {/* "Make it mine" copies a sample, without its made-up calibration. */}
      {!furnace.sampleEndsAt && (
        <Button
          label="Duplicate furnace"
          icon={Copy}
          variant="secondary"
          isDisabled={conflict !== null}
          onPress={() =>
            void writeAndLeave(
              (connection) => duplicateFurnace(connection, tables, furnace.id),
              'Copied the setup, burden and settings',
            )
          }
        />
      )}
      <Button
        label="Delete furnace"
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={`Delete ${furnace.name}?`}
          message="Its materials, recipes, charging matrix, readings, logs and plans are deleted with it. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() =>
            void writeAndLeave(
              (connection) => deleteRecord(connection, FURNACES_TABLE, furnace.id),
              'Furnace deleted',
            )
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={conflict !== null}
        message="The dimensions contradict each other, so your last change is not saved."
      />
    </Screen>
  );
}
