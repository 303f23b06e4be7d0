import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Stack } from "./stack";
import { size } from "./theme";

const SIDE_WIDTH = 340;

interface ColumnsProps {
  side: ReactNode;
  /** Where there is room for one column only, the side comes before the main part. */
  sideFirst?: boolean;
  children: ReactNode;
}

/** A dashboard's main part with a narrower column beside it. */
export function Columns({ side, sideFirst, children }: ColumnsProps) {
  const beside = useWindowDimensions().width >= size.wide + SIDE_WIDTH;
  const aside = (
    <Stack key="side" gap="xl" style={beside && { width: SIDE_WIDTH }}>
      {side}
    </Stack>
  );
  const main = (
    <Stack key="main" fill={beside} gap="xl">
      {children}
    </Stack>
  );
  return (
    <Stack row={beside} align={beside ? "flex-start" : "stretch"} gap={beside ? "xxl" : "xl"}>
      {sideFirst && !beside ? [aside, main] : [main, aside]}
    </Stack>
  );
}
