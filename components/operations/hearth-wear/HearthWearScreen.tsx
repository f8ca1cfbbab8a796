import { router } from 'expo-router';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import History from 'lucide-react-native/icons/history';
import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { FindingList } from '@/components/operations/cooling/FindingList';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { formatCount } from '@/lib/display/formatNumber';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { buildHearthSection } from '@/lib/features/operations/hearth-wear/buildHearthSection';
import { buildWearReport } from '@/lib/features/operations/hearth-wear/buildWearReport';
import { evaluateWear, type WearSector } from '@/lib/features/operations/hearth-wear/evaluateWear';
import { BETWEEN_SENSORS_TEXT, formatSectorName } from '@/lib/features/operations/hearth-wear/wearFigures';
import { listWearFindings } from '@/lib/features/operations/hearth-wear/wearFindings';
import { getWearRoutes } from '@/lib/features/operations/hearth-wear/wearLabels';
import { WEAR_METHOD_NOTES } from '@/lib/features/operations/hearth-wear/wearMethod';
import type { WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { summarizeWear } from '@/lib/features/operations/hearth-wear/wearStatus';
import { CarbonHeadline } from './CarbonHeadline';
import { MeasuresCard } from './MeasuresCard';
import { SectorPoints } from './SectorPoints';
import { SignsSheet } from './SignsSheet';
import { useWearRecords } from './wearQueries';

const TITLE = 'Hearth wear';

function describeSector(sector: WearSector): string {
  return `${formatSectorName(sector)}${isAlarm(sector) ? ` · ${sector.tone}` : ''}`;
}

function WearOverview({ records }: { records: WearRecords }): ReactElement {
  const nowMs = useNow();
  const [angleDeg, setAngleDeg] = useState<number | null>(null);
  const [isSignsOpen, setIsSignsOpen] = useState(false);
  const { furnace, lastRoundMs, events } = records;
  const routes = getWearRoutes(furnace.id);
  const evaluation = evaluateWear(records, nowMs);
  const findings = listWearFindings(evaluation, records);
  const { sectors, thinnest, level, signs, points } = evaluation;
  const thinnestSector = sectors.find((candidate) => candidate.points.some((point) => point === thinnest));
  const sector = sectors.find((candidate) => candidate.angleDeg === angleDeg) ?? thinnestSector ?? sectors[0];
  const footer = (
    <>
      <Button label="Import" variant="secondary" size="large" onPress={() => router.push(routes.import)} />
      <Button label="New readings" size="large" shouldFill onPress={() => router.push(routes.round)} />
    </>
  );

  // Nobody should read the figures before these findings.
  const urgentFindings = findings.filter(({ id, tone }) => tone === 'red' || id === 'history');
  return (
    <Screen
      title={TITLE}
      subtitle={
        lastRoundMs === null
          ? furnace.name
          : `${furnace.name} · read ${formatRelativeTime(lastRoundMs, nowMs)}`
      }
      actions={<ReportButton buildReport={() => buildWearReport(records, nowMs)} />}
      footer={footer}
      // A new round or a new urgent finding scrolls back to the top.
      contentKey={`${lastRoundMs} ${urgentFindings.length}`}
    >
      <ResultPane>
        <FindingList findings={urgentFindings} furnaceId={furnace.id} route={routes.main} />
        <Card>
          <CarbonHeadline
            subject="Least carbon"
            evaluation={thinnest}
            statusLabel={summarizeWear(evaluation, findings, records).statusLabel}
          />
          {thinnest && <AppText variant="caption">{`At ${thinnest.point.name}`}</AppText>}
          <Chart buildDrawing={(width) => buildHearthSection(sector, width)} />
          <AppText variant="caption" color="textSecondary">
            {BETWEEN_SENSORS_TEXT}
          </AppText>
          <ResultFooter inputGroups={[]} methodNotes={WEAR_METHOD_NOTES} />
        </Card>
        {sectors.length > 1 && (
          <ChoiceChips
            label="Sector"
            isScrollable
            choices={sectors.map((each) => ({ value: each.angleDeg, label: describeSector(each) }))}
            value={sector.angleDeg}
            onChange={setAngleDeg}
          />
        )}
      </ResultPane>
      <SectorPoints sector={sector} events={events} />
      {!thinnest && (
        <Notice
          tone="info"
          title="Ready for readings"
          text="Enter each point’s past highs, and then today’s readings."
        />
      )}
      <FindingList
        findings={findings.filter((finding) => !urgentFindings.includes(finding))}
        furnaceId={furnace.id}
        route={routes.main}
      />
      {level && <MeasuresCard level={level} />}
      <ListCard>
        <ListRow
          icon={Siren}
          iconTone={signs.length > 0 ? 'red' : undefined}
          title="Danger signs"
          subtitle="A red shell, gas at cracks, or steam"
          onPress={() => setIsSignsOpen(true)}
        />
        <ListRow
          icon={Thermometer}
          title="Enter past highs"
          subtitle="The hottest readings of the campaign"
          onPress={() => router.push(`${routes.round}?kind=pastHigh`)}
        />
        <ListRow
          icon={History}
          title="History"
          subtitle="Rounds, repairs and corrections"
          onPress={() => router.push(routes.rounds)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Lining, points and limits"
          subtitle={formatCount(points.length, 'point')}
          onPress={() => router.push(routes.setup)}
        />
      </ListCard>
      {isSignsOpen && (
        <SignsSheet furnace={furnace} initialSigns={signs} onClose={() => setIsSignsOpen(false)} />
      )}
    </Screen>
  );
}

export function HearthWearScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useWearRecords(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) =>
        records.points.length > 0 ? (
          <WearOverview records={records} />
        ) : (
          <Screen title={TITLE} subtitle={furnace.name}>
            <EmptyState
              icon={BrickWall}
              title="See how much carbon is left"
              message="Have the refractory and thermocouple drawings at hand. Set the lining and its sensors up once, and each reading then shows the carbon at that sensor."
            >
              <Button
                label="Set up the lining"
                size="large"
                onPress={() => router.push(getWearRoutes(furnace.id).setup)}
              />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
