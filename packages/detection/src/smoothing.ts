/** A position along one axis, in metres, and how far it may be off, as a variance. */
interface Reading {
  /** Since the reading before. */
  seconds: number;
  position: number;
  variance: number;
}

export interface Motion {
  position: number;
  velocity: number;
}

/** A motion with its covariance: of position, of position and velocity, and of velocity. */
interface Estimate extends Motion {
  pp: number;
  pv: number;
  vv: number;
}

/** How freely a car changes its velocity, in m²/s³: about 6 m/s in ten seconds. */
const AGILITY = 4;
const ANY_SPEED_VARIANCE = 30 ** 2;

function predict({ position, velocity, pp, pv, vv }: Estimate, t: number): Estimate {
  return {
    position: position + velocity * t,
    velocity,
    pp: pp + 2 * pv * t + vv * t * t + (AGILITY * t ** 3) / 3,
    pv: pv + vv * t + (AGILITY * t * t) / 2,
    vv: vv + AGILITY * t,
  };
}

function correct({ position, velocity, pp, pv, vv }: Estimate, reading: Reading): Estimate {
  const total = pp + reading.variance;
  const surprise = reading.position - position;
  return {
    position: position + (pp / total) * surprise,
    velocity: velocity + (pv / total) * surprise,
    pp: pp - (pp * pp) / total,
    pv: pv - (pp * pv) / total,
    vv: vv - (pv * pv) / total,
  };
}

/**
 * The likeliest motion at each reading, given those before and after it: a Kalman filter
 * with a constant-velocity model, then the Rauch-Tung-Striebel pass backwards.
 */
export function smooth(readings: Reading[]): Motion[] {
  const estimates: Estimate[] = [];
  for (const reading of readings) {
    const before = estimates.at(-1);
    estimates.push(
      before
        ? correct(predict(before, reading.seconds), reading)
        : { position: reading.position, velocity: 0, pp: reading.variance, pv: 0, vv: ANY_SPEED_VARIANCE },
    );
  }
  for (let i = estimates.length - 2; i >= 0; i -= 1) {
    const [here, next] = [estimates[i] as Estimate, estimates[i + 1] as Estimate];
    const t = (readings[i + 1] as Reading).seconds;
    const expected = predict(here, t);
    const [dp, dv] = [next.position - expected.position, next.velocity - expected.velocity];
    const determinant = expected.pp * expected.vv - expected.pv ** 2;
    const p = (expected.vv * dp - expected.pv * dv) / determinant;
    const v = (expected.pp * dv - expected.pv * dp) / determinant;
    here.position += (here.pp + here.pv * t) * p + here.pv * v;
    here.velocity += (here.pv + here.vv * t) * p + here.vv * v;
  }
  return estimates;
}
