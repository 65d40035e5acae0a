import type { OsmTags } from '@fernmile/routing-engine';

export type MapLayer = 'ground' | 'water' | 'waterway' | 'contour' | 'building' | 'road' | 'label';

/** The columns of a map feature that the style reads. */
export interface FeatureClass {
  layer: MapLayer;
  kind: string;
  minZoom: number;
  /** A shape with a higher key is drawn on top; a label with a higher key is placed first. */
  sortKey: number;
  variant?: 'bridge' | 'tunnel' | 'restricted' | 'intermittent';
  name?: string;
}

/** Creates a lookup from `{ kind: { key: values } }`. The first key that matches decides. */
export function createKindLookup<Kind extends string>(
  tagsByKind: Record<Kind, Record<string, string[]>>,
): (tags: OsmTags) => Kind | undefined {
  const kindsByKey = new Map<string, Map<string | undefined, Kind>>();
  for (const kind of Object.keys(tagsByKind) as Kind[]) {
    for (const [key, values] of Object.entries(tagsByKind[kind])) {
      const entries = values.map((value) => [value, kind] as const);
      kindsByKey.set(key, new Map([...(kindsByKey.get(key) ?? []), ...entries]));
    }
  }
  return (tags) => {
    for (const [key, kindsByValue] of kindsByKey) {
      const kind = kindsByValue.get(tags[key]);
      if (kind) return kind;
    }
    return undefined;
  };
}

/** True for any value of `key` except `no`. */
export function hasTag(tags: OsmTags, key: string): boolean {
  return (tags[key] ?? 'no') !== 'no';
}

const MAX_NAME_LENGTH = 60;
/** The scripts that the map's fonts contain. */
const DRAWABLE_TEXT_PATTERN =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Lao}\p{sc=Common}\p{sc=Inherited}]+$/u;

/** The local name, or else an international one, that the fonts can draw. */
export function findDrawableName(tags: OsmTags): string | undefined {
  return [tags.name, tags['name:en'], tags.int_name].find(
    (name) => name && name.length <= MAX_NAME_LENGTH && DRAWABLE_TEXT_PATTERN.test(name),
  );
}
