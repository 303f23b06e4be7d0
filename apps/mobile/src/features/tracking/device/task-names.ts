/** The system stores these names. An event for a name that the app no longer defines ends that task. */
export const TASKS = {
  /** GPS, and on iOS also the coarse updates while parked. */
  track: "track",
  /** Android's coarse updates, which hold the foreground service. */
  watch: "watch",
  fence: "fence",
  turn: "turn",
  /** Android's taps on a notification's buttons. */
  answer: "answer",
} as const;
