import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Stack } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";

export function Wordmark() {
  const { route } = useColors();
  return (
    <Stack row gap="md">
      <Svg aria-hidden width={24} height={24} viewBox="150 160 710 710">
        <Circle cx={268} cy={744} r={80} fill="none" stroke={route} strokeWidth={64} />
        <Path d="M268 668V592q0-80 80-80H676q80 0 80-80V340" fill="none" stroke={route} strokeWidth={72} />
        <Rect x={656} y={172} width={200} height={200} fill={route} />
      </Svg>
      <Text variant="heading">Team Mileage</Text>
    </Stack>
  );
}
