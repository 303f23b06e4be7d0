import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { fonts, useColors } from "../../ui";

const GRID = Array.from({ length: 10 }, (_, line) => `M${line * 80 + 20} 0V800M0 ${line * 80}H600`).join("");
const ROUTE = "M130 446H196q22 0 30-20l14-34q8-20 30-20h62q20 0 34 12t34 8l22-8q16-6 26-22l18-26";
const ROADS = [
  "M0 470L130 446M466 336l40-70q20-30 50-36l44-10",
  "M290 372l-10-110q-4-40-34-66L150 110L130 0",
  "M210 443l50 110q14 30 50 44l130 50q30 14 40 50l26 103",
  "M396 393l40 80q14 26 50 30l114 12M0 660l150-30q60-14 110-77",
].join("");

/** A made-up corner of an atlas, 600 by 800, with one drive on it. */
export function AtlasPage({ viewBox }: { viewBox: string }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
      <Path d="M0 150c70 10 90 70 140 100s70 70 20 96S60 330 0 372Z" fill={colors.personalTint} />
      <Path
        d="M290 470c20-50 80-50 110-10s70 70 40 110-80 10-110-10-56-50-40-90Z"
        fill={colors.businessTint}
      />
      <Path
        d="M360 60c50-40 150-30 180 20s-10 110-70 120-160-80-110-140ZM40 700c60-40 150-20 170 30s-10 70-10 70H20Z"
        fill={colors.businessTint}
      />
      <Path d={GRID} stroke={colors.grid} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={ROADS} stroke={colors.outline} strokeOpacity={0.5} strokeWidth={6} />
        <Path d={ROADS} stroke={colors.warningTint} strokeWidth={4} />
        <Path d={ROUTE} stroke={colors.surface} strokeWidth={12} />
        <Path d={ROUTE} stroke={colors.route} strokeWidth={5.5} />
      </G>
      <Circle cx={130} cy={446} r={9} fill={colors.surface} stroke={colors.route} strokeWidth={4.5} />
      <Rect
        x={455}
        y={325}
        width={22}
        height={22}
        fill={colors.route}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <G fill={colors.text} fontFamily={fonts.italic} fontSize={17} textAnchor="middle">
        <Text x={130} y={426}>
          Depot
        </Text>
        <Text x={420} y={334}>
          Client
        </Text>
      </G>
    </Svg>
  );
}
