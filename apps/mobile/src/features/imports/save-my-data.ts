import type { Logbook } from "@team-mileage/client";
import { saveFile } from "../../platform/files";
import { today } from "../../ui";
import { wholeLog } from "./destination";
import { loadImporters } from "./importers";

/** "Export my data": downloads or shares a file that Import reads back. */
export async function saveMyData(logbook: Logbook): Promise<void> {
  const [{ exportMyData }, log] = await Promise.all([loadImporters(), wholeLog(logbook)]);
  await saveFile(`team-mileage-${today()}.json`, "application/json", exportMyData(log, Date.now()));
}
