import type { OsmTags } from '../osmFeatures';

/** The name of a way, or of the street that it runs beside, or its first road number; else empty. */
export function parseStreetName(tags: OsmTags): string {
  const name = tags.name ?? tags['is_sidepath:of:name'] ?? tags['street:name'];
  return (name ?? tags.ref?.split(';')[0] ?? '').trim();
}
