import type { ElevationSource, OsmFeatureHandler, OsmRelation } from '../../osmFeatures';
import type { RoadGraph } from '../roadGraph';
import { getEdgeAscents } from './edgeAscents';
import { listForbiddenSequences } from './forbiddenSequences';
import { LandscapeMap } from './landscapeMap';
import { NetworkCollector } from './networkCollector';
import { densifyLine, getNodeElevations, getPointElevations } from './pointElevations';
import { splitWays } from './splitWays';
import { addTurnTable } from './turnTable';

interface GraphBuilder extends Required<OsmFeatureHandler> {
  /** Call once, after the last feature. */
  buildGraph(): RoadGraph;
}

/** Any other `highway` multipolygon is the surface of a road, whose outline is its curb. */
const SQUARE_HIGHWAYS = ['pedestrian', 'footway', 'platform'];

/** The fields that the stages after `buildTopology` replace. */
const PENDING_FIELDS = {
  pointElevationsM: new Float32Array(),
  ascentsM: new Float32Array(),
  edgeSceneryScores: new Uint8Array(),
  edgeNuisanceScores: new Uint8Array(),
  copiedDirectedEdges: new Uint32Array(),
  nodeRestrictionMasks: new Uint8Array(),
  restrictionFromEdges: new Uint32Array(),
  restrictionToEdges: new Uint32Array(),
  restrictionModeMasks: new Uint8Array(),
};

function buildTopology(
  collector: NetworkCollector,
  elevationSource: ElevationSource,
): { graph: RoadGraph; junctionIds: Float64Array } {
  const { ways, findNodeAttributeIds } = collector.buildNetwork();
  const junctionIds = ways.findJunctionIds((nodeId) => findNodeAttributeIds(nodeId).length > 0);
  const topology = splitWays(ways.iterateWays(), junctionIds, (line) =>
    densifyLine(line, elevationSource),
  );
  const nodeAttributeIds = new Uint32Array(topology.nodeLonsE7.length);
  // A node's own tags come first, so a lock gate in a dam stays passable.
  junctionIds.forEach((id, node) => (nodeAttributeIds[node] = findNodeAttributeIds(id).at(0) ?? 0));
  const names = collector.nameTable.buildTable();
  const attributes = collector.attributeTable.buildTable();
  const graph = {
    ...topology,
    ...PENDING_FIELDS,
    nodeAttributeIds,
    nameBytes: names.bytes,
    nameOffsets: names.offsets,
    attributeBytes: attributes.bytes,
    attributeOffsets: attributes.offsets,
  };
  return { graph, junctionIds };
}

export function createGraphBuilder(options: { elevationSource: ElevationSource }): GraphBuilder {
  const { elevationSource } = options;
  const collector = new NetworkCollector();
  const landscapeMap = new LandscapeMap();
  const restrictions: OsmRelation[] = [];

  return {
    handleNode(node) {
      collector.addNode(node);
      landscapeMap.addNode(node);
    },

    handleWay(way) {
      collector.addWay(way);
      landscapeMap.addWay(way);
    },

    handleArea(area) {
      landscapeMap.addArea(area);
      // A square is routable along its outline. One that is a closed way has been added as a way.
      if (area.sourceType !== 'relation' || !SQUARE_HIGHWAYS.includes(area.tags.highway ?? ''))
        return;
      for (const ring of area.polygons.flat()) {
        collector.addWay({ ...ring, id: -area.id, tags: area.tags });
      }
    },

    handleRelation(relation) {
      collector.addRelation(relation);
      if (relation.tags.type?.startsWith('restriction')) restrictions.push(relation);
    },

    buildGraph() {
      const { graph, junctionIds } = buildTopology(collector, elevationSource);
      const nodeElevationsM = getNodeElevations(graph, elevationSource);
      graph.pointElevationsM = getPointElevations(graph, nodeElevationsM, elevationSource);
      graph.ascentsM = getEdgeAscents(graph, nodeElevationsM);
      const sequences = restrictions.flatMap((relation) =>
        listForbiddenSequences(graph, junctionIds, relation),
      );
      return addTurnTable({ ...graph, ...landscapeMap.scoreEdges(graph) }, sequences);
    },
  };
}
