import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  projectOntoSegment,
  wrapDegrees,
} from '@fernmile/geometry';

import {
  createGraphBuilder,
  E7_PER_DEGREE,
  type EdgePath,
  getOriginalEdgeCount,
  getPointPosition,
  isReversedEdge,
  toEdge,
} from '../graph';
import type { ElevationSource, OsmPosition, OsmTags } from '../osmFeatures';

export interface TestNetworkOptions {
  /** Each letter or digit is a node. Other characters only illustrate the ways. */
  diagram: string;
  /** Tags by way. The key lists the way's nodes in order; a closed way is also an area. */
  ways: Record<string, OsmTags>;
  nodes?: Record<string, OsmTags>;
  /** Tags by the outer ring of a multipolygon relation. */
  multipolygons?: Record<string, OsmTags>;
  relations?: { tags: OsmTags; members: [type: 'node' | 'way', name: string, role?: string][] }[];
  /** Size of one character, on both axes. */
  cellSizeM?: number;
  /** Position of the top left character. The default is in Germany. */
  origin?: OsmPosition;
  /** Terrain height by node, linear along the ways. */
  elevations?: Record<string, number>;
}

/** Ids start above 32 bits, as in current OSM data. */
const FIRST_OSM_ID = 2 ** 33;
const OFFSET_TOLERANCE_M = 0.05;

/** The first row follows the opening backtick, so only the later rows carry source indentation. */
function splitRows(diagram: string) {
  const [firstRow, ...laterRows] = diagram.split('\n');
  const indents = laterRows.filter((row) => row.trim()).map((row) => row.search(/\S/));
  const rows = laterRows.map((row) => row.slice(Math.min(...indents)));
  return firstRow.trim() ? [firstRow, ...rows] : rows;
}

function roundCoordinate(degrees: number) {
  return Math.round(degrees * E7_PER_DEGREE) / E7_PER_DEGREE;
}

function parseDiagram({ diagram, cellSizeM = 50, origin = [10, 50] }: TestNetworkOptions) {
  const positions = new Map<string, OsmPosition>();
  splitRows(diagram).forEach((row, rowIndex) => {
    for (const match of row.matchAll(/[\p{L}\d]/gu)) {
      const lon = origin[0] + (match.index * cellSizeM) / getMetersPerDegreeLon(origin[1]);
      const lat = origin[1] - (rowIndex * cellSizeM) / METERS_PER_DEGREE_LAT;
      positions.set(match[0], [roundCoordinate(wrapDegrees(lon)), roundCoordinate(lat)]);
    }
  });
  return positions;
}

function createElevationSource(
  { ways, elevations }: TestNetworkOptions,
  positions: Map<string, OsmPosition>,
): ElevationSource {
  if (!elevations) return { getElevationM: () => null };
  const segments = Object.keys(ways).flatMap((wayName) =>
    [...wayName.slice(1)].map((to, index) => [wayName[index], to]),
  );
  return {
    getElevationM(lon, lat) {
      const [{ from, to, fraction }] = segments
        .map(([from, to]) => ({
          from,
          to,
          ...projectOntoSegment([lon, lat], positions.get(from), positions.get(to)),
        }))
        .sort((first, second) => first.offsetM - second.offsetM);
      if (fraction < 1e-6) return elevations[from] ?? null;
      if (fraction > 1 - 1e-6) return elevations[to] ?? null;
      const elevationM = elevations[from] + (elevations[to] - elevations[from]) * fraction;
      return Number.isNaN(elevationM) ? null : elevationM;
    },
  };
}

function getNodeId(name: string) {
  return FIRST_OSM_ID + name.codePointAt(0);
}

function getWayId({ ways }: TestNetworkOptions, name: string) {
  return FIRST_OSM_ID + Object.keys(ways).indexOf(name);
}

function buildGraph(options: TestNetworkOptions, positions: Map<string, OsmPosition>) {
  const builder = createGraphBuilder({
    elevationSource: createElevationSource(options, positions),
  });
  const toLine = (name: string) => ({
    nodeIds: [...name].map(getNodeId),
    positions: [...name].map((nodeName) => positions.get(nodeName) ?? null),
  });
  for (const [name, tags] of Object.entries(options.nodes ?? {})) {
    builder.handleNode({ id: getNodeId(name), tags, position: positions.get(name) });
  }
  for (const [name, tags] of Object.entries(options.ways)) {
    const id = getWayId(options, name);
    builder.handleWay({ id, tags, ...toLine(name) });
    if (name.at(0) !== name.at(-1)) continue;
    builder.handleArea({ sourceType: 'way', id, tags, polygons: [[toLine(name)]] });
  }
  Object.entries(options.multipolygons ?? {}).forEach(([name, tags], index) => {
    builder.handleArea({ sourceType: 'relation', id: index + 1, tags, polygons: [[toLine(name)]] });
  });
  options.relations?.forEach(({ tags, members }, index) => {
    builder.handleRelation({
      id: FIRST_OSM_ID + index,
      tags,
      members: members.map(([type, name, role = '']) => ({
        type,
        role,
        id: type === 'node' ? getNodeId(name) : getWayId(options, name),
      })),
    });
  });
  return builder.buildGraph();
}

/** Runs the real graph builder on a drawn map. A node that is not drawn counts as missing. */
export function buildTestNetwork(options: TestNetworkOptions) {
  const positions = parseDiagram(options);
  const graph = buildGraph(options, positions);
  const namesByPosition = new Map([...positions].map(([name, position]) => [`${position}`, name]));

  /** The drawn nodes on `directedEdge`, in the direction of travel. */
  function listNamedPoints(directedEdge: number) {
    const edge = toEdge(directedEdge);
    const [start, end] = graph.edgePointOffsets.subarray(edge, edge + 2);
    const points = Array.from(graph.pointDistancesM.subarray(start, end), (distanceM, index) => ({
      name: namesByPosition.get(`${getPointPosition(graph, start + index)}`),
      offsetM: isReversedEdge(directedEdge) ? graph.edgeLengthsM[edge] - distanceM : distanceM,
    })).filter(({ name }) => name);
    return isReversedEdge(directedEdge) ? points.reverse() : points;
  }

  function findStep(fromName: string, toName: string) {
    for (let directedEdge = 0; directedEdge < 2 * getOriginalEdgeCount(graph); directedEdge++) {
      const points = listNamedPoints(directedEdge);
      const index = points.findIndex(({ name }) => name === fromName);
      if (index < 0 || points[index + 1]?.name !== toName) continue;
      return { directedEdge, fromM: points[index].offsetM, toM: points[index + 1].offsetM };
    }
    throw new Error(`The graph has no edge from node ${fromName} to node ${toName}`);
  }

  return {
    graph,
    getPosition: (name: string) => positions.get(name),
    getWayId: (name: string) => getWayId(options, name),

    /** The drawn nodes that `path` passes, such as `ACDB`. */
    getNodeNames({ directedEdges, startOffsetM, endOffsetM }: EdgePath) {
      const names = Array.from(directedEdges).flatMap((directedEdge, index) => {
        const minM = index === 0 ? startOffsetM - OFFSET_TOLERANCE_M : -Infinity;
        const isLast = index === directedEdges.length - 1;
        const maxM = isLast ? endOffsetM + OFFSET_TOLERANCE_M : Infinity;
        return listNamedPoints(directedEdge)
          .filter(({ offsetM }) => offsetM >= minM && offsetM <= maxM)
          .map(({ name }) => name);
      });
      return names.filter((name, index) => name !== names[index - 1]).join('');
    },

    /** The path through `nodeNames`, which must list every drawn node on it. */
    createPath(nodeNames: string): EdgePath {
      const steps = [...nodeNames.slice(1)].map((name, index) => findStep(nodeNames[index], name));
      return {
        directedEdges: steps
          .map((step) => step.directedEdge)
          .filter((directedEdge, index) => directedEdge !== steps[index - 1]?.directedEdge),
        startOffsetM: steps[0].fromM,
        endOffsetM: steps.at(-1).toM,
      };
    },
  };
}

export type TestNetwork = ReturnType<typeof buildTestNetwork>;
