import { expect, it } from 'vitest';

import { toEdge } from '../../graph';
import { buildTestNetwork } from '../../testing';
import { createCellBisector, createRootCell } from './inertialFlow';

const PATH = { highway: 'path' };
const DIAGRAM = `A-B   E-F
                 | |   | |
                 C-D   G-H`;
const TOWN_WAYS = Object.fromEntries(
  ['AB', 'BD', 'DC', 'CA', 'AD', 'EF', 'FH', 'HG', 'GE', 'EH'].map((name) => [name, PATH]),
);

function findCutWayIds({ graph }) {
  const { cutEdges } = createCellBisector(graph)(createRootCell(graph));
  return cutEdges.map((directedEdge) => graph.edgeWayIds[toEdge(directedEdge)]);
}

it('cuts the only bridge between two towns', () => {
  const network = buildTestNetwork({ diagram: DIAGRAM, ways: { ...TOWN_WAYS, DG: PATH } });

  expect(findCutWayIds(network)).toEqual([network.getWayId('DG')]);
});

it('cuts nothing between two islands', () => {
  expect(findCutWayIds(buildTestNetwork({ diagram: DIAGRAM, ways: TOWN_WAYS }))).toEqual([]);
});
