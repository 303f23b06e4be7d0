/** A state or province, or a whole country where its parts have no name. */
export interface Region {
  /** What follows a town's name: "IL", "ON", "Germany". */
  label: string;
  /** Everything else that a person may call it: "Illinois United States US USA". */
  names: string;
}

/** Each column has one entry a town, from south to north. */
export interface GazetteerData {
  /** Joined by `SEPARATOR`: one string is parsed, folded and searched much faster than many. */
  names: string;
  latE3: number[];
  lngE3: number[];
  /** Ten times the logarithm of the population, so 30 is a thousand people. */
  size: number[];
  /** An index into `regions`. */
  region: number[];
  regions: Region[];
  /** The rows that are a part of a city, not a town. */
  districts: number[];
}

export const SEPARATOR = "|";

/** What the build writes: the towns of one band of latitude. Its `districts` count from its own first row. */
export type BandData = Omit<GazetteerData, "regions">;

export interface Band {
  southE3: number;
  northE3: number;
  load(): Promise<{ json: string }>;
}

/** Neighbouring bands, from south to north, as one. */
export function joinBands(bands: BandData[], regions: Region[]): GazetteerData {
  const column = (name: "latE3" | "lngE3" | "size" | "region") =>
    ([] as number[]).concat(...bands.map((band) => band[name]));
  let rows = 0;
  const districts = bands.flatMap((band) => {
    const first = rows;
    rows += band.latE3.length;
    return band.districts.map((row) => first + row);
  });
  return {
    names: bands.map(({ names }) => names).join(SEPARATOR),
    latE3: column("latE3"),
    lngE3: column("lngE3"),
    size: column("size"),
    region: column("region"),
    regions,
    districts,
  };
}
