import { ACTIVITIES, type RouteTag } from '@fernmile/contracts';
import { splitAtAntimeridian } from '@fernmile/geometry';

import { type BindParameters, joinWithAnd, joinWithOr } from '../../database/searchSql';
import { type GridRectangle, toGridRectangles } from './grid';
import { isTownScale, type RouteSearch } from './routeSearch';

const MAX_SQL_INTEGER = 2 ** 31 - 1;

const TAG_COLUMNS: Record<RouteTag, string> = {
  reduced_traffic: 'has_reduced_traffic',
  unpaved: 'has_unpaved',
  cobblestones: 'has_cobblestones',
};

function toWholeMeters(distanceKm: number): number {
  return Math.min(Math.round(distanceKm * 1000), MAX_SQL_INTEGER);
}

export function buildStartCondition(rectangles: GridRectangle[], bind: BindParameters): string {
  return joinWithOr(
    rectangles.map(
      ({ minX, minY, maxX, maxY }) =>
        `x BETWEEN ${bind.add(minX)} AND ${bind.add(maxX)}
         AND y BETWEEN ${bind.add(minY)} AND ${bind.add(maxY)}`,
    ),
  );
}

function buildFilterCondition(search: RouteSearch, bind: BindParameters): string {
  const { activity = ACTIVITIES, minKm, maxKm, minScore, tags = [], makerIds } = search;
  const conditions = [
    // The view index starts with the activity, so it is named even when all are allowed. The sorted
    // indexes can test equality, but not a list.
    activity.length === 1
      ? `activity = ${bind.add(activity[0])}`
      : `activity = ANY (${bind.add(activity)})`,
  ];
  if (minKm) conditions.push(`distance_m >= ${bind.add(toWholeMeters(minKm))}`);
  if (maxKm !== undefined) conditions.push(`distance_m <= ${bind.add(toWholeMeters(maxKm))}`);
  if (minScore) conditions.push(`score >= ${bind.add(minScore)}`);
  if (search.verified) conditions.push('verified');
  if (search.loop) conditions.push('is_loop');
  for (const tag of new Set(tags)) conditions.push(TAG_COLUMNS[tag]);
  if (makerIds) conditions.push(`owner_id = ANY (${bind.add(makerIds)})`);
  if (search.blockedMakerIds.length > 0) {
    conditions.push(`owner_id <> ALL (${bind.add(search.blockedMakerIds)})`);
  }
  return joinWithAnd(conditions);
}

/** The matches of a search are `SELECT FROM table listing WHERE` all three conditions hold. */
interface SearchSql {
  table: string;
  /** Tests the listing's own columns. */
  columnCondition: string;
  keywordCondition: string;
  /** Reads the route's line, so it is the slowest. */
  lineCondition: string;
}

/** `index` finds the routes that have the words; `row` looks up the words of each listing. */
type KeywordAccess = 'index' | 'row';

function buildKeywordCondition(
  { keywords, bbox }: RouteSearch,
  access: KeywordAccess,
  bind: BindParameters,
): string {
  if (!keywords) return 'true';
  const hasWords = `words @@ ${bind.add(keywords.textQuery)}::tsquery`;
  if (access === 'row' || (bbox && isTownScale(bbox))) {
    return `(SELECT ${hasWords} FROM route_keywords WHERE route_id = listing.route_id)`;
  }
  const routeIds = `SELECT route_id FROM route_keywords WHERE ${hasWords}`;
  // The planner overestimates rare words. With an array it looks each route up by its id.
  return keywords.isRare ? `route_id = ANY (ARRAY(${routeIds}))` : `route_id IN (${routeIds})`;
}

export function buildSearchSql(
  search: RouteSearch,
  bind: BindParameters,
  keywordAccess: KeywordAccess = 'index',
): SearchSql {
  const { bbox } = search;
  const sql: SearchSql = {
    table: 'route_listings',
    columnCondition: buildFilterCondition(search, bind),
    keywordCondition: buildKeywordCondition(search, keywordAccess, bind),
    lineCondition: 'true',
  };
  if (!bbox) return sql;

  const startsInView = buildStartCondition(toGridRectangles(bbox), bind);
  if (!isTownScale(bbox))
    return { ...sql, columnCondition: `${sql.columnCondition} AND ${startsInView}` };

  const envelopes = splitAtAntimeridian(bbox).map(
    (part) => `ST_MakeEnvelope(${part.map((bound) => bind.add(bound)).join(', ')}, 4326)`,
  );
  const overlapsView = joinWithOr(envelopes.map((envelope) => `bounds && box(${envelope})`));
  const crossesView = joinWithOr(envelopes.map((envelope) => `ST_Intersects(${envelope}, line)`));
  return {
    ...sql,
    // OFFSET 0 keeps the planner from also scanning the far less selective index of a filter.
    table: `(SELECT * FROM route_listings WHERE ${overlapsView} OFFSET 0)`,
    lineCondition: `(${startsInView} OR (SELECT ${crossesView} FROM routes WHERE id = listing.route_id))`,
  };
}

/** The FROM and WHERE clauses that select the matches of `search`. */
export function buildMatchClauses(search: RouteSearch, bind: BindParameters): string {
  const { table, columnCondition, keywordCondition, lineCondition } = buildSearchSql(search, bind);
  return `FROM ${table} listing WHERE ${columnCondition} AND ${keywordCondition} AND ${lineCondition}`;
}
