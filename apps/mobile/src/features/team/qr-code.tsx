import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";

/** The blank border that the standard asks for, in modules. */
const QUIET = 4;

/** Black on white in both themes, since not every camera reads an inverted code. */
export function QrCode({ text, label, width }: { text: string; label: string; width: number }) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const whole = side + 2 * QUIET;
  const path = Array.from(modules, (dark, index) =>
    dark ? `M${(index % side) + QUIET} ${Math.floor(index / side) + QUIET}h1v1h-1z` : "",
  ).join("");
  return (
    <Svg role="img" aria-label={label} width={width} height={width} viewBox={`0 0 ${whole} ${whole}`}>
      <Rect width={whole} height={whole} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
