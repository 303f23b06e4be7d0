export { advance, type DetectorEvent } from "./advance.ts";
export { collectDrives, type DetectedDrive, type DriveEnd, type MissedDrive } from "./collect.ts";
export { detectDrives, detectStepwise, MemoryDetector } from "./detect-drives.ts";
export type { Fix } from "./fix.ts";
export { recordedFields } from "./recorded-fields.ts";
export { type DetectorState, initialState, parseState, trackNeededFrom } from "./state.ts";
export { type DetectorStatus, type GpsMode, statusOf } from "./status.ts";
export { THRESHOLDS } from "./thresholds.ts";
export { wasOnFoot } from "./travel-mode.ts";
