// What really happens to the phone, second by second. The app never sees this, only what the phone makes of it.
import { offset } from "@team-mileage/detection/testing";
import { METRES_PER_DEGREE, MINUTE_MS, metresBetween, type Point } from "@team-mileage/domain";
import type { Chance } from "./chance.ts";

export type Mode = "car" | "bus" | "bike" | "run" | "walk";
/** "none" is a tunnel or a garage. */
export type Sky = "open" | "indoors" | "none";

export interface Moment {
  point: Point;
  speed: number;
  mode: Mode | null;
  sky: Sky;
}

export interface Trip {
  mode: Mode;
  startAt: number;
  endAt: number;
  start: Point;
  end: Point;
  metres: number;
}

/** Speeds in m/s, and the chance of a wait at the end of a block. */
const MODES = {
  car: { cruise: [9, 17], corner: 5, acceleration: 1.8, waits: 0.25 },
  bus: { cruise: [8, 13], corner: 4, acceleration: 1, waits: 0.7 },
  bike: { cruise: [4.5, 6.5], corner: 3.5, acceleration: 0.4, waits: 0.1 },
  run: { cruise: [6.6, 7], corner: 6, acceleration: 0.4, waits: 0 },
  walk: { cruise: [1.2, 1.6], corner: 1.2, acceleration: 1, waits: 0.1 },
} as const;
const HIGHWAY_FROM_M = 6_000;
const PARKING_SPEED = 4;

type Stretch = Record<"heading" | "metres" | "top" | "exit", number>;

export class World {
  readonly trips: Trip[] = [];
  readonly startAt: number;
  /** Where the story has got to. */
  now: number;
  point: Point;
  readonly #chance: Chance;
  readonly #moments: Moment[] = [];

  constructor(chance: Chance, startAt: number, point: Point) {
    this.#chance = chance;
    this.startAt = startAt;
    this.now = startAt;
    this.point = point;
  }

  /** After the story's end, the phone stays where it is. */
  at(time: number): Moment {
    const second = Math.max(0, Math.floor((time - this.startAt) / 1000));
    return this.#moments[second] ?? { point: this.point, speed: 0, mode: null, sky: "indoors" };
  }

  /** Somewhere this far from here, in any direction. */
  away(metres: number): Point {
    return this.#towards(this.#chance.between(0, 2 * Math.PI), metres);
  }

  stay(minutes: number, sky: Sky = "indoors"): this {
    this.#pass(Math.round(minutes * 60), { point: this.point, speed: 0, mode: null, sky });
    return this;
  }

  stayUntil(time: number, sky?: Sky): this {
    return this.stay(Math.max(0, time - this.now) / MINUTE_MS, sky);
  }

  /** From rest to rest: out of a car park, over a grid of streets and perhaps a highway, and into another. */
  travel(mode: Mode, goal: Point, { tunnel = false } = {}): Trip {
    const { between, happens } = this.#chance;
    const { cruise, corner, waits } = MODES[mode];
    const trip = { mode, startAt: this.now, endAt: 0, start: this.point, end: goal, metres: 0 };
    const anyWay = () => between(0, 2 * Math.PI);
    const gate = mode === "car" ? offset(goal, between(-70, 70), between(-70, 70)) : goal;
    // These make the first kilometre about as winding as it is in recordings of real cars.
    for (let turns = mode === "car" ? 2 : 0; turns > 0; turns -= 1) {
      this.#cover(trip, {
        heading: anyWay(),
        metres: between(30, 110),
        top: PARKING_SPEED,
        exit: PARKING_SPEED,
      });
    }

    const grid = anyWay();
    let tunnelToCome = tunnel;
    for (let left = metresBetween(this.point, gate); left > 120; left = metresBetween(this.point, gate)) {
      const bearing = this.#bearingTo(gate);
      if (mode === "car" && left > HIGHWAY_FROM_M && trip.metres > 1_000) {
        const [heading, top] = [bearing + between(-0.45, 0.45), between(24, 32)];
        this.#cover(
          trip,
          { heading, metres: between(1_000, 3_000), top, exit: top },
          tunnelToCome ? "none" : "open",
        );
        tunnelToCome = false;
        continue;
      }
      // Of the two street directions that lead closer, the one that leads more so is the likelier.
      const below = grid + Math.floor((bearing - grid) / (Math.PI / 2)) * (Math.PI / 2);
      const heading = happens(Math.cos(bearing - below) ** 2) ? below : below + Math.PI / 2;
      const metres = Math.min(between(120, 900), Math.max(60, left * Math.cos(bearing - heading)));
      const halts = happens(waits);
      this.#cover(trip, { heading, metres, top: between(cruise[0], cruise[1]), exit: halts ? 0 : corner });
      if (halts) this.#pass(Math.round(between(8, 70)), { point: this.point, speed: 0, mode, sky: "open" });
    }

    const top = Math.min(PARKING_SPEED, corner);
    this.#cover(trip, {
      heading: this.#bearingTo(goal),
      metres: metresBetween(this.point, goal),
      top,
      exit: 0,
    });
    trip.endAt = this.now;
    this.trips.push(trip);
    return trip;
  }

  /** One straight stretch, entered at the speed so far and left at `exit`. */
  #cover(trip: Trip, { heading, metres, top, exit }: Stretch, sky: Sky = "open") {
    const { acceleration } = MODES[trip.mode];
    let speed = this.#moments.at(-1)?.speed ?? 0;
    for (let toGo = metres; toGo > 0; toGo -= speed) {
      speed = Math.min(top, speed + acceleration, Math.sqrt(exit ** 2 + 2 * acceleration * toGo));
      this.point = this.#towards(heading, Math.min(speed, toGo));
      this.#pass(1, { point: this.point, speed, mode: trip.mode, sky });
    }
    trip.metres += metres;
  }

  #pass(seconds: number, moment: Moment) {
    for (let i = 0; i < seconds; i += 1) this.#moments.push(moment);
    this.now += seconds * 1000;
  }

  #towards(heading: number, metres: number): Point {
    return offset(this.point, metres * Math.cos(heading), metres * Math.sin(heading));
  }

  #bearingTo({ lat, lng }: Point): number {
    const eastM = (lng - this.point.lng) * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
    return Math.atan2(eastM, (lat - this.point.lat) * METRES_PER_DEGREE);
  }
}
