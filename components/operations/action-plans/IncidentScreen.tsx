import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FigureRow } from '@/components/ui/Figures';
import { Screen } from '@/components/ui/Screen';
import {
  buildIncidentReport,
  getIncidentOriginNote,
  listIncidentFigures,
} from '@/lib/features/operations/action-plans/buildActionPlanReport';
import { listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import { deleteRecord, findRecord } from '@/lib/storage/records';
import { INCIDENTS_TABLE, type Incident } from '@/lib/storage/tables/operations/incidents';
import { AssignFurnaceChips } from './AssignFurnaceChips';
import { useFurnaceName } from './incidentQueries';
import { StatementList } from './StatementList';
import { StepList } from './StepList';

function IncidentRecord({ incident }: { incident: Incident }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const furnaceName = useFurnaceName(incident.furnaceId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteIncident(): Promise<void> {
    setIsConfirmingDeletion(false);
    if (await writeDatabase((connection) => deleteRecord(connection, INCIDENTS_TABLE, incident.id)))
      navigateBack();
  }

  return (
    <Screen
      title={incident.title}
      subtitle={furnaceName}
      actions={<ReportButton buildReport={() => buildIncidentReport(incident, furnaceName)} />}
    >
      <Card>
        <FigureRow figures={listIncidentFigures(incident)} />
        {incident.note !== '' && (
          <>
            <Divider />
            <AppText>{incident.note}</AppText>
          </>
        )}
      </Card>
      {incident.furnaceId === null && <AssignFurnaceChips incident={incident} />}
      <StepList steps={listIncidentSteps(incident)} />
      <StatementList
        title="Never"
        statements={incident.planSnapshot?.prohibitions ?? []}
        icon={Ban}
        iconColor="danger"
      />
      <AppText variant="caption" color="textSecondary">
        {getIncidentOriginNote(incident)}
      </AppText>
      <Button
        label="Delete incident"
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this incident?"
          message="Its steps, times and note are removed from the history and from shift handovers. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => void deleteIncident()}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function IncidentScreen(): ReactElement {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const query = useDatabaseQuery(['incident', incidentId], (connection) =>
    findRecord(connection, INCIDENTS_TABLE, incidentId),
  );
  return (
    <QueryScreen title="Incident" query={query}>
      {(incident) => <IncidentRecord incident={incident} />}
    </QueryScreen>
  );
}
