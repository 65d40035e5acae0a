import { randomUUID } from 'node:crypto';

import type { Transaction } from 'sequelize';

import type { Database } from '../../database';
import type {
  CatalogCandidateRecord,
  CatalogContent,
  CatalogEntryRecord,
  CatalogVersion,
} from '../../database/models/catalog.model';
import { CATALOG_MAKER_ID } from '../../database/models/user.model';
import { getRouteLineColumns } from '../routes';
import { matchEntries, selectCandidates } from './catalog.policy';

interface CatalogContext {
  database: Database;
  transaction: Transaction;
  now: Date;
}

/** Number of routes by what happened to them. */
export type CatalogChanges = Record<'added' | 'updated' | 'unchanged' | 'withdrawn', number>;

type RouteColumns = CatalogContent & ReturnType<typeof getRouteLineColumns>;

function getRouteColumns({ content }: CatalogCandidateRecord): RouteColumns {
  return { ...content, ...getRouteLineColumns(content) };
}

function getVersion(candidate: CatalogCandidateRecord): CatalogVersion {
  const { relationId, cellKeys, lineHash, contentHash, isApproved } = candidate;
  return { relationId, cellKeys, lineHash, contentHash, isApproved };
}

async function addRoute(
  { database, transaction, now }: CatalogContext,
  candidate: CatalogCandidateRecord,
): Promise<void> {
  const { Route, RouteContent, CatalogEntry } = database.models;
  const routeId = randomUUID();
  const options = { transaction, returning: false };
  await Route.create(
    {
      ...getRouteColumns(candidate),
      id: routeId,
      ownerId: CATALOG_MAKER_ID,
      preference: 'scenic',
      visibility: 'public',
      source: 'signposted',
      verified: candidate.isApproved,
      createdAt: now,
      updatedAt: now,
    },
    options,
  );
  await RouteContent.create({ ...candidate.content, routeId, waypoints: [] }, options);
  await CatalogEntry.create({ ...getVersion(candidate), routeId, isWithdrawn: false }, options);
}

/**
 * Never writes `isUnpublished`, and approves each line once, so that a moderator's decision
 * outlasts later imports.
 */
async function updateRoute(
  { database, transaction, now }: CatalogContext,
  candidate: CatalogCandidateRecord,
  entry: CatalogEntryRecord,
): Promise<void> {
  const { Route, RouteContent } = database.models;
  const { routeId } = entry;
  const isContentChanged = candidate.contentHash !== entry.contentHash;
  const isLineChanged = candidate.lineHash !== entry.lineHash;
  const isApproved = candidate.isApproved || (entry.isApproved && !isLineChanged);
  await Route.update(
    {
      ...(isContentChanged && { ...getRouteColumns(candidate), updatedAt: now }),
      ...((isLineChanged || isApproved !== entry.isApproved) && { verified: isApproved }),
      ...(entry.isWithdrawn && { visibility: 'public' }),
    },
    { where: { id: routeId }, transaction },
  );
  if (isContentChanged)
    await RouteContent.update(candidate.content, { where: { routeId }, transaction });
  await entry.update({ ...getVersion(candidate), isApproved, isWithdrawn: false }, { transaction });
}

/** The route stays, with its ratings and bookmarks, as a private route of the catalog maker. */
async function withdrawRoute(
  { database, transaction }: CatalogContext,
  entry: CatalogEntryRecord,
): Promise<void> {
  await database.models.Route.update(
    { visibility: 'private' },
    { where: { id: entry.routeId }, transaction },
  );
  await entry.update({ isWithdrawn: true }, { transaction });
}

function classifyChange(
  candidate: CatalogCandidateRecord,
  entry?: CatalogEntryRecord,
): keyof CatalogChanges {
  if (!entry || entry.isWithdrawn) return 'added';
  return entry.contentHash === candidate.contentHash ? 'unchanged' : 'updated';
}

/** Makes the published routes of the given relations equal to what the regions offer now. */
export async function synchronizeCatalog(
  context: CatalogContext,
  relationIds: string[],
): Promise<CatalogChanges> {
  const { database, transaction } = context;
  const { CatalogCandidate, CatalogEntry } = database.models;
  const changes = { added: 0, updated: 0, unchanged: 0, withdrawn: 0 };
  for (const relationId of new Set(relationIds)) {
    const query = { where: { relationId }, transaction };
    const entries = await CatalogEntry.findAll(query);
    const candidates = selectCandidates(await CatalogCandidate.findAll(query), entries);
    const matches = matchEntries(candidates, entries);
    for (const candidate of candidates) {
      const entry = matches.get(candidate);
      changes[classifyChange(candidate, entry)]++;
      await (entry ? updateRoute(context, candidate, entry) : addRoute(context, candidate));
    }
    const matchedEntries = new Set(matches.values());
    for (const entry of entries) {
      if (entry.isWithdrawn || matchedEntries.has(entry)) continue;
      changes.withdrawn++;
      await withdrawRoute(context, entry);
    }
  }
  return changes;
}
