import * as fc from "fast-check";
import { expect, test } from "vitest";
import { number, object, ref } from "yup";
import { quickCheck } from "./quick-check.ts";
import { changeSchema } from "./sync/schemas.ts";
import { signUpSchema } from "./teams/schemas.ts";
import { aDrive } from "./testing/builders.ts";

const route = { polyline: "_p~iF~ps|U", stops: [{ lat: 1, lng: 2, arrivedAt: 1, leftAt: 2, metres: 3 }] };
const ops = [
  {
    type: "create",
    kind: "drive",
    id: "a",
    fields: aDrive({ route, classification: { status: "business", purposeId: "p" } }),
  },
  {
    type: "edit",
    kind: "favorite",
    id: "b",
    fields: { name: "Depot", radiusM: 25, point: null },
    seen: { name: 1 },
  },
];
const team = { name: "Fitters", timeZone: "Europe/Oslo", unit: "km", ratePerUnit: "3.5" };

function* pathsIn(value: unknown, path: string[] = []): Generator<string[]> {
  if (typeof value !== "object" || value === null) return;
  if (!Array.isArray(value)) yield [...path, "extra"];
  for (const [key, child] of Object.entries(value)) {
    yield [...path, key];
    yield* pathsIn(child, [...path, key]);
  }
}

test.each([
  ["a change", changeSchema, { id: "c", at: 1, after: 0, ops }],
  ["a sign-up", signUpSchema, { email: "a@example.com", password: "12345678", displayName: "Driver", team }],
])("the quick check agrees with yup on %s with any one value replaced", async (_name, schema, good) => {
  expect(quickCheck(schema)(good)).toBe(true);
  const edges = fc.constantFrom(
    undefined,
    null,
    "",
    " ",
    "\0",
    "x".repeat(501),
    -1,
    0,
    0.5,
    1e18,
    Number.NaN,
    [],
    {},
  );
  await fc.assert(
    fc.property(
      fc.constantFrom(...pathsIn(good)),
      fc.oneof(edges, fc.jsonValue({ maxDepth: 1 })),
      (path, value) => {
        const input = structuredClone(good);
        path.slice(0, -1).reduce((at: any, key) => at[key], input)[path.at(-1)!] = value;
        expect(quickCheck(schema)(input)).toBe(schema.isValidSync(input, { strict: true }));
      },
    ),
    { seed: 7, numRuns: 3_000 },
  );
});

test("a rule that refers to another field is left to yup", () => {
  const conditional = number().when("low", ([low], schema) => schema.min(low));
  expect(quickCheck(object({ low: number(), high: conditional }))({ low: 2, high: 1 })).toBe(false);
  expect(quickCheck(object({ low: number(), high: number().min(ref("low")) }))({ low: 2, high: 1 })).toBe(
    false,
  );
});
