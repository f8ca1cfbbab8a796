import type { Drawing, Shape } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateInnerHeight } from '@/lib/engine/furnace/setup/furnaceGeometry';
import type { StopPlan } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import { calculateZoneDepths, findZone } from '@/lib/engine/planners/blow-down/stockColumn';
import type { FurnaceOutline } from '@/lib/features/furnace/setup/furnaceOutline';
import { buildAnnotatedSection, type Callout } from '@/lib/features/planners/common/buildAnnotatedSection';
import { buildStripedBand } from '@/lib/features/planners/common/buildStripedBand';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { ZONE_LABELS } from './blowDownInputs';

const MAX_HOUR_CALLOUT_COUNT = 9;

/** Returns the first hour in each equal part of the depth, because the level falls fastest at first. */
function selectCalloutHours({ hours, targetDepthM }: DescentPlan): DescentPlan['hours'] {
  const partIndexes = hours.map(({ depthM }) =>
    Math.floor((MAX_HOUR_CALLOUT_COUNT * depthM) / targetDepthM.value),
  );
  return hours.filter((_, index) => partIndexes[index] !== partIndexes[index - 1]);
}

function buildSumpShape(outline: FurnaceOutline, profile: FurnaceProfile): Shape {
  return { kind: 'path', d: outline.buildBandPath(-profile.sumpDepthM, 0), fill: 'hotMetalGradient' };
}

/** Returns a scale section with one band for each hour's descent, and the bed that remains at blast off. */
export function buildDescentDrawing(plan: DescentPlan, profile: FurnaceProfile, width: number): Drawing {
  const { hours, durationH, targetDepthM } = plan;
  const innerHeightM = calculateInnerHeight(profile);
  const zoneDepthsM = calculateZoneDepths(profile);
  const targetElevationM = innerHeightM - targetDepthM.value;
  const cokeTopM = Math.min(targetElevationM, innerHeightM - zoneDepthsM.lowerStack);
  const hourCallouts = selectCalloutHours(plan).map(({ hour, depthM }): Callout => ({
    elevationM: innerHeightM - depthM,
    title: `${formatQuantity(hour, 0, 'h')} · ${formatQuantity(depthM, 1, 'm')}`,
    detail: hour === 0 ? 'Last charge' : ZONE_LABELS[findZone(zoneDepthsM, depthM)],
  }));
  const endText = `${formatQuantity(durationH, 1, 'h')} · ${formatQuantity(targetDepthM.value, 1, 'm')}`;
  return buildAnnotatedSection(
    {
      profile,
      description: `Stock level by hour on a scale section, ending at ${endText}`,
      callouts: [
        { elevationM: targetElevationM, title: endText, detail: 'Blast off', isHighlighted: true },
        ...hourCallouts.reverse(),
      ],
      buildContent: (outline) => [
        ...hours.map(({ depthM }, index): Shape => ({
          kind: 'path',
          d: outline.buildBandPath(
            innerHeightM - (hours.at(index + 1)?.depthM ?? targetDepthM.value),
            innerHeightM - depthM,
          ),
          fill: 'ore',
          stroke: 'surface',
          opacity: 0.3 + (0.65 * index) / hours.length,
        })),
        buildSumpShape(outline, profile),
        ...buildStripedBand(outline, { bottomElevationM: 0, topElevationM: cokeTopM }),
        ...buildStripedBand(outline, {
          bottomElevationM: cokeTopM,
          topElevationM: targetElevationM,
          stripe: { color: 'ore', massRatio: plan.charge.oreRatio },
        }),
      ],
    },
    width,
  );
}

/** Returns a scale section of what a stopped furnace holds at blast off. */
export function buildStopDrawing(
  { charge, burdenElevationM }: StopPlan,
  { profile, normalResult }: PlanBasis,
  stocklineDepthM: number,
  width: number,
): Drawing {
  const bands = [
    { title: 'Hearth coke', bottomElevationM: 0, topElevationM: profile.tapholeToTuyereM, oreRatio: 0 },
    {
      title: 'Normal burden',
      bottomElevationM: profile.tapholeToTuyereM,
      topElevationM: burdenElevationM,
      oreRatio: normalResult.oreKgPerThm / normalResult.cokeKgPerThm,
    },
    {
      title: 'Stop burden',
      bottomElevationM: burdenElevationM,
      topElevationM: calculateInnerHeight(profile) - stocklineDepthM,
      oreRatio: charge.oreRatio,
    },
  ].filter(({ bottomElevationM, topElevationM }) => topElevationM > bottomElevationM);
  return buildAnnotatedSection(
    {
      profile,
      description: `The furnace at blast off, with the stop burden down to ${formatQuantity(burdenElevationM, 1, 'm')} above the taphole`,
      callouts: bands.map(({ title, bottomElevationM, topElevationM, oreRatio }) => ({
        title,
        elevationM: (bottomElevationM + topElevationM) / 2,
        detail: oreRatio > 0 ? `Ore/coke ${formatNumber(oreRatio, 2)}` : 'Cast dry',
      })),
      buildContent: (outline) => [
        buildSumpShape(outline, profile),
        ...bands.flatMap((band) =>
          buildStripedBand(outline, { ...band, stripe: { color: 'ore', massRatio: band.oreRatio } }),
        ),
      ],
    },
    width,
  );
}
