import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { LogList } from '@/components/storage/LogList';
import { usePagedLog } from '@/components/storage/usePagedLog';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { buildDescentDrawing } from '@/lib/features/operations/corrections/buildDescentDrawing';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import { TRANSIT_NOTE } from '@/lib/features/operations/corrections/correctionMethod';
import { selectCorrections, type Correction } from '@/lib/storage/tables/operations/corrections';
import { CoefficientSheet } from './CoefficientSheet';
import { ConverterSheet } from './ConverterSheet';
import { CorrectionRow } from './CorrectionRow';
import { CorrectionSheet } from './CorrectionSheet';
import { KindGrid } from './KindGrid';
import { PendingNotices } from './PendingNotices';

/** The causes to choose from, what is still descending, and every earlier correction. */
export function CorrectionLogScreen({ context }: { context: CorrectionContext }): ReactElement {
  const { furnaceBurden, tracks, log } = context;
  const { furnace } = furnaceBurden;
  const pagedLog = usePagedLog(selectCorrections(furnace.id));
  const [sheet, setSheet] = useState<Correction | 'coefficients' | 'converters' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const header = (
    <>
      <PendingNotices furnaceBurden={furnaceBurden} log={log} />
      <Section title="What happened?">
        <KindGrid furnaceId={furnace.id} />
      </Section>
      {tracks.some(({ isDescending }) => isDescending) && (
        <Section title="Still descending">
          <Card>
            <Chart buildDrawing={(width) => buildDescentDrawing(context, null, width)} />
            <ResultFooter inputGroups={[]} methodNotes={[TRANSIT_NOTE]} />
          </Card>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon={ArrowLeftRight}
          title="Converters"
          subtitle="Output, charges, air and injection"
          onPress={() => setSheet('converters')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Coefficients"
          subtitle="Your plant’s targets and steps"
          onPress={() => setSheet('coefficients')}
        />
      </ListCard>
    </>
  );

  return (
    <Screen title="Corrections" subtitle={furnace.name} isScrollable={false} isWide>
      <LogList
        log={pagedLog}
        header={header}
        title="Applied"
        renderRow={(correction) => (
          <CorrectionRow
            correction={correction}
            track={tracks.find((track) => track.correction.id === correction.id)}
            onPress={() => setSheet(correction)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Scale}
            title="No correction yet"
            message="Choose what happened. Once you apply a correction, it is followed down to the tuyeres."
          />
        }
      />
      {sheet === 'converters' && <ConverterSheet context={context} onClose={closeSheet} />}
      {sheet === 'coefficients' && <CoefficientSheet context={context} onClose={closeSheet} />}
      {sheet !== null && typeof sheet === 'object' && (
        <CorrectionSheet correction={sheet} furnaceName={furnace.name} onClose={closeSheet} />
      )}
    </Screen>
  );
}
