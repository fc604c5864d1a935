const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator, for repeatable test and sample data. */
export class SeededRandom {
  /** `state` is the seed, from 1 to 2³¹ − 2. */
  constructor(private state: number) {}

  /** From 0 to `limit` − 1. */
  getInteger(limit: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state % limit;
  }

  isTrue(probability: number): boolean {
    return this.getInteger(10_000) < probability * 10_000;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(items.length)] as Item;
  }

  createUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.getInteger(16).toString(16),
    );
  }
}
