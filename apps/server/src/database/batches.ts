/** SQLite binds at most 32,766 values in a statement; the widest table has about 35 columns. */
const ROWS_PER_STATEMENT = 500;

export function* inBatches<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
