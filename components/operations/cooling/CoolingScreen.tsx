import { router } from 'expo-router';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Waves from 'lucide-react-native/icons/waves';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { buildCoolingReport } from '@/lib/features/operations/cooling/buildCoolingReport';
import { buildZoneTable, describeLoss } from '@/lib/features/operations/cooling/coolingFigures';
import { listCoolingFindings } from '@/lib/features/operations/cooling/coolingFindings';
import { getCoolingRoutes } from '@/lib/features/operations/cooling/coolingLabels';
import { summarizeCooling } from '@/lib/features/operations/cooling/coolingStatus';
import { evaluateCooling, type CoolingEvaluation } from '@/lib/features/operations/cooling/evaluateCooling';
import type { CoolingRecords } from '@/lib/features/operations/cooling/readCoolingRecords';
import { CircuitList } from './CircuitList';
import { CoolingCard } from './CoolingCard';
import { useCoolingRecords } from './coolingQueries';
import { FindingList } from './FindingList';
import { LayoutSheet } from './LayoutSheet';

const TITLE = 'Cooling';

function WaterRows({
  evaluation: { loops, tank },
  furnaceId,
}: {
  evaluation: CoolingEvaluation;
  furnaceId: string;
}): ReactElement {
  const routes = getCoolingRoutes(furnaceId);
  return (
    <ListCard>
      {loops.map(({ loop, statusLabel }) => (
        <ListRow
          key={loop.id}
          icon={Droplets}
          title={loop.name}
          subtitle="Leak balance"
          trailing={<StatusChip {...statusLabel} />}
          onPress={() => router.push(`${routes.loops}?loopId=${loop.id}`)}
        />
      ))}
      {loops.length === 0 && (
        <ListRow
          icon={Droplets}
          title="Leak balance"
          subtitle="Find a loss that make-up alone hides"
          onPress={() => router.push(routes.loops)}
        />
      )}
      <ListRow
        icon={Cylinder}
        title="Emergency tank"
        subtitle={
          tank.holdUp
            ? `Lasts ${formatQuantity(tank.holdUp.minutes, 0, 'min')}`
            : 'How long it lasts without pumps'
        }
        trailing={tank.holdUp && <StatusChip {...tank.holdUp.statusLabel} />}
        onPress={() => router.push(routes.tank)}
      />
    </ListCard>
  );
}

function CoolingOverview({ records }: { records: CoolingRecords }): ReactElement {
  const nowMs = useNow();
  const [isLayoutOpen, setIsLayoutOpen] = useState(false);
  const { furnace } = records;
  const routes = getCoolingRoutes(furnace.id);
  const evaluation = evaluateCooling(records, nowMs);
  const findings = listCoolingFindings(evaluation, records);
  const { circuits, zones, total, lastRoundMs, loops, tank } = evaluation;
  const hasCircuits = circuits.length > 0;
  const hasResults = lastRoundMs !== null || loops.length > 0 || tank.holdUp !== null;

  const urgentFindings = findings.filter(({ tone }) => tone === 'red');
  const footer = hasCircuits && (
    <>
      <Button label="Import" variant="secondary" size="large" onPress={() => router.push(routes.import)} />
      <Button label="New round" size="large" shouldFill onPress={() => router.push(routes.round)} />
    </>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={
        lastRoundMs === null
          ? furnace.name
          : `${furnace.name} · round at ${formatRelativeTime(lastRoundMs, nowMs)}`
      }
      actions={<ReportButton buildReport={hasResults ? () => buildCoolingReport(records, nowMs) : null} />}
      footer={footer}
      // A new round or a new urgent finding scrolls back to the top.
      contentKey={`${lastRoundMs} ${urgentFindings.length}`}
    >
      <ResultPane>
        <FindingList findings={urgentFindings} furnaceId={furnace.id} route={routes.main} />
        {hasCircuits ? (
          <CoolingCard
            evaluation={evaluation}
            statusLabel={summarizeCooling(evaluation, findings, records).statusLabel}
          />
        ) : (
          <EmptyState
            icon={Waves}
            title="Watch the cooling water"
            message="Set the circuits up once. A round then shows the heat load, a map of the wall and what its pattern suggests."
          >
            <Button label="Set up the circuits" size="large" onPress={() => setIsLayoutOpen(true)} />
          </EmptyState>
        )}
        {hasCircuits && lastRoundMs === null && (
          <Notice
            tone="info"
            title="Ready for the first round"
            text="Match the circuits to your flow meters under Circuits and limits, then take a round."
          />
        )}
        <FindingList
          findings={findings.filter((finding) => !urgentFindings.includes(finding))}
          furnaceId={furnace.id}
          route={routes.main}
        />
      </ResultPane>
      <WaterRows evaluation={evaluation} furnaceId={furnace.id} />
      {hasCircuits && <CircuitList circuits={circuits} />}
      {total && (
        <Section title="Zones">
          <DataTable {...buildZoneTable(zones)} />
          <AppText variant="caption" color="textSecondary">
            {describeLoss(total)}
          </AppText>
        </Section>
      )}
      {hasCircuits && (
        <ListCard>
          <ListRow
            icon={History}
            title="Past rounds"
            subtitle="Open one to correct it"
            onPress={() => router.push(routes.rounds)}
          />
          <ListRow
            icon={SlidersHorizontal}
            title="Circuits and limits"
            subtitle={formatCount(circuits.length, 'circuit')}
            onPress={() => router.push(routes.circuits)}
          />
        </ListCard>
      )}
      {isLayoutOpen && <LayoutSheet furnaceId={furnace.id} onClose={() => setIsLayoutOpen(false)} />}
    </Screen>
  );
}

export function CoolingScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useCoolingRecords(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => <CoolingOverview records={records} />}
    </QueryScreen>
  );
}
