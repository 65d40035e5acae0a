import { describe, expect, it } from 'vitest';

import { isEdgeOpen } from '../../profiles';
import { buildSingleWayNetwork, buildTestNetwork, findNodePath, STREET } from '../../testing';
import { getStreetName } from '../attributeLookup';
import { findWayEdges } from '../edgeLookup';
import { createWholeEdgePath } from '../edgePath';
import { getEdgeCount, getNodeCount } from '../roadGraph';

const PRIVATE_PATH = { highway: 'path', access: 'private' };

describe('createGraphBuilder', () => {
  const diagram = `
    A-B-C-D-E
        |   |
        F---G`;

  it('splits a way at junctions only, in the order of its nodes', () => {
    const network = buildTestNetwork({ diagram, ways: { CF: STREET, ABCDE: STREET } });

    const edgeNames = findWayEdges(network.graph, network.getWayId('ABCDE')).map((directedEdge) =>
      network.getNodeNames(createWholeEdgePath(network.graph, [directedEdge])),
    );

    expect(edgeNames).toEqual(['ABC', 'CDE']);
  });

  it('divides a closed way, so that no edge is a loop', () => {
    const { graph } = buildTestNetwork({ diagram, ways: { CEGFC: STREET } });
    expect([getNodeCount(graph), getEdgeCount(graph)]).toEqual([2, 2]);
  });

  it('keeps both parts of a way with a missing node, without joining them', () => {
    const network = buildTestNetwork({ diagram, ways: { ABZDE: STREET } });

    expect(getEdgeCount(network.graph)).toBe(2);
    expect(findNodePath(network, { activity: 'walk', to: 'E' })).toBeNull();
  });

  it('omits the outline of a road surface', () => {
    const { graph } = buildTestNetwork({ diagram, ways: {}, multipolygons: { CEGFC: STREET } });
    expect(getEdgeCount(graph)).toBe(0);
  });

  it('omits a way that is closed to every mode', () => {
    expect(getEdgeCount(buildSingleWayNetwork(PRIVATE_PATH).graph)).toBe(0);
  });

  it('keeps a closed way that is part of a signposted route, still closed', () => {
    const relations = [{ tags: { type: 'route', route: 'hiking' }, members: [['way', 'AB']] }];
    const { graph, getWayId } = buildSingleWayNetwork(PRIVATE_PATH, { relations });

    const directedEdges = findWayEdges(graph, getWayId('AB'));

    expect(directedEdges.map((edge) => isEdgeOpen(graph, 'walk', edge))).toEqual([false]);
  });

  it('stores street names in any script', () => {
    const { graph } = buildSingleWayNetwork({ ...STREET, name: 'Straße 中山道' });
    expect(getStreetName(graph, 0)).toBe('Straße 中山道');
  });

  it('measures a way across the antimeridian the short way round', () => {
    const { graph } = buildSingleWayNetwork({ highway: 'primary' }, { origin: [179.995, -16.8] });
    expect(graph.edgeLengthsM[0]).toBeCloseTo(1000, 0);
  });

  it('produces typed arrays only', () => {
    const { graph } = buildSingleWayNetwork(STREET);
    expect(Object.values(graph).every(ArrayBuffer.isView)).toBe(true);
  });
});
