import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Stack } from "../stack";

const LEAST_WIDTH = 136;

/** Two short fields side by side, or one above the other where large text leaves no room. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * useWindowDimensions().fontScale };
  return (
    <Stack row wrap gap="md" align="flex-start">
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </Stack>
  );
}
