import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing, Point } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import { getZoneBounds, RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import { formatOreCokeRatio, getOreCokeRatio, listOreCokeFigures, ZONE_LABELS } from './describeCharging';
import type { ChargingEvaluation } from './evaluateCharging';

function listRatioPoints(charging: ChargingEvaluation | undefined): Point[] {
  if (!charging?.distribution.isOk) return [];
  const { radiiM, oreThicknessM, cokeThicknessM } = charging.distribution.value;
  return radiiM.map((x, cell) => ({
    x,
    y: getOreCokeRatio(charging, oreThicknessM[cell], cokeThicknessM[cell]),
  }));
}

/** Draws `previous`, the matrix before the last edit, as a faint line. */
export function buildOreCokeChart(
  charging: ChargingEvaluation,
  width: number,
  previous?: ChargingEvaluation,
): Drawing {
  const throatRadiusM = charging.top.throatDiameterM / 2;
  const points = listRatioPoints(charging);
  const previousPoints = listRatioPoints(previous);
  const zoneRadiiM = RADIAL_ZONES.map(getZoneBounds).map(
    ([start, end]) => (throatRadiusM * (start + end)) / 2,
  );
  const chargeRatio = getOreCokeRatio(charging, charging.mixes.ore.volumeM3, charging.mixes.coke.volumeM3);
  const middleTick = Math.ceil(Math.max(1, ...[...points, ...previousPoints].map((point) => point.y)) / 2);
  const zoneRatios = listOreCokeFigures(charging).map(({ label, value }) => `${label} ${value}`);
  return buildLineChart(
    {
      description: `Ore to coke ratio by radius: ${zoneRatios.join(', ')}`,
      xAxis: {
        label: `Radius, 0 to ${formatQuantity(throatRadiusM, 2, 'm')}`,
        domain: [0, throatRadiusM],
        ticks: zoneRadiiM,
        formatTick: (radiusM) => ZONE_LABELS[RADIAL_ZONES[zoneRadiiM.indexOf(radiusM)]],
      },
      yAxis: {
        label: 'Ore / coke by weight',
        domain: [0, 2 * middleTick],
        ticks: [0, middleTick, 2 * middleTick],
        formatTick: (ratio) => formatOreCokeRatio(ratio, 0),
      },
      series: [
        {
          label: `Whole charge, ${formatOreCokeRatio(chargeRatio)}`,
          points: [0, throatRadiusM].map((x) => ({ x, y: chargeRatio })),
          color: 'steel',
          isDashed: true,
        },
        ...(previousPoints.length > 0
          ? [{ label: 'Before', points: previousPoints, curve: 'smooth', color: 'rangeBand' } as const]
          : []),
        { points, curve: 'smooth', isFilled: true },
      ],
      plotHeight: 84,
    },
    width,
  );
}
