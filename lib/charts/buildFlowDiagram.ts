import { sumBy } from '@/lib/core/arithmetic';
import type { ColorName } from '@/lib/display/tokens';
import { estimateTextWidth, type Drawing, type Paint, type Shape } from './drawing';

export interface FlowNode {
  id: string;
  /** The node's label, of one to three short words. It breaks at its last space when the box is narrow. */
  label: string;
  /** The quantity as displayed, such as "9,240 t/d". */
  valueText: string;
  /** Default `material`. */
  kind?: keyof typeof NODE_COLORS;
}

export interface FlowLink {
  sourceId: string;
  targetId: string;
  /** Sets the ribbon width. All links of a diagram share one unit. A link of 0 is not drawn. */
  value: number;
  color: Paint;
}

/** A stream that returns to an earlier row. Each end must be the only node of its row. */
interface RecycleLink extends Pick<FlowLink, 'sourceId' | 'targetId'>, Pick<FlowNode, 'label' | 'valueText'> {
  color: ColorName;
}

export interface FlowDiagram {
  title: string;
  /** The rows of nodes, from top to bottom. Four nodes per row fit a 320 dp screen. */
  rows: readonly (readonly FlowNode[])[];
  /** Each link runs downward. One that skips a row gets a lane between the nodes of that row. */
  links: readonly FlowLink[];
  recycle?: RecycleLink;
}

/** A node, or with `node` null a lane. `position` runs from 0 at the left of its row to 1 at the right. */
interface Cell {
  id: string;
  node: FlowNode | null;
  rowIndex: number;
  position: number;
}

interface Box extends Cell {
  x: number;
  y: number;
  width: number;
  height: number;
}

const NODE_COLORS = {
  material: { fill: 'surfaceMuted', label: 'textSecondary', value: 'text' },
  process: { fill: 'primarySurface', label: 'primary', value: 'text' },
  product: { fill: 'primary', label: 'onPrimary', value: 'onPrimary' },
} as const;

const ROW_GAP = 40;
const COLUMN_GAP = 6;
const MAX_NODE_WIDTH = 156;
const LANE_WIDTH = 28;
const NODE_PADDING = 8;
const LINE_HEIGHT = 15;
const LABEL_FONT_SIZE = 12;
const VALUE_FONT_SIZE = 14;
const RIBBON_WIDTH = { min: 1.5, max: 64 };

/** Returns the cells of `diagram`, and its links split so that each joins adjacent rows. */
function insertLanes(diagram: FlowDiagram): { cells: Cell[]; links: FlowLink[] } {
  const cells: Cell[] = diagram.rows.flatMap((row, rowIndex) =>
    row.map((node, index) => ({ id: node.id, node, rowIndex, position: (index + 0.5) / row.length })),
  );
  const links: FlowLink[] = [];
  for (const link of diagram.links.filter(({ value }) => value > 0)) {
    let source = getCell(cells, link.sourceId);
    while (source.rowIndex + 1 < getCell(cells, link.targetId).rowIndex) {
      const lane = { ...source, id: `lane-${cells.length}`, node: null, rowIndex: source.rowIndex + 1 };
      cells.push(lane);
      links.push({ ...link, sourceId: source.id, targetId: lane.id });
      source = lane;
    }
    links.push({ ...link, sourceId: source.id });
  }
  return { cells, links };
}

function getCell<Item extends Cell>(cells: readonly Item[], id: string): Item {
  const cell = cells.find((candidate) => candidate.id === id);
  if (!cell) throw new Error(`A flow link refers to node id "${id}", which is in no row.`);
  return cell;
}

function splitLabel(label: string, width: number): string[] {
  const spaceIndex = label.lastIndexOf(' ');
  if (spaceIndex < 0 || estimateTextWidth(label, LABEL_FONT_SIZE) <= width) return [label];
  return [label.slice(0, spaceIndex), label.slice(spaceIndex + 1)];
}

function layOutRow(cells: readonly Cell[], y: number, width: number): Box[] {
  const nodes = cells.flatMap((cell) => cell.node ?? []);
  const fixedWidth = (cells.length - nodes.length) * LANE_WIDTH + (cells.length - 1) * COLUMN_GAP;
  const nodeWidth = Math.min(MAX_NODE_WIDTH, (width - fixedWidth) / nodes.length);
  const labelLineCount = Math.max(1, ...nodes.map((node) => splitLabel(node.label, nodeWidth).length));
  const height = (labelLineCount + 1) * LINE_HEIGHT + 2 * NODE_PADDING + 2;
  let x = (width - fixedWidth - nodes.length * nodeWidth) / 2;
  return cells.map((cell) => {
    const box = { ...cell, x, y, width: cell.node ? nodeWidth : LANE_WIDTH, height };
    x += box.width + COLUMN_GAP;
    return box;
  });
}

function buildNodeShapes({ node, x, y, width, height }: Box): Shape[] {
  if (!node) return [];
  const colors = NODE_COLORS[node.kind ?? 'material'];
  const labelLines = splitLabel(node.label, width);
  const firstBaseline = y + (height - labelLines.length * LINE_HEIGHT) / 2 + 3;
  const buildText = (text: string, baseline: number, isValue: boolean): Shape => ({
    kind: 'text',
    x: x + width / 2,
    y: baseline,
    text,
    anchor: 'middle',
    isBold: isValue,
    color: isValue ? colors.value : colors.label,
    fontSize: Math.min(isValue ? VALUE_FONT_SIZE : LABEL_FONT_SIZE, (width - 2) / estimateTextWidth(text, 1)),
  });
  return [
    { kind: 'rect', x, y, width, height, radius: 10, fill: colors.fill },
    ...labelLines.map((line, index) => buildText(line, firstBaseline + index * LINE_HEIGHT, false)),
    buildText(node.valueText, firstBaseline + labelLines.length * LINE_HEIGHT + 2, true),
  ];
}

function buildRibbonShapes(links: readonly FlowLink[], boxes: readonly Box[]): Shape[] {
  const listLinks = (box: Box, end: 'sourceId' | 'targetId'): FlowLink[] =>
    links.filter((link) => link[end] === box.id);
  const widthPerUnit = Math.min(
    ...boxes.flatMap((box) =>
      (['sourceId', 'targetId'] as const).map(
        (end) =>
          Math.min(RIBBON_WIDTH.max, box.node ? box.width - 2 * NODE_PADDING : box.width) /
          sumBy(listLinks(box, end), (link) => link.value),
      ),
    ),
  );
  const getWidth = (link: FlowLink): number => Math.max(RIBBON_WIDTH.min, link.value * widthPerUnit);

  /** Ribbons lie side by side at a box, in the order of their other ends, so that they do not cross there. */
  function getLeftEdge(link: FlowLink, end: 'sourceId' | 'targetId'): number {
    const box = getCell(boxes, link[end]);
    const otherEnd = end === 'sourceId' ? 'targetId' : 'sourceId';
    const siblings = listLinks(box, end).sort(
      (first, second) => getCell(boxes, first[otherEnd]).x - getCell(boxes, second[otherEnd]).x,
    );
    const offset = sumBy(siblings.slice(0, siblings.indexOf(link)), getWidth);
    return box.x + (box.width - sumBy(siblings, getWidth)) / 2 + offset;
  }

  return links.map((link) => {
    const source = getCell(boxes, link.sourceId);
    const target = getCell(boxes, link.targetId);
    const ribbonWidth = getWidth(link);
    const [topLeft, bottomLeft] = [getLeftEdge(link, 'sourceId'), getLeftEdge(link, 'targetId')];
    const [topRight, bottomRight] = [topLeft + ribbonWidth, bottomLeft + ribbonWidth];
    const top = source.y + source.height;
    const middle = (top + target.y) / 2;
    const laneLength = target.node ? 0 : target.height;
    const d = [
      `M${topLeft},${top}C${topLeft},${middle} ${bottomLeft},${middle} ${bottomLeft},${target.y}`,
      `v${laneLength}H${bottomRight}V${target.y}`,
      `C${bottomRight},${middle} ${topRight},${middle} ${topRight},${top}Z`,
    ].join('');
    return { kind: 'path', d, fill: link.color };
  });
}

function buildRecycleShapes(link: RecycleLink, boxes: readonly Box[], width: number): Shape[] {
  const source = getCell(boxes, link.sourceId);
  const target = getCell(boxes, link.targetId);
  const [bottom, top] = [source.y + source.height / 2, target.y + target.height / 2];
  const right = Math.min(width - 2, target.x + target.width + 72);
  const tipX = target.x + target.width + 2;
  const text = { kind: 'text', x: right - 10, anchor: 'end' } as const;
  const loop = `M${source.x + source.width},${bottom}H${right - 12}q12,0 12,-12V${top + 12}q0,-12 -12,-12H${tipX + 8}`;
  return [
    { kind: 'path', d: loop, stroke: link.color, strokeWidth: 3 },
    { kind: 'path', d: `M${tipX},${top}l10,-6v12Z`, fill: link.color },
    { ...text, y: (top + bottom) / 2 - 3, text: link.label },
    { ...text, y: (top + bottom) / 2 + 13, text: link.valueText, color: 'text', isBold: true },
  ];
}

/** Lays out `diagram` as rows of labelled boxes, joined by ribbons whose width follows their value. */
export function buildFlowDiagram(diagram: FlowDiagram, width: number): Drawing {
  const rows = diagram.rows.filter((row) => row.length > 0);
  const { cells, links } = insertLanes({ ...diagram, rows });
  cells.sort((first, second) => first.position - second.position);

  const boxes: Box[] = [];
  let y = 0;
  for (const rowIndex of rows.keys()) {
    const rowCells = cells.filter((cell) => cell.rowIndex === rowIndex);
    const rowBoxes = layOutRow(rowCells, y, width);
    boxes.push(...rowBoxes);
    y += rowBoxes[0].height + ROW_GAP;
  }

  const recycleLinks = diagram.recycle ? [diagram.recycle] : [];
  const quantities = [...rows.flat(), ...recycleLinks].map(({ label, valueText }) => `${label} ${valueText}`);
  return {
    width,
    height: y - ROW_GAP,
    description: `${diagram.title}: ${quantities.join(', ')}`,
    shapes: [
      ...buildRibbonShapes(links, boxes),
      ...recycleLinks.flatMap((link) => buildRecycleShapes(link, boxes, width)),
      ...boxes.flatMap(buildNodeShapes),
    ],
  };
}
