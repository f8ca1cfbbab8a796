import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { SubmitButton } from '@/components/forms/FormScope';
import { NumberField, type NumberFieldProps } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { useShareText } from '@/components/reports/useShareText';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, formatRelativeTime, toIsoString } from '@/lib/display/clockTime';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { CORRECTION_INPUTS, EXTRA_COKE_INPUT } from '@/lib/features/operations/corrections/correctionInputs';
import {
  formatCorrectionInstruction,
  resolveCorrectionOrder,
  resolveStoredOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import { readCorrectionLog } from '@/lib/features/operations/corrections/correctionLog';
import { describeProgress } from '@/lib/features/operations/corrections/describeCorrection';
import {
  captureCorrection,
  deleteCorrection,
  isCorrectionInBurden,
  saveCorrection,
} from '@/lib/features/operations/corrections/saveCorrection';
import { FUEL_DEFINITIONS } from '@/lib/features/operations/days/dayFuels';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { OrderSteps } from './OrderSteps';

/** The weight that a correction sets. It is 0 for a material that leaves the charge. */
const WEIGHT_INPUT = { ...MATERIAL_INPUTS.chargeKg, min: 0 };

interface CorrectionSheetProps {
  correction: Correction;
  furnaceName: string;
  onClose: () => void;
}

function findEndError({ at, endedAt }: Correction, nowMs: number): string | null {
  if (endedAt === null) return null;
  return endedAt < at
    ? `The end is before the first charge at ${formatRelativeTime(at, nowMs)}.`
    : findFutureTimeError(endedAt, nowMs);
}

/** The quantities of `draft`. An empty field keeps the value of `stored`. */
function QuantityFields({
  stored,
  draft,
  onPatch,
}: {
  stored: Correction;
  draft: Correction;
  onPatch: (patch: Partial<Correction>) => void;
}): ReactElement {
  const bindValue = (
    value: number,
    storedValue: number,
    setValue: (value: number) => void,
  ): Pick<NumberFieldProps, 'value' | 'defaultValue' | 'onChange'> => ({
    value: value === storedValue ? null : value,
    defaultValue: storedValue,
    onChange: (typed) => setValue(typed ?? storedValue),
  });
  const { weights, injection, chargeCount, extraCokeKg } = draft;

  return (
    <FieldGrid>
      {weights.map((weight, index) => (
        <NumberField
          key={weight.materialId}
          definition={WEIGHT_INPUT}
          label={weight.name}
          {...bindValue(weight.newKg, stored.weights[index].newKg, (newKg) =>
            onPatch({ weights: weights.map((other) => (other === weight ? { ...weight, newKg } : other)) }),
          )}
        />
      ))}
      {injection && stored.injection && (
        <NumberField
          definition={CORRECTION_INPUTS.injectionKgPerThm}
          label={FUEL_DEFINITIONS[injection.fuel].label}
          {...bindValue(injection.newKgPerThm, stored.injection.newKgPerThm, (newKgPerThm) =>
            onPatch({ injection: { ...injection, newKgPerThm } }),
          )}
        />
      )}
      {chargeCount !== null && stored.chargeCount !== null && (
        <NumberField
          definition={CORRECTION_INPUTS.chargeCount}
          label="Charges"
          {...bindValue(chargeCount, stored.chargeCount, (count) => onPatch({ chargeCount: count }))}
        />
      )}
      {stored.extraCokeKg > 0 && (
        <NumberField
          definition={EXTRA_COKE_INPUT}
          {...bindValue(extraCokeKg, stored.extraCokeKg, (kg) => onPatch({ extraCokeKg: kg }))}
        />
      )}
    </FieldGrid>
  );
}

/** Shows a stored correction, sends it again, and corrects or deletes it. */
export function CorrectionSheet({ correction, furnaceName, onClose }: CorrectionSheetProps): ReactElement {
  const nowMs = useNow();
  const shareText = useShareText();
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const [draft, setDraft] = useState(correction);
  const { data } = useDatabaseQuery(['correction', correction], async (connection) => ({
    log: await readCorrectionLog(connection, correction.furnaceId, Date.parse(correction.at)),
    furnaceBurden: await findFurnaceBurden(connection, correction.furnaceId),
    isInBurden: await isCorrectionInBurden(connection, correction),
  }));
  const order =
    data?.furnaceBurden &&
    (correction.isLasting && !data.isInBurden
      ? resolveCorrectionOrder(draft, data.log, nowMs)
      : resolveStoredOrder(draft, data.log, resolveBurdenInputs(data.furnaceBurden).materials, nowMs));
  const hasMovedWeights = order?.track.correction.weights.some(
    ({ oldKg }, index) => oldKg !== draft.weights[index].oldKg,
  );
  const startError = draft.kind === 'shortStop' ? null : findFutureTimeError(draft.at, nowMs);
  const endError = findEndError(draft, nowMs);
  const capture = captureCorrection(correction);
  const patchDraft = (patch: Partial<Correction>): void => setDraft((current) => ({ ...current, ...patch }));

  return (
    <EntrySheet
      title={CORRECTION_LABELS[correction.kind]}
      hasUnsavedInput={draft !== correction}
      writeError={writeError}
      isInvalid={startError !== null || endError !== null}
      onClose={onClose}
      onSave={() =>
        writeEntry((connection) => saveCorrection(connection, draft), { text: 'Correction saved', capture })
      }
      onDelete={() =>
        writeEntry((connection) => deleteCorrection(connection, correction), {
          text: 'Correction deleted',
          capture,
        })
      }
    >
      {order && (
        <>
          <OrderSteps order={order} />
          <AppText variant="caption" color="textSecondary">
            {describeProgress(order.track, nowMs, (atMs) => formatRelativeTime(atMs, nowMs))}
          </AppText>
          {(order.track.isRunning || order.track.startMs > nowMs || data.isInBurden) && (
            <SubmitButton
              label="Send again"
              icon={Send}
              variant="secondary"
              isDisabled={draft !== correction}
              onPress={() => shareText(formatCorrectionInstruction(order, furnaceName, nowMs))}
            />
          )}
          <Divider />
        </>
      )}
      {hasMovedWeights && (
        <AppText variant="caption" color="textSecondary">
          The burden has changed since. The steps use today’s weights, and the fields those first ordered.
        </AppText>
      )}
      <QuantityFields stored={correction} draft={draft} onPatch={patchDraft} />
      <DateTimeField
        label={draft.weights.length > 0 ? 'First charged' : 'Set'}
        modes={['date', 'time']}
        value={new Date(draft.at)}
        onChange={(date) => patchDraft({ at: toIsoString(floorToMinute(date)) })}
        errorMessage={startError}
      />
      {draft.expectedEndAt !== null && (
        <DateTimeField
          label="Ended"
          modes={['date', 'time']}
          value={draft.endedAt === null ? null : new Date(draft.endedAt)}
          onChange={(date) => patchDraft({ endedAt: toIsoString(floorToMinute(date)) })}
          onClear={() => patchDraft({ endedAt: null })}
          errorMessage={endError}
        />
      )}
      {correction.isLasting && data && (
        <AppText variant="caption" color="textSecondary">
          {data.isInBurden
            ? 'Changing or deleting this correction changes the burden too. Tell the stockhouse.'
            : 'The burden has changed again since, and stays as it is.'}
        </AppText>
      )}
    </EntrySheet>
  );
}
