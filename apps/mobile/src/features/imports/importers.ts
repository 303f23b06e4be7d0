import type { ImportFile } from "@team-mileage/importers";
import { pickFile } from "../../platform/files";

/**
 * The readers are large and seldom used. Import only types from the package elsewhere: a second way in
 * would move it into the code that every visit downloads.
 */
export const loadImporters = () => import("@team-mileage/importers");

export interface OpenedFile extends ImportFile {
  name: string;
  importers: Awaited<ReturnType<typeof loadImporters>>;
}

/** Null when the person backs out. `read` refuses a file past the limit without reading it. */
export async function chooseFile() {
  const file = await pickFile();
  return (
    file && {
      name: file.name,
      async read() {
        const importers = await loadImporters();
        importers.checkSize(file.size, "location history");
        return { importers, bytes: new Uint8Array(await file.arrayBuffer()) };
      },
    }
  );
}
