import { buildFlowDiagram, type FlowNode } from '@/lib/charts/buildFlowDiagram';
import type { Drawing, Paint } from '@/lib/charts/drawing';
import { sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import type { TableData } from '@/lib/display/figures';
import { formatHeading, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { HeatFlow } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';

type HeatFlows = Record<HeatFlow, number>;

const FLOW_LABELS: Record<HeatFlow, string> = {
  combustion: 'Carbon burnt at tuyeres',
  hotBlast: 'Hot blast',
  gasReduction: 'Reduction by gas',
  directReduction: 'Direct reduction, Fe and Si',
  steamAndCoal: 'Splitting steam and fuel',
  dryingAndCalcination: 'Drying and calcining',
  hotMetal: 'Hot metal',
  slag: 'Slag',
  topGas: 'Top gas and dust',
  wallLosses: 'Wall losses',
};

/** A row of the diagram fits four nodes, so related flows share one. */
const FLOW_GROUPS: { label: string; color: Paint; flows: HeatFlow[] }[] = [
  { label: 'Carbon burnt', color: 'hotMetalDark', flows: ['combustion'] },
  { label: 'Hot blast', color: 'hotMetalBright', flows: ['hotBlast'] },
  { label: 'Iron and slag', color: 'hotMetal', flows: ['hotMetal', 'slag'] },
  {
    label: 'Net reactions',
    color: 'ore',
    flows: ['gasReduction', 'directReduction', 'steamAndCoal', 'dryingAndCalcination'],
  },
  { label: 'Wall losses', color: 'steel', flows: ['wallLosses'] },
  { label: 'Top gas, dust', color: 'rangeBand', flows: ['topGas'] },
];

const FURNACE_NODE_ID = 'furnace';

export function buildHeatDiagram(flowsMj: HeatFlows, width: number): Drawing {
  const groups = FLOW_GROUPS.map((group) => ({
    ...group,
    heatMj: sumBy(group.flows, (flow) => flowsMj[flow]),
  }));
  const sources = groups.filter((group) => group.heatMj > 0);
  const sinks = groups.filter((group) => group.heatMj <= 0);
  const buildNode = ({ label, heatMj }: (typeof groups)[number]): FlowNode => ({
    id: label,
    label,
    valueText: formatValue(Math.abs(heatMj), 0, 'MJ/t'),
  });
  const furnace: FlowNode = {
    id: FURNACE_NODE_ID,
    label: 'Furnace',
    valueText: formatQuantity(
      sumBy(sources, (group) => group.heatMj),
      0,
      'MJ/t',
    ),
    kind: 'process',
  };
  return buildFlowDiagram(
    {
      title: `${formatHeading('Heat in and out', 'MJ/t')} of hot metal`,
      rows: [sources.map(buildNode), [furnace], sinks.map(buildNode)],
      links: [
        ...sources.map(({ label, color, heatMj }) => ({
          sourceId: label,
          targetId: FURNACE_NODE_ID,
          value: heatMj,
          color,
        })),
        ...sinks.map(({ label, color, heatMj }) => ({
          sourceId: FURNACE_NODE_ID,
          targetId: label,
          value: -heatMj,
          color,
        })),
      ],
    },
    width,
  );
}

/** Reduction by gas can release or take heat. It is always listed under heat out, as in the diagram. */
export function buildHeatTable(flowsMj: HeatFlows): TableData {
  const { combustion, hotBlast, ...heatOutMj } = flowsMj;
  const totalText = formatValue(combustion + hotBlast, 0, 'MJ/t');
  return {
    columns: [
      { label: getUnitLabel('MJ/t'), weight: 3.4 },
      { label: 'In', isNumeric: true },
      { label: 'Out', isNumeric: true },
    ],
    rows: [
      [FLOW_LABELS.combustion, formatValue(combustion, 0, 'MJ/t'), ''],
      [FLOW_LABELS.hotBlast, formatValue(hotBlast, 0, 'MJ/t'), ''],
      ...getKeys(heatOutMj).map((flow) => [FLOW_LABELS[flow], '', formatValue(-heatOutMj[flow], 0, 'MJ/t')]),
      ['Total', totalText, totalText],
    ],
    hasTotalRow: true,
  };
}
