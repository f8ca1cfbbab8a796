import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';

const createNode = (id) => ({ id, label: id, valueText: '10 t' });
const createLink = (sourceId, targetId, value) => ({ sourceId, targetId, value, color: 'ore' });
const DIAGRAM = {
  title: 'Flow',
  rows: [[createNode('Fines'), createNode('Lump')], [], [createNode('Sinter')], [createNode('Furnace')]],
  links: [createLink('Fines', 'Sinter', 10), createLink('Sinter', 'Furnace', 10)],
};

function listShapes(kind, extraLinks, width = 254) {
  return buildFlowDiagram({ ...DIAGRAM, links: [...DIAGRAM.links, ...extraLinks] }, width).shapes.filter(
    (shape) => shape.kind === kind,
  );
}

it('describes every node for screen readers', () => {
  expect(buildFlowDiagram(DIAGRAM, 254).description).toBe(
    'Flow: Fines 10 t, Lump 10 t, Sinter 10 t, Furnace 10 t',
  );
});

it('draws no ribbon for a link of 0', () => {
  expect(listShapes('path', [createLink('Lump', 'Furnace', 0)])).toHaveLength(2);
});

it('splits a link that skips a row into one ribbon per gap', () => {
  expect(listShapes('path', [createLink('Lump', 'Furnace', 3)])).toHaveLength(4);
});

it('retains every box inside a narrow width', () => {
  const boxes = listShapes('rect', [createLink('Lump', 'Furnace', 3)], 160);

  expect(boxes.map(({ x, width }) => x >= 0 && x + width <= 160)).toEqual([true, true, true, true]);
});

it('throws for a link to an unknown node', () => {
  expect(() => listShapes('path', [createLink('Coal', 'Furnace', 1)])).toThrow('node id "Coal"');
});
