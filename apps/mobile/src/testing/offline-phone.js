import { vehicleFields } from "@team-mileage/domain";
import { aRateBook } from "@team-mileage/domain/testing";
import { fetch } from "expo/fetch";
import { client } from "../data/client";

/** The app's client on a phone that has synced once, and has had no connection since. Mock `expo/fetch` first. */
export async function offlinePhone(...drives) {
  const user = {
    id: "driver",
    email: "driver@example.com",
    displayName: "Route driver",
    teamId: "team",
    role: "admin",
  };
  const team = { id: "team", name: "Test team", unit: "mi", currency: "USD", timeZone: "America/Denver" };
  const account = { user, team, rateBooks: [aRateBook()] };
  const car = { kind: "vehicle", id: "car", fields: vehicleFields({ name: "Car" }), stamps: {} };
  const reply = {
    clock: Date.now(),
    answers: [],
    records: [car, ...drives],
    cursor: "1",
    more: false,
    account,
  };
  fetch.mockRejectedValue(new TypeError("Network request failed"));
  fetch.mockResolvedValueOnce(new Response(JSON.stringify(reply)));
  const logbook = await client.adoptSession({ accessToken: "access", refreshToken: "refresh", user });
  await logbook.load();
  return logbook;
}
