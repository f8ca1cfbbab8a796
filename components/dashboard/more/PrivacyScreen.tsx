import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { PRIVACY_POLICY } from '@/lib/api/privacyPolicy';
import { getKeys } from '@/lib/core/records';

const { headline, sent, kept } = PRIVACY_POLICY;

const ITEM_ICONS: Record<keyof typeof sent.items | keyof typeof kept.items, LucideIcon> = {
  backup: CloudUpload,
  suggestion: MessageSquarePlus,
  desktopRequest: Monitor,
  receipt: ReceiptText,
  updateCheck: CircleArrowUp,
  recoveryCode: KeyRound,
  files: Smartphone,
  furnaceFiles: Send,
};

function PolicyItems<Id extends keyof typeof ITEM_ICONS>({
  items,
}: {
  items: Record<Id, { title: string; text: string }>;
}): ReactElement {
  return (
    <ListCard>
      {getKeys(items).map((id) => (
        <ListRow key={id} icon={ITEM_ICONS[id]} title={items[id].title} subtitle={items[id].text} />
      ))}
    </ListCard>
  );
}

export function PrivacyScreen(): ReactElement {
  const { apiBaseUrl } = useServices();
  const showToast = useToast();

  function openPublicPolicy(): void {
    const url = `${apiBaseUrl}/privacy`;
    Linking.openURL(url).catch(() => showToast({ text: `Open ${url} in a browser.` }));
  }

  return (
    <Screen title="Privacy">
      <Notice tone="green" icon={ShieldCheck} {...headline} />
      <Section title={sent.title}>
        <PolicyItems items={sent.items} />
        <AppText variant="caption" color="textSecondary">
          {sent.note}
        </AppText>
      </Section>
      <Section title={kept.title}>
        <PolicyItems items={kept.items} />
      </Section>
      <ListCard>
        <ListRow
          icon={Globe}
          title="Privacy policy online"
          subtitle="Who runs the service, and how to reach them"
          onPress={openPublicPolicy}
        />
      </ListCard>
    </Screen>
  );
}
