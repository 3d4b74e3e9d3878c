import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns a number in [`min`, `max`). */
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Equal values of `seed` give equal sequences, so every run generates the same town. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getNumber = (min: number, max: number): number =>
    min + uniformFloat32(generator) * (max - min);
  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
