export type OsmTags = Readonly<Partial<Record<string, string>>>;

export type OsmPosition = [lon: number, lat: number];

export interface OsmNode {
  id: number;
  tags: OsmTags;
  position: OsmPosition;
}

export interface OsmWayGeometry {
  nodeIds: number[];
  /** Parallel to `nodeIds`; `null` for a node that the extract does not contain. */
  positions: (OsmPosition | null)[];
}

export interface OsmWay extends OsmWayGeometry {
  id: number;
  tags: OsmTags;
}

export interface OsmRelationMember {
  type: 'node' | 'way' | 'relation';
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: OsmTags;
  members: OsmRelationMember[];
}

/** A closed ring: the last node equals the first. */
export interface OsmRing {
  nodeIds: number[];
  positions: OsmPosition[];
}

/**
 * A tagged closed way, or the complete rings of a multipolygon or boundary relation. The handler
 * decides from the tags whether the shape is a surface; a closed way is also passed as a way.
 */
export interface OsmArea {
  sourceType: 'way' | 'relation';
  id: number;
  tags: OsmTags;
  /** Each polygon is its outer ring followed by its holes. */
  polygons: OsmRing[][];
}

/** Resolves relation members, tagged or not. `null` means that the extract lacks the member. */
export interface OsmGeometryLookup {
  findNodePosition(nodeId: number): OsmPosition | null;
  findWayGeometry(wayId: number): OsmWayGeometry | null;
}

/**
 * Receives the tagged features of one extract: first all nodes, then all ways with their areas,
 * then all relations with their areas.
 */
export interface OsmFeatureHandler {
  handleNode?(node: OsmNode): void;
  handleWay?(way: OsmWay): void;
  handleArea?(area: OsmArea): void;
  handleRelation?(relation: OsmRelation, geometry: OsmGeometryLookup): void;
}

export interface ElevationSource {
  /** Terrain height, or `null` in a void and outside the available tiles. */
  getElevationM(lon: number, lat: number): number | null;
}
