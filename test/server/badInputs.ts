import fc from 'fast-check';

const BOUNDARY_NUMBERS = [
  0,
  -1,
  1,
  0.5,
  90,
  -90,
  90.000001,
  180,
  -180,
  180.000001,
  1e-320,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  1e300,
  -1e300,
];

const BOUNDARY_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\r\nX-Header: 1',
  "'; SELECT pg_sleep(60); --",
  '$1 $$ $name :name ?',
  '\\',
  '%',
  '{"a",b}',
  ':* & | ! ( <->',
  '../../file',
  '__proto__',
  'constructor',
  'NaN',
  'Infinity',
  '1e999',
  '0x10',
  ',,,',
  '-180,-90,180,90',
  '180,90,-180,90',
  '0,0,0,0',
  '🚲🚲🚲',
  // Each of these characters expands to 18 when it is normalized.
  'ﷺ'.repeat(60),
  'a'.repeat(120),
  'é'.repeat(5000),
  'a '.repeat(2500),
  '00000000-0000-0000-0000-000000000000',
  '99999999999999_00000000-0000-0000-0000-000000000000',
];

/** A value of the type of `validValue` passes more validation, so it gets most of the weight. */
function createReplacementArbitrary(validValue) {
  const numbers = fc.oneof(
    fc.constantFrom(...BOUNDARY_NUMBERS),
    fc.double({ min: -200, max: 200 }),
  );
  const texts = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_TEXTS) },
    fc.string({ unit: 'binary' }),
  );
  const repeatedElements = fc
    .constantFrom(0, 1, 2, 50, 51, 5000)
    .map((length) => Array(length).fill(validValue?.[0]));
  return fc.oneof(
    { weight: typeof validValue === 'number' ? 10 : 2, arbitrary: numbers },
    { weight: typeof validValue === 'string' ? 10 : 2, arbitrary: texts },
    { weight: Array.isArray(validValue) ? 10 : 1, arbitrary: repeatedElements },
    fc.constantFrom(undefined, null, true),
    fc.jsonValue({ maxDepth: 3 }),
  );
}

/** Copies of `value` in which one property or element, at any depth, is replaced. */
export function createMutationArbitrary(value) {
  return fc.constantFrom(...Object.keys(value)).chain((key) => {
    const child = value[key];
    const replacements = createReplacementArbitrary(child);
    const hasChildren = typeof child === 'object' && Object.keys(child).length > 0;
    const children = hasChildren
      ? fc.oneof(replacements, { weight: 3, arbitrary: createMutationArbitrary(child) })
      : replacements;
    return children.map((newChild) => Object.assign(structuredClone(value), { [key]: newChild }));
  });
}
