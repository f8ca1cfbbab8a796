import { scaleLinear } from 'd3-scale';
import { buildLegend } from '@/lib/charts/buildLegend';
import { estimateTextWidth, truncateText, type Drawing, type Shape } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import type { BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import type { CostProposal } from './proposeLeastCost';
import type { NamedCandidate } from './resolveCostProblem';

export interface ShareChange extends NamedCandidate {
  oldSharePct: number;
  newSharePct: number;
}

const ROW_HEIGHT = 44;
const TRACK_HEIGHT = 6;
const DOT_RADIUS = 6;
const FONT_SIZE = 13;
/** Each track extends past its limits and shares by this fraction of their span. */
const TRACK_MARGIN_FRACTION = 0.25;
const MIN_TRACK_MARGIN_PCT = 0.5;

export function listShareChanges({ problem, current, proposed }: CostProposal): ShareChange[] {
  const mapSharesById = ({ inputs: { materials } }: BurdenEvaluation): Record<string, number> =>
    Object.fromEntries(materials.map((material) => [material.id, calculateSharePct(material, materials)]));
  const [oldShares, newShares] = [current, proposed].map(mapSharesById);
  return problem.candidates.map((candidate) => ({
    ...candidate,
    oldSharePct: oldShares[candidate.id],
    newSharePct: newShares[candidate.id],
  }));
}

function describeShareChange({ oldSharePct, newSharePct }: ShareChange): string {
  return `${formatNumber(oldSharePct, 1)} → ${formatQuantity(newSharePct, 1, '%')}`;
}

function buildRowShapes(change: ShareChange, top: number, width: number): Shape[] {
  const { name, minSharePct, maxSharePct, oldSharePct, newSharePct } = change;
  const [lowestPct, highestPct] = [Math.min(minSharePct, oldSharePct), Math.max(maxSharePct, oldSharePct)];
  const marginPct = Math.max(MIN_TRACK_MARGIN_PCT, TRACK_MARGIN_FRACTION * (highestPct - lowestPct));
  const xScale = scaleLinear([lowestPct - marginPct, highestPct + marginPct], [0, width]);
  const valueText = describeShareChange(change);
  const centerY = top + 28;
  const text = { kind: 'text', y: top + 14, color: 'text', fontSize: FONT_SIZE } as const;
  const track = {
    kind: 'rect',
    y: centerY - TRACK_HEIGHT / 2,
    height: TRACK_HEIGHT,
    radius: TRACK_HEIGHT / 2,
  } as const;
  const [oldX, newX] = [xScale(oldSharePct), xScale(newSharePct)];
  return [
    {
      ...text,
      x: 0,
      text: truncateText(name, width - estimateTextWidth(valueText, FONT_SIZE) - 8, FONT_SIZE),
    },
    { ...text, x: width, text: valueText, isBold: true, anchor: 'end' },
    { ...track, x: 0, width, fill: 'surfaceMuted' },
    { ...track, x: xScale(minSharePct), width: xScale(maxSharePct) - xScale(minSharePct), fill: 'rangeBand' },
    {
      ...track,
      x: Math.min(oldX, newX),
      width: Math.abs(newX - oldX),
      radius: 0,
      fill: 'primary',
      opacity: 0.55,
    },
    { kind: 'circle', x: newX, y: centerY, radius: DOT_RADIUS, fill: 'primary' },
    { kind: 'line', x1: oldX, y1: centerY - 7, x2: oldX, y2: centerY + 7, stroke: 'text', strokeWidth: 2 },
  ];
}

/** Lays out the old and new share of each material that may move, against its allowed range. */
export function buildShareChart(proposal: CostProposal, width: number): Drawing {
  const hasCokeChoice = proposal.problem.candidates.filter(({ type }) => isCokeType(type)).length > 1;
  const changes = listShareChanges(proposal).filter(({ type }) => !isCokeType(type) || hasCokeChoice);
  const legendItems = [
    { label: 'Now', color: 'text' },
    { label: 'Cheapest', color: 'primary' },
    { label: 'Allowed', color: 'rangeBand' },
  ] as const;
  const legendTop = changes.length * ROW_HEIGHT;
  const legend = buildLegend(legendItems, legendTop, width);
  return {
    width,
    height: legendTop + legend.height,
    description: changes.map((change) => `${change.name} ${describeShareChange(change)}`).join(', '),
    shapes: [
      ...changes.flatMap((change, index) => buildRowShapes(change, index * ROW_HEIGHT, width)),
      ...legend.shapes,
    ],
  };
}
