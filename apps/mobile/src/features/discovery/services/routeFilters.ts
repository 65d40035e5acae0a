import { ACTIVITIES, ROUTE_TAGS, type RouteFilter, type RouteSummary } from '@fernmile/contracts';
import { z } from 'zod';

/** The end of the slider, which means no upper limit. */
export const MAX_DISTANCE_KM = 300;

const distanceKmSchema = z.number().min(0).max(MAX_DISTANCE_KM);

export const routeFiltersSchema = z
  .object({
    activities: z.array(z.enum(ACTIVITIES)),
    distanceRangeKm: z.tuple([distanceKmSchema, distanceKmSchema]),
    minScore: z.number().min(0).max(5),
    tags: z.array(z.enum(ROUTE_TAGS)),
    isVerifiedOnly: z.boolean(),
    isLoopOnly: z.boolean(),
    isFollowingOnly: z.boolean(),
  })
  .refine(({ distanceRangeKm: [minKm, maxKm] }) => minKm <= maxKm);
export type RouteFilters = z.infer<typeof routeFiltersSchema>;

export const NO_FILTERS: RouteFilters = {
  activities: [],
  distanceRangeKm: [0, MAX_DISTANCE_KM],
  minScore: 0,
  tags: [],
  isVerifiedOnly: false,
  isLoopOnly: false,
  isFollowingOnly: false,
};

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** The number on the Filters button. The activities count as one filter. */
export function countActiveFilters(filters: RouteFilters): number {
  const [minKm, maxKm] = filters.distanceRangeKm;
  return [
    filters.activities.length > 0,
    minKm > 0 || maxKm < MAX_DISTANCE_KM,
    filters.minScore > 0,
    filters.isVerifiedOnly,
    filters.isLoopOnly,
    filters.isFollowingOnly,
    ...filters.tags,
  ].filter(Boolean).length;
}

export function toFilterQuery(filters: RouteFilters): RouteFilter {
  const [minKm, maxKm] = filters.distanceRangeKm;
  return {
    activity: filters.activities,
    minKm: minKm || undefined,
    maxKm: maxKm < MAX_DISTANCE_KM ? maxKm : undefined,
    minScore: filters.minScore || undefined,
    tags: filters.tags,
    verified: filters.isVerifiedOnly || undefined,
    loop: filters.isLoopOnly || undefined,
    following: filters.isFollowingOnly || undefined,
  };
}

/** For downloaded routes. Only the server knows whom the member follows, so that filter is skipped. */
export function matchesFilters(route: RouteSummary, filters: RouteFilters): boolean {
  const { minKm = 0, maxKm = Infinity } = toFilterQuery(filters);
  return (
    (filters.activities.length === 0 || filters.activities.includes(route.activity)) &&
    route.distanceM >= minKm * 1000 &&
    route.distanceM <= maxKm * 1000 &&
    (route.scoreAvg ?? 0) >= filters.minScore &&
    filters.tags.every((tag) => route.tags.includes(tag)) &&
    (route.verified || !filters.isVerifiedOnly) &&
    (route.isLoop || !filters.isLoopOnly)
  );
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** For downloaded routes: every word occurs in the title or the maker's name. */
export function matchesSearchText(route: RouteSummary, searchText: string): boolean {
  const routeText = foldText(`${route.title} ${route.makerName}`);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => routeText.includes(word));
}
