import type { Geocoder } from "@team-mileage/places";
import { geocodeAsync, reverseGeocodeAsync } from "expo-location";

const joined = (separator: string, ...parts: (string | null)[]) => parts.filter(Boolean).join(separator);

/** The phone's own, which asks Apple or Google. Offline, and on Android without location access, it throws. */
export const geocoder: Geocoder | undefined = {
  locate: async (address) =>
    (await geocodeAsync(address)).map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude })),

  async describe({ lat, lng }) {
    const [found] = await reverseGeocodeAsync({ latitude: lat, longitude: lng });
    if (!found?.street) return null;
    const { streetNumber, street, city, region } = found;
    const town = city && joined(", ", city, region);
    return { address: joined(", ", joined(" ", streetNumber, street), town), town };
  },
};
