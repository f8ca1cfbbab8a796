import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useBackupMeta } from '@/components/system/backup/backupQueries';
import { usePremium } from '@/components/system/premium/usePremium';
import { useQueuedRequests } from '@/components/system/requests/requestHooks';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatCount } from '@/lib/display/formatNumber';

/** The rows of More for the features that use the server or the store. */
export function ServiceSections(): ReactElement {
  const { isPremium } = usePremium();
  const lastBackupAt = useBackupMeta().data?.lastBackupAt;
  const pendingCount = useQueuedRequests().data?.length ?? 0;
  return (
    <>
      <Section title="Your Ironstave">
        <ListCard>
          <ListRow
            icon={CloudUpload}
            title="Backup and restore"
            subtitle={lastBackupAt ? `Last backup ${formatDateTime(lastBackupAt)}` : 'Not backed up online'}
            onPress={() => router.push('/backup')}
          />
          <ListRow
            icon={BadgeCheck}
            iconTone={isPremium ? 'green' : 'neutral'}
            title="Premium"
            subtitle={isPremium ? 'Active' : 'Planners, projects, import and no ads'}
            onPress={() => router.push('/premium')}
          />
          {pendingCount > 0 && (
            <ListRow
              icon={Clock}
              iconTone="amber"
              title="Waiting to send"
              subtitle={formatCount(pendingCount, 'item')}
              onPress={() => router.push('/more/pending')}
            />
          )}
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            subtitle="What leaves this phone"
            onPress={() => router.push('/more/privacy')}
          />
        </ListCard>
      </Section>
      <Section title="Contact us">
        <ListCard>
          <ListRow
            icon={MessageSquarePlus}
            title="Send a suggestion"
            subtitle="Tell us what is missing or wrong"
            onPress={() => router.push('/more/suggestions')}
          />
          <ListRow
            icon={Monitor}
            title="Desktop version"
            subtitle="Available on request"
            onPress={() => router.push('/more/desktop')}
          />
        </ListCard>
      </Section>
    </>
  );
}
