import { getDistanceM, type LatLon, toPosition } from '@fernmile/geometry';
import type { LocationFix } from '@fernmile/guidance-engine';
import { SaxesParser } from 'saxes';

/** GPX has no standard element for the error radius. */
export const ASSUMED_ACCURACY_M = 8;

interface GpxPoint extends LatLon {
  elementName: string;
  /** `NaN` when the point has no time. */
  timestampMs: number;
}

function parseGpxPoints(gpxText: string): GpxPoint[] {
  const parser = new SaxesParser();
  const points: GpxPoint[] = [];
  let elementText = '';
  let timestampMs = NaN;
  parser.on('opentag', ({ attributes }) => {
    if ('lat' in attributes) timestampMs = NaN;
  });
  parser.on('text', (text) => (elementText = text));
  parser.on('closetag', ({ name, attributes }) => {
    if (name === 'time') timestampMs = Date.parse(elementText.trim());
    if (name !== 'trkpt' && name !== 'rtept') return;
    points.push({
      elementName: name,
      lat: Number(attributes.lat),
      lon: Number(attributes.lon),
      timestampMs,
    });
  });
  parser.write(gpxText).close();

  const trackPoints = points.filter(({ elementName }) => elementName === 'trkpt');
  return trackPoints.length > 0 ? trackPoints : points;
}

/** Points without a time of their own, as planning tools write them, are passed at `assumedSpeedMps`. */
export function parseGpxRecording(gpxText: string, assumedSpeedMps: number): LocationFix[] {
  const points = parseGpxPoints(gpxText);
  const hasDistinctTimes = new Set(points.map(({ timestampMs }) => timestampMs)).size > 1;
  const fixes: LocationFix[] = [];
  for (const { lat, lon, timestampMs } of points) {
    const previous = fixes.at(-1) ?? { lat, lon, timestampMs: 0 };
    const travelTimeMs = (1000 * getDistanceM(toPosition(previous), [lon, lat])) / assumedSpeedMps;
    const hasTime = hasDistinctTimes && !Number.isNaN(timestampMs);
    fixes.push({
      timestampMs: hasTime ? timestampMs : previous.timestampMs + Math.round(travelTimeMs),
      lat,
      lon,
      accuracyM: ASSUMED_ACCURACY_M,
    });
  }
  return fixes;
}
