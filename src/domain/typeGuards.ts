/** Predicates that neither copy nor cast. A yup schema is too slow for the restore of a team. */

export type Guard<T> = (value: unknown) => value is T;

/** One guard for each field of `T`. */
export type FieldGuards<T> = { readonly [Field in keyof T]-?: Guard<T[Field]> };

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Both bounds are inclusive. */
export function createRangeGuard(min: number, max: number): Guard<number> {
  return (value): value is number => typeof value === 'number' && value >= min && value <= max;
}

export function createEnumGuard<const T>(options: readonly T[]): Guard<T> {
  return (value): value is T => options.includes(value as T);
}

export function createNullableGuard<T>(isValue: Guard<T>): Guard<T | null> {
  return (value): value is T | null => value === null || isValue(value);
}

export function createArrayGuard<T>(isElement: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(isElement);
}

export function createDictionaryGuard<T>(isEntry: Guard<T>): Guard<Record<string, T>> {
  return (value): value is Record<string, T> =>
    isObject(value) && Object.values(value).every(isEntry);
}

/** Fields that `fieldGuards` does not name are allowed. */
export function createObjectGuard<T>(fieldGuards: FieldGuards<T>): Guard<T> {
  const entries = Object.entries<Guard<unknown>>(fieldGuards).map(([field, isValid]) => ({
    field,
    isValid,
  }));
  return (value): value is T =>
    isObject(value) && entries.every(({ field, isValid }) => isValid(value[field]));
}
