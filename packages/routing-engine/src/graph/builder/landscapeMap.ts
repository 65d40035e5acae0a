import { getLineLengthM, interpolatePosition, type Position } from '@fernmile/geometry';

import type { OsmArea, OsmNode, OsmWay } from '../../osmFeatures';
import {
  type LandscapeType,
  parseAreaLandscape,
  parseLineLandscape,
  parsePointLandscape,
} from '../../tags/landscape';
import { getWayAttributes } from '../attributeLookup';
import { getRingAreaM2 } from '../ringArea';
import { getEdgeCount, getPointPosition, MAX_EXPOSURE, type RoadGraph } from '../roadGraph';
import { CELL_SIZE_M, FlagRaster } from './flagRaster';
import { splitAtMissingNodes } from './wayStore';

/** Both run from 0 to 1. */
interface Exposure {
  scenery: number;
  nuisance: number;
}

interface LandscapeEffect extends Partial<Exposure> {
  flag: number;
  /** Distance from the feature, or from the outline of an area, at which it is still noticed. */
  reachM: number;
}

const LANDSCAPE_EFFECTS: Record<LandscapeType, LandscapeEffect> = {
  water: { flag: 1, reachM: 40, scenery: 0.7 },
  minor_feature: { flag: 2, reachM: 0, scenery: 0.3 },
  woodland: { flag: 4, reachM: 0, scenery: 0.6 },
  park: { flag: 8, reachM: 0, scenery: 0.7 },
  viewpoint: { flag: 16, reachM: 120, scenery: 1 },
  motorway: { flag: 32, reachM: 80, nuisance: 1 },
  busy_road: { flag: 64, reachM: 0, nuisance: 0.8 },
  industry: { flag: 128, reachM: 0, nuisance: 1 },
};

/** Narrower areas are ditches, garden ponds and rows of trees. */
const MIN_AREA_WIDTH_M = 12;

function isNarrowRing(ring: readonly Position[]): boolean {
  return (2 * getRingAreaM2(ring)) / getLineLengthM(ring) < MIN_AREA_WIDTH_M;
}

function sumEffects(flags: number, component: keyof Exposure): number {
  const effects = Object.values(LANDSCAPE_EFFECTS).filter(({ flag }) => flags & flag);
  return Math.min(
    1,
    effects.reduce((sum, effect) => sum + (effect[component] ?? 0), 0),
  );
}

const EXPOSURES_BY_FLAGS = Array.from({ length: 256 }, (_, flags) => ({
  scenery: sumEffects(flags, 'scenery'),
  nuisance: sumEffects(flags, 'nuisance'),
}));

/** Records the pleasant and unpleasant features of a region, then scores each edge against them. */
export class LandscapeMap {
  private readonly raster = new FlagRaster();

  addNode(node: OsmNode): void {
    const landscapeType = parsePointLandscape(node.tags);
    if (!landscapeType) return;
    const { reachM, flag } = LANDSCAPE_EFFECTS[landscapeType];
    this.raster.drawPoint(node.position, reachM, flag);
  }

  addWay(way: OsmWay): void {
    const landscapeType = parseLineLandscape(way.tags);
    if (!landscapeType) return;
    const { reachM, flag } = LANDSCAPE_EFFECTS[landscapeType];
    for (const line of splitAtMissingNodes(way)) this.raster.drawLine(line.positions, reachM, flag);
  }

  addArea(area: OsmArea): void {
    const landscapeType = parseAreaLandscape(area.tags);
    if (!landscapeType) return;
    for (const polygon of area.polygons) {
      const rings = polygon.map((ring) => ring.positions);
      const isMinor = landscapeType !== 'industry' && isNarrowRing(rings[0]);
      const { reachM, flag } = LANDSCAPE_EFFECTS[isMinor ? 'minor_feature' : landscapeType];
      this.raster.fillPolygon(rings, flag);
      for (const ring of rings) this.raster.drawLine(ring, reachM, flag);
    }
  }

  scoreEdges(graph: RoadGraph): Pick<RoadGraph, 'edgeSceneryScores' | 'edgeNuisanceScores'> {
    const edgeSceneryScores = new Uint8Array(getEdgeCount(graph));
    const edgeNuisanceScores = new Uint8Array(getEdgeCount(graph));
    for (let edge = 0; edge < getEdgeCount(graph); edge++) {
      const { scenery, nuisance } = this.getMeanExposure(graph, edge);
      edgeSceneryScores[edge] = Math.round(scenery * MAX_EXPOSURE);
      edgeNuisanceScores[edge] = Math.round(nuisance * MAX_EXPOSURE);
    }
    return { edgeSceneryScores, edgeNuisanceScores };
  }

  private getMeanExposure(graph: RoadGraph, edge: number): Exposure {
    if (getWayAttributes(graph, edge).structure === 'tunnel') return { scenery: 0, nuisance: 1 };
    const mean = { scenery: 0, nuisance: 0 };
    const { edgePointOffsets, pointDistancesM } = graph;
    for (let point = edgePointOffsets[edge] + 1; point < edgePointOffsets[edge + 1]; point++) {
      const [from, to] = [getPointPosition(graph, point - 1), getPointPosition(graph, point)];
      const segmentLengthM = pointDistancesM[point] - pointDistancesM[point - 1];
      const sampleCount = Math.ceil(segmentLengthM / CELL_SIZE_M);
      const sampleShare = segmentLengthM / sampleCount / graph.edgeLengthsM[edge];
      for (let sample = 0; sample < sampleCount; sample++) {
        const position = interpolatePosition(from, to, (sample + 0.5) / sampleCount);
        const exposure = EXPOSURES_BY_FLAGS[this.raster.getFlags(position)];
        mean.scenery += exposure.scenery * sampleShare;
        mean.nuisance += exposure.nuisance * sampleShare;
      }
    }
    return mean;
  }
}
