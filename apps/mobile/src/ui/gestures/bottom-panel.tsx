import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { FC, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { GLIDE_MS } from "./swipe";

export interface BottomPanelProps {
  handle: FC;
  head: ReactNode;
  /** The room that it leaves above itself at least. */
  topInset: number;
  /** Without this, it cannot be dragged away. */
  onSwipeDown: (() => void) | undefined;
  style: ViewStyle;
  children: ReactNode;
}

/** Rises from the bottom edge, as high as its content. */
export function BottomPanel({ handle, head, topInset, onSwipeDown, style, children }: BottomPanelProps) {
  return (
    <BottomSheet
      // By default the sheet presents itself as one slider, which hides its content from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={handle}
      style={style}
      topInset={topInset}
      animationConfigs={{ duration: GLIDE_MS }}
      overDragResistanceFactor={0}
      enablePanDownToClose={!!onSwipeDown}
      onClose={onSwipeDown}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {head}
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
