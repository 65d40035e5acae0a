import type { OsmTags } from '../osmFeatures';

/** Grades on four scales. Each is 0 where the way is not graded. */
export interface Difficulty {
  /** Swiss Alpine Club hiking scale, T1 to T6. */
  sacScale: number;
  /** Singletrail scale, S0 to S6. */
  mtbScale: number;
  /** `smoothness`, from 0 (good) through 2 (bad) and 4 (horrible) to 6 (impassable). */
  roughness: number;
  /** International scale of river difficulty, 1 to 6. */
  whitewaterGrade: number;
}

const SAC_SCALE_VALUES = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

const SMOOTHNESS_VALUES = [
  'intermediate',
  'bad',
  'very_bad',
  'horrible',
  'very_horrible',
  'impassable',
];

/** On the hiking scale, T3 is the first grade at which a path need not be visible. */
const PATHLESS_SAC_SCALE = 3;
/** Only a grade 1 track has sound paving. Any other is at least `smoothness=bad`. */
const MIN_UNPAVED_TRACK_ROUGHNESS = 2;

/** The highest digit in a value such as `2+`, `T4` or `2-3`. */
function parseNumericGrade(value: string | undefined): number {
  return Math.max(0, ...(value?.match(/[0-6]/g) ?? []).map(Number));
}

/** The highest 1-based rank in `gradeNames` of a semicolon-separated list. */
function parseNamedGrade(value: string | undefined, gradeNames: readonly string[]): number {
  const names = value?.split(';') ?? [];
  return Math.max(0, ...names.map((name) => gradeNames.indexOf(name.trim()) + 1));
}

function parseSacScale(tags: OsmTags): number {
  const isPathless = tags.trail_visibility === 'horrible' || tags.trail_visibility === 'no';
  if (tags.sac_scale === undefined) return isPathless ? PATHLESS_SAC_SCALE : 0;
  return parseNamedGrade(tags.sac_scale, SAC_SCALE_VALUES) || parseNumericGrade(tags.sac_scale);
}

function parseRoughness(tags: OsmTags): number {
  if (tags.smoothness !== undefined) return parseNamedGrade(tags.smoothness, SMOOTHNESS_VALUES);
  return parseNumericGrade(tags.tracktype) > 1 ? MIN_UNPAVED_TRACK_ROUGHNESS : 0;
}

export function parseDifficulty(tags: OsmTags): Difficulty {
  return {
    sacScale: parseSacScale(tags),
    mtbScale: parseNumericGrade(tags['mtb:scale']),
    roughness: parseRoughness(tags),
    whitewaterGrade: parseNumericGrade(tags.rapids ?? tags['whitewater:section_grade']),
  };
}

/** Whether any grade of `difficulty` is above its limit. An absent limit admits every grade. */
export function exceedsDifficulty(difficulty: Difficulty, limits: Partial<Difficulty>): boolean {
  const entries = Object.entries(limits) as [keyof Difficulty, number][];
  return entries.some(([scale, limit]) => difficulty[scale] > limit);
}
