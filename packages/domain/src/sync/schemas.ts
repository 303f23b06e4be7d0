import { array, boolean, lazy, mixed, number, type ObjectShape, type Schema, string } from "yup";
import { BASES, DOUBTS, PERSONAL_KINDS, SOURCES, STATUSES } from "../drives/drive.ts";
import {
  addressInput,
  clockTimeInput,
  dateInput,
  exactObject,
  idInput,
  latitudeInput,
  longitudeInput,
  nameInput,
  notesInput,
  parseInput,
  polylineInput,
  radiusInput,
  textInput,
} from "../inputs.ts";
import { LIMITS } from "../limits.ts";
import { UNITS } from "../money/distance.ts";
import { Problem } from "../problem.ts";
import { KINDS, type Kind } from "../records/record.ts";
import { type Change, INTENTS, SYNC_PROTOCOL } from "./protocol.ts";

const whole = (max: number) => number().integer().min(0).max(max);
// Up to the year 3000. Past 9999, dates would no longer sort as text.
const instant = () => whole(32_503_680_000_000);
// Further than any car goes in one recording, and small enough for a value to fit 32 bits.
const metres = () => whole(10_000_000);
const fee = (label: string) => whole(LIMITS.fee * 100).label(label);
const point = { lat: latitudeInput().required(), lng: longitudeInput().required() };
const town = () => textInput("Town", LIMITS.nameLength).nullable().defined();

const place = exactObject({
  address: addressInput().defined(),
  point: exactObject(point).nullable().defined(),
  town: town(),
  private: boolean().required(),
});

const classification = exactObject({
  status: string().oneOf(STATUSES).required(),
  purposeId: idInput("Purpose"),
  kind: string().oneOf(PERSONAL_KINDS),
  auto: boolean(),
}).test("purpose", "A business drive needs a purpose, and only a business drive has one.", (value) => {
  return !value || (value.status === "business") === (value.purposeId !== undefined);
});

const stop = exactObject({
  ...point,
  arrivedAt: instant().required(),
  leftAt: instant().required(),
  metres: metres().required(),
});

export const workHoursSchema = array(
  exactObject({
    weekday: whole(6).required(),
    enabled: boolean().required(),
    start: clockTimeInput("Start").required(),
    end: clockTimeInput("End").required(),
  }).required(),
).test("weekdays", "Each weekday can be given once.", (days) => {
  return !days || new Set(days.map((day) => day?.weekday)).size === days.length;
});

const FIELDS = {
  drive: {
    classification,
    distance: exactObject({
      metres: metres().min(1, "Distance must be more than 0.").required(),
      basis: string().oneOf(BASES).required(),
      bridgedM: metres(),
      firstM: metres(),
    }),
    times: exactObject({
      startAt: instant().required(),
      endAt: instant().required(),
      timeZone: string().max(64).required(),
    }),
    start: place,
    end: place,
    route: exactObject({
      polyline: polylineInput().defined(),
      stops: array(stop.required()).max(1_000).required(),
    }).nullable(),
    vehicleId: idInput("Vehicle"),
    notes: notesInput(),
    parkingCents: fee("Parking"),
    tollCents: fee("Tolls"),
    reimbursed: boolean(),
    origin: exactObject({
      source: string().oneOf(SOURCES).required(),
      importId: idInput(),
      doubt: string().oneOf(DOUBTS),
      mocked: boolean(),
      interrupted: boolean(),
    }),
    deletedAt: instant().nullable(),
  },
  vehicle: {
    name: nameInput(),
    plate: textInput("Plate", LIMITS.nameLength).nullable(),
    archived: boolean(),
    inServiceOn: dateInput().nullable(),
    odometer: array(
      exactObject({ date: dateInput().required(), metres: whole(1e10).required() }).required(),
    ).max(1_000),
    deletedAt: instant().nullable(),
  },
  favorite: {
    name: nameInput(),
    address: addressInput(),
    point: exactObject(point).nullable(),
    town: town().optional(),
    radiusM: radiusInput(),
    private: boolean(),
    deletedAt: instant().nullable(),
  },
  preferences: {
    workHours: workHoursSchema,
    defaultVehicleId: idInput("Vehicle").nullable(),
    detectionEnabled: boolean(),
    ownFirmTeamId: idInput("Team").nullable(),
  },
} satisfies Record<Kind, Record<string, Schema>>;

const frozenRate = exactObject({
  e4: whole(LIMITS.rate * 10_000).required(),
  unit: string().oneOf(UNITS).required(),
  provisional: boolean().required(),
  currency: string().length(3).required(),
  purposeId: idInput().required(),
  date: dateInput().required(),
})
  .nullable()
  .defined();

function opSchemas(kind: Kind) {
  const fields: Record<string, Schema> = FIELDS[kind];
  const perField = (schema: (field: Schema) => Schema): ObjectShape =>
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, schema(field)]));
  const identity = { kind: string().required(), id: idInput().required() };
  const all = exactObject(perField((field) => field.defined())).required();
  const made = { at: instant().required(), by: idInput().required() };
  const stamp = exactObject({ ...made, between: array(instant().required()).length(2) });
  const moves = array(exactObject({ ...made, to: idInput().required() }).required()).max(LIMITS.moves);
  const valuation = exactObject({
    teamId: idInput().nullable().defined(),
    rate: frozenRate,
    previousRate: frozenRate,
  });
  return {
    create: exactObject({ type: string(), ...identity, fields: all, rateFrom: idInput() }),
    edit: exactObject({
      type: string(),
      ...identity,
      fields: exactObject(fields).required(),
      seen: exactObject({ ...perField(instant), regrouped: instant() }).required(),
    }),
    resend: exactObject({
      type: string(),
      record: exactObject({
        ...identity,
        fields: all,
        stamps: exactObject({
          ...perField(() => stamp),
          regrouped: exactObject({ ...made, moves }),
        }).required(),
        ...(kind === "drive" && { valuation: valuation.required(), seal: idInput() }),
      }),
    }),
  };
}

const OP_SCHEMAS = new Map<string, Schema>(
  KINDS.flatMap((kind) =>
    Object.entries(opSchemas(kind)).map(([type, schema]) => [`${type} ${kind}`, schema]),
  ),
);
const unknownOp = mixed().test("op", "This server does not know that kind of change.", () => false);

export const changeSchema = exactObject({
  id: idInput().required(),
  at: instant().required(),
  after: instant().required(),
  offset: number().integer(),
  intent: string().oneOf(INTENTS),
  ops: array(lazy((op) => OP_SCHEMAS.get(`${op?.type} ${op?.kind ?? op?.record?.kind}`) ?? unknownOp))
    .min(1)
    .max(100)
    .required(),
}).required();

/** The envelope only: each change is parsed on its own, so that a bad one holds up no other. */
export const syncRequestSchema = exactObject({
  protocol: number()
    .oneOf([SYNC_PROTOCOL], "This app and this server speak different sync protocols. Update the older one.")
    .required(),
  deviceId: idInput("Device id").required(),
  clock: instant().required(),
  cursor: string().max(100).nullable().defined(),
  changes: array()
    .max(LIMITS.syncChanges, `A sync batch can hold at most ${LIMITS.syncChanges} changes.`)
    .required(),
}).required();

/** Checks a change's shape. The Problem names the record's field, not the path to it. */
export function parseChange(input: unknown): Change {
  try {
    return parseInput(changeSchema, input) as Change;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const withinOp = /ops\[\d+\]\.(record\.)?(fields\.)?/;
    throw new Problem(error.code, error.message.replace(withinOp, ""), error.field?.replace(withinOp, ""));
  }
}
