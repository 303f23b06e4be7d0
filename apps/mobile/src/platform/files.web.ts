import { getDocumentAsync } from "expo-document-picker";
import type * as Native from "./files";

export const pickFile: typeof Native.pickFile = async () =>
  (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;

// The download reads the blob after the click has returned.
const KEEP_BLOB_MS = 60_000;

export const saveFile: typeof Native.saveFile = async (name, mimeType, content) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_BLOB_MS);
};
