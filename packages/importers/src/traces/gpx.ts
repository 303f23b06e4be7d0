import type { Fix } from "@team-mileage/detection";
import { withCommas } from "@team-mileage/domain";
import { SaxesParser } from "saxes";
import { readText } from "../files/text.ts";
import { invalid, type LineNote, refusal, refusalOf } from "../line-note.ts";
import type { Work } from "../work.ts";
import { type FixText, fixFrom } from "./fix-values.ts";

interface Gpx {
  /** Oldest first: tracks may stand in any order. */
  fixes: Fix[];
  /** The line on which the fix of each time stands. */
  lines: Map<number, number>;
  /** Points with a value that cannot be read. */
  unreadable: LineNote[];
  /** Says how many points have no time. Those are places on a plan, not a record of a drive. */
  untimed: LineNote | null;
}

const POINTS = ["trkpt", "rtept"];
// Speed is GPX 1.0's own and an extension in 1.1; accuracy is always an extension.
const VALUES = new Map<string, keyof FixText>([
  ["time", "ts"],
  ["speed", "speed"],
  ["accuracy", "accuracy"],
  ["hacc", "accuracy"],
]);

const localName = (name: string) => name.slice(name.indexOf(":") + 1).toLowerCase();

export function* readGpx(bytes: Uint8Array): Work<Gpx> {
  const gpx: Gpx = { fixes: [], lines: new Map(), unreadable: [], untimed: null };
  const untimedLines: number[] = [];
  const parser = new SaxesParser();
  let root: string | undefined;
  let point: (FixText & { line: number }) | null = null;
  let text = "";

  function closePoint({ line, ...values }: FixText & { line: number }) {
    if (!values.ts?.trim()) return void untimedLines.push(line);
    const message = refusalOf(() => {
      const fix = fixFrom(values);
      gpx.fixes.push(fix);
      gpx.lines.set(fix.ts, line);
    });
    if (message) gpx.unreadable.push({ line, message });
  }

  parser.on("error", ({ message }) => {
    // Editors leave blank lines above the declaration, which harms nothing.
    if (message.includes("XML declaration must be at the start")) return;
    const cause = message.replace(/^\d+:\d+: /, "");
    throw refusal({ line: parser.line, message: `The XML is damaged or cut short: ${cause}` });
  });
  parser.on("opentag", ({ name, attributes }) => {
    root ??= localName(name);
    if (root !== "gpx") invalid(`This XML file holds <${root}>, not <gpx>. Export it as GPX or CSV.`);
    if (POINTS.includes(localName(name)))
      point = { line: parser.line, lat: attributes.lat, lng: attributes.lon };
    text = "";
  });
  for (const event of ["text", "cdata"] as const) parser.on(event, (more) => (text += more));
  parser.on("closetag", ({ name }) => {
    if (!point) return;
    const value = VALUES.get(localName(name));
    if (value) point[value] ??= text;
    if (!POINTS.includes(localName(name))) return;
    closePoint(point);
    point = null;
  });
  yield* readText(bytes, (piece) => parser.write(piece));
  parser.close();

  gpx.fixes.sort((a, b) => a.ts - b.ts);
  const [line] = untimedLines;
  if (line !== undefined) {
    const points =
      untimedLines.length === 1 ? "1 point has" : `${withCommas(untimedLines.length)} points have`;
    gpx.untimed = {
      line,
      message: `${points} no time. Drives are found only in a track recorded with times.`,
    };
  }
  return gpx;
}
