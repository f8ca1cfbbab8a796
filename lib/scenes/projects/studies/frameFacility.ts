import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import type { CameraPose, Position } from '@/lib/scenes/cameraPose';
import type { SceneLabel } from '@/lib/scenes/layOutLabels';
import { buildFacilityModel } from '@/lib/scenes/projects/studies/models/buildFacilityModel';
import { distributeEvenly } from '@/lib/scenes/spacing';
import { fitPose, getPictureOffset, getPicturePosition, listCorners } from './fitPose';

const VIEW = { azimuthDeg: 24, elevationDeg: 27 };
const ORIGIN: Position = [0, 0, 0];
/** The height of a row of pins and the offset of its outer pins, as fractions of the picture's width. */
const PIN_ROW_HEIGHT = 0.11;
const OUTER_PIN_OFFSET = 0.34;

/** Pins the higher half of `labels` in a row above the model and the others below it, so that none hides it. */
function pinLabels(labels: readonly SceneLabel[], modelPose: CameraPose): SceneLabel[] {
  const { widthM, heightM } = modelPose;
  const sortedEntries = labels
    .map((label) => ({ label, ...getPictureOffset(VIEW, ORIGIN, label.anchor) }))
    .sort((first, second) => second.up - first.up);
  const topCount = Math.ceil(labels.length / 2);
  const rowOffsetM = (heightM + PIN_ROW_HEIGHT * widthM) / 2;
  const rows = [
    { entries: sortedEntries.slice(0, topCount), up: rowOffsetM },
    { entries: sortedEntries.slice(topCount), up: -rowOffsetM },
  ];
  return rows.flatMap(({ entries, up }) => {
    const rights = distributeEvenly(entries.length, -OUTER_PIN_OFFSET * widthM, OUTER_PIN_OFFSET * widthM);
    return entries
      .sort((first, second) => first.right - second.right)
      .map(({ label }, index) => ({
        ...label,
        pinPosition: getPicturePosition(modelPose, { right: rights[index], up }),
      }));
  });
}

/** Returns the camera pose and the part labels of `FacilityScene`. */
export function frameFacility(facility: FacilitySize): { pose: CameraPose; labels: SceneLabel[] } {
  const { labels, bounds, metersPerUnit } = buildFacilityModel(facility);
  const convertToMeters = ([x, y, z]: Position): Position => [
    x * metersPerUnit,
    y * metersPerUnit,
    z * metersPerUnit,
  ];
  const [width, height, depth] = bounds;
  const points: Position[] = [
    ...listCorners(ORIGIN, width, depth),
    [0, height, 0],
    ...labels.map((label) => label.position),
  ];
  const modelPose = fitPose(VIEW, ORIGIN, points.map(convertToMeters));
  return {
    pose: { ...modelPose, heightM: modelPose.heightM + 2.5 * PIN_ROW_HEIGHT * modelPose.widthM },
    labels: pinLabels(
      labels.map(({ title, position }) => ({ id: title, title, anchor: convertToMeters(position) })),
      modelPose,
    ),
  };
}
