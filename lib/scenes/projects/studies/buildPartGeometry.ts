import { Matrix4 } from 'three';
import { mergeSolids, type InstancedSolid } from '@/lib/scenes/mergeSolids';
import type { SceneColor } from '@/lib/scenes/sceneColors';
import type { Solid } from '@/lib/scenes/solids';

const UNLIT_COLORS: readonly SceneColor[] = ['highlight', 'hotMetal', 'hotMetalBright'];

/** Returns one solid for each finish that `parts` use, with one copy for each of `matrices`. */
export function buildPartGeometry(
  parts: readonly Solid[],
  segmentCount: number,
  matrices: readonly Matrix4[] = [new Matrix4()],
): InstancedSolid[] {
  return (['matte', 'unlit'] as const).flatMap((finish) => {
    const finishParts = parts.filter((part) => UNLIT_COLORS.includes(part.color) === (finish === 'unlit'));
    return finishParts.length > 0
      ? [{ finish, geometry: mergeSolids(finishParts, segmentCount), matrices }]
      : [];
  });
}
