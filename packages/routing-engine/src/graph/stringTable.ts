const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** Assigns one id to each distinct string. Id 0 is the empty string. */
export class StringTableBuilder {
  private readonly idsByText = new Map<string, number>([['', 0]]);

  internString(text: string): number {
    const id = this.idsByText.get(text) ?? this.idsByText.size;
    this.idsByText.set(text, id);
    return id;
  }

  /** String `id` is the UTF-8 text from `offsets[id]` to `offsets[id + 1]`. */
  buildTable(): { bytes: Uint8Array; offsets: Uint32Array } {
    const chunks = Array.from(this.idsByText.keys(), (text) => textEncoder.encode(text));
    const offsets = new Uint32Array(chunks.length + 1);
    chunks.forEach((chunk, id) => (offsets[id + 1] = offsets[id] + chunk.length));
    const bytes = new Uint8Array(offsets[chunks.length]);
    chunks.forEach((chunk, id) => bytes.set(chunk, offsets[id]));
    return { bytes, offsets };
  }
}

/** Decodes and converts each entry of a string table on first use. */
export class StringTableReader<Value> {
  private readonly values: (Value | undefined)[];

  constructor(
    private readonly bytes: Uint8Array,
    private readonly offsets: Uint32Array,
    private readonly parseText: (text: string) => Value,
  ) {
    this.values = new Array<Value | undefined>(offsets.length - 1).fill(undefined);
  }

  getValue(id: number): Value {
    return (this.values[id] ??= this.parseText(
      textDecoder.decode(this.bytes.subarray(this.offsets[id], this.offsets[id + 1])),
    ));
  }
}
