import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useColors } from "./theme";

const GRID = "M40 0V120M80 0V120M120 0V120M160 0V120M0 40H200M0 80H200";
const WATER = "M0 22C22 20 34 38 56 30S70 6 92 0H0Z";
const WOOD = "M132 120C128 100 146 88 166 92S190 84 200 78V120Z";
const ROAD = "M36 90H66Q78 90 82 78L88 62Q92 52 104 52H128Q138 52 144 44L160 30";

export type Sketch = "start" | "done" | "search" | "lost";

/** A small drawn map: a road not yet driven, one driven to its end, a search, or a road that breaks off. */
export function SketchMap({ sketch, width = 200 }: { sketch: Sketch; width?: number }) {
  const colors = useColors();
  const line = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round", strokeWidth: 3.5 } as const;
  return (
    <Svg aria-hidden width={width} height={width * 0.6} viewBox="0 0 200 120">
      <Rect width={200} height={120} rx={6} fill={colors.land} />
      <Path d={WATER} fill={colors.personalTint} />
      <Path d={WOOD} fill={colors.businessTint} />
      <Path d={GRID} stroke={colors.grid} />
      <Path d={ROAD} {...line} stroke={colors.surface} strokeWidth={8} />
      {sketch === "start" && <Path d={ROAD} {...line} stroke={colors.route} strokeDasharray="0.5 8" />}
      {sketch === "done" && (
        <G>
          <Path d={ROAD} {...line} stroke={colors.route} />
          <Rect x={154} y={24} width={12} height={12} fill={colors.route} />
        </G>
      )}
      {sketch === "lost" && (
        <G {...line}>
          <Path d="M36 90H66Q78 90 82 78L86 67" stroke={colors.route} />
          <Path d="M105 45l14 14m0-14l-14 14" stroke={colors.warning} />
        </G>
      )}
      {sketch === "search" ? (
        <G {...line} stroke={colors.route}>
          <Circle cx={98} cy={56} r={21} />
          <Path d="M113 71l18 18" />
        </G>
      ) : (
        <Circle cx={36} cy={90} r={5.5} fill={colors.surface} stroke={colors.route} strokeWidth={3} />
      )}
      <Rect
        x={0.75}
        y={0.75}
        width={198.5}
        height={118.5}
        rx={6}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
