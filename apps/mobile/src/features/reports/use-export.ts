import type { PdfOptions } from "@team-mileage/domain";
import { useLogbook } from "../../data";
import { saveFile } from "../../platform/files";
import type { Filter } from "./filter";

const UTF8_MARK = [0xef, 0xbb, 0xbf];

/** Excel reads a CSV in a legacy encoding unless it begins with this mark, which plain ASCII doesn't need. */
function markedAsUtf8(bytes: Uint8Array<ArrayBuffer>) {
  if (bytes.every((byte) => byte < 0x80)) return bytes;
  const marked = new Uint8Array(UTF8_MARK.length + bytes.length);
  marked.set(UTF8_MARK);
  marked.set(bytes, UTF8_MARK.length);
  return marked;
}

/** Fetches the report as a file, then opens the share sheet on a phone and downloads in a browser. */
export function useExport(filter: Filter) {
  const { api } = useLogbook();
  return async (format: "csv" | "pdf", options?: PdfOptions) => {
    const query = { ...filter, ...options, format };
    const {
      bytes,
      type,
      fileName = `mileage.${format}`,
    } = await api.download("GET", "/reports/export", { query });
    await saveFile(fileName, type.replace(/;.*/, ""), format === "csv" ? markedAsUtf8(bytes) : bytes);
  };
}
