import path from 'node:path';

import {
  getBoundingBox,
  getBoundingBoxCenter,
  getDistanceM,
  type Position,
} from '@fernmile/geometry';
import type { OsmArea, OsmTags } from '@fernmile/routing-engine';

import { RowSpool } from '../../database';
import { cleanText, truncateText } from '../../shared/plainText';
import type { RegionDataWriter, RegionWriterOptions } from '../../shared/regionData';
import { insertSpooledPois, type PoiColumns, spoolPoi } from './poi.repository';
import { classifyPoi, type PoiType } from './poiTypes';

const MAX_DESCRIPTION_LENGTH = 300;
/** Limits the distance between a large area's marker and the routes that list it. */
const MAX_AREA_RADIUS_M = 400;
const SUBTYPES_WITH_HEIGHT = new Set(['peak', 'mountain_pass', 'mountain_hut', 'viewpoint']);

interface Circle {
  center: Position;
  radiusM: number;
}

/** A circle of about the size of the area's largest polygon. */
function approximateArea({ polygons }: OsmArea): Circle {
  const circles = polygons.map(([outerRing]) => {
    const bbox = getBoundingBox(outerRing.positions);
    const center = getBoundingBoxCenter(bbox);
    return { center, radiusM: getDistanceM(center, [bbox[0], bbox[1]]) * Math.SQRT1_2 };
  });
  return circles.reduce((largest, circle) => (circle.radiusM > largest.radiusM ? circle : largest));
}

function describePoi({ subtype }: PoiType, tags: OsmTags): string | null {
  const heightM = SUBTYPES_WITH_HEIGHT.has(subtype) ? Math.round(Number(tags.ele)) : NaN;
  const facts = [
    tags.description,
    heightM > 0 && `Elevation ${heightM} m`,
    tags.cuisine && `Cuisine: ${tags.cuisine.replaceAll('_', ' ').replace(/;\s*/g, ', ')}`,
    tags.opening_hours && `Hours: ${tags.opening_hours}`,
  ];
  return truncateText(cleanText(facts.filter(Boolean).join(' · ')), MAX_DESCRIPTION_LENGTH) || null;
}

function buildPoi(osmId: string, poiType: PoiType, tags: OsmTags, extent: Circle): PoiColumns {
  return {
    osmId,
    subtype: poiType.subtype,
    name: cleanText(tags.name ?? '') || null,
    description: describePoi(poiType, tags),
    isNotable: Boolean(tags.wikipedia ?? tags.wikidata ?? tags.heritage),
    lon: Number(extent.center[0].toFixed(7)),
    lat: Number(extent.center[1].toFixed(7)),
    radiusM: Math.round(poiType.importance.radiusM + Math.min(extent.radiusM, MAX_AREA_RADIUS_M)),
  };
}

export function createPoiWriter({ spoolDirectory }: RegionWriterOptions): RegionDataWriter {
  const spool = new RowSpool(path.join(spoolDirectory, 'region-pois.csv'));
  return {
    handleNode({ id, tags, position }) {
      const poiType = classifyPoi(tags);
      if (!poiType) return;
      spoolPoi(spool, buildPoi(`n${id}`, poiType, tags, { center: position, radiusM: 0 }));
    },
    handleArea(area) {
      const poiType = classifyPoi(area.tags);
      if (!poiType) return;
      const osmId = `${area.sourceType[0]}${area.id}`;
      spoolPoi(spool, buildPoi(osmId, poiType, area.tags, approximateArea(area)));
    },
    publishData: (publication) => insertSpooledPois(spool, publication),
  };
}
