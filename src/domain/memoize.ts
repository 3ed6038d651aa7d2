/** Caches the result of `compute` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = results.get(argument);
    if (result !== undefined) return result;
    const computedResult = compute(argument);
    results.set(argument, computedResult);
    return computedResult;
  };
}
