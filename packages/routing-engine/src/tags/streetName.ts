import type { OsmTags } from '../osmFeatures';

/** The name of a way, or else its first road number; empty if it has neither. */
export function parseStreetName(tags: OsmTags): string {
  return (tags.name ?? tags.ref?.split(';')[0] ?? '').trim();
}
