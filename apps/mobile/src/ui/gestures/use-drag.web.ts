import { useState } from "react";
import type { PointerEvent as ViewPointerEvent, ViewStyle } from "react-native";
import { BEGIN, GLIDE_MS, isSwipe, STRAY } from "./swipe";

/** A pointer that has rested this long is let go with no speed. */
const RESTED_MS = 100;

export const useReducedMotion = () => useState(() => matchMedia("(prefers-reduced-motion)").matches)[0];

/** The browser runs this itself, so it stays smooth while the page is busy. */
export const useGlide = () =>
  ({
    transitionProperty: "transform, opacity",
    transitionDuration: `${useReducedMotion() ? 0 : GLIDE_MS}ms`,
  }) as ViewStyle;

/** A drag ends in a click, which would press whatever part was held. */
function swallowClick() {
  const swallow = (click: Event) => click.stopPropagation();
  document.addEventListener("click", swallow, true);
  setTimeout(() => document.removeEventListener("click", swallow, true));
}

/** Follows a pointer along one axis. The offset is null while nothing is dragged. */
export function useDrag(axis: "x" | "y", threshold: number, onSwipe: (offset: number) => void) {
  const [offset, setOffset] = useState<number | null>(null);
  const across = axis === "x" ? "y" : "x";

  function onPointerDown({ nativeEvent, currentTarget }: ViewPointerEvent) {
    const view = currentTarget as unknown as HTMLElement;
    const down = nativeEvent as unknown as PointerEvent;
    if (!down.isPrimary || down.button !== 0) return;
    let last = down;
    let speed = 0;
    let begun = false;
    const listening = new AbortController();
    const on = (type: "pointermove" | "pointerup" | "pointercancel", take: (event: PointerEvent) => void) =>
      document.addEventListener(
        type,
        (event) => event.pointerId === down.pointerId && take(event),
        listening,
      );
    function end() {
      listening.abort();
      setOffset(null);
    }

    on("pointermove", (move) => {
      speed = (1000 * (move[axis] - last[axis])) / Math.max(1, move.timeStamp - last.timeStamp);
      last = move;
      if (
        !begun &&
        Math.abs(move[axis] - down[axis]) > Math.max(BEGIN, Math.abs(move[across] - down[across]))
      ) {
        begun = true;
        // Whatever part was held stops looking hovered and focused.
        view.setPointerCapture(down.pointerId);
        view.querySelector<HTMLElement>(":focus")?.blur();
      }
      if (begun) setOffset(move[axis] - down[axis]);
      else if (Math.abs(move[across] - down[across]) > STRAY) end();
    });
    on("pointercancel", end);
    on("pointerup", (up) => {
      end();
      if (!begun) return;
      swallowClick();
      const travelled = up[axis] - down[axis];
      if (isSwipe(travelled, up.timeStamp - last.timeStamp < RESTED_MS ? speed : 0, threshold)) {
        onSwipe(travelled);
      }
    });
  }

  // Taking the touch over ends the press on that part.
  return { offset, handlers: { onPointerDown, onMoveShouldSetResponderCapture: () => offset !== null } };
}
