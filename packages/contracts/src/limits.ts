export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_QUERY_LENGTH = 200;

export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 50;
/** A route is a loop when its ends are at most this far apart. */
export const MAX_LOOP_GAP_M = 200;
/** `scoreAvg` is `null` while a route has fewer ratings. */
export const MIN_SCORE_COUNT = 3;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_GUESSES_PER_CODE = 5;
export const SHARE_TOKEN_LENGTH = 21;

export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_POINT_COUNT = 100_000;
/** The work of deriving a route grows with its length, however few points it has. */
export const MAX_IMPORT_DISTANCE_M = 20_000_000;

export const MAX_DOWNLOAD_BYTES = 200_000_000;
export const MAX_DOWNLOAD_COUNT = 50;
export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 16;
