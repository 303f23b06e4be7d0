/** One reading of the phone's position. */
export interface Fix {
  /** When it was taken, in epoch milliseconds. */
  ts: number;
  lat: number;
  lng: number;
  /** Radius of uncertainty in metres. Null, zero and negative all mean unknown, as phones report it. */
  accuracy: number | null;
  /** Metres a second. Null and negative mean unknown; so may zero, on Android. */
  speed: number | null;
  /** What the phone's motion sensors made of the moment: automotive, cycling, running, walking or stationary. */
  activity: string | null;
  /** The system says that another app supplied this position. */
  mocked?: boolean;
}
