import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import type { B2Difference } from '@/lib/features/furnace/flux/proposeFlux';
import { selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

/** A larger difference points to a wrong analysis or weight. Evidence level: practice. */
const MAX_USUAL_DIFFERENCE = 0.1;

interface FluxCorrectionProps extends FurnaceProps {
  b2Difference: B2Difference | null;
}

/** The switch that applies the log's B2 difference. It belongs to the furnace, also while a trial is open. */
export function FluxCorrection({
  furnaceBurden: { furnace, burden },
  b2Difference,
}: FluxCorrectionProps): ReactElement {
  const updateBurden = useRecordUpdate(selectFurnaceBurden(furnace.id));
  if (!b2Difference) {
    return (
      <AppText variant="caption" color="textSecondary">
        With slag analyses on three of the last 7 days in the log, the flux can be corrected by the measured
        B2.
      </AppText>
    );
  }
  const { difference, dayCount } = b2Difference;
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Correct by the measured slag"
          subtitle={`Measured B2 was ${formatNumber(Math.abs(difference), 3)} ${difference < 0 ? 'below' : 'above'} calculated: the mean of ${formatCount(dayCount, 'recent day')}`}
          isChecked={burden.isFluxCorrected}
          onChange={(isFluxCorrected) =>
            updateBurden((current) => ({ ...current, burden: { ...current.burden, isFluxCorrected } }))
          }
        />
      </ListCard>
      {Math.abs(difference) > MAX_USUAL_DIFFERENCE && (
        <Notice
          tone="amber"
          text="That is a large difference. Check the weights and the analyses of the burden before you correct by it."
        />
      )}
    </>
  );
}
