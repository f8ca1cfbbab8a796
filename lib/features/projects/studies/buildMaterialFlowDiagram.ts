import { buildFlowDiagram, type FlowLink, type FlowNode } from '@/lib/charts/buildFlowDiagram';
import type { Drawing, Paint } from '@/lib/charts/drawing';
import { sumBy } from '@/lib/core/arithmetic';
import { THOUSAND } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import { formatValue } from '@/lib/display/formatNumber';
import { INTERMEDIATES, type FlowKey, type Intermediate } from '@/lib/engine/projects/studies/projectInputs';
import { FLOW_INPUTS } from './capacityInputs';
import type { Study } from './evaluateProject';
import { buildStudyFigures } from './studyFigures';

const FLOW_LINKS: [key: FlowKey, sourceId: string, targetId: string, color: Paint][] = [
  ['sinterFlux', 'plantFlux', 'sinter', 'flux'],
  ['pelletFlux', 'plantFlux', 'pellet', 'flux'],
  ['sinterOre', 'oreFines', 'sinter', 'ore'],
  ['pelletOre', 'oreFines', 'pellet', 'ore'],
  ['cokingCoal', 'cokingCoal', 'coke', 'coke'],
  ['lumpOre', 'lumpOre', 'furnaces', 'ore'],
  ['furnaceFlux', 'furnaceFlux', 'furnaces', 'flux'],
  ['sinter', 'sinter', 'furnaces', 'ore'],
  ['pellet', 'pellet', 'furnaces', 'ore'],
  ['coke', 'coke', 'furnaces', 'coke'],
  ['injectedCoal', 'injectedCoal', 'furnaces', 'coke'],
  ['slag', 'furnaces', 'slag', 'slag'],
];

/** Draws the annual flows in kt, from raw materials down to hot metal and slag. */
export function buildMaterialFlowDiagram(study: Study, width: number): Drawing {
  const { annualKt, sourcing } = study.plan.flow;
  const links: FlowLink[] = [
    ...FLOW_LINKS.map(([key, sourceId, targetId, color]) => ({
      sourceId,
      targetId,
      color,
      value: annualKt[key].value,
    })),
    {
      sourceId: 'furnaces',
      targetId: 'hotMetal',
      color: 'hotMetalGradient',
      value: study.inputs.capacityMtpa * THOUSAND,
    },
  ];
  /** Returns no node for a material without a flow. */
  const createNodes = (id: string, label: string, kind: FlowNode['kind'] = 'material'): FlowNode[] => {
    const outflows = links.filter((link) => link.sourceId === id);
    const totalKt = sumBy(
      outflows.length > 0 ? outflows : links.filter((link) => link.targetId === id),
      (link) => link.value,
    );
    return totalKt > 0 ? [{ id, label, kind, valueText: formatValue(totalKt, 0, 'kt/y') }] : [];
  };
  const createIntermediateNodes = (key: Intermediate): FlowNode[] => {
    const name = FLOW_INPUTS[key].label.toLowerCase();
    return sourcing[key] === 'make'
      ? createNodes(key, `Own ${name}`, 'process')
      : createNodes(key, `Bought ${name}`);
  };
  const rows: FlowNode[][] = [
    [
      ...createNodes('plantFlux', 'Flux'),
      ...createNodes('oreFines', 'Ore fines'),
      ...createNodes('cokingCoal', 'Coking coal'),
    ],
    INTERMEDIATES.flatMap(createIntermediateNodes),
    [
      ...createNodes('furnaceFlux', 'Flux'),
      ...createNodes('lumpOre', 'Lump ore'),
      ...createNodes('injectedCoal', 'PCI coal'),
    ],
    [
      {
        id: 'furnaces',
        label: 'Blast furnace',
        kind: 'process',
        valueText: buildStudyFigures(study).furnaces.value,
      },
    ],
    [...createNodes('hotMetal', 'Hot metal', 'product'), ...createNodes('slag', 'Slag')],
  ];
  return buildFlowDiagram(
    { title: convertProse('Material flow in thousand dry tonnes a year'), rows, links },
    width,
  );
}
