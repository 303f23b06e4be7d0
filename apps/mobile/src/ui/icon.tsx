import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type Color, useColors } from "./theme";

/** Import each on its own, as `lucide-react-native/icons/car`: the package's index bundles all of them. */
export type Glyph = LucideIcon;

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  glyph: Drawing,
  color = "text",
  size = 20,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
