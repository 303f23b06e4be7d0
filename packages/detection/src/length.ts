import { metresBetween, ROAD_FACTOR } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { accuracyOf, isHole } from "./movement.ts";

/** A fix on the measured line, with the distance to it from the start. */
export interface Milestone {
  fix: Fix;
  metres: number;
}

export interface Length {
  line: Milestone[];
  metres: number;
  bridgedM: number;
}

export function measureLength(fixes: Fix[]): Length {
  let from = fixes[0] as Fix;
  const line = [{ fix: from, metres: 0 }];
  let metres = 0;
  let bridgedM = 0;
  fixes.forEach((fix, i) => {
    const straight = metresBetween(from, fix);
    if (
      i === 0 ||
      (i < fixes.length - 1 && straight < Math.max(15, (accuracyOf(from) + accuracyOf(fix)) / 2))
    )
      return;
    const hole = isHole(fixes[i - 1] as Fix, fix);
    metres += hole ? straight * ROAD_FACTOR : straight;
    if (hole) bridgedM += straight * ROAD_FACTOR;
    line.push({ fix, metres });
    from = fix;
  });
  return { line, metres, bridgedM };
}
