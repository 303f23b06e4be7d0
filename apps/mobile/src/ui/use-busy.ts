import { useState } from "react";
import { toastError } from "./toast";

/** For a button whose action takes a while: whether it is under way, and what runs it. A failure is toasted. */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  async function whileBusy(action: () => Promise<unknown>) {
    setBusy(true);
    await action().catch(toastError);
    setBusy(false);
  }
  return [busy, whileBusy] as const;
}
