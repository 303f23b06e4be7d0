/** A long job that can be paused. It yields how far it has got, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

export interface Pacing {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

// Short enough that a tap or a scroll is answered without a visible wait.
const SLICE_MS = 30;

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Runs a job in slices, letting the screen draw between them. */
export async function paced<Result>(work: Work<Result>, { onProgress, signal }: Pacing): Promise<Result> {
  let pauseAt = Date.now() + SLICE_MS;
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error("The import was cancelled.");
    pauseAt = Date.now() + SLICE_MS;
  }
}

/** A job as one stretch of a larger job's progress. */
export function* stretch<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

export function* each<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Work<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    index += 1;
    if (index % 128 === 0) yield index / items.length;
  }
}
