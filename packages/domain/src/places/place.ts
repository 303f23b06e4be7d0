import type { FavoriteFields } from "../records/favorite.ts";
import { foldText } from "../text.ts";
import { METRES_PER_DEGREE, metresBetween, type Point } from "./geometry.ts";

/** One end of a drive. Only its owner ever sees this; others get `sharedLabel`. */
export interface Place {
  /** Empty when only the position is known. */
  address: string;
  point: Point | null;
  town: string | null;
  /** The phone rested here overnight, or the driver asked: the team sees only the town. */
  private: boolean;
}

export const UNNAMED_PLACE = "Unnamed place";
export const PRIVATE_PLACE = "Private place";
/** Two numbers to three decimals or more with little between them, or degrees and minutes. */
const COORDINATES = /\d[.,]\d{3,}\D{1,16}\d{1,3}[.,]\d{3}|\d\s*°\s*\d[\d.]*\s*['′’]/;

/** A geocoder can put an address this far from where the car was parked. */
const SAME_STREET_M = 1_000;

export function placeAt(address: string, point: Point | null = null, town: string | null = null): Place {
  return { address, point, town, private: false };
}

/** Metres from a favorite's centre if the place is inside it. A typed place can match by its text. */
function metresInside(place: Place, favorite: FavoriteFields, folded: () => string): number | null {
  if (place.point && favorite.point) {
    if (Math.abs(place.point.lat - favorite.point.lat) * METRES_PER_DEGREE > favorite.radiusM) return null;
    const metres = metresBetween(place.point, favorite.point);
    return metres <= favorite.radiusM ? metres : null;
  }
  if (place.address === "") return null;
  return folded() === foldText(favorite.address) || folded() === foldText(favorite.name) ? 0 : null;
}

/** "12 elm" of "12 Elm St., Boulder" and of "12 Elm Street". Null for an address with no house number. */
function houseOf(address: string): string | null {
  const street = foldText(address.split(",", 1)[0] ?? "");
  return /\d/.test(street) ? street.replace(/^(\d\S* .+) \S+$/, "$1") : null;
}

/** Whether a place's text gives a favorite's house away, however it is written and whatever the radius. */
function namesHouseOf(place: Place, favorite: FavoriteFields): boolean {
  if (place.point && favorite.point && metresBetween(place.point, favorite.point) > SAME_STREET_M)
    return false;
  const house = houseOf(favorite.address);
  return house !== null && house === houseOf(place.address);
}

/** The nearest of the favorites that `accept` lets through and that hold the place. */
function nearestHolding<Favorite extends FavoriteFields>(
  place: Place,
  favorites: readonly Favorite[],
  accept: (favorite: Favorite) => boolean,
): Favorite | null {
  let address: string | undefined;
  const folded = () => (address ??= foldText(place.address));
  let nearest: Favorite | null = null;
  let least = Number.POSITIVE_INFINITY;
  for (const favorite of favorites) {
    const metres = accept(favorite) ? metresInside(place, favorite, folded) : null;
    if (metres !== null && metres < least) [nearest, least] = [favorite, metres];
  }
  return nearest;
}

export function favoriteAt<Favorite extends FavoriteFields>(place: Place, favorites: readonly Favorite[]) {
  return nearestHolding(place, favorites, (favorite) => favorite.deletedAt === null);
}

/** What the driver sees: the favorite's name, else the address, else "lat, lng". */
export function ownLabel(place: Place, favorites: readonly FavoriteFields[]): string {
  const position = place.point
    ? `${place.point.lat.toFixed(5)}, ${place.point.lng.toFixed(5)}`
    : UNNAMED_PLACE;
  return favoriteAt(place, favorites)?.name ?? (place.address || position);
}

/**
 * The town by which a private place is shown, or null if it is not private. Pass deleted favorites too:
 * deleting a private one does not uncover the drives that began before (`startAt`).
 */
export function privateLabel(
  place: Place,
  startAt: number,
  favorites: readonly FavoriteFields[],
): string | null {
  const hides = (favorite: FavoriteFields) =>
    favorite.private && (favorite.deletedAt === null || startAt < favorite.deletedAt);
  const hiding = nearestHolding(place, favorites, hides);
  if (hiding) return hiding.town ?? place.town ?? PRIVATE_PLACE;
  const house = favorites.find((favorite) => hides(favorite) && namesHouseOf(place, favorite));
  if (!(house || place.private) || favoriteAt(place, favorites)) return null;
  return place.town ?? house?.town ?? PRIVATE_PLACE;
}

/** All that anyone else sees of a place. Pass deleted favorites too. */
export function sharedLabel(place: Place, startAt: number, favorites: readonly FavoriteFields[]): string {
  const town = privateLabel(place, startAt, favorites);
  if (town !== null) return town;
  const label = favoriteAt(place, favorites)?.name ?? place.address;
  return label === "" || COORDINATES.test(label) ? UNNAMED_PLACE : label;
}

/** Whether any of these favorites, deleted or not, could have a say in a place's shared label. */
export function bearsOnLabel(place: Place, favorites: readonly FavoriteFields[]): boolean {
  if (nearestHolding(place, favorites, () => true)) return true;
  return favorites.some((favorite) => favorite.private && namesHouseOf(place, favorite));
}
