import { type Database, queryRows } from '../../database';
import { buildPrefixCondition } from '../../database/searchSql';

const MAX_LISTED_WORD_COUNT = 100;

/** The catalog's words that start with `prefix`. */
export interface PrefixUsage {
  prefix: string;
  isWholeWord: boolean;
  /** The sum of the words' route counts. */
  routeCount: number;
  /** `null` when there are too many to list. */
  words: string[] | null;
}

/** Omits the prefixes with which no word starts. */
export function findPrefixUsages(database: Database, prefixes: string[]): Promise<PrefixUsage[]> {
  return queryRows<PrefixUsage>(
    database,
    `SELECT prefix, usage.* FROM unnest($prefixes::text[]) AS prefix, LATERAL (
       SELECT bool_or(word = prefix) AS "isWholeWord", sum(route_count)::float8 AS "routeCount",
         CASE WHEN count(*) <= $maxWordCount THEN array_agg(word) END AS words
       FROM route_word_counts WHERE ${buildPrefixCondition('word', 'prefix')}
     ) usage
     WHERE "routeCount" > 0`,
    { prefixes, maxWordCount: MAX_LISTED_WORD_COUNT },
  );
}

/** Stops counting at `maxCount`. */
export async function countKeywordMatches(
  database: Database,
  textQuery: string,
  maxCount: number,
): Promise<number> {
  // Under a plain LIMIT the planner would scan the table, expecting early matches.
  const [{ routeCount }] = await queryRows<{ routeCount: number }>(
    database,
    `WITH matches AS MATERIALIZED (SELECT FROM route_keywords WHERE words @@ $textQuery::tsquery)
     SELECT count(*)::integer AS "routeCount" FROM (SELECT FROM matches LIMIT $maxCount) counted`,
    { textQuery, maxCount },
  );
  return routeCount;
}
