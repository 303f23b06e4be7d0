import { nearby, type Town } from "@team-mileage/places";
import { useEffect, useState } from "react";
import { Circle, G, Text } from "react-native-svg";
import { fonts, useColors } from "../../ui";
import type { MapView, Pixel } from "./projection";

const CANDIDATES = 120;
const PIXELS_PER_NAME = 70;
const FONT_SIZE = 12;
const LETTER_WIDTH = 6.2;
const EDGE = 8;

interface Name extends Pixel {
  text: string;
  half: number;
}

/** The largest towns whose names fit inside the frame, clear of the route, the legend and each other. */
function placeNames(towns: Town[], view: MapView, route: Pixel[]): Name[] {
  const names: Name[] = [];
  for (const town of towns) {
    if (names.length >= view.width / PIXELS_PER_NAME) break;
    const { x, y } = view.project(town.point);
    const half = (town.name.length * LETTER_WIDTH) / 2;
    const covers = (other: Pixel, reach: number) =>
      Math.abs(other.x - x) < half + reach && Math.abs(other.y - y + 8) < 16;
    const inside =
      x - half > EDGE && x + half < view.width - 3 * EDGE && y > 3 * EDGE && y < view.height - 4 * EDGE;
    const crowded = names.some((name) => covers({ x: name.x, y: name.y - 8 }, name.half + EDGE));
    if (inside && !crowded && !route.some((pixel) => covers(pixel, EDGE)))
      names.push({ x, y, half, text: town.name });
  }
  return names;
}

export function TownNames({ view, route }: { view: MapView; route: Pixel[] }) {
  const colors = useColors();
  const [towns, setTowns] = useState<Town[]>([]);
  useEffect(() => {
    let wanted = true;
    void nearby(view.bounds, CANDIDATES).then((found) => wanted && setTowns(found));
    return () => {
      wanted = false;
    };
  }, [view]);
  return placeNames(towns, view, route).map(({ x, y, text }) => (
    <G key={`${x} ${y}`} fill={colors.textMuted}>
      <Circle cx={x} cy={y} r={2} />
      <Text x={x} y={y - 6} textAnchor="middle" fontFamily={fonts.italic} fontSize={FONT_SIZE}>
        {text}
      </Text>
    </G>
  ));
}
