import type { Geocoder } from "@team-mileage/places";

/** Browsers have none. */
export const geocoder: Geocoder | undefined = undefined;
