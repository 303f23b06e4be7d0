export { expectAccessible } from "./accessible.ts";
export { signIn, useApp } from "./app.ts";
export { screenshot } from "./looks.ts";
