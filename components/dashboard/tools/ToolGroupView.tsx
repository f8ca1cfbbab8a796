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
  const { data: states, isError } = useMinuteQuery(
    ['toolStates', furnace.id, group],
    async (connection, nowMs) => {
      const furnaceBurden = await findFurnaceBurden(connection, furnace.id);
      return furnaceBurden && readToolStates({ connection, furnaceBurden, nowMs }, toolIds);
    },
  );
  return (
    <>
      {isError && <UnreadableNotice count={1} />}
      {group === 'records' && <CurrentLeakNotice furnace={furnace} />}
      <ToolGrid furnaceId={furnace.id} toolIds={toolIds} states={isError ? {} : (states ?? null)} />
    </>
  );
}
