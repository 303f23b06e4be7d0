import { type ReactNode, useDeferredValue, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { tick } from "../../platform/haptics";
import { Plate, radius, size, space, Text, TONES, useColors } from "../../ui";

export type Side = "business" | "personal";

/** How far a card must travel, or be about to, to count as swiped. */
const THRESHOLD = 96;
/** A flick counts for the distance that it would cover in this many seconds. */
const FLICK_S = 0.1;
const THROW = 640;
export const THROW_MS = 180;
const SIGNS = { business: 1, personal: -1 };

/** In a browser a drag ends in a click, which would press whatever part of the card was held. */
function swallowClick() {
  const swallow = (click: Event) => click.stopPropagation();
  document.addEventListener("click", swallow, true);
  setTimeout(() => document.removeEventListener("click", swallow, true));
}

interface SwipeCardProps {
  /** Where it lies: on top, next, or on its way out to one side. */
  place: "top" | "under" | Side;
  /** What a swipe to the right is worth. */
  worth: string | undefined;
  onSwipe(side: Side): void;
  children: ReactNode;
}

/** A plate that follows the thumb, and shows what letting go will do. */
export function SwipeCard({ place, worth, onSwipe, children }: SwipeCardProps) {
  const x = useSharedValue(0);
  const held = useSharedValue(false);
  const tilt = useReducedMotion() ? 0 : 1 / 28;
  const top = place === "top";
  // The stamps show only in a drag, so the card is drawn without waiting for them.
  const stamped = useDeferredValue(true, false);

  useEffect(() => {
    const rest = place === "top" || place === "under" ? 0 : SIGNS[place] * THROW;
    if (rest !== x.get()) x.set(withTiming(rest, { duration: THROW_MS }));
  }, [place, x]);

  const pan = usePanGesture({
    testID: top ? "top-card" : undefined,
    enabled: top,
    activeOffsetX: [-12, 12],
    failOffsetY: [-16, 16],
    // @ts-expect-error Lets a browser scroll. Set on the detector, it is forgotten at the next render.
    touchAction: "pan-y",
    onActivate: () => held.set(true),
    onUpdate({ translationX }) {
      if (Math.abs(translationX) >= THRESHOLD !== Math.abs(x.get()) >= THRESHOLD) scheduleOnRN(tick);
      x.set(translationX);
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      held.set(false);
      if (process.env.EXPO_OS === "web") swallowClick();
      const reach = Math.sign(translationX) * (translationX + velocityX * FLICK_S);
      const swiped = !canceled && reach >= THRESHOLD && Math.abs(translationX) >= THRESHOLD / 2;
      if (swiped) scheduleOnRN(onSwipe, translationX > 0 ? "business" : "personal");
      else x.set(withTiming(0, { duration: THROW_MS }));
    },
  });

  const moved = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 - (2 * Math.abs(x.get())) / THROW),
    transform: [{ translateX: x.get() }, { rotate: `${x.get() * tilt}deg` }],
    boxShadow: held.get() ? "0 6px 18px #10181D40" : "0 0 0 transparent",
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        // The browser's way to keep the keyboard out of a card that is not on top.
        {...{ inert: !top }}
        aria-hidden={!top}
        style={[styles.card, top ? styles.top : place === "under" ? styles.under : styles.thrown, moved]}
      >
        <Plate style={styles.plate}>
          {children}
          {stamped && <Stamp side="business" x={x} word="Business" detail={worth} />}
          {stamped && <Stamp side="personal" x={x} word="Personal" />}
        </Plate>
      </Animated.View>
    </GestureDetector>
  );
}

interface StampProps {
  side: Side;
  x: SharedValue<number>;
  word: string;
  detail?: string;
}

/** Grows with the swipe, at the edge of the card that stays in view. */
function Stamp({ side, x, word, detail }: StampProps) {
  const colors = useColors();
  const { ink, tint } = TONES[side];
  const sign = SIGNS[side];
  const shown = useAnimatedStyle(() => ({ opacity: Math.max(0, Math.min(1, (sign * x.get()) / 40)) }));
  const grown = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + 0.5 * Math.max(0, Math.min(1, (sign * x.get()) / THRESHOLD)) }],
  }));
  const edge = side === "business" ? "left" : "right";
  return (
    <Animated.View aria-hidden style={[styles.stamp, { borderColor: colors[ink] }, shown]}>
      <View style={[styles.wash, { backgroundColor: colors[tint] }]} />
      <Animated.View style={[styles.words, { transformOrigin: `${edge} top` }, grown]}>
        <Text variant={detail ? "title" : "figure"} color={ink} align={edge}>
          {word}
        </Text>
        <Text variant={detail ? "figure" : "body"} color={ink} align={edge}>
          {side === "personal" ? "Only you can see it" : detail}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const over = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" } as const;

const styles = StyleSheet.create({
  // Told that a card will move, a browser does not paint it again for each frame.
  card: { borderRadius: radius.control, ...Platform.select({ web: { willChange: "transform, opacity" } }) },
  top: { zIndex: 1 },
  under: over,
  thrown: { ...over, zIndex: 2 },
  plate: { flexGrow: 1, flexShrink: 1 },
  stamp: { ...over, borderWidth: size.frame, borderRadius: radius.control - size.frame },
  wash: { ...over, opacity: 0.88 },
  words: { padding: space.xl },
});
