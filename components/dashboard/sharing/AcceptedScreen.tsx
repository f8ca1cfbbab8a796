import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { AlertPermissionNotice } from '@/components/operations/hearth/AlertPermissionNotice';
import { useNotificationPermission } from '@/components/operations/hearth/useNotificationPermission';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { describeSender } from '@/lib/features/dashboard/sharing/previewAdvice';
import type { FurnacePreview } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { GasWarnings } from './GasWarnings';
import { TakeoverSection } from './TakeoverSection';
import { TransferCard } from './TransferCard';

/** Alerts are a setting of each phone, so the receiver chooses them. */
function AlertOffer({ furnaceId }: { furnaceId: string }): ReactElement {
  const { preferences, patchPreferences } = usePreferences();
  const { requestPermission } = useNotificationPermission();
  const alertFurnaceIds = preferences?.alertFurnaceIds ?? [];
  const isEnabled = alertFurnaceIds.includes(furnaceId);

  async function setAlertEnabled(shouldAlert: boolean): Promise<void> {
    if (shouldAlert) await requestPermission();
    const otherIds = alertFurnaceIds.filter((id) => id !== furnaceId);
    patchPreferences({ alertFurnaceIds: shouldAlert ? [...otherIds, furnaceId] : otherIds });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon={BellRing} tone={isEnabled ? 'info' : 'neutral'} />}
          title="Hearth alerts on this phone"
          subtitle="Before amber and red, from the merged log"
          isChecked={isEnabled}
          onChange={(isChecked) => void setAlertEnabled(isChecked)}
        />
      </ListCard>
      {isEnabled && <AlertPermissionNotice />}
    </>
  );
}

export function AcceptedScreen({ preview }: { preview: FurnacePreview }): ReactElement {
  const { furnace, header } = preview;
  const nowMs = useNow();
  return (
    <Screen
      title={furnace.name}
      subtitle={describeSender(header, nowMs)}
      footer={<Button label="Open the furnace" shouldFill onPress={() => router.dismissTo('/furnace')} />}
    >
      <TransferCard
        side="receiver"
        title="Handover accepted"
        caption="Send it on at the end of your shift, with your entries."
      />
      <GasWarnings plans={preview.takeover?.plans ?? []} furnace={furnace} />
      <AlertOffer furnaceId={furnace.id} />
      <TakeoverSection title="Now" preview={preview} />
    </Screen>
  );
}
