// One geofence. Its exits come late, sometimes never and sometimes falsely.
import { HOUR_MS, MINUTE_MS, metresBetween } from "@team-mileage/domain";
import type { FakePhone } from "./phone.ts";

export interface Region {
  latitude: number;
  longitude: number;
  radius: number;
}

const [ENTER, EXIT] = [1, 2];
const [UNKNOWN, INSIDE, OUTSIDE] = [0, 1, 2];
const FALSE_EXIT_EVERY_MS = 12 * HOUR_MS;

export class Geofence {
  readonly #phone: FakePhone;
  readonly #task: string;
  readonly #region: Region;
  #replay = true;
  #insideSince: number | null = null;
  /** The phone is outside, and the system will notice at this time and distance. */
  #exit: { at: number; metres: number } | null = null;
  #falseExitAt = 0;

  constructor(phone: FakePhone, task: string, region: Region) {
    this.#phone = phone;
    this.#task = task;
    this.#region = region;
    this.#planFalseExit();
  }

  restore(): void {
    this.#replay = true;
  }

  tick(): void {
    const { world, time, chance, os, quirks } = this.#phone;
    if (!this.#phone.mayLocate(false)) return;
    const { latitude: lat, longitude: lng, radius } = this.#region;
    const metres = metresBetween({ lat, lng }, world.at(time).point);
    const inside = metres <= radius;

    if (this.#replay) {
      this.#replay = false;
      if (os === "ios" && chance.happens(0.3)) this.#send(EXIT, UNKNOWN);
      else if (!inside) this.#send(EXIT, OUTSIDE);
      else if (os === "ios") this.#send(ENTER, INSIDE);
    }
    if (inside) {
      this.#insideSince ??= time;
      this.#exit = null;
    } else if (this.#insideSince !== null) {
      const slowest = (time - this.#insideSince > HOUR_MS ? 6 : 2) * MINUTE_MS;
      const exit =
        os === "ios"
          ? { at: time, metres: chance.between(200, 1_000) }
          : { at: time + chance.between(10_000, slowest), metres: 0 };
      this.#exit = chance.happens(quirks.lostExits) ? null : exit;
      this.#insideSince = null;
    }
    if (this.#exit && time >= this.#exit.at && metres >= this.#exit.metres) {
      this.#exit = null;
      this.#send(EXIT, OUTSIDE);
    }
    if (time >= this.#falseExitAt) {
      this.#planFalseExit();
      if (inside && quirks.falseExits) this.#send(EXIT, OUTSIDE);
    }
  }

  #planFalseExit() {
    const { time, chance } = this.#phone;
    this.#falseExitAt = time - FALSE_EXIT_EVERY_MS * Math.log(1 - chance.between(0, 1));
  }

  #send(eventType: number, state: number) {
    this.#phone.deliver({ task: this.#task, data: { eventType, region: { ...this.#region, state } } });
  }
}
