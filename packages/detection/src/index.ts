export type { Fix } from "./fix.ts";
