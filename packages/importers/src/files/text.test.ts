import { expect, test } from "vitest";
import { preview } from "../testing/preview.ts";

/** Each character of `place` stands for one byte. */
const fileWith = (place: string) =>
  Buffer.from(`Date,From,To,Miles\n2026-03-10,${place},Depot,12.5\n`, "latin1");

test.each([
  ["Москва", "\xcc\xee\xf1\xea\xe2\xe0"],
  ["Plzeň", "Plze\xf2"],
  ["Łódź", "\xa3\xf3d\x9f"],
  ["Αθήνα", "\xc1\xe8\xde\xed\xe1"],
  ["Zürich", "Z\xfcrich"],
])(
  "%s in a legacy encoding is among the readings offered, and is imported when chosen",
  async (place, bytes) => {
    const { table } = await preview(fileWith(bytes));
    const { encoding } = table!.encodings!.find(({ sample }) => sample === place)!;
    expect((await preview(fileWith(bytes), { encoding })).drafts[0]!.start.address).toBe(place);
  },
);

test.each(["Office", Buffer.from("Plzeň").toString("latin1")])(
  "ASCII and UTF-8 raise no doubt (%#)",
  async (bytes) => {
    expect((await preview(fileWith(bytes))).table!.encodings).toBeUndefined();
  },
);
