import { navigationRef, replace, setParams } from "../../navigation/navigate";

/** Puts another drive in the place of the one on show, be that beside the list or on its own screen. */
export function showInstead(id: string) {
  if (navigationRef.getCurrentRoute()?.name === "Drives") setParams<"Drives">({ drive: id });
  else replace("DriveDetail", { id });
}
