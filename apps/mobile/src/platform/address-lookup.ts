import type { LocalData } from "@team-mileage/client";
import type { Geocoder } from "@team-mileage/places";
import { geocoder } from "./geocoder";

/** The name of the driver's switch in the account's local data. It is on unless set to false. */
export const ADDRESS_LOOKUP = "addressLookup";

/** The device's geocoder, which is told nothing while the switch is off. */
export function addressLookup(local: LocalData): Geocoder | undefined {
  const phone = geocoder;
  const isAllowed = async () => (await local.get<boolean>(ADDRESS_LOOKUP)) !== false;
  return (
    phone && {
      locate: async (address) => ((await isAllowed()) ? phone.locate(address) : []),
      describe: async (point) => ((await isAllowed()) ? phone.describe(point) : null),
    }
  );
}
