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

/** Call it between steps. When a slice is used up, it gives a pause in which the screen can draw. */
export function pacer({ onProgress, signal }: Pacing): (fraction: number) => Promise<void> | null {
  let pauseAt = Date.now() + SLICE_MS;
  async function pause(fraction: number) {
    onProgress?.(fraction);
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error("The import was cancelled.");
    pauseAt = Date.now() + SLICE_MS;
  }
  return (fraction) => (Date.now() < pauseAt ? null : pause(fraction));
}

export async function paced<Result>(work: Work<Result>, pacing: Pacing): Promise<Result> {
  const pauseIfDue = pacer(pacing);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pauseIfDue(step.value);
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
