import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { fonts } from "./fonts";
import { type Color, useColors } from "./theme";

export const textStyles = StyleSheet.create({
  figure: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
});

/** What is large already grows less, so that a sum stays on one line and a header leaves room beneath it. */
const MOST_GROWTH = { figure: 1.35, title: 1.45, heading: 2, body: 2, caption: 2 };

const styles = StyleSheet.create({
  base: { fontVariant: ["tabular-nums"] },
  strong: { fontFamily: fonts.semibold },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: Color;
  strong?: boolean;
  align?: "left" | "center" | "right";
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = "body", color = "text", strong, align, level, style, ...rest }: TextProps) {
  const ink = { color: useColors()[color], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles.base, textStyles[variant], strong && styles.strong, ink, style]}
      {...rest}
    />
  );
}
