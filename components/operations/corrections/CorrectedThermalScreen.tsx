import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ThermalStateScreen } from '@/components/operations/analyses/ThermalStateScreen';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import type { ThermalState } from '@/lib/engine/operations/analyses/thermalState';
import type { ThermalEvaluation } from '@/lib/features/operations/analyses/evaluateThermalState';
import { listCorrectionTracks } from '@/lib/features/operations/corrections/correctionLog';
import { listCorrectionMarks } from '@/lib/features/operations/corrections/describeCorrection';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { CorrectionRow } from './CorrectionRow';
import { CorrectionSheet } from './CorrectionSheet';
import { PendingNotices } from './PendingNotices';
import { openCorrections, useCorrectionLog } from './useCorrections';

/** The correction that each state leads to, with the label of its button. */
const STATE_ACTIONS: Partial<Record<ThermalState['state'], { label: string; kind: CorrectionKind }>> = {
  cold: { label: 'Extra coke', kind: 'coldFurnace' },
  hot: { label: 'Cut fuel', kind: 'hotFurnace' },
};

/** The thermal state with the corrections: their marks, those still descending, and the way to the next one. */
export function CorrectedThermalScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const { id, name } = furnaceBurden.furnace;
  const nowMs = useNow();
  const { data: log, isError } = useCorrectionLog(id);
  const [opened, setOpened] = useState<Correction | null>(null);
  const tracks = log ? listCorrectionTracks(log, nowMs) : [];
  const descending = tracks.filter(({ isDescending }) => isDescending).reverse();

  function renderFooterAction({ thermal }: ThermalEvaluation): ReactElement {
    const action = thermal ? STATE_ACTIONS[thermal.state] : undefined;
    return (
      <Button
        label={action?.label ?? 'Corrections'}
        variant={action ? 'primary' : 'secondary'}
        shouldFill
        onPress={() => openCorrections(id, action?.kind)}
      />
    );
  }

  return (
    <ThermalStateScreen
      furnaceBurden={furnaceBurden}
      marks={listCorrectionMarks(tracks)}
      renderFooterAction={renderFooterAction}
    >
      {isError && (
        <Notice tone="amber" text="The corrections could not be read, so some may be descending." />
      )}
      {log && <PendingNotices furnaceBurden={furnaceBurden} log={log} />}
      {descending.length > 0 && (
        <ListCard>
          {descending.map((track) => (
            <CorrectionRow
              key={track.correction.id}
              correction={track.correction}
              track={track}
              onPress={() => setOpened(track.correction)}
            />
          ))}
        </ListCard>
      )}
      {opened && <CorrectionSheet correction={opened} furnaceName={name} onClose={() => setOpened(null)} />}
    </ThermalStateScreen>
  );
}
