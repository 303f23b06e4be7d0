import type { SharedDrive, Unit } from "@team-mileage/domain";
import { distanceText } from "../../ui";

/** Where a drive's distance came from: "recorded", or "edited from 10.00 mi". */
export const basisText = (
  { basis, firstDistance }: Pick<SharedDrive, "basis" | "firstDistance">,
  unit: Unit,
) => (firstDistance ? `${basis} from ${distanceText(firstDistance, unit)}` : basis);
