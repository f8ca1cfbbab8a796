import { Database } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readDelayStates, readHearthStates, readThermalStates } from './castingStates';
import { readCorrectionStates } from './correctionStates';
import { readCoolingStates, readTapholeStates, readTuyereStates, readWearStates } from './inspectionStates';
import { readPlannerStates, readRecipeStates } from './planStates';
import { readBlastStates, readBurdenStates, readChargingStates, readCostStates } from './processStates';
import { readRecordStates } from './recordStates';
import { FURNACE_TOOLS, type ToolId } from './toolCatalog';
import type { ToolContext, ToolState, ToolStates } from './toolState';

/** By tool: the function that reads its state, and those of the tools in its group that share its records. */
const STATE_READERS: Partial<Record<ToolId, (context: ToolContext) => Promise<ToolStates>>> = {
  hearth: readHearthStates,
  thermal: readThermalStates,
  corrections: readCorrectionStates,
  delays: readDelayStates,
  tuyeres: readTuyereStates,
  tapholes: readTapholeStates,
  cooling: readCoolingStates,
  wear: readWearStates,
  day: readRecordStates,
  burden: readBurdenStates,
  blast: readBlastStates,
  leastCost: readCostStates,
  charging: readChargingStates,
  blowIn: readPlannerStates,
  recipes: readRecipeStates,
};

export function createUnreadableStates(toolId: ToolId): ToolStates {
  const state: ToolState = {
    status: { tone: 'amber', label: 'Unreadable' },
    alerts: [
      {
        tone: 'amber',
        title: `${FURNACE_TOOLS[toolId].title} could not be read`,
        text: 'Its state is unknown. Nothing has been changed or deleted.',
      },
    ],
  };
  return { [toolId]: state };
}

/** Returns the states of `toolIds`. A tool whose records are unreadable is amber, and hides no other. */
export async function readToolStates(
  database: Database,
  furnaceBurden: FurnaceBurden,
  toolIds: readonly ToolId[],
  nowMs: number,
): Promise<ToolStates> {
  const states: ToolStates = {};
  for (const toolId of toolIds) {
    const readStates = STATE_READERS[toolId];
    if (!readStates) continue;
    const toolStates = await database
      .read((connection) => readStates({ connection, furnaceBurden, nowMs }))
      .catch(() => createUnreadableStates(toolId));
    Object.assign(states, toolStates);
  }
  return states;
}
