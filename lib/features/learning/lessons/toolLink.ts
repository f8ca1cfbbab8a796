/** The route segment that stands for the selected furnace. */
export const FURNACE_ID_SEGMENT = '[furnaceId]';

/** A link from a lesson or a tour step to a tool. */
export interface ToolLink {
  /** The tool's title, as its screen shows it. */
  name: string;
  /** A route pattern such as `/plants/sinter` or `/furnace/[furnaceId]/burden`. */
  route: string;
  /** Whether `route` is a tab that needs Premium. */
  isPremiumTab?: boolean;
}

export function isFurnaceTool(tool: ToolLink): boolean {
  return tool.route.includes(FURNACE_ID_SEGMENT);
}
