import type { NodeAttributes } from '../tags/nodeAttributes';
import type { WayAttributes } from '../tags/wayAttributes';
import type { RoadGraph } from './roadGraph';
import { StringTableReader } from './stringTable';

interface TableReaders {
  names: StringTableReader<string>;
  attributes: StringTableReader<unknown>;
}

const readersByGraph = new WeakMap<RoadGraph, TableReaders>();

function getTableReaders(graph: RoadGraph): TableReaders {
  let readers = readersByGraph.get(graph);
  if (!readers) {
    readers = {
      names: new StringTableReader(graph.nameBytes, graph.nameOffsets, String),
      attributes: new StringTableReader<unknown>(
        graph.attributeBytes,
        graph.attributeOffsets,
        JSON.parse,
      ),
    };
    readersByGraph.set(graph, readers);
  }
  return readers;
}

export function getWayAttributes(graph: RoadGraph, edge: number): WayAttributes {
  return getTableReaders(graph).attributes.getValue(graph.edgeAttributeIds[edge]) as WayAttributes;
}

export function getNodeAttributes(graph: RoadGraph, node: number): NodeAttributes | undefined {
  const attributeId = graph.nodeAttributeIds[node];
  if (attributeId === 0) return undefined;
  return getTableReaders(graph).attributes.getValue(attributeId) as NodeAttributes;
}

export function getStreetName(graph: RoadGraph, edge: number): string | undefined {
  const nameId = graph.edgeNameIds[edge];
  return nameId === 0 ? undefined : getTableReaders(graph).names.getValue(nameId);
}

/** Whether two edges belong to one OSM way or have the same name. */
export function isSameStreet(graph: RoadGraph, firstEdge: number, secondEdge: number): boolean {
  const nameId = graph.edgeNameIds[firstEdge];
  if (nameId !== 0) return nameId === graph.edgeNameIds[secondEdge];
  return graph.edgeWayIds[firstEdge] === graph.edgeWayIds[secondEdge];
}
