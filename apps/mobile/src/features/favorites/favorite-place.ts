import { type FavoriteFields, LIMITS, metresBetween, type Place } from "@team-mileage/domain";
import { nearby } from "@team-mileage/places";

/** "12 Elm St" for "12 Elm St, Boulder". */
export const suggestedName = ({ address }: Place) =>
  [...(address.split(",")[0] ?? "")].slice(0, LIMITS.nameLength).join("").trim();

const MARGIN_DEGREES = 0.001;

/**
 * Where a favorite saved from a place stands. An address that was found only by its town sits at the town's
 * centre, and would claim every drive that ends there, so its favorite has no position and matches by text.
 */
export async function favoritePlace(
  place: Place,
): Promise<Pick<FavoriteFields, "address" | "point" | "town">> {
  const { address, point, town } = place;
  if (!point) return { address, point, town };
  const [south, north] = [point.lat - MARGIN_DEGREES, point.lat + MARGIN_DEGREES];
  const [west, east] = [point.lng - MARGIN_DEGREES, point.lng + MARGIN_DEGREES];
  const towns = await nearby({ south, west, north, east }, 5);
  return { address, point: towns.some((it) => metresBetween(it.point, point) < 0.1) ? null : point, town };
}
