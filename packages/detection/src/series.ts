/** Each item with the one after it. */
export const pairs = <T>(items: T[]) => items.slice(1).map((item, i): [T, T] => [items[i] as T, item]);

/** The value below which that share of the values lies; 0 when there are none. */
export const quantile = (values: number[], share: number) =>
  Float64Array.from(values).sort()[Math.floor(share * values.length)] ?? 0;
