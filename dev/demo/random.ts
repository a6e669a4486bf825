import { faker } from '@faker-js/faker/locale/base';

const SEED = 2027;

export const random = faker;

/** Restarts the sequence, so that the same `now` always gives the same demo. */
export function resetRandom(): void {
  random.seed(SEED);
}

export function createId(): string {
  return random.string.uuid();
}

/** Returns a function that yields `items` in shuffled order, and repeats none until all are used. */
export function createPicker<Item>(items: readonly Item[]): () => Item {
  const shuffled = random.helpers.shuffle(items);
  let index = 0;
  return () => shuffled[index++ % shuffled.length] as Item;
}
