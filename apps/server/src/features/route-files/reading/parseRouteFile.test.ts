import { DEFAULT_IMPORT_TITLE, MAX_TITLE_LENGTH } from '@fernmile/contracts';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  buildGpx,
  buildKml,
  formatGpxPoints,
  formatGpxTrack,
  POINTS,
  TITLE,
} from '../testing/sampleFiles';
import { parseRouteFile } from './parseRouteFile';

const CLEAN_GPX = buildGpx();
const GPX_ROUTE = `<rte><name>${TITLE}</name>${formatGpxPoints('rtept')}</rte>`;
const TCX_POINTS = POINTS.map(
  ([lon, lat, elevationM]) => `<Trackpoint>
    <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
    <AltitudeMeters>${elevationM}</AltitudeMeters>
  </Trackpoint>`,
);
const TCX_ACTIVITY = `<TrainingCenterDatabase><Activities><Activity>
  <Lap><Track><Trackpoint><HeartRateBpm><Value>90</Value></HeartRateBpm></Trackpoint>${TCX_POINTS[0]}</Track></Lap>
  <Lap><Track>${TCX_POINTS[1]}${TCX_POINTS[2]}</Track></Lap>
</Activity></Activities></TrainingCenterDatabase>`;
const KML_COORDINATES = `<coordinates>\n${POINTS.join('\n')}</coordinates>`;
const KML_LINE = `<LineString>${KML_COORDINATES}</LineString>`;
const KML_TRACK = `<gx:Track>${POINTS.map((point) => `<gx:coord>${point.join(' ')}</gx:coord>`).join('')}</gx:Track>`;
const KML_POLYGON = `<Polygon>
  <outerBoundaryIs><LinearRing>${KML_COORDINATES}</LinearRing></outerBoundaryIs>
  <innerBoundaryIs><LinearRing><coordinates>1,1 2,2</coordinates></LinearRing></innerBoundaryIs>
</Polygon>`;
const RELATIVE_ALTITUDE_MODE = '<altitudeMode>relativeToGround</altitudeMode>';

function parseContent(content) {
  return parseRouteFile(Buffer.from(content));
}

function parseTrack(...segments) {
  return parseContent(buildGpx(formatGpxTrack(...segments)));
}

it.each([
  ['a clean GPX file', CLEAN_GPX],
  ['GPX 1.0', CLEAN_GPX.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
  ['a route without a track', buildGpx(GPX_ROUTE)],
  [
    'a track beside its route',
    buildGpx(
      `<rte>${formatGpxPoints('rtept', [
        [1, 1],
        [2, 2],
      ])}</rte>${formatGpxTrack(POINTS)}`,
    ),
  ],
  ['several segments', buildGpx(formatGpxTrack([POINTS[0]], [], POINTS.slice(1)))],
  [
    'timestamps and sensor values',
    CLEAN_GPX.replaceAll(
      '</ele>',
      '</ele><time>2020-01-01T10:00:00Z</time><extensions><tpx:hr>90</tpx:hr></extensions>',
    ),
  ],
  ['a fix at 0, 0', buildGpx(formatGpxTrack([[0, 0], ...POINTS]))],
  ['a byte order mark', `\uFEFF${CLEAN_GPX}`],
  ['CRLF and a leading blank line', `\n${CLEAN_GPX}`.replaceAll('\n', '\r\n')],
  ['UTF-16 LE', Buffer.from(`\uFEFF${CLEAN_GPX.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
  ['UTF-16 BE without a byte order mark', Buffer.from(CLEAN_GPX, 'utf16le').swap16()],
  ['ISO-8859-1', Buffer.from(CLEAN_GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['decomposed accents', CLEAN_GPX.normalize('NFD')],
  ['a name in CDATA', CLEAN_GPX.replace(TITLE, `<![CDATA[ ${TITLE}\n]]>`)],
  ['decimal commas', CLEAN_GPX.replaceAll('"47.', '"47,')],
  ['namespace prefixes', CLEAN_GPX.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['a KML line', buildKml(KML_LINE)],
  ['KML with spaces after commas', buildKml(KML_LINE.replaceAll(',', ', '))],
  ['a KML track', buildKml(KML_TRACK)],
  ['a KML track beside its copy as a line', buildKml(KML_LINE + KML_TRACK)],
  ['a KML polygon', buildKml(KML_POLYGON)],
  ['a KML line beside a polygon', buildKml(KML_POLYGON + KML_LINE)],
  [
    'a KML line with a saved view',
    buildKml(`<LookAt>${RELATIVE_ALTITUDE_MODE}</LookAt>${KML_LINE}`),
  ],
  ['a KMZ file', zipSync({ 'doc.kml': Buffer.from(buildKml(KML_LINE)) })],
])('reads the same route from %s', (_variant, content) => {
  expect(parseContent(content)).toEqual({ title: TITLE, geometry: POINTS, gapIndexes: [] });
});

it('reads the laps of a TCX activity, without its sensor-only points', () => {
  expect(parseContent(TCX_ACTIVITY)).toEqual({
    title: DEFAULT_IMPORT_TITLE,
    geometry: POINTS,
    gapIndexes: [],
  });
});

it("reads the whole line of a route with Garmin's extension points", () => {
  const extension =
    '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="47.1001" lon="9.5005"/></gpxx:RoutePointExtension></extensions>';

  const { geometry } = parseContent(buildGpx(GPX_ROUTE.replace('</ele>', `</ele>${extension}`)));

  expect(geometry).toEqual([POINTS[0], [9.5005, 47.1001, null], POINTS[1], POINTS[2]]);
});

it('reports a break over 200 m between segments', () => {
  expect(parseTrack(POINTS, [[9.502, 47.103]], [[9.502, 47.104]]).gapIndexes).toEqual([2]);
});

it('shortens a long name to a valid title', () => {
  expect(parseContent(CLEAN_GPX.replace(TITLE, 'x'.repeat(500))).title).toHaveLength(
    MAX_TITLE_LENGTH,
  );
});

describe('elevation', () => {
  it.each([
    ['is missing', [450, null, 460], [450, null, 460]],
    ['is out of range', [5, -32_768, 0], [5, null, 0]],
    ['is 0 on a line far above sea level', [0, 455, 460], [null, 455, 460]],
    ['is 0 throughout', [0, 0, 0], [null, null, null]],
  ])('is unknown where it %s', (_condition, fileElevationsM, expectedElevationsM) => {
    const { geometry } = parseTrack(
      POINTS.map(([lon, lat], index) => [lon, lat, fileElevationsM[index]]),
    );

    expect(geometry.map((point) => point[2])).toEqual(expectedElevationsM);
  });

  it('is unknown where KML gives the height above the ground', () => {
    const line = `<LineString>${RELATIVE_ALTITUDE_MODE}${KML_COORDINATES}</LineString>`;

    expect(parseContent(buildKml(line)).geometry[0]).toEqual([9.5, 47.1, null]);
  });
});

it.each([
  ['an empty file', ' \n', 'empty', 'empty'],
  ['a FIT file', '\x0e\x10\x43\x08\0\0\0\0.FIT', 'unsupported_format', 'as GPX'],
  ['plain text', 'lat,lon\n47.1,9.5', 'unsupported_format', 'not a GPX'],
  [
    'a web page',
    '<!doctype html><html><body>Sign in</body></html>',
    'unsupported_format',
    'not a GPX',
  ],
  ['a truncated file', CLEAN_GPX.slice(0, -40), 'malformed_xml', 'line 5'],
  ['waypoints without a line', buildGpx(formatGpxPoints('wpt')), 'no_line', 'only waypoints'],
  [
    'one repeated point',
    buildGpx(formatGpxTrack([POINTS[0], POINTS[0]])),
    'no_line',
    'two different points',
  ],
  [
    'a latitude out of range',
    CLEAN_GPX.replace('47.101', '147.101'),
    'invalid_coordinate',
    'latitude "147.101"',
  ],
  ['an empty longitude', CLEAN_GPX.replace('9.502', ''), 'invalid_coordinate', 'longitude ""'],
  [
    'KML with decimal commas',
    buildKml('<LineString><coordinates>9,5,47,1 9,6,47,2</coordinates></LineString>'),
    'invalid_coordinate',
    'decimal commas',
  ],
])('refuses %s with the cause', (_description, content, reason, cause) => {
  expect(() => parseContent(content)).toThrow(
    expect.objectContaining({ reason, message: expect.stringContaining(cause) }),
  );
});
