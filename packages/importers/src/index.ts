export { readTrace } from "./traces/read-trace.ts";
