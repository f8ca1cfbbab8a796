import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import { getZoneBounds, RADIAL_ZONES } from '@/lib/engine/furnace/charging/calculatePermeability';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { formatOreCokeRatio, getOreCokeRatio, listOreCokeFigures, ZONE_LABELS } from './describeCharging';
import type { ChargingEvaluation } from './evaluateCharging';

export function buildOreCokeChart(
  charging: ChargingEvaluation,
  distribution: BurdenDistribution,
  width: number,
): Drawing {
  const { radiiM, oreThicknessM, cokeThicknessM, throatRadiusM } = distribution;
  const points = radiiM.map((x, cell) => ({
    x,
    y: getOreCokeRatio(charging, oreThicknessM[cell], cokeThicknessM[cell]),
  }));
  const zoneRadiiM = RADIAL_ZONES.map(getZoneBounds).map(
    ([start, end]) => (throatRadiusM * (start + end)) / 2,
  );
  const chargeRatio = getOreCokeRatio(
    charging,
    charging.batches.ore.volumeM3,
    charging.batches.coke.volumeM3,
  );
  const middleTick = Math.ceil(Math.max(1, ...points.map((point) => point.y)) / 2);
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
        label: 'O/C, t of ore per t of coke',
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
        { points, curve: 'smooth', isFilled: true },
      ],
      plotHeight: 84,
    },
    width,
  );
}
