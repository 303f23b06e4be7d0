// What a swipe is, on every platform. A phone runs the worklets on its UI thread.
import type { ViewProps, ViewStyle } from "react-native";

/** A drag begins this far along its axis, unless the finger has first strayed this far across it. */
export const BEGIN = 12;
export const STRAY = 16;
/** How long whatever was dragged takes to come to rest. */
export const GLIDE_MS = 180;
/** A flick counts for the distance that it would cover in this many seconds. */
const FLICK_S = 0.1;

/** Whether a drag that is let go has travelled far enough, or is about to. The speed is in points a second. */
export function isSwipe(offset: number, speed: number, threshold: number): boolean {
  "worklet";
  return Math.sign(offset) * (offset + speed * FLICK_S) >= threshold && Math.abs(offset) >= threshold / 2;
}

export interface SwipeableProps extends ViewProps {
  threshold: number;
  onSwipe(direction: "left" | "right"): void;
  /** The drag has passed the threshold, one way or the other. */
  onCross?(): void;
  disabled?: boolean;
  /** The offset that it glides to when it is not held. */
  restAt?: number;
  /** A worklet. Without one, nothing moves. */
  look?(offset: number, held: boolean): ViewStyle;
}

export interface FollowerProps extends ViewProps {
  /** A worklet. */
  look(offset: number): ViewStyle;
}
