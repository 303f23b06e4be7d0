import type { Fix } from "@team-mileage/detection";

/** What Expo's locations and a browser's positions have in common. */
interface Position {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  mocked?: boolean;
}

export const fixOf = ({ timestamp, coords, mocked }: Position): Fix => ({
  ts: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  speed: coords.speed,
  activity: null,
  ...(mocked && { mocked }),
});
