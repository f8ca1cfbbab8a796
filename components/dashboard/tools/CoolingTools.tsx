import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Waves from 'lucide-react-native/icons/waves';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import type { StatusLabel } from '@/lib/display/figures';
import { getCoolingRoutes } from '@/lib/features/operations/cooling/coolingLabels';
import { readCoolingStatus } from '@/lib/features/operations/cooling/coolingStatus';
import type { RoundStatus } from '@/lib/features/operations/cooling/roundStatus';
import { getWearRoutes } from '@/lib/features/operations/hearth-wear/wearLabels';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import type { SqlConnection } from '@/lib/storage/database';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

interface RoundToolRowProps {
  furnace: Furnace;
  icon: LucideIcon;
  title: string;
  /** Shown until the tool has a figure. */
  description: string;
  route: string;
  readStatus: (connection: SqlConnection, furnace: Furnace, nowMs: number) => Promise<RoundStatus | null>;
}

function RoundToolRow({
  furnace,
  icon,
  title,
  description,
  route,
  readStatus,
}: RoundToolRowProps): ReactElement {
  const nowMs = useNow();
  const { data, isError, refetch } = useDatabaseQuery(['roundStatus', route, furnace], (connection) =>
    readStatus(connection, furnace, Date.now()),
  );
  const refreshStatus = useEffectEvent(() => void refetch({ cancelRefetch: false }));
  // A status turns overdue without a write.
  useEffect(() => refreshStatus(), [nowMs]);
  const statusLabel: StatusLabel | undefined = isError
    ? { tone: 'red', label: 'Unreadable' }
    : data?.statusLabel;
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={(!isError && data?.summary) || description}
      trailing={statusLabel && <StatusChip {...statusLabel} />}
      onPress={() => router.push(route)}
    />
  );
}

export function CoolingTools({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  return (
    <Section title="Cooling and lining">
      <ListCard>
        <RoundToolRow
          furnace={furnace}
          icon={Waves}
          title="Cooling"
          description="Heat loads, leaks and emergency water"
          route={getCoolingRoutes(furnace.id).main}
          readStatus={readCoolingStatus}
        />
        <RoundToolRow
          furnace={furnace}
          icon={BrickWall}
          title="Hearth wear"
          description="The carbon left at each thermocouple"
          route={getWearRoutes(furnace.id).main}
          readStatus={readWearStatus}
        />
      </ListCard>
    </Section>
  );
}
