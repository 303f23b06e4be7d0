import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { type Color, useColors } from "./theme";

/** Import each on its own, as `lucide-react-native/icons/car`: the package's index bundles all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: Color;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ glyph: Drawing, color = "text", size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});
