import type { ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { updateRecord } from '@/lib/storage/records';
import { listFurnaces, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { INCIDENTS_TABLE, type Incident } from '@/lib/storage/tables/operations/incidents';
import { useOpenIncidents } from './incidentQueries';

interface AssignFurnaceChipsProps {
  incident: Incident;
  onAssigned?: (furnaceId: string) => void;
}

/** Offers to move an incident without a furnace to one, so that it reaches that furnace's handover. */
export function AssignFurnaceChips({ incident, onAssigned }: AssignFurnaceChipsProps): ReactElement | null {
  const writeDatabase = useDatabaseWrite();
  const furnaces = useDatabaseQuery(['furnaces'], listFurnaces).data?.records ?? [];
  const openIncidents = useOpenIncidents();
  const isAvailable = ({ id }: Furnace): boolean =>
    incident.closedAt !== null ||
    !openIncidents.some((other) => other.furnaceId === id && other.actionPlanId === incident.actionPlanId);
  const choices = furnaces.filter(isAvailable).map(({ id, name }) => ({ value: id, label: name }));

  async function assignFurnace(furnaceId: string): Promise<void> {
    const isSaved = await writeDatabase((connection) =>
      updateRecord(connection, INCIDENTS_TABLE, incident.id, (current) => ({ ...current, furnaceId })),
    );
    if (isSaved) onAssigned?.(furnaceId);
  }

  if (choices.length === 0) return null;
  return (
    <Card>
      <AppText color="textSecondary">
        This incident has no furnace. Assign it to one, and it appears in that furnace’s handover.
      </AppText>
      <ChoiceChips
        label="Assign to"
        choices={choices}
        value=""
        onChange={(furnaceId) => void assignFurnace(furnaceId)}
      />
    </Card>
  );
}
