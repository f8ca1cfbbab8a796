import type { ReactElement } from 'react';
import { CurrentLeakNotice } from '@/components/operations/days/LeakNotice';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useMinuteQuery } from '@/components/storage/useMinuteQuery';
import { readToolStates } from '@/lib/features/dashboard/tools/readToolStates';
import { listGroupTools } from '@/lib/features/dashboard/tools/toolCatalog';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { ToolGroup } from '@/lib/storage/tables/system/preferences';
import { ToolGrid } from './ToolGrid';

/** The tiles of one group with their live figures. */
export function ToolGroupView({ furnace, group }: { furnace: Furnace; group: ToolGroup }): ReactElement {
  const toolIds = listGroupTools(group);
  const {
    data: states,
    isError,
    isCurrent,
  } = useMinuteQuery(['toolStates', furnace.id, group], async (database, nowMs) => {
    const furnaceBurden = await database.read((connection) => findFurnaceBurden(connection, furnace.id));
    return furnaceBurden && readToolStates(database, furnaceBurden, toolIds, nowMs);
  });
  return (
    <>
      {isError && <UnreadableNotice count={1} />}
      {group === 'records' && <CurrentLeakNotice furnace={furnace} />}
      <ToolGrid
        furnaceId={furnace.id}
        toolIds={toolIds}
        states={isError ? {} : (isCurrent && states) || null}
      />
    </>
  );
}
