import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { ListCard } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { formatDuration } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { listHearthAlerts } from '@/lib/features/operations/hearth/hearthAlerts';
import { selectHearthLog } from '@/lib/features/operations/hearth/hearthEntries';
import { ALERT_LEAD_INPUT } from '@/lib/features/operations/hearth/hearthInputs';
import { PREFERENCES_SOURCE } from '@/lib/storage/tables/system/preferences';
import { AlertPermissionNotice } from './AlertPermissionNotice';
import type { HearthProps } from './HearthRoute';
import { useNotificationPermission } from './useNotificationPermission';

export function AlertsScreen({ furnaceBurden, log }: HearthProps): ReactElement {
  const { furnace } = furnaceBurden;

  const nowMs = useNow();
  const { preferences } = usePreferences();
  const updatePreferences = useRecordUpdate(PREFERENCES_SOURCE);
  const updateLog = useRecordUpdate(selectHearthLog(furnace.id));
  const { permission, requestPermission } = useNotificationPermission();
  const isAlertEnabled = preferences?.alertFurnaceIds.includes(furnace.id) ?? false;
  const isActive = isAlertEnabled && permission === 'granted';
  const alerts = listHearthAlerts(furnaceBurden, log, nowMs).filter(({ atMs }) => atMs > nowMs);

  async function setAlertEnabled(shouldAlert: boolean): Promise<void> {
    if (shouldAlert) await requestPermission();
    updatePreferences((current) => {
      const otherIds = current.alertFurnaceIds.filter((id) => id !== furnace.id);
      return { ...current, alertFurnaceIds: shouldAlert ? [...otherIds, furnace.id] : otherIds };
    });
  }

  if (furnace.isSample) {
    return (
      <Screen title="Hearth alerts" subtitle={furnace.name}>
        <Notice
          tone="neutral"
          icon={BellOff}
          title="Sample data raises no alert"
          text="On your own furnace, the phone can sound before the hearth turns amber and red, with the app closed and with no network."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Hearth alerts" subtitle={furnace.name}>
      <ListCard>
        <SwitchRow
          title="Alert before amber and red"
          subtitle="Works with the app closed and with no network"
          isChecked={isAlertEnabled}
          onChange={(isChecked) => void setAlertEnabled(isChecked)}
        />
      </ListCard>
      {isAlertEnabled && <AlertPermissionNotice />}

      <NumberField
        definition={ALERT_LEAD_INPUT}
        value={log.settings.alertLeadMin}
        defaultValue={ALERT_LEAD_INPUT.defaultValue}
        onChange={(alertLeadMin) =>
          updateLog((current) => ({ ...current, settings: { ...current.settings, alertLeadMin } }))
        }
      />
      {isActive && (
        <Section title="Next alerts">
          <ResultGate>
            <ListCard>
              {alerts.map(({ id, limit, title, atMs }) => (
                <ListRow
                  key={id}
                  icon={BellRing}
                  iconTone={limit}
                  title={title}
                  subtitle={`Sounds in ${formatDuration(atMs - nowMs)}`}
                  trailing={<Quantity value={formatTime(atMs)} />}
                />
              ))}
              {alerts.length === 0 && (
                <ListRow
                  title="None is set"
                  subtitle="The level is unknown or already red. Alerts resume after the next dry cast."
                />
              )}
            </ListCard>
          </ResultGate>
        </Section>
      )}
      <Notice
        tone="neutral"
        title="An estimate, not a plant alarm"
        text="Alerts follow what you have logged, and move with every change. Silent mode or battery saving can mute or delay them."
      />
    </Screen>
  );
}
