import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BACKUP_EXPIRY_MONTHS, RETAINED_REVISION_COUNT } from '@/lib/api/schemas';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Notice
        tone="green"
        icon={ShieldCheck}
        title="We cannot read your plant data"
        text="Ironstave has no account, no analytics and no advertising network."
      />
      <Section title="What leaves this phone">
        <ListCard>
          <ListRow
            icon={CloudUpload}
            title="Backup, once you make one"
            subtitle={`An encrypted copy of your work under a random id. We see its size and time, and keep the last ${RETAINED_REVISION_COUNT} until you delete them. The app checks in once a month. We delete a backup that no phone has asked about for ${BACKUP_EXPIRY_MONTHS} months.`}
          />
          <ListRow
            icon={MessageSquarePlus}
            title="A suggestion that you send"
            subtitle="Your text and which screen it is about, without furnace names or values."
          />
          <ListRow
            icon={Monitor}
            title="A desktop request that you send"
            subtitle="Your name, email, company, type of computer and note. We keep them to answer you."
          />
          <ListRow
            icon={ReceiptText}
            title="Your Premium receipt"
            subtitle="We check it with Apple or Google after purchase and then weekly. We do not keep it or see your card."
          />
          <ListRow
            icon={CircleArrowUp}
            title="The update check"
            subtitle="The app asks for the latest version number and sends none of your data."
          />
        </ListCard>
        <AppText variant="caption" color="textSecondary">
          Our server sees your internet address with each request. It uses it to limit abuse and does not log
          it.
        </AppText>
      </Section>
      <Section title="What we never receive">
        <ListCard>
          <ListRow
            icon={KeyRound}
            title="Your recovery code"
            subtitle="It is kept in this phone’s secure storage."
          />
          <ListRow
            icon={Smartphone}
            title="Reports and imported files"
            subtitle="They are made and read on this phone, and go only where you share them."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
