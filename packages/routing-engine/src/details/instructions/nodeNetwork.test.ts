import { describe, expect, it } from 'vitest';

import {
  buildSingleWayNetwork,
  buildTestNetwork,
  describeNodePath,
  listTurns,
  STREET,
} from '../../testing';

function buildNodeNetwork(nodes, route = 'bicycle', signpostedWays = ['AXC', 'XYZ', 'ZB']) {
  return buildTestNetwork({
    diagram: `
          B
          Z
          |
          Y
      A---X-C`,
    ways: { AXC: STREET, XYZ: STREET, ZB: STREET },
    nodes,
    relations: [
      { tags: { type: 'route', route }, members: signpostedWays.map((name) => ['way', name]) },
    ],
  });
}

function listTexts(network, activity = 'cycle') {
  return listTurns(network, 'AXYZB', activity).map(({ text }) => text);
}

const CYCLING_NODES = { X: { rcn_ref: '52' }, Z: { rcn_ref: '47' } };

describe('node networks', () => {
  it('name each numbered junction and the next one', () => {
    expect(listTurns(buildNodeNetwork(CYCLING_NODES), 'AXYZB')).toMatchObject([
      { nodeRef: '52', nextNodeRef: '47', text: 'At 52 turn left, toward 47' },
      { nodeRef: '47', text: 'At 47 continue straight' },
    ]);
  });

  it('include the junctions at which the route starts and ends', () => {
    const { instructions } = describeNodePath(buildNodeNetwork(CYCLING_NODES), 'XYZ', 'cycle');
    expect(instructions.map(({ text }) => text)).toEqual([
      'Start at 52, toward 47',
      'Arrive at 47',
    ]);
  });

  it('give a walker the walking numbers only', () => {
    const network = buildNodeNetwork({ ...CYCLING_NODES, Y: { rwn_ref: '8' } }, 'hiking');
    expect(listTexts(network, 'walk')).toEqual(['Turn left', 'At 8 continue straight']);
  });

  it('announce a junction that is mapped as several nodes once', () => {
    const network = buildNodeNetwork({ ...CYCLING_NODES, Y: { rcn_ref: '52' } });
    expect(listTurns(network, 'AXYZB').map(({ nodeRef }) => nodeRef)).toEqual(['52', '47']);
  });

  it('never point from a number toward the same number', () => {
    const network = buildSingleWayNetwork(STREET, {
      nodes: { A: { rcn_ref: '90' }, B: { rcn_ref: '90' } },
      relations: [{ tags: { type: 'route', route: 'bicycle' }, members: [['way', 'AB']] }],
    });

    expect(describeNodePath(network, 'AB', 'cycle').instructions[0].text).toBe('Start at 90');
  });

  it('name no next junction where the route leaves the signposted ways', () => {
    const network = buildNodeNetwork(CYCLING_NODES, 'bicycle', ['AXC', 'ZB']);
    expect(listTexts(network)[0]).toBe('At 52 turn left');
  });
});
