// Elements follow the order of the GPX 1.1 schema, which Garmin's software enforces.

import type { Poi, Route, RoutePoint } from '@fernmile/contracts';

import {
  formatLat,
  formatLon,
  formatRootTag,
  formatTextElement,
  joinLines,
  XML_DECLARATION,
} from './xmlText';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const MAP_DATA_CREDIT =
  '<copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>';

function formatWaypoint({ lat, lon, name, description, subtype }: Poi): string {
  return [
    `<wpt lat="${formatLat(lat)}" lon="${formatLon(lon)}">`,
    formatTextElement('name', name),
    formatTextElement('desc', description),
    formatTextElement('type', subtype),
    '</wpt>',
  ].join('');
}

function formatTrackPoint([lon, lat, elevationM]: RoutePoint): string {
  const elevation = formatTextElement('ele', elevationM?.toFixed(1));
  return `<trkpt lat="${formatLat(lat)}" lon="${formatLon(lon)}">${elevation}</trkpt>`;
}

export function serializeGpx(route: Route): string {
  return joinLines([
    XML_DECLARATION,
    formatRootTag('gpx', NAMESPACE, `${NAMESPACE}/gpx.xsd`, ' version="1.1" creator="Fernmile"'),
    '<metadata>',
    formatTextElement('name', route.title),
    formatTextElement('desc', route.description),
    `<author>${formatTextElement('name', route.makerName)}</author>`,
    MAP_DATA_CREDIT,
    '</metadata>',
    ...route.pois.map(formatWaypoint),
    '<trk>',
    formatTextElement('name', route.title),
    formatTextElement('type', route.activity),
    '<trkseg>',
    ...route.geometry.map(formatTrackPoint),
    '</trkseg>',
    '</trk>',
    '</gpx>',
  ]);
}
