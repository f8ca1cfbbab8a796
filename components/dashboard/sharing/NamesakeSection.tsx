import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { ExportBackupRow } from '@/components/system/backup/ExportBackupRow';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/SelectionRows';
import { createOwnName } from '@/lib/features/dashboard/sharing/receiveFurnace';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

export interface NamesakeChoice {
  shouldReplace: boolean;
  isBackedUp: boolean;
}

interface NamesakeSectionProps {
  namesake: Furnace;
  choice: NamesakeChoice;
  onChange: Dispatch<SetStateAction<NamesakeChoice>>;
}

/** Asks what becomes of this phone's own furnace of the same name. */
export function NamesakeSection({ namesake, choice, onChange }: NamesakeSectionProps): ReactElement {
  const patchChoice = (patch: Partial<NamesakeChoice>): void =>
    onChange((current) => ({ ...current, ...patch }));
  return (
    <>
      <Notice
        tone="amber"
        title={`You already have a ${namesake.name}`}
        text="The two were created separately, so they are two furnaces and their logs do not merge."
      />
      <ListCard>
        <RadioRow
          title="Keep both"
          subtitle={`Yours is renamed “${createOwnName(namesake.name)}”.`}
          isChecked={!choice.shouldReplace}
          onSelect={() => patchChoice({ shouldReplace: false })}
        />
        <RadioRow
          title="Replace mine"
          subtitle="Yours is deleted, once you have exported a backup file."
          isChecked={choice.shouldReplace}
          onSelect={() => patchChoice({ shouldReplace: true })}
        />
        {choice.shouldReplace && <ExportBackupRow onExport={() => patchChoice({ isBackedUp: true })} />}
      </ListCard>
      {choice.shouldReplace && choice.isBackedUp && (
        <Notice
          tone="green"
          text="Keep that file. It opens with the recovery code in More, under Backup and restore."
        />
      )}
    </>
  );
}
