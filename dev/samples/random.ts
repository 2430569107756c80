import { hashText } from '@/entities';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Random = ReturnType<typeof createRandom>;

const WARM_UP_COUNT = 8;

/** Returns a deterministic generator for `seed`. */
export function createRandom(seed: string | number) {
  const generator = xoroshiro128plus(hashText(String(seed)) % 2 ** 31);
  // The first outputs of similar seeds are correlated.
  for (let index = 0; index < WARM_UP_COUNT; index++) generator.unsafeNext();

  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);

  /** Samples without replacement. */
  function sampleItems<Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
      remaining.splice(nextInteger(0, remaining.length - 1), 1),
    );
  }

  return {
    nextInteger,
    sampleItems,
    nextBoolean: (probability: number) => nextInteger(0, 9999) < probability * 10_000,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
