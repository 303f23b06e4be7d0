import { createContext, use } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { FollowerProps, SwipeableProps } from "./swipe";
import { useDrag, useGlide } from "./use-drag.web";

export { useReducedMotion } from "./use-drag.web";

const Offset = createContext(0);

/** A view that can be dragged sideways, inside a list that scrolls. A browser has no haptics for `onCross`. */
export function Swipeable(props: SwipeableProps) {
  const { threshold, onSwipe, onCross: _, disabled, restAt = 0, look, style, ...rest } = props;
  const drag = useDrag("x", threshold, (offset) => onSwipe(offset > 0 ? "right" : "left"));
  const glide = useGlide();
  const held = drag.offset !== null;
  const offset = drag.offset ?? restAt;
  return (
    <Offset value={offset}>
      <View
        {...(!disabled && drag.handlers)}
        style={[style, styles.grip, look && [styles.moving, look(offset, held), !held && glide]]}
        {...rest}
      />
    </Offset>
  );
}

/** A view inside a `Swipeable` whose look follows the drag. While it cannot be seen, it is not drawn. */
export function Follower({ look, style, ...rest }: FollowerProps) {
  const offset = use(Offset);
  const now = look(offset);
  return now.opacity !== 0 && <View style={[style, now]} {...rest} />;
}

const styles = StyleSheet.create({
  grip: { touchAction: "pan-y pinch-zoom", userSelect: "none" } as ViewStyle,
  // Told that a view will move, a browser does not paint it again for each frame.
  moving: { willChange: "transform, opacity" } as ViewStyle,
});
