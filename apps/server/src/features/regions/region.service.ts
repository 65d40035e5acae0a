import type { Page, PageQuery, Region } from '@fernmile/contracts';

import type { ServerContext } from '../../shared/context';
import { findRegions, type RegionRow } from './region.repository';

function serializeRegion({ name, coverage, bbox, center, importedAt }: RegionRow): Region {
  return { name, coverage, bbox, center, importedAt: importedAt.toISOString() };
}

/** The cursor is the last name of the previous page. */
export async function listRegions(
  { database }: ServerContext,
  { cursor = '', limit }: PageQuery,
): Promise<Page<Region>> {
  const rows = await findRegions(database, Buffer.from(cursor, 'base64url').toString(), limit + 1);
  return {
    items: rows.slice(0, limit).map(serializeRegion),
    nextCursor:
      rows.length > limit ? Buffer.from(rows[limit - 1].name).toString('base64url') : null,
  };
}
