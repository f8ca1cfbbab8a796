import { useState, type ReactElement } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useTables } from '@/components/storage/DatabaseProvider';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { usePremium } from '@/components/system/premium/usePremium';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { formatCount } from '@/lib/display/formatNumber';
import { describeFileError } from '@/lib/features/dashboard/sharing/describeFileError';
import type { FurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { summarizeGroups } from '@/lib/features/dashboard/sharing/groupChanges';
import { describeSender, listMergeAdvice } from '@/lib/features/dashboard/sharing/previewAdvice';
import { acceptFurnaceFile, type FurnacePreview } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { ChangesSection } from './ChangesSection';
import { GasWarnings } from './GasWarnings';
import { NamesakeSection, type NamesakeChoice } from './NamesakeSection';
import { TakeoverSection } from './TakeoverSection';
import { TransferCard } from './TransferCard';

interface PreviewScreenProps {
  file: FurnaceFile;
  preview: FurnacePreview;
  onAccepted: () => void;
}

export function PreviewScreen({ file, preview, onAccepted }: PreviewScreenProps): ReactElement {
  const { header, furnace, namesake, groups, archivedCount, isNewFurnace } = preview;
  const tables = useTables();
  const nowMs = useNow();
  const { isPremium } = usePremium();
  const [error, setError] = useState<unknown>(null);
  const writeDatabase = useDatabaseWrite(setError);
  const [shouldRestoreArchived, setShouldRestoreArchived] = useState(false);
  const [namesakeChoice, setNamesakeChoice] = useState<NamesakeChoice>({
    shouldReplace: false,
    isBackedUp: false,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  /** The merge's progress, or null unless the merge is running. */
  const [progress, setProgress] = useState<number | null>(null);
  const shouldReplaceNamesake = namesakeChoice.shouldReplace;

  async function acceptFile(): Promise<void> {
    setIsConfirming(false);
    setError(null);
    setProgress(0);
    const options = { shouldRestoreArchived, shouldReplaceNamesake, onProgress: setProgress };
    const isStored = await writeDatabase((connection) =>
      acceptFurnaceFile(connection, tables, file, options),
    );
    setProgress(null);
    if (isStored) onAccepted();
  }

  return (
    <Screen
      title={`Receive ${furnace.name}`}
      subtitle={describeSender(header, nowMs)}
      footer={
        <Column gap="md" shouldFill>
          {error !== null && (
            <Notice tone="red" title="Nothing was changed" text={describeFileError(error).text} />
          )}
          {progress !== null && <ProgressBar label="Merging" fraction={progress} />}
          <Row gap="sm" align="stretch">
            <Button
              label="Not now"
              variant="secondary"
              shouldFill
              isDisabled={progress !== null}
              onPress={navigateBack}
            />
            <Button
              label="Accept handover"
              shouldFill
              isBusy={progress !== null}
              isDisabled={shouldReplaceNamesake && !namesakeChoice.isBackedUp}
              onPress={shouldReplaceNamesake ? () => setIsConfirming(true) : () => void acceptFile()}
            />
          </Row>
        </Column>
      }
    >
      <TransferCard
        side="receiver"
        title={isNewFurnace ? 'A new furnace for this phone' : summarizeGroups(groups)}
        caption={
          isNewFurnace || groups.length > 0
            ? 'Nothing changes until you accept.'
            : 'This phone already shows what the file holds.'
        }
      />
      <GasWarnings plans={preview.takeover?.plans ?? []} furnace={furnace} />
      {namesake && (
        <NamesakeSection namesake={namesake} choice={namesakeChoice} onChange={setNamesakeChoice} />
      )}
      <TakeoverSection title="You are taking over" preview={preview} />
      <ChangesSection groups={groups} isNewFurnace={isNewFurnace} />
      {archivedCount > 0 && (
        <ListCard>
          <SwitchRow
            title={`Also add ${formatCount(archivedCount, 'archived entry', 'archived entries')}`}
            subtitle="From before the date up to which you archived this furnace"
            isChecked={shouldRestoreArchived}
            onChange={setShouldRestoreArchived}
          />
        </ListCard>
      )}
      {listMergeAdvice(preview, isPremium).map((advice) => (
        <Notice key={advice.title} {...advice} />
      ))}
      {isConfirming && namesake && (
        <ConfirmSheet
          title={`Replace your ${namesake.name}?`}
          message="Its burden, prices, recipes, logs and plans are deleted from this phone. Check first that the backup file was saved."
          confirmLabel="Replace and accept"
          onConfirm={() => void acceptFile()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
