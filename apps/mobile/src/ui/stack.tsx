import { View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "./theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Side by side and centred, instead of one above the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  fill?: boolean;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
}

export function Stack({ gap = "lg", row, wrap, fill, align, justify, style, ...rest }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === "none" ? 0 : space[gap],
    flexDirection: row ? "row" : "column",
    flexWrap: wrap ? "wrap" : "nowrap",
    flex: fill ? 1 : undefined,
    alignItems: align ?? (row ? "center" : "stretch"),
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...rest} />;
}
