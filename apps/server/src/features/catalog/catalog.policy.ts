import type { CatalogCandidateRecord, CatalogVersion } from '../../database/models/catalog.model';
import { getSharedFraction } from './lineCells';

/** Two lines of one relation are the same stretch when they share this much of the shorter. */
const MIN_SHARED_FRACTION = 0.5;

type Entry = Pick<CatalogVersion, 'cellKeys' | 'contentHash'>;
type Candidate = Entry & Pick<CatalogCandidateRecord, 'regionId' | 'distanceM' | 'isWholeRoute'>;

/**
 * Chooses the lines to publish among those that regions offer for one relation. The region with
 * most of the route comes first, and others add only the stretches that it lacks. Among equals, the
 * published version stays.
 */
export function selectCandidates<Offered extends Candidate>(
  candidates: Offered[],
  entries: Entry[],
): Offered[] {
  const publishedHashes = new Set(entries.map(({ contentHash }) => contentHash));
  const offers = [...new Set(candidates.map(({ regionId }) => regionId))].map((regionId) => {
    const lines = candidates.filter((candidate) => candidate.regionId === regionId);
    return {
      regionId,
      lines,
      // A whole route outranks every section, and its length says nothing about its age.
      rank: lines[0].isWholeRoute
        ? Number.MAX_SAFE_INTEGER
        : lines.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
      isPublished: lines.some(({ contentHash }) => publishedHashes.has(contentHash)),
    };
  });
  offers.sort(
    (first, second) =>
      second.rank - first.rank ||
      Number(second.isPublished) - Number(first.isPublished) ||
      second.regionId - first.regionId,
  );
  const selected: Offered[] = [];
  for (const { lines } of offers) {
    if (selected.some(({ isWholeRoute }) => isWholeRoute)) break;
    const selectedKeys = selected.flatMap(({ cellKeys }) => cellKeys);
    selected.push(
      ...lines.filter(
        ({ cellKeys }) => getSharedFraction(cellKeys, selectedKeys) < MIN_SHARED_FRACTION,
      ),
    );
  }
  return selected;
}

/** Pairs each candidate with the existing route that it continues, the most similar pairs first. */
export function matchEntries<Offered extends Candidate, Existing extends Entry>(
  candidates: Offered[],
  entries: Existing[],
): Map<Offered, Existing> {
  const pairs = candidates.flatMap((candidate) =>
    entries.flatMap((entry) => {
      const fractions = [
        getSharedFraction(candidate.cellKeys, entry.cellKeys),
        getSharedFraction(entry.cellKeys, candidate.cellKeys),
      ];
      const isSameRoute = candidate.isWholeRoute || Math.max(...fractions) >= MIN_SHARED_FRACTION;
      const isIdentical = candidate.contentHash === entry.contentHash;
      const similarity = Math.min(...fractions) + Number(isIdentical);
      return isSameRoute ? { candidate, entry, similarity } : [];
    }),
  );
  const matches = new Map<Offered, Existing>();
  const unmatchedEntries = new Set(entries);
  for (const { candidate, entry } of pairs.sort(
    (first, second) => second.similarity - first.similarity,
  )) {
    if (!matches.has(candidate) && unmatchedEntries.delete(entry)) matches.set(candidate, entry);
  }
  return matches;
}
