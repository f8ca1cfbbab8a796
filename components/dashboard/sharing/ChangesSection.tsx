import type { LucideIcon } from 'lucide-react-native';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Layers from 'lucide-react-native/icons/layers';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/lib/display/tokens';
import type { ChangeGroup } from '@/lib/features/dashboard/sharing/groupChanges';
import { ChangeSheet } from './ChangeSheet';

const KIND_STYLES: Record<ChangeGroup['kind'], { icon: LucideIcon; iconTone: Tone }> = {
  added: { icon: ListPlus, iconTone: 'neutral' },
  changed: { icon: Pencil, iconTone: 'info' },
  combined: { icon: GitMerge, iconTone: 'amber' },
  deleted: { icon: Trash, iconTone: 'red' },
};

export function ChangesSection({
  groups,
  isNewFurnace,
}: {
  groups: ChangeGroup[];
  isNewFurnace: boolean;
}): ReactElement | null {
  const [openGroup, setOpenGroup] = useState<ChangeGroup | null>(null);
  if (groups.length === 0 && !isNewFurnace) return null;
  return (
    <Section title="What changes">
      <ListCard>
        {isNewFurnace && (
          <ListRow
            icon={Layers}
            iconTone="info"
            title="Setup, burden and settings"
            subtitle="As on the sender’s phone, without prices"
          />
        )}
        {groups.map((group) => (
          <ListRow
            key={group.title}
            {...KIND_STYLES[group.kind]}
            title={group.title}
            subtitle={group.subtitle}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ListCard>
      {openGroup && <ChangeSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </Section>
  );
}
