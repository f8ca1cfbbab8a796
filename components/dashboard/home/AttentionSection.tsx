import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { openToolRoute } from '@/components/dashboard/tools/openToolRoute';
import { TOOL_ICONS } from '@/components/dashboard/tools/toolIcons';
import { NO_FURNACE_ID, openActionPlan } from '@/components/navigation/openActionPlan';
import { getActionPlanIcon } from '@/components/operations/action-plans/actionPlanIcons';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/lib/display/tokens';
import type { AttentionItem } from '@/lib/features/dashboard/home/attention';

/** The rows that are shown at first. Every red one is shown, however many there are. */
const COLLAPSED_COUNT = 4;
const TONE_WORDS: Partial<Record<Tone, string>> = { red: 'Urgent', amber: 'Check', neutral: 'Due' };

function getItemIcon(item: AttentionItem): LucideIcon {
  if (item.source === 'incident') return getActionPlanIcon(item.incident.actionPlanId);
  return item.source === 'backup' ? CloudOff : TOOL_ICONS[item.source];
}

interface AttentionSectionProps {
  items: readonly AttentionItem[];
  /** Whether the state of every furnace has been read. */
  isComplete: boolean;
  /** Whether a row names its furnace. */
  hasSeveralFurnaces: boolean;
}

export function AttentionSection({
  items,
  isComplete,
  hasSeveralFurnaces,
}: AttentionSectionProps): ReactElement {
  const { patchPreferences } = usePreferences();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = Math.max(COLLAPSED_COUNT, items.filter(({ tone }) => tone === 'red').length);
  const shownItems = isExpanded ? items : items.slice(0, collapsedCount);

  function openCause(item: AttentionItem): void {
    // Back leads to the Furnace tab, which must then show the same furnace.
    if (item.furnace) patchPreferences({ selectedFurnaceId: item.furnace.id });
    if (item.source === 'incident')
      openActionPlan(item.incident.actionPlanId, item.incident.furnaceId ?? NO_FURNACE_ID);
    else openToolRoute(item.route);
  }

  return (
    <Section
      title="Needs attention"
      trailing={
        items.length > collapsedCount && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <ListCard>
        {isComplete && items.length === 0 && (
          <ListRow
            icon={ListChecks}
            title="Nothing at the moment"
            subtitle="Nothing that you entered is amber, red or overdue."
          />
        )}
        {shownItems.map((item, index) => (
          <ListRow
            key={index}
            leading={
              <View accessible role="img" aria-label={TONE_WORDS[item.tone] ?? 'Running'}>
                <IconTile icon={getItemIcon(item)} tone={item.tone} />
              </View>
            }
            title={item.title}
            subtitle={hasSeveralFurnaces && item.furnace ? `${item.furnace.name} · ${item.text}` : item.text}
            trailing={item.tone === 'red' && <Icon icon={OctagonAlert} color="danger" />}
            onPress={() => openCause(item)}
          />
        ))}
        {!isComplete && (
          <ListRow leading={<ActivityIndicator aria-label="Loading" />} title="Checking every tool…" />
        )}
      </ListCard>
    </Section>
  );
}
