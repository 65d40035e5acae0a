interface ConditionalValue {
  value: string;
  /** As mapped, without its parentheses: `Nov-Apr` or `Sa,Su 08:00-18:00`. */
  condition: string;
}

/** A semicolon ends a condition unless it is inside parentheses. */
const CONDITIONAL_VALUE_PATTERN = /([\w-]+)\s*@((?:\([^()]*\)|[^;()])+)/g;
/** Limits such as `weight>7.5` address vehicles that are larger than any activity's. */
const DIMENSION_PATTERN = /[<>]/;

/** The parts of the value of a `:conditional` tag, such as `no @ (Nov-Apr); private @ Su`. */
export function parseConditionalValues(tagValue = ''): ConditionalValue[] {
  return [...tagValue.matchAll(CONDITIONAL_VALUE_PATTERN)]
    .map(([, value, condition]) => ({ value, condition: condition.replace(/[()]/g, '').trim() }))
    .filter(({ condition }) => !DIMENSION_PATTERN.test(condition));
}
