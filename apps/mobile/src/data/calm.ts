/** How long after a touch the next is expected, as in a run of swipes. */
const CALM_AFTER_MS = 500;

let touchedAt = Number.NEGATIVE_INFINITY;

function noteTouch() {
  touchedAt = performance.now();
  return false;
}

/** Props for the root view. They see each touch and take none. */
export const WATCH_TOUCHES = {
  onStartShouldSetResponderCapture: noteTouch,
  onMoveShouldSetResponderCapture: noteTouch,
};

/** Resolves once the driver has left the screen alone for a moment. Work that can wait stays out of their way. */
export async function calm(): Promise<void> {
  while (performance.now() - touchedAt < CALM_AFTER_MS) {
    await new Promise((later) => setTimeout(later, CALM_AFTER_MS / 5));
  }
}
