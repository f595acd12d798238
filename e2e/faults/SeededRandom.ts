import { createHash } from 'node:crypto';

/** Pseudo-random values that depend only on the seed and the order of the calls. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from `minimum` to `maximum`, both included. */
  drawInteger(minimum: number, maximum: number): number {
    const digest = createHash('sha256').update(`${this.seed} ${this.counter++}`).digest();
    return minimum + (digest.readUInt32BE() % (maximum - minimum + 1));
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(1, 100) <= truePercentage;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const remaining = [...items];
    return items.flatMap(() => remaining.splice(this.drawInteger(0, remaining.length - 1), 1));
  }
}
