import { useState } from "react";
import type { Filter } from "./filter";

export const PAGE_SIZE = 25;

/** The cursors of the pages passed so far. A new filter starts from the first page. */
export function usePages(filter: Filter) {
  const key = JSON.stringify(filter);
  const [trail, setTrail] = useState({ key, cursors: [] as string[] });
  if (trail.key !== key) setTrail({ key, cursors: [] });
  const cursors = trail.key === key ? trail.cursors : [];
  return {
    cursor: cursors.at(-1),
    skipped: cursors.length * PAGE_SIZE,
    forward(next: string) {
      if (!cursors.includes(next)) setTrail({ key, cursors: [...cursors, next] });
    },
    back: () => setTrail({ key, cursors: cursors.slice(0, -1) }),
  };
}
