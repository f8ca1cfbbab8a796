import BrickWall from 'lucide-react-native/icons/brick-wall';
import Calendar from 'lucide-react-native/icons/calendar';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { MM_PER_M } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import { formatDate } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { findPairFault } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { compareNames } from '@/lib/features/operations/cooling/roundStatus';
import { describeStoredLining } from '@/lib/features/operations/hearth-wear/buildWearReport';
import {
  resolveWearPoints,
  type ResolvedWearPoint,
  type WearSetup,
} from '@/lib/features/operations/hearth-wear/resolveWearPoints';
import {
  describePosition,
  PART_LABELS,
  SENSOR_FAULT_TEXTS,
} from '@/lib/features/operations/hearth-wear/wearLabels';
import type { WearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { createId } from '@/lib/storage/createId';
import { createItemKey } from '@/lib/storage/tables/operations/roundRecords';
import { HEARTH_PARTS, type HearthPart } from '@/lib/storage/tables/operations/wearSetup';
import { LiningSheet } from './LiningSheet';
import { PointSheet, type PointDraft } from './PointSheet';
import { useWearRecords } from './wearQueries';
import { CampaignSheet, WearLimitsSheet } from './WearSettingsSheets';

const TITLE = 'Lining, points and limits';

function describePoint({ point, model }: ResolvedWearPoint): string {
  const depths = [model.coldDepthM ?? [], model.hotDepthM]
    .flat()
    .map((depthM) => formatQuantity(depthM * MM_PER_M, 0, 'mm'));
  const fault = findPairFault(model);
  return `${describePosition(point)}\n${depths.join(' and ')} from the cold face${fault ? `. Never green: ${convertProse(SENSOR_FAULT_TEXTS[fault])}` : ''}`;
}

function createPointDraft({ furnace, settings }: WearSetup): PointDraft {
  const inputs = {
    angleDeg: null,
    levelM: null,
    offsetM: null,
    coldDepthMm: null,
    hotDepthMm: null,
    carbonMm: null,
  };
  return {
    id: createId(),
    furnaceId: furnace.id,
    key: createItemKey(),
    name: '',
    tags: {},
    part: settings.wall ? 'wall' : 'bottom',
    inputs,
  };
}

function WearSetupView({ records }: { records: WearRecords }): ReactElement {
  const { furnace, settings, events } = records;
  const [sheet, setSheet] = useState<HearthPart | 'limits' | 'campaign' | null>(null);
  const [pointDraft, setPointDraft] = useState<PointDraft | null>(null);
  const closeSheet = (): void => setSheet(null);
  const points = resolveWearPoints(records).sort((first, second) => compareNames(first.point, second.point));
  const hasLining = HEARTH_PARTS.some((part) => settings[part]);
  const blowInAt = events.find(({ kind }) => kind === 'blowIn')?.at;
  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      footer={
        hasLining && (
          <Button
            label="Add points"
            icon={Plus}
            size="large"
            shouldFill
            onPress={() => setPointDraft(createPointDraft(records))}
          />
        )
      }
    >
      <Section title="Lining">
        <ListCard>
          {HEARTH_PARTS.map((part) => {
            const lining = settings[part];
            return (
              <ListRow
                key={part}
                icon={part === 'wall' ? BrickWall : Layers}
                title={`${PART_LABELS[part]} lining`}
                subtitle={lining ? describeStoredLining(lining) : 'Enter its layers, and where depths start'}
                onPress={() => setSheet(part)}
              />
            );
          })}
        </ListCard>
      </Section>
      {hasLining && (
        <ListCard>
          <ListRow
            icon={Gauge}
            title="Limits"
            subtitle={
              settings.isConfirmed
                ? 'Checked against your plant’s'
                : 'Typical values: nothing is green until you check them'
            }
            onPress={() => setSheet('limits')}
          />
          <ListRow
            icon={Calendar}
            title="Campaign and geometry"
            subtitle={
              blowInAt ? `Blown in on ${formatDate(blowInAt)}` : 'Blow-in date, water, radius and tapholes'
            }
            onPress={() => setSheet('campaign')}
          />
        </ListCard>
      )}
      <Section title="Thermocouple points">
        {points.length > 0 ? (
          <ListCard>
            {points.map((resolved) => (
              <ListRow
                key={resolved.point.id}
                title={resolved.point.name}
                subtitle={describePoint(resolved)}
                onPress={() => setPointDraft(resolved.point)}
              />
            ))}
          </ListCard>
        ) : (
          <AppText color="textSecondary">{`A point is a pair of thermocouples at two depths, or a lone one. ${hasLining ? 'Add a whole level at once.' : 'Enter a lining first.'}`}</AppText>
        )}
      </Section>
      {(sheet === 'wall' || sheet === 'bottom') && (
        <LiningSheet setup={records} part={sheet} onClose={closeSheet} />
      )}
      {sheet === 'limits' && <WearLimitsSheet records={records} onClose={closeSheet} />}
      {sheet === 'campaign' && <CampaignSheet records={records} onClose={closeSheet} />}
      {pointDraft && (
        <PointSheet records={records} initialDraft={pointDraft} onClose={() => setPointDraft(null)} />
      )}
    </Screen>
  );
}

export function WearSetupScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useWearRecords(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(records) => <WearSetupView records={records} />}
    </QueryScreen>
  );
}
