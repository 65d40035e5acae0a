import type { OsmTags } from '../osmFeatures';
import { parseAccess } from './access';
import { parseClosedTimes } from './closedTimes';
import type { AccessByMode } from './defaultAccess';
import { type Difficulty, parseDifficulty } from './difficulty';
import { getInSeasonTags, parseFerrySeason } from './ferrySeason';
import { parseInclinePercent } from './incline';
import { parseMaxSpeedKph } from './maxSpeed';
import { isLock, isUnnavigable } from './navigability';
import { parseTrafficDirections, parseTravelDirections, type TravelDirections } from './oneWay';
import { isWaterwayClass, type RoadClass } from './roadClass';
import { isRoundabout } from './roundabout';
import { parseSidePathModes } from './sidePath';
import type { SignpostType } from './signposts';
import { parseStructure, type Structure } from './structure';
import { parseSurface, type SurfaceEstimate } from './surface';
import { isTagSet } from './tagValues';
import type { TravelMode } from './travelMode';

export interface Country {
  /** ISO 3166-1 alpha-2 code; empty at sea. */
  countryCode: string;
  drivesOnLeft: boolean;
}

/** Everything that routing knows about a way, apart from its name and geometry. */
export interface WayAttributes extends SurfaceEstimate {
  roadClass: RoadClass;
  access: AccessByMode;
  /** A mode that is absent may travel in both directions. */
  directions: Partial<Record<TravelMode, TravelDirections>>;
  trafficDirections: TravelDirections;
  drivesOnLeft: boolean;
  difficulty: Difficulty;
  structure: Structure;
  inclinePercent: number;
  sidePathModes: TravelMode[];
  signposts: SignpostType[];
  isRoundabout: boolean;
  isSlipRoad: boolean;
  isFord: boolean;
  isLock: boolean;
  maxSpeedKph?: number;
  ferrySeason?: string;
  closedTimes?: Partial<Record<TravelMode, string>>;
}

function parseDirectionsByMode(tags: OsmTags, access: AccessByMode): WayAttributes['directions'] {
  const directionsByMode: WayAttributes['directions'] = {};
  for (const mode of Object.keys(access) as TravelMode[]) {
    const directions = parseTravelDirections(tags, mode);
    if (directions !== 'both') directionsByMode[mode] = directions;
  }
  return directionsByMode;
}

function parseClosedTimesByMode(tags: OsmTags, access: AccessByMode): WayAttributes['closedTimes'] {
  const modes = Object.keys(access) as TravelMode[];
  return Object.fromEntries(modes.map((mode) => [mode, parseClosedTimes(tags, mode)]));
}

export function parseWayAttributes(
  tags: OsmTags,
  roadClass: RoadClass,
  { countryCode, drivesOnLeft }: Country,
): WayAttributes {
  const isFerry = roadClass === 'ferry';
  const isWaterway = isWaterwayClass(roadClass);
  const access =
    isWaterway && isUnnavigable(tags)
      ? {}
      : parseAccess(isFerry ? getInSeasonTags(tags) : tags, roadClass, countryCode);
  return {
    roadClass,
    access,
    directions: parseDirectionsByMode(tags, access),
    trafficDirections: parseTrafficDirections(tags),
    drivesOnLeft,
    difficulty: parseDifficulty(tags),
    structure: parseStructure(tags),
    inclinePercent: parseInclinePercent(tags),
    sidePathModes: parseSidePathModes(tags),
    signposts: [],
    isRoundabout: isRoundabout(tags),
    isSlipRoad: tags.highway?.endsWith('_link') ?? false,
    isFord: !isWaterway && isTagSet(tags.ford),
    isLock: isWaterway && isLock(tags),
    maxSpeedKph: parseMaxSpeedKph(tags),
    ferrySeason: isFerry ? parseFerrySeason(tags) : undefined,
    closedTimes: parseClosedTimesByMode(tags, access),
    ...parseSurface(tags, roadClass),
  };
}

/**
 * Signposts also fill gaps in the tags. A canoe route confirms that a stream can be paddled, and
 * marks its land ways as portages. A cycling route implies that an untagged surface is firm.
 */
export function addSignposts(way: WayAttributes, signposts: SignpostType[]): WayAttributes {
  const access = { ...way.access };
  if (signposts.includes('paddling')) {
    if (access.canoe === 'unconfirmed') access.canoe = 'yes';
    else if (access.foot && way.roadClass !== 'ferry') access.canoe = 'dismount';
  }
  const isGuessedUnpaved = way.isSurfaceGuessed && ['ground', 'gravel'].includes(way.surface);
  const surface = isGuessedUnpaved && signposts.includes('cycling') ? 'compacted' : way.surface;
  return { ...way, access, surface, signposts };
}

/** Whether a terrain model gives the height of the way. Over water, such a model is mostly noise. */
export function followsTerrain(way: WayAttributes): boolean {
  return way.structure === 'none' && way.surface !== 'water';
}
