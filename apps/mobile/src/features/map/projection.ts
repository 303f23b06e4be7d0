import { METRES_PER_DEGREE, type Point, toMetres, type Unit } from "@team-mileage/domain";

export interface Pixel {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;
const MAX_LATITUDE = 85;
const TILE = 256;
const MAX_ZOOM = 18;
/** Keeps the route clear of the frame, the scale bar and the north arrow. */
const MARGIN = 36;

// Web Mercator, with the world as a unit square: the projection that map tiles use.
const worldY = (lat: number) =>
  0.5 - Math.asinh(Math.tan(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS)) / (2 * Math.PI);
const latitudeAt = (y: number) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
const wrap = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

function extent(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** The closest view that holds all the points, and at least `leastSpanM` of ground. */
export function fitView(points: [Point, ...Point[]], width: number, height: number, leastSpanM: number) {
  // Longitudes count from the first point, so that a drive across the 180th meridian stays whole.
  const origin = points[0].lng;
  const worldX = (lng: number) => (origin + wrap(lng - origin)) / 360 + 0.5;
  const across = extent(points.map(({ lng }) => worldX(lng)));
  const down = extent(points.map(({ lat }) => worldY(lat)));
  const worldM = 360 * METRES_PER_DEGREE * Math.cos(latitudeAt(down.middle) * RADIANS);
  const scaleFor = (pixels: number, span: number) =>
    Math.max(pixels - 2 * MARGIN, pixels / 2) / Math.max(span, leastSpanM / worldM);
  const scale = Math.min(scaleFor(width, across.span), scaleFor(height, down.span));
  const left = across.middle - width / 2 / scale;
  const top = down.middle - height / 2 / scale;

  return {
    width,
    height,
    metresPerPixel: worldM / scale,
    bounds: {
      west: wrap((left - 0.5) * 360),
      east: wrap((left + width / scale - 0.5) * 360),
      north: latitudeAt(top),
      south: latitudeAt(top + height / scale),
    },
    project: ({ lat, lng }: Point): Pixel => ({
      x: (worldX(lng) - left) * scale,
      y: (worldY(lat) - top) * scale,
    }),
    /** The tiles that cover the view, from a template with {z}, {x} and {y}. */
    tiles(template: string) {
      const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.round(Math.log2(scale / TILE))));
      const count = 2 ** zoom;
      const size = scale / count;
      const tiles = [];
      for (let column = Math.floor(left * count); column * size < left * scale + width; column += 1) {
        for (
          let row = Math.max(0, Math.floor(top * count));
          row < count && row * size < top * scale + height;
          row += 1
        ) {
          const url = template
            .replace("{z}", `${zoom}`)
            .replace("{x}", `${((column % count) + count) % count}`)
            .replace("{y}", `${row}`);
          tiles.push({ url, size, x: column * size - left * scale, y: row * size - top * scale });
        }
      }
      return tiles;
    },
  };
}

export type MapView = ReturnType<typeof fitView>;

const LONGEST_BAR = 80;

/** The longest round distance (1, 2 or 5 times a power of ten) that fits the scale bar, and its width. */
export function scaleBar(metresPerPixel: number, unit: Unit): { distance: number; pixels: number } {
  const unitPixels = toMetres(100, unit) / metresPerPixel;
  const most = LONGEST_BAR / unitPixels;
  const exponent = Math.floor(Math.log10(most));
  const distance =
    [5, 2].map((digit) => Number(`${digit}e${exponent}`)).find((round) => round <= most) ??
    Number(`1e${exponent}`);
  return { distance, pixels: distance * unitPixels };
}

/** An SVG path. Points under a pixel apart are passed over, so a long recording draws as fast as a short one. */
export function pathThrough(pixels: Pixel[]): string {
  let last: Pixel | undefined;
  let path = "";
  for (const pixel of pixels) {
    if (last && Math.hypot(pixel.x - last.x, pixel.y - last.y) < 1) continue;
    path += `${last ? "L" : "M"}${pixel.x.toFixed(1)} ${pixel.y.toFixed(1)}`;
    last = pixel;
  }
  return path;
}
