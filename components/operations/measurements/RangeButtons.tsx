import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useFurnaceSources } from '@/components/furnace/setup/TrialContext';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { buildRecord, getKeys } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';
import { resolveBlastBands } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { readFurnaceRanges, type FurnaceRanges } from '@/lib/features/operations/measurements/furnaceRanges';
import {
  listBlastOffers,
  listSlagOffers,
  type RangeOffer,
} from '@/lib/features/operations/measurements/rangeOffers';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { LogReadState } from './LogReadState';
import { useLogQuery } from './useLogQuery';

const TITLE = 'Use my furnace’s range';

interface RangeProps<Key extends string> {
  furnaceId: string;
  /** The stored bands, which Undo restores. */
  bands: InputValues<NoInfer<Key>>;
  listOffers: (ranges: FurnaceRanges) => RangeOffer<Key>[];
  patchBands: (patch: Partial<InputValues<Key>>) => void;
  /** Says where the ranges come from, and what follows them. */
  explanation: string;
  emptyText: string;
}

function RangeSheet<Key extends string>({
  furnaceId,
  bands,
  listOffers,
  patchBands,
  explanation,
  emptyText,
  onClose,
}: RangeProps<Key> & { onClose: () => void }): ReactElement {
  const showToast = useToast();
  const [skippedLabels, setSkippedLabels] = useState<string[]>([]);
  const { data: ranges, isError } = useLogQuery(['furnaceRanges'], furnaceId, readFurnaceRanges);
  const offers = ranges ? listOffers(ranges) : [];
  const selectedOffers = offers.filter(({ label }) => !skippedLabels.includes(label));

  function applyOffers(): void {
    const patch: Partial<InputValues<Key>> = Object.assign({}, ...selectedOffers.map((offer) => offer.patch));
    const previous = buildRecord(getKeys<Key>(patch), (key) => bands[key]);
    patchBands(patch);
    showToast({
      text: `${formatCount(selectedOffers.length, 'range')} taken from the log`,
      action: { label: 'Undo', onPress: () => patchBands(previous) },
    });
    onClose();
  }

  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={
        offers.length > 0 && (
          <Button label="Use these ranges" isDisabled={selectedOffers.length === 0} onPress={applyOffers} />
        )
      }
    >
      {!ranges && <LogReadState isError={isError} />}
      {ranges && offers.length === 0 && <Notice tone="info" title="No range yet" text={emptyText} />}
      {offers.length > 0 && (
        <>
          <ListCard>
            {offers.map(({ label, text }) => (
              <CheckboxRow
                key={label}
                title={label}
                subtitle={text}
                isChecked={!skippedLabels.includes(label)}
                onChange={(isChecked) =>
                  setSkippedLabels(
                    isChecked
                      ? skippedLabels.filter((skipped) => skipped !== label)
                      : [...skippedLabels, label],
                  )
                }
              />
            ))}
          </ListCard>
          <AppText variant="caption" color="textSecondary">
            {explanation}
          </AppText>
        </>
      )}
    </Sheet>
  );
}

function RangeButton<Key extends string>(props: RangeProps<Key>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={TITLE} icon={History} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && <RangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Offers the log's usual slag as the burden's green bands. */
export function SlagRangeButton({ furnaceBurden }: FurnaceProps): ReactElement {
  const { furnace, burden } = furnaceBurden;
  const updateBurden = useRecordUpdate(selectFurnaceBurden(furnace.id));
  return (
    <RangeButton
      furnaceId={furnace.id}
      bands={burden.bands}
      listOffers={(ranges) => listSlagOffers(ranges, furnaceBurden)}
      patchBands={(patch) =>
        updateBurden((current) => ({
          ...current,
          burden: { ...current.burden, bands: { ...current.burden.bands, ...patch } },
        }))
      }
      explanation="Each range holds the middle 80 % of your last 100 slag analyses. The red limits stay where they are. The flux balance and the least-cost burden aim inside the new ranges."
      emptyText="A range needs 24 slag analyses in the last 100 days of the log. It is not offered where it lies beyond a red limit."
    />
  );
}

/** Offers the log's usual top gas as the heat balance's green ranges. */
export function BlastRangeButton({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement | null {
  const source = useFurnaceSources(furnace.id).blastSettings;
  const { data: settings } = useRecord(source);
  const updateSettings = useRecordUpdate(source);
  if (!settings) return null;
  return (
    <RangeButton
      furnaceId={furnace.id}
      bands={settings.bands}
      listOffers={(ranges) => listBlastOffers(ranges, resolveBlastBands(settings, furnace.kind))}
      patchBands={(patch) =>
        updateSettings((current) => ({ ...current, bands: { ...current.bands, ...patch } }))
      }
      explanation="Each range holds the middle 80 % of your last 100 days. The red limits stay where they are."
      emptyText="A range needs top gas readings on 24 of the last 100 day records. It is not offered where it lies beyond a red limit."
    />
  );
}
