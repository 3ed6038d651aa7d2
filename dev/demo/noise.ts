/** Returns a pseudo-random number in [0, 1) that depends only on `seeds`. */
export function getNoise(...seeds: number[]): number {
  return seeds.reduce((noise, seed) => {
    const value = Math.sin(noise * 78.233 + seed * 12.9898) * 43758.5453;
    return value - Math.floor(value);
  }, 0.5);
}

/** Returns an integer from `min` to `max`, both included. */
export function pickInteger([min, max]: readonly [number, number], ...seeds: number[]): number {
  return min + Math.floor(getNoise(...seeds) * (max - min + 1));
}

export function pickItem<T>(items: readonly [T, ...T[]], ...seeds: number[]): T {
  return items[pickInteger([0, items.length - 1], ...seeds)] ?? items[0];
}
