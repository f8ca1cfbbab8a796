import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Siren from 'lucide-react-native/icons/siren';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useNow } from '@/components/ui/useNow';
import { SPACING } from '@/lib/display/tokens';
import { listStateAdvice } from '@/lib/features/dashboard/sharing/previewAdvice';
import type { FurnacePreview } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { describeTakeover, type TakeoverRow } from '@/lib/features/dashboard/sharing/takeover';

const TOPIC_ICONS: Record<TakeoverRow['topic'], LucideIcon> = {
  delay: CirclePause,
  thermal: Thermometer,
  watch: ListChecks,
  hearth: Gauge,
  tuyeres: Eye,
  tapholes: Drill,
  cooling: Droplets,
  wear: BrickWall,
  incident: Siren,
};

/** Unlike in a `ListRow`, the subtitle runs under the chip, so that several findings fit a narrow screen. */
function StateRow({ topic, title, subtitle, status }: TakeoverRow): ReactElement {
  const tone = status?.tone === 'amber' || status?.tone === 'red' ? status.tone : 'neutral';
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={TOPIC_ICONS[topic]} tone={tone} />
      <Column shouldFill>
        <Row justify="space-between" shouldWrap style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          {status && <StatusChip {...status} subject={title} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}

/** The state of the furnace after the merge, which follows the clock. */
export function TakeoverSection({
  title,
  preview,
}: {
  title: string;
  preview: FurnacePreview;
}): ReactElement {
  const { takeover } = preview;
  const nowMs = useNow();
  return (
    <Section title={title}>
      {listStateAdvice(preview, nowMs).map((advice) => (
        <Notice key={advice.title} {...advice} />
      ))}
      {takeover ? (
        <ListCard>
          {describeTakeover(takeover, nowMs).map((row) => (
            <StateRow key={row.id} {...row} />
          ))}
        </ListCard>
      ) : (
        <Notice
          tone="amber"
          title="The state cannot be shown"
          text="A record of this furnace could not be read. Ask the outgoing shift directly."
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { columnGap: SPACING.sm },
});
