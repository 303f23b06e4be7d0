import type { Drive } from "@team-mileage/client";
import { useDeferredValue } from "react";
import { useDrives } from "../../data";

/** The drives a moment late, and null at first: what is worked out from them never holds up a card. */
export const useSettledDrives = () => useDeferredValue<readonly Drive[] | null>(useDrives(), null);
