/** A state or province, or a whole country where its parts have no name. */
export interface Region {
  /** What follows a town's name: "IL", "ON", "Germany". */
  label: string;
  /** Everything else that a person may call it: "Illinois United States US USA". */
  names: string;
}

/** What the build writes. Each column has one entry a town, from south to north. */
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
