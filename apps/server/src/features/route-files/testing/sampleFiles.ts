export const TITLE = 'Über die Höhe';
export const POINTS = [
  [9.5, 47.1, 450],
  [9.501, 47.1005, 455.5],
  [9.502, 47.101, 460],
];

export function formatGpxPoints(elementName, points = POINTS) {
  return points
    .map(([lon, lat, elevationM = null]) => {
      const elevation = elevationM === null ? '' : `<ele>${elevationM}</ele>`;
      return `<${elementName} lat="${lat}" lon="${lon}">${elevation}</${elementName}>`;
    })
    .join('\n');
}

export function formatGpxTrack(...segments) {
  const elements = segments.map((points) => `<trkseg>${formatGpxPoints('trkpt', points)}</trkseg>`);
  return `<trk><name>${TITLE}</name>${elements.join('')}</trk>`;
}

export function buildGpx(content = formatGpxTrack(POINTS)) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>`;
}

export function buildKml(geometry) {
  return `<kml><Document><name>export.kml</name><Placemark><name>${TITLE}</name>${geometry}</Placemark></Document></kml>`;
}
