/** Collects the bind parameters of a statement that is assembled from optional parts. */
export class BindParameters {
  readonly values: Record<string, unknown> = {};
  private parameterCount = 0;

  /** Returns the placeholder that stands for `value` in the SQL text. */
  add(value: unknown): string {
    const name = `p${this.parameterCount++}`;
    this.values[name] = value;
    return `$${name}`;
  }
}

export function joinWithAnd(conditions: string[]): string {
  return conditions.length > 0 ? `(${conditions.join(' AND ')})` : 'true';
}

export function joinWithOr(conditions: string[]): string {
  return conditions.length > 0 ? `(${conditions.join(' OR ')})` : 'false';
}

/** Unlike LIKE, a range can use the B-tree of a `COLLATE "C"` column when `prefix` is not constant. */
export function buildPrefixCondition(column: string, prefix: string): string {
  return `${column} BETWEEN ${prefix} AND ${prefix} || chr(1114111)`;
}

/**
 * Formats a `tsquery` that requires one alternative of every group. An alternative is a word from
 * `tokenizeSearchText`, which needs no escaping, optionally followed by the prefix marker `:*`.
 */
export function formatTextQuery(alternativeGroups: string[][]): string {
  return alternativeGroups.map((alternatives) => `(${alternatives.join('|')})`).join('&');
}
