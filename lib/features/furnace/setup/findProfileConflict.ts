import { convertProse } from '@/lib/display/convertProse';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';

const MIN_WORKING_VOLUME_FRACTION = 0.6;
const MIN_STACK_HEIGHT_M = 2;
const MAX_STACK_HEIGHT_M = 40;

/** Returns the message for dimensions that contradict each other, or null.  */
export function findProfileConflict(profile: FurnaceProfile): string | null {
  const innerVolume = formatQuantity(profile.innerVolumeM3, 0, 'm³');
  if (profile.workingVolumeM3 >= profile.innerVolumeM3) {
    return 'The working volume must be smaller than the inner volume. Enter only one of them if unsure.';
  }
  if (profile.workingVolumeM3 < MIN_WORKING_VOLUME_FRACTION * profile.innerVolumeM3) {
    return 'The working volume is about 85 % of the inner volume. Check both, or enter only one of them.';
  }
  if (profile.bellyDiameterM < Math.max(profile.hearthDiameterM, profile.throatDiameterM)) {
    return 'The belly must be at least as wide as the hearth and the throat.';
  }
  if (profile.tapholeToTuyereM > profile.hearthHeightM) {
    return 'The tuyeres sit inside the hearth, so taphole to tuyere cannot exceed the hearth height.';
  }
  if (profile.stackHeightM < MIN_STACK_HEIGHT_M) {
    return `These dimensions are too large for an inner volume of ${innerVolume}: they leave no room for the stack.`;
  }
  if (profile.stackHeightM > MAX_STACK_HEIGHT_M) {
    return convertProse(
      `These diameters are too small for an inner volume of ${innerVolume}: the stack would be over ${MAX_STACK_HEIGHT_M} m tall.`,
    );
  }
  return null;
}
