/** Whether a tag is present with any value other than `no`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Inverts lists of tag values by result into a lookup from tag value to result. */
export function createValueLookup<Result extends string>(
  valuesByResult: Partial<Record<Result, readonly string[]>>,
): ReadonlyMap<string | undefined, Result> {
  const entries = Object.entries(valuesByResult) as [Result, string[]][];
  return new Map(entries.flatMap(([result, values]) => values.map((value) => [value, result])));
}
