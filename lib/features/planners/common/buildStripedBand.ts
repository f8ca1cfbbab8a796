import type { Shape } from '@/lib/charts/drawing';
import type { ColorName } from '@/lib/display/tokens';
import type { FurnaceOutline } from '@/lib/features/furnace/setup/furnaceOutline';

const STRIPE_PITCH = 13;
/** Ore/coke by mass at which the ore and coke stripes are equally thick: the ratio of their bulk densities. */
const EQUAL_VOLUME_RATIO = 3.6;

interface StripedBand {
  bottomElevationM: number;
  topElevationM: number;
  baseColor?: ColorName;
  /** Ore or flux, with its mass per tonne of coke. */
  stripe?: { color: ColorName; massRatio: number };
}

/** Returns a band of coke, with stripes whose thickness shows the volume of the other material. */
export function buildStripedBand(
  outline: FurnaceOutline,
  { bottomElevationM, topElevationM, baseColor = 'coke', stripe }: StripedBand,
): Shape[] {
  const d = outline.buildBandPath(bottomElevationM, topElevationM);
  if (!stripe) return [{ kind: 'path', d, fill: baseColor, stroke: 'surface' }];

  const stripeCount = Math.max(
    1,
    Math.round((outline.getY(bottomElevationM) - outline.getY(topElevationM)) / STRIPE_PITCH),
  );
  const pitchM = (topElevationM - bottomElevationM) / stripeCount;
  const thicknessM = (pitchM * stripe.massRatio) / (stripe.massRatio + EQUAL_VOLUME_RATIO);
  const stripePaths = Array.from({ length: stripeCount }, (_, index) => {
    const centerM = bottomElevationM + (index + 0.5) * pitchM;
    return outline.buildBandPath(centerM - thicknessM / 2, centerM + thicknessM / 2);
  });
  return [
    { kind: 'path', d, fill: baseColor },
    { kind: 'path', d: stripePaths.join(''), fill: stripe.color },
    { kind: 'path', d, stroke: 'surface' },
  ];
}
