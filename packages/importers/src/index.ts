export { checkSize } from "./check-size.ts";
export {
  type Answers,
  DATE_ORDERS,
  DECIMAL_MARKS,
  type Draft,
  FORMAT_NAMES,
  type ImportFile,
  type Question,
} from "./draft.ts";
export { describePosition, type LineNote } from "./line-note.ts";
export { exportMyData } from "./my-data/write.ts";
export { openImport } from "./open-import.ts";
export {
  batchOf,
  type Choices,
  chosenDrafts,
  purposesToCreate,
  summarize,
  targetOf,
  usualChoices,
} from "./plan/batch.ts";
export { CREATE, type PurposeMatch, type VehicleMatch } from "./plan/match-names.ts";
export { nameEnds } from "./plan/name-ends.ts";
export { type Destination, emptyDestination, type Plan, planImport } from "./plan/plan.ts";
export { type Columns, FIELDS, type Field, lackingColumn } from "./tables/layouts.ts";
export { newDrivesInTrace } from "./traces/new-drives.ts";
export { readTrace } from "./traces/read-trace.ts";
export type { Pacing } from "./work.ts";
