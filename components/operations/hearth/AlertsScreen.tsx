import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { NumberField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { useAutosave } from '@/components/forms/useAutosave';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { ListCard } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useServices } from '@/components/ui/ServicesContext';
import { useNow } from '@/components/ui/useNow';
import { formatDuration } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { listHearthAlerts } from '@/lib/features/operations/hearth/hearthAlerts';
import { ALERT_LEAD_INPUT } from '@/lib/features/operations/hearth/hearthInputs';
import { saveShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { updateShiftState } from '@/lib/storage/tables/operations/shiftStates';
import { AlertPermissionNotice } from './AlertPermissionNotice';
import type { HearthProps } from './HearthRoute';
import { useNotificationPermission } from './useNotificationPermission';

export function AlertsScreen({ furnaceBurden, log }: HearthProps): ReactElement {
  const { furnace } = furnaceBurden;
  const { notifications } = useServices();
  const nowMs = useNow();
  const writeDatabase = useDatabaseWrite();
  const { permission, requestPermission } = useNotificationPermission();
  const [settings, updateSettings] = useAutosave(log.settings, saveShiftSettings);
  const isActive = log.state.isAlertEnabled && permission === 'granted';
  const alerts = listHearthAlerts(furnaceBurden, { ...log, settings }, nowMs);

  async function setAlertEnabled(isAlertEnabled: boolean): Promise<void> {
    if (isAlertEnabled) await requestPermission();
    await writeDatabase((connection) => updateShiftState(connection, furnace.id, { isAlertEnabled }));
  }

  return (
    <Screen title="Hearth alerts" subtitle={furnace.name}>
      <ListCard>
        <SwitchRow
          title="Alert before amber and red"
          subtitle="Works with the app closed and with no network"
          isChecked={log.state.isAlertEnabled}
          onChange={(isChecked) => void setAlertEnabled(isChecked)}
        />
      </ListCard>
      {log.state.isAlertEnabled && <AlertPermissionNotice />}
      {isActive && Platform.OS === 'android' && (
        <Notice
          tone="info"
          text="Android can deliver an alert late unless you allow “Alarms & reminders” in this app’s settings."
          action={{ label: 'Open settings', onPress: () => void notifications.openSettings() }}
        />
      )}
      <NumberField
        definition={ALERT_LEAD_INPUT}
        value={settings.alertLeadMin}
        defaultValue={ALERT_LEAD_INPUT.defaultValue}
        onChange={(alertLeadMin) => updateSettings((current) => ({ ...current, alertLeadMin }))}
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
