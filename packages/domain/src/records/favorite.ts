import type { Point } from "../places/geometry.ts";

export const DEFAULT_RADIUS_M = 150;

export interface FavoriteFields {
  name: string;
  address: string;
  point: Point | null;
  town: string | null;
  radiusM: number;
  /** The team sees only the town. */
  private: boolean;
  deletedAt: number | null;
}

export function favoriteFields(
  given: Pick<FavoriteFields, "name"> & Partial<FavoriteFields>,
): FavoriteFields {
  return {
    address: "",
    point: null,
    town: null,
    radiusM: DEFAULT_RADIUS_M,
    private: false,
    deletedAt: null,
    ...given,
  };
}
