import type { Drive } from "@team-mileage/client";
import { startTransition, useEffect, useState } from "react";
import { useLogbook } from "../../data";

/**
 * The drives a moment late, and null at first: what is worked out from them never holds up a card.
 * Not `useDeferredValue`, which would also redraw the whole screen at once, with the old value.
 */
export function useSettledDrives() {
  const logbook = useLogbook();
  const [drives, setDrives] = useState<readonly Drive[] | null>(null);
  useEffect(() => {
    const settle = () => startTransition(() => setDrives(logbook.snapshot().drives));
    settle();
    return logbook.subscribe(settle);
  }, [logbook]);
  return drives;
}
