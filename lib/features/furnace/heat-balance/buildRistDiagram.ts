import { buildLineChart } from '@/lib/charts/buildLineChart';
import type { Drawing, Shape } from '@/lib/charts/drawing';
import { formatNumber } from '@/lib/display/formatNumber';
import type { RistLine } from '@/lib/engine/furnace/heat-balance/calculateRistLine';

/** `shaft` is the part from x = 1, where the gap to W is visible. `furnace` starts at the tuyeres. */
export type RistExtent = 'shaft' | 'furnace';

export const RIST_EXPLANATION =
  'The slope of the line is the reducing gas used per unit of iron, so a flatter line means less fuel. It cannot cross the corner W, and the gap to W is what better gas distribution could still save.';

/** Wustite is stable up to about this degree of gas oxidation in the reserve zone. */
const WUSTITE_FIELD_END_X = 1.7;

const EQUILIBRIUM_COLOR = 'ore';

/** Returns the letter W beside the only dot of the equilibrium limit in `shapes`. */
function buildCornerLabels(shapes: readonly Shape[]): Shape[] {
  return shapes.flatMap((shape): Shape[] =>
    shape.kind === 'circle' && shape.fill === EQUILIBRIUM_COLOR
      ? [{ kind: 'text', x: shape.x + 6, y: shape.y + 16, text: 'W', color: 'text', isBold: true }]
      : [],
  );
}

export function buildRistDiagram(line: RistLine, extent: RistExtent, width: number): Drawing {
  const { tuyeres, directReduction, top, wustiteEquilibrium } = line;
  const formatTick = (value: number): string => formatNumber(value, 1);
  const chart = buildLineChart(
    {
      description: `Rist diagram. The operating line has a slope of ${formatNumber(line.slope, 2)} and ends at a top gas oxidation of ${formatNumber(top.x, 2)}.`,
      xAxis: { label: 'Gas, (O + H₂) ÷ (C + H₂)', formatTick },
      yAxis: { label: 'Burden, (O + H₂) ÷ Fe', formatTick },
      plotHeight: 210,
      series: [
        {
          label: 'Equilibrium limit, corner W',
          color: EQUILIBRIUM_COLOR,
          isFilled: true,
          points: [
            { x: wustiteEquilibrium.x, y: extent === 'shaft' ? 0 : tuyeres.y },
            wustiteEquilibrium,
            { x: WUSTITE_FIELD_END_X, y: wustiteEquilibrium.y },
          ],
        },
        { color: EQUILIBRIUM_COLOR, hasDots: true, points: [wustiteEquilibrium] },
        {
          label: 'Operating line',
          hasDots: true,
          points: extent === 'shaft' ? [directReduction, top] : [tuyeres, directReduction, top],
        },
      ],
    },
    width,
  );
  return { ...chart, shapes: [...chart.shapes, ...buildCornerLabels(chart.shapes)] };
}
