import { countBefore } from "@team-mileage/domain";

/** Past this many changes, one sort is cheaper than a search and a splice for each. */
const FEW = 32;

export interface Replacement<Item> {
  before: Item | undefined;
  after: Item | undefined;
}

/** A sorted list of the items that `belongs` accepts, after some were replaced. The same list if none concern it. */
export function withReplacements<Item>(
  list: readonly Item[],
  replacements: readonly Replacement<Item>[],
  order: (a: Item, b: Item) => number,
  belongs: (item: Item) => boolean,
): readonly Item[] {
  const gone = replacements.flatMap(({ before }) => (before && belongs(before) ? [before] : []));
  const come = replacements.flatMap(({ after }) => (after && belongs(after) ? [after] : []));
  if (gone.length + come.length === 0) return list;
  if (gone.length + come.length > FEW) {
    const dropped = new Set<Item>(gone);
    return [...list.filter((item) => !dropped.has(item)), ...come].sort(order);
  }
  const next = list.slice();
  const positionOf = (item: Item) => countBefore(next, (other) => order(other, item) < 0);
  for (const item of gone) next.splice(positionOf(item), 1);
  for (const item of come) next.splice(positionOf(item), 0, item);
  return next;
}
