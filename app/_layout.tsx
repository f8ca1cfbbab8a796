import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { BackgroundTasks } from '@/components/BackgroundTasks';
import { FieldToolbar } from '@/components/forms/FieldToolbar';
import { AddSampleContext } from '@/components/furnace/burden/AddSampleContext';
import { BurdenListenerContext } from '@/components/furnace/setup/BurdenListenerContext';
import { ImportProvider } from '@/components/import/ImportProvider';
import { AppStack } from '@/components/navigation/AppStack';
import { HearthAlertScheduler } from '@/components/operations/hearth/HearthAlertScheduler';
import { ReportProvider } from '@/components/reports/ReportProvider';
import { DatabaseProvider } from '@/components/storage/DatabaseProvider';
import { EditQueueProvider } from '@/components/storage/useRecord';
import { WriteFailureProvider } from '@/components/storage/WriteFailureProvider';
import { SuggestButton } from '@/components/system/feedback/SuggestButton';
import { ThemeProvider } from '@/components/system/settings/ThemeProvider';
import { UnitsProvider } from '@/components/system/settings/UnitsProvider';
import { FatalErrorScreen } from '@/components/ui/FatalErrorScreen';
import { HeaderActionContext } from '@/components/ui/ScreenHeader';
import { useServices } from '@/components/ui/ServicesContext';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { addSampleFurnace } from '@/lib/features/dashboard/sample/addSampleFurnace';
import { recordBurdenChange } from '@/lib/features/operations/analyses/burdenChanges';
import { readCorrectionReminders } from '@/lib/features/operations/corrections/correctionReminders';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorLog } = useServices();
  useEffect(() => errorLog.reportError('render', error), [errorLog, error]);
  return (
    <FatalErrorScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your saved work is not affected."
      onRetry={() => void retry()}
    />
  );
}

export default function RootLayout(): ReactElement {
  return (
    <DatabaseProvider tables={ALL_TABLES}>
      <ThemeProvider>
        <WriteFailureProvider>
          <EditQueueProvider>
            <UnitsProvider>
              <ToastProvider>
                <ReportProvider>
                  <ImportProvider>
                    <HeaderActionContext value={<SuggestButton />}>
                      <AddSampleContext value={addSampleFurnace}>
                        <BurdenListenerContext value={recordBurdenChange}>
                          <AppStack />
                        </BurdenListenerContext>
                      </AddSampleContext>
                    </HeaderActionContext>
                  </ImportProvider>
                  <FieldToolbar />
                  <BackgroundTasks />
                  <HearthAlertScheduler readReminders={readCorrectionReminders} />
                </ReportProvider>
              </ToastProvider>
            </UnitsProvider>
          </EditQueueProvider>
        </WriteFailureProvider>
      </ThemeProvider>
    </DatabaseProvider>
  );
}
