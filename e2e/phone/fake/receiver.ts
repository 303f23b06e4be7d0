// The phone's idea of where it is: from GPS, or from Wi-Fi and cell towers.
import { offset } from "@team-mileage/detection/testing";
import type { FakePhone } from "./phone.ts";

export interface Location {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number; speed: number | null };
  mocked: boolean;
}

export class Receiver {
  /** The newest position, which a task that starts is given first. */
  cached: Location | null = null;
  /** Android passes on no fix that is not newer than the last one given to any task. */
  lastPassedAt = 0;
  lastLookAt = 0;
  /** When GPS gave a fix. */
  readonly exactAt: number[] = [];
  readonly #phone: FakePhone;
  #drift = { north: 0, east: 0 };

  constructor(phone: FakePhone) {
    this.#phone = phone;
  }

  /** The error wanders, by a few metres in the open and by tens indoors. Now and then it leaps. */
  exact(): Location | null {
    const { chance, world, time, settings } = this.#phone;
    const { sky, speed } = world.at(time);
    if (!settings.precise) return this.coarse();
    if (sky === "none") return null;
    this.exactAt.push(time);
    this.#drift = {
      north: 0.95 * this.#drift.north + 0.31 * chance.normal(),
      east: 0.95 * this.#drift.east + 0.31 * chance.normal(),
    };
    const { north, east } = this.#drift;
    if (chance.happens(0.002)) return this.#locate(chance.normal() * 300, chance.normal() * 300, 120, null);
    if (sky === "indoors") return this.#locate(north * 25, east * 25, chance.between(25, 65), null);
    const reported = chance.happens(0.05) ? null : speed && Math.max(0, speed + chance.normal() * 0.3);
    return this.#locate(north * 3, east * 3, chance.happens(0.01) ? null : chance.between(4, 12), reported);
  }

  /** 50 to 3,000 m off, with no speed. */
  coarse(): Location | null {
    const { chance, world, time, settings } = this.#phone;
    if (world.at(time).sky === "none") return null;
    const accuracy = settings.precise ? chance.spread(50, 3_000) : 3_000;
    // A stated accuracy holds the truth two times in three.
    return this.#locate(
      (chance.normal() * accuracy) / 1.5,
      (chance.normal() * accuracy) / 1.5,
      accuracy,
      null,
    );
  }

  #locate(northM: number, eastM: number, accuracy: number | null, speed: number | null): Location {
    const { world, time, clock, os, settings, chance } = this.#phone;
    const { lat, lng } = offset(world.at(time).point, northM, eastM);
    const unknown = os === "ios" ? -1 : 0;
    this.cached = {
      timestamp: clock,
      coords: {
        latitude: lat,
        longitude: lng,
        accuracy: accuracy ?? unknown,
        speed: speed ?? (chance.happens(0.1) ? null : unknown),
      },
      mocked: settings.mocked,
    };
    return this.cached;
  }
}
