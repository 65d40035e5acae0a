import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Seeded random choices. Benchmarks use it too. */
export class Sampler {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** `max` is exclusive. */
  pickNumber(min: number, max: number): number {
    return min + uniformFloat64(this.generator) * (max - min);
  }

  /** Every order of magnitude is equally probable. */
  pickLogNumber(min: number, max: number): number {
    return Math.exp(this.pickNumber(Math.log(min), Math.log(max)));
  }

  pickBoolean(probability: number): boolean {
    return this.pickNumber(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.pickNumber(0, items.length))];
  }

  /** Zipf's law: the probability of the nth item is proportional to 1 / (n + 10). */
  pickZipfItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.pickLogNumber(10, items.length + 10)) - 10];
  }

  /** A wrong, missing or extra letter, or two swapped letters. */
  addTypo(text: string): string {
    const index = this.pickItem([...text.matchAll(/\p{L}/gu)]).index;
    const [head, letter, tail] = [text.slice(0, index), text[index], text.slice(index + 1)];
    const otherLetter = this.pickItem(LETTERS);
    const typos = [head + otherLetter + tail, head + tail, head + otherLetter + letter + tail];
    if (/^\p{L}/u.test(tail)) typos.push(head + tail[0] + letter + tail.slice(1));
    return this.pickItem(typos.filter((typo) => typo.toLowerCase() !== text.toLowerCase()));
  }
}
