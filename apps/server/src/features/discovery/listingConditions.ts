import { ACTIVITIES, type RouteTag } from '@fernmile/contracts';
import { type BoundingBox, splitAtAntimeridian } from '@fernmile/geometry';

import { type BindParameters, joinWithAnd, joinWithOr } from '../../database/searchSql';
import { type GridRectangle, toGridRectangles } from './grid';
import { isTownScale, type RouteSearch } from './routeSearch';

// SQL conditions on a row of `route_listings` that has the alias `listing`.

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

/** Every part of `search` except the view. */
export function buildFilterCondition(search: RouteSearch, bind: BindParameters): string {
  const { activity = ACTIVITIES, minKm, maxKm, minScore, tags = [], makerIds, keywords } = search;
  // The activity is the first key of the filter index, so it is named even when all are allowed.
  const conditions = [`activity = ANY (${bind.add(activity)})`];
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
  if (keywords) {
    const textQuery = `${bind.add(keywords.textQuery)}::tsquery`;
    conditions.push(
      `route_id IN (SELECT route_id FROM route_keywords WHERE words @@ ${textQuery})`,
    );
  }
  return joinWithAnd(conditions);
}

/** A route is in view when it meets both conditions. */
interface ViewConditions {
  indexCondition: string;
  /** Reads the route's line, so it is slow and belongs after every other condition. */
  lineCondition: string;
}

export function buildViewConditions(
  bbox: BoundingBox | undefined,
  bind: BindParameters,
): ViewConditions {
  if (!bbox) return { indexCondition: 'true', lineCondition: 'true' };
  const startCondition = buildStartCondition(toGridRectangles(bbox), bind);
  if (!isTownScale(bbox)) return { indexCondition: startCondition, lineCondition: 'true' };

  const envelopes = splitAtAntimeridian(bbox).map(
    (part) => `ST_MakeEnvelope(${part.map((bound) => bind.add(bound)).join(', ')}, 4326)`,
  );
  const crossesView = joinWithOr(envelopes.map((envelope) => `ST_Intersects(${envelope}, line)`));
  return {
    indexCondition: joinWithOr(envelopes.map((envelope) => `bounds && box(${envelope})`)),
    lineCondition: joinWithOr([
      startCondition,
      `(SELECT ${crossesView} FROM routes WHERE id = listing.route_id)`,
    ]),
  };
}
