import { idSchema, type RouteFilter } from '@fernmile/contracts';

import type { Database } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { listTypoVariants, tokenizeSearchText } from '../../shared/searchText';
import type { AuthenticatedUser } from '../accounts';
import { resolveKeywords } from './keyword.service';
import { findMakerIdsByName, listRelatedMakerIds } from './maker.repository';
import type { RouteSearch } from './routeSearch';

/** Further words hardly narrow a search, and each costs a lookup. */
const MAX_WORD_COUNT = 12;

function getQueryWords(text: string): string[] {
  return [...new Set(tokenizeSearchText(text))].slice(0, MAX_WORD_COUNT);
}

async function resolveMaker(database: Database, maker: string): Promise<string[]> {
  const makerId = idSchema.safeParse(maker).data;
  if (makerId) return [makerId];
  const words = getQueryWords(maker);
  if (words.length === 0) return [];

  const typedGroups = words.map((word) => [`${word}:*`]);
  const makerIds = await findMakerIdsByName(database, typedGroups);
  if (makerIds.length > 0) return makerIds;
  const typoGroups = words.map((word) => [`${word}:*`, ...listTypoVariants(word)]);
  return findMakerIdsByName(database, typoGroups);
}

async function resolveMakerIds(
  database: Database,
  { maker, following }: RouteFilter,
  user: AuthenticatedUser | null,
): Promise<string[] | undefined> {
  const namedIds = maker ? await resolveMaker(database, maker) : undefined;
  if (!following) return namedIds;
  if (!user) throw new ApiError('unauthorized', 'Parameter "following" requires a bearer token');
  const followedIds = await listRelatedMakerIds(database, 'follows', user.id);
  return namedIds ? followedIds.filter((makerId) => namedIds.includes(makerId)) : followedIds;
}

export async function resolveRouteSearch(
  { database }: ServerContext,
  filter: RouteFilter,
  user: AuthenticatedUser | null,
): Promise<RouteSearch> {
  const search: RouteSearch = {
    ...filter,
    makerIds: await resolveMakerIds(database, filter, user),
    blockedMakerIds: user ? await listRelatedMakerIds(database, 'blocks', user.id) : [],
  };
  if (!filter.q) return search;

  const words = getQueryWords(filter.q);
  // Text without a letter or digit, such as "%", matches no route.
  if (words.length === 0) return { ...search, makerIds: [] };
  return { ...search, keywords: await resolveKeywords(database, words) };
}
