export type NumberArray = Float64Array | Float32Array | Int32Array | Uint32Array | Uint8Array;

const INITIAL_CAPACITY = 64;

/** A growable typed array. Its elements are outside the JavaScript heap and its size limit. */
export class NumberList<Values extends NumberArray> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(2 * this.length);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  get(index: number): number {
    return this.values[index];
  }

  /** A view of the elements, not a copy. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}

/** The indexes of `values` in ascending order of value. Equal values keep their order. */
export function getSortOrder(values: NumberArray | readonly number[]): Uint32Array {
  const indexes = new Uint32Array(values.length).map((_, index) => index);
  return indexes.sort((first, second) => values[first] - values[second]);
}
