import type { Unit } from "@team-mileage/domain";
import { G, Path, Text } from "react-native-svg";
import { fonts, numberText, space, useColors } from "../../ui";
import type { MapView, scaleBar } from "./projection";

/** The scale bar and the north arrow. */
export function Legend({
  view: { width, height },
  bar,
  unit,
}: {
  view: MapView;
  bar: ReturnType<typeof scaleBar>;
  unit: Unit;
}) {
  const colors = useColors();
  return (
    <G fill={colors.text} fontFamily={fonts.regular} fontSize={11}>
      <Path
        d={`M${space.md} ${height - 17}v5h${bar.pixels}v-5`}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <Text x={space.md + bar.pixels + 6} y={height - 11}>
        {`${numberText(bar.distance)} ${unit}`}
      </Text>
      <Path d={`M${width - 18} 10l5 14l-5-3l-5 3z`} />
      <Text x={width - 18} y={36} textAnchor="middle">
        N
      </Text>
    </G>
  );
}
