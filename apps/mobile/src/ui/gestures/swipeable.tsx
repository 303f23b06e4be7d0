import { createContext, use, useDeferredValue, useEffect } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { BEGIN, type FollowerProps, GLIDE_MS, isSwipe, STRAY, type SwipeableProps } from "./swipe";

export { useReducedMotion } from "react-native-reanimated";

const Offset = createContext<SharedValue<number> | null>(null);

/** A view that can be dragged sideways, inside a list that scrolls. */
export function Swipeable(props: SwipeableProps) {
  const { threshold, onSwipe, onCross, disabled, restAt = 0, look, style, testID, ...rest } = props;
  const offset = useSharedValue(0);
  const held = useSharedValue(false);

  useEffect(() => {
    if (restAt !== offset.get()) offset.set(withTiming(restAt, { duration: GLIDE_MS }));
  }, [restAt, offset]);

  const pan = usePanGesture({
    testID,
    enabled: !disabled,
    activeOffsetX: [-BEGIN, BEGIN],
    failOffsetY: [-STRAY, STRAY],
    onActivate: () => held.set(true),
    onUpdate({ translationX }) {
      const crossed = Math.abs(translationX) >= threshold !== Math.abs(offset.get()) >= threshold;
      if (crossed && onCross) scheduleOnRN(onCross);
      offset.set(translationX);
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      held.set(false);
      if (!canceled && isSwipe(translationX, velocityX, threshold)) {
        scheduleOnRN(onSwipe, translationX > 0 ? "right" : "left");
      } else {
        offset.set(withTiming(0, { duration: GLIDE_MS }));
      }
    },
  });
  const moved = useAnimatedStyle(() => (look ? look(offset.get(), held.get()) : {}));

  return (
    <Offset value={offset}>
      <GestureDetector gesture={pan}>
        <Animated.View collapsable={false} style={[style, moved]} {...rest} />
      </GestureDetector>
    </Offset>
  );
}

/** A view inside a `Swipeable` that shows only in a drag, and so is not drawn with the rest. */
export function Follower({ look, style, ...rest }: FollowerProps) {
  const offset = use(Offset);
  const moved = useAnimatedStyle(() => look(offset ? offset.get() : 0));
  return useDeferredValue(true, false) && <Animated.View style={[style, moved]} {...rest} />;
}
