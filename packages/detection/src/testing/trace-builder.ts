import { METRES_PER_DEGREE, type Point } from "@team-mileage/domain";
import type { Fix } from "../fix.ts";

export interface TraceOptions {
  seed?: number;
  startAt?: number;
  from?: Point;
  /** Seconds between fixes. */
  everyS?: number;
  /** Standard deviation of a position's error, which wanders as real GPS error does. */
  noiseM?: number;
  /** Whether fixes carry what the motion sensors would say. */
  activity?: boolean;
}

export interface MoveOptions {
  kmh?: number;
  /** Degrees clockwise from north. It stays for later moves. */
  heading?: number;
  /** Degrees turned, evenly, over the move: 360 is a loop. */
  turn?: number;
}

/** What really happened in a part of a trace. */
export interface TrueSegment {
  mode: "car" | "bike" | "run" | "walk" | "still";
  startAt: number;
  endAt: number;
  start: Point;
  end: Point;
  metres: number;
}

const RADIANS = Math.PI / 180;
const MODES = {
  car: { kmh: 50, acceleration: 2, activity: "automotive" },
  bike: { kmh: 20, acceleration: 0.4, activity: "cycling" },
  run: { kmh: 11, acceleration: 1, activity: "running" },
  walk: { kmh: 5, acceleration: 1, activity: "walking" },
};

/** Numbers from 0 up to 1 that depend only on the seed. */
export function seededRandom(seed: number): () => number {
  let value = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    value = (Math.imul(value, 1_664_525) + 1_013_904_223) >>> 0;
    return value / 2 ** 32;
  };
}

/** The point so many metres north and east of another. */
export function offset({ lat, lng }: Point, northM: number, eastM: number): Point {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS)),
  };
}

/** Makes up a trace and its truth: `trace().park(5).drive(8_000).walk(200).park(10).fixes`. */
export class TraceBuilder {
  readonly fixes: Fix[] = [];
  readonly truth: TrueSegment[] = [];
  now: number;
  position: Point;
  private readonly options: Required<TraceOptions>;
  private readonly random: () => number;
  private heading = 90;
  private error = { north: 0, east: 0 };

  constructor(options: TraceOptions) {
    this.options = {
      seed: 1,
      // A Monday, 10:00 in Denver.
      startAt: Date.UTC(2026, 5, 15, 16),
      from: { lat: 39.7392, lng: -104.9903 },
      everyS: 5,
      noiseM: 2,
      activity: false,
      ...options,
    };
    this.now = this.options.startAt;
    this.position = this.options.from;
    this.random = seededRandom(this.options.seed);
  }

  /** From rest to rest. */
  drive(metres: number, options?: MoveOptions): this {
    return this.move("car", metres, options);
  }

  ride(metres: number, options?: MoveOptions): this {
    return this.move("bike", metres, options);
  }

  run(metres: number, options?: MoveOptions): this {
    return this.move("run", metres, options);
  }

  walk(metres: number, options?: MoveOptions): this {
    return this.move("walk", metres, options);
  }

  /** One drive at a steady speed whose middle `metres` have no fixes, with a kilometre on either side. */
  tunnel(metres: number, options?: MoveOptions): this {
    return this.move("car", metres + 2_000, options, (done) => done < 1_000 || done > metres + 1_000);
  }

  park(minutes: number, { everyS = this.options.everyS, noiseM = this.options.noiseM } = {}): this {
    return this.segment("still", 0, () => {
      const until = this.now + Math.round(minutes * 60_000);
      for (; this.now < until; this.now += everyS * 1000) this.emit(0, "stationary", noiseM);
      this.now = until;
    });
  }

  /** At rest indoors, where the position wanders by tens of metres. */
  drift(minutes: number): this {
    return this.park(minutes, { noiseM: 30 });
  }

  /** At rest with no fixes, as in a garage. */
  silence(minutes: number): this {
    return this.segment("still", 0, () => {
      this.now += Math.round(minutes * 60_000);
    });
  }

  private move(
    mode: keyof typeof MODES,
    metres: number,
    options: MoveOptions = {},
    seen = (_done: number) => true,
  ) {
    const { acceleration, activity, kmh } = MODES[mode];
    const cruise = (options.kmh ?? kmh) / 3.6;
    this.heading = options.heading ?? this.heading;
    return this.segment(mode, metres, () => {
      for (let done = 0, speed = 0, second = 0; done < metres; second += 1) {
        if (second % this.options.everyS === 0 && seen(done)) this.emit(speed, activity, this.options.noiseM);
        const left = metres - done;
        speed = Math.min(cruise, speed + acceleration, Math.sqrt(2 * acceleration * left), left);
        this.heading += ((options.turn ?? 0) * speed) / metres;
        const angle = this.heading * RADIANS;
        this.position = offset(this.position, speed * Math.cos(angle), speed * Math.sin(angle));
        done = speed === left ? metres : done + speed;
        this.now += 1000;
      }
    });
  }

  private segment(mode: TrueSegment["mode"], metres: number, happen: () => void): this {
    const [startAt, start] = [this.now, this.position];
    happen();
    this.truth.push({ mode, startAt, endAt: this.now, start, end: this.position, metres });
    return this;
  }

  private emit(speed: number, activity: string, noiseM: number): void {
    const normal = () => Math.sqrt(-2 * Math.log(1 - this.random())) * Math.cos(2 * Math.PI * this.random());
    // 0.8² + 0.6² = 1, so the error keeps its size while it wanders.
    this.error = {
      north: 0.8 * this.error.north + 0.6 * normal(),
      east: 0.8 * this.error.east + 0.6 * normal(),
    };
    this.fixes.push({
      ts: this.now,
      ...offset(this.position, this.error.north * noiseM, this.error.east * noiseM),
      accuracy: Math.max(5, 2 * noiseM),
      speed,
      activity: this.options.activity ? activity : null,
    });
  }
}

export const trace = (options: TraceOptions = {}) => new TraceBuilder(options);

/** A trace as the CSV that `./run replay` and the app read. */
export function traceCsv(fixes: Fix[]): string {
  const rows = fixes.map(({ ts, lat, lng, accuracy, speed, activity }) =>
    [ts, lat.toFixed(7), lng.toFixed(7), accuracy, speed?.toFixed(2), activity].join(","),
  );
  return `${["ts,lat,lng,accuracy,speed,activity", ...rows].join("\n")}\n`;
}
