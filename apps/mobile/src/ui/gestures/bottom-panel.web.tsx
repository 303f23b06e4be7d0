import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import type { BottomPanelProps } from "./bottom-panel";
import { GLIDE_MS } from "./swipe";
import { useDrag, useGlide, useReducedMotion } from "./use-drag.web";

const THRESHOLD = 96;

/** Rises from the bottom edge, as high as its content. It is dragged by its head. */
export function BottomPanel(props: BottomPanelProps) {
  const { handle: Handle, head, topInset, onSwipeDown, style, children } = props;
  const { offset, handlers } = useDrag("y", THRESHOLD, (travelled) => travelled > 0 && onSwipeDown?.());
  const glide = useGlide();
  const rises = !useReducedMotion();
  const moved = offset === null ? glide : { transform: [{ translateY: Math.max(0, offset) }] };
  return (
    <View style={[styles.room, { marginTop: topInset }]}>
      <View style={[style, styles.panel, rises && styles.rising, moved]}>
        <View {...(onSwipeDown && handlers)} style={styles.grip}>
          <Handle />
          {head}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
  rising: {
    animationKeyframes: { from: { transform: "translateY(100%)" } },
    animationDuration: `${GLIDE_MS}ms`,
    animationTimingFunction: "ease-out",
  } as ViewStyle,
  grip: { touchAction: "none", userSelect: "none" } as ViewStyle,
});
