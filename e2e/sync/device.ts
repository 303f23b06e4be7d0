// The real client on a real SQLite, against the real server, with a clock and a network that a test controls.
import { type Client, createClient, type Logbook, type NewDrive, type Platform } from "@team-mileage/client";
import { nodePlatform } from "@team-mileage/client/testing";
import { encodePolyline, offeredPurposes, placeAt } from "@team-mileage/domain";
import { miles, timesAt } from "@team-mileage/domain/testing";
import { startTestServer, type TestServer, TestUser } from "@team-mileage/server/testing";
import { afterAll } from "vitest";

export type Network = Platform["fetch"];
export const offline: Network = () => Promise.reject(new TypeError("Network request failed"));
export const losesReplies: Network = async (url, init) => {
  await (await fetch(url, init)).arrayBuffer();
  return offline(url, init);
};

export async function useServer() {
  const server = await startTestServer();
  server.clock.set("2026-06-15T12:00:00Z");
  afterAll(server.stop);
  return server;
}

export class Device {
  network: Network = fetch;
  /** How far this device's clock is ahead of the server's. */
  skewMs = 0;
  readonly platform: Platform;
  client: Client;
  readonly #serverUrl: string;

  constructor(server: TestServer, given: Partial<Platform> = {}) {
    this.#serverUrl = server.url;
    this.platform = nodePlatform({
      fetch: (url, init) => this.network(url, init),
      now: () => server.clock.now() + this.skewMs,
      ...given,
    });
    this.client = createClient(this.platform, server.url);
  }

  static async of(server: TestServer, user: TestUser, given: Partial<Platform> = {}) {
    const device = new Device(server, given);
    await device.signIn(user);
    return device;
  }

  get log(): Logbook {
    return this.client.snapshot().logbook!;
  }

  get now() {
    return this.log.snapshot();
  }

  get business() {
    return {
      status: "business",
      purposeId: offeredPurposes(this.now.account!.rateBooks[0]!)[0]!.id,
    } as const;
  }

  async signIn(user: TestUser) {
    await (await this.client.signIn({ email: user.email, password: TestUser.PASSWORD })).load();
  }

  sync = () => this.log.sync.syncNow();

  /** Ten miles on 10 March 2026, unless told otherwise. Gives the id. */
  async add(given: Partial<NewDrive> = {}) {
    return (await this.log.addDrive(newDrive(given))).drive.id;
  }

  /** Loses all that was in memory, as when the app is killed. */
  async restart() {
    this.client.close();
    this.client = createClient(this.platform, this.#serverUrl);
    await (await this.client.open())?.load();
  }
}

export const personal = { status: "personal" } as const;
export const typed = (amount: number) => ({ distance: { metres: miles(amount), basis: "typed" } }) as const;

export function newDrive(given: Partial<NewDrive> = {}): NewDrive {
  const ends = { start: placeAt("Depot"), end: placeAt("Clinic") };
  return { ...typed(10), times: timesAt("2026-03-10T16:00:00Z"), ...ends, ...given };
}

/** A recorded drive due north, with a stop after each equal part but the last. */
export function recorded(amount: number, instant: string, parts = 1): Partial<NewDrive> {
  const times = timesAt(instant);
  const points = Array.from({ length: parts + 1 }, (_, i) => ({ lat: 40 + i / 8, lng: -105 }));
  const stops = points.slice(1, -1).map((point, i) => {
    const at = times.startAt + (i + 1) * 60_000;
    return { ...point, arrivedAt: at, leftAt: at + 1_000, metres: miles((amount * (i + 1)) / parts) };
  });
  return {
    distance: { metres: miles(amount), basis: "recorded" },
    times,
    start: placeAt("", points[0]),
    end: placeAt("", points.at(-1)),
    route: { polyline: encodePolyline(points), stops },
    origin: { source: "auto" },
  };
}

/** The admin of a team that pays 0.70 a mile, on a phone. */
export async function signedIn(server: TestServer, given: Partial<Platform> = {}) {
  const user = await server.signUp("Team admin", { ratePerUnit: "0.70" });
  const phone = await Device.of(server, user, given);
  const setRate = (ratePerUnit: string) =>
    user.patch(`/purposes/${phone.business.purposeId}`, { ratePerUnit });
  const totals = async () => (await user.get("/reports?limit=0")).totals;
  return { user, phone, setRate, totals };
}
