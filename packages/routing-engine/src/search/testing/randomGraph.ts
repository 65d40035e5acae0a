import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createGraphBuilder } from '../../graph';

/** More nodes than one leaf cell holds, so the order includes several levels of dissection. */
const GRID_SIZE = 30;
const GRID_SPACING_DEG = 0.001;

const LAND_LAYER = {
  firstNodeId: 1,
  wayTags: [
    ...Array(5).fill({ highway: 'residential', surface: 'asphalt' }),
    { highway: 'primary' },
    { highway: 'tertiary', oneway: 'yes' },
    { highway: 'residential', oneway: '-1', 'oneway:bicycle': 'no' },
    { highway: 'residential', access: 'destination' },
    { highway: 'track', surface: 'gravel' },
    { highway: 'cycleway' },
    { highway: 'steps' },
    { route: 'ferry' },
    {},
  ],
  nodeTags: [{ barrier: 'bollard' }, { barrier: 'gate', locked: 'yes' }, { ford: 'yes' }],
};
const WATER_LAYER = {
  firstNodeId: 1 + GRID_SIZE ** 2,
  wayTags: [
    { waterway: 'canal', boat: 'yes' },
    { waterway: 'river', boat: 'yes' },
    { waterway: 'river' },
    {},
  ],
  nodeTags: [{ waterway: 'weir' }, { waterway: 'lock_gate' }],
};

/** A jittered grid of roads and another of waterways, with random tags, hills and restrictions. */
export function buildRandomGraph(seed: number) {
  const generator = mersenne(seed);
  const pickItem = (items) => items[uniformInt(generator, 0, items.length - 1)];
  const isPicked = (percent) => uniformInt(generator, 0, 99) < percent;
  const jitterIndex = (index) => (index + uniformInt(generator, -30, 30) / 100) * GRID_SPACING_DEG;
  const builder = createGraphBuilder({
    elevationSource: {
      getElevationM: (lon, lat) => 10 * Math.sin(300 * lon) * Math.cos(200 * lat),
    },
  });

  const nodes = [LAND_LAYER, WATER_LAYER].flatMap((layer) =>
    Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
      const [column, row] = [index % GRID_SIZE, Math.floor(index / GRID_SIZE)];
      const position = [10 + jitterIndex(column), 50 + jitterIndex(row)];
      return { id: layer.firstNodeId + index, layer, column, row, position };
    }),
  );
  const getEastWay = (nodeId, role) => ({ type: 'way', id: 2 * nodeId, role });
  const getNorthWay = (nodeId, role) => ({ type: 'way', id: 2 * nodeId + 1, role });

  function addWay({ id }, from, to) {
    const tags = pickItem(from.layer.wayTags);
    builder.handleWay({
      id,
      tags,
      nodeIds: [from.id, to.id],
      positions: [from.position, to.position],
    });
  }

  function addRestriction(id, members) {
    const tags = { type: 'restriction', restriction: pickItem(['no_left_turn', 'only_left_turn']) };
    builder.handleRelation({ id, tags, members });
  }

  for (const { id, layer, position } of nodes.filter(() => isPicked(5))) {
    builder.handleNode({ id, position, tags: pickItem(layer.nodeTags) });
  }
  nodes.forEach((node, index) => {
    if (node.column < GRID_SIZE - 1) addWay(getEastWay(node.id), node, nodes[index + 1]);
    if (node.row < GRID_SIZE - 1) addWay(getNorthWay(node.id), node, nodes[index + GRID_SIZE]);
  });
  for (const { id } of nodes.filter(({ layer }) => layer === LAND_LAYER && isPicked(15))) {
    const viaNodeMembers = [{ type: 'node', id: id + 1, role: 'via' }, getNorthWay(id + 1, 'to')];
    const viaWayMembers = [getEastWay(id + 1, 'via'), getNorthWay(id + 2, 'to')];
    addRestriction(id, [getEastWay(id, 'from'), ...pickItem([viaNodeMembers, viaWayMembers])]);
  }
  return builder.buildGraph();
}
