import type { Api } from "@team-mileage/client";
import { saveFile } from "../platform/files";
import { useLogbook } from "./hooks";

const UTF8_MARK = [0xef, 0xbb, 0xbf];

/** Excel reads a CSV in a legacy encoding unless it begins with this mark, which plain ASCII doesn't need. */
function markedAsUtf8(bytes: Uint8Array<ArrayBuffer>) {
  if (bytes.every((byte) => byte < 0x80)) return bytes;
  const marked = new Uint8Array(UTF8_MARK.length + bytes.length);
  marked.set(UTF8_MARK);
  marked.set(bytes, UTF8_MARK.length);
  return marked;
}

export interface DownloadRequest extends NonNullable<Parameters<Api["download"]>[2]> {
  /** Another program will import the file, and could take the mark for part of the first header. */
  forImport?: boolean;
}

/** Fetches a file, by POST if there is a body. It opens the share sheet on a phone and downloads in a browser. */
export function useDownload() {
  const { api } = useLogbook();
  return async (path: string, { forImport, ...request }: DownloadRequest = {}) => {
    const file = await api.download(request.body ? "POST" : "GET", path, request);
    const type = file.type.replace(/;.*/, "");
    const bytes = type === "text/csv" && !forImport ? markedAsUtf8(file.bytes) : file.bytes;
    await saveFile(file.fileName ?? `mileage.${type.split("/")[1]}`, type, bytes);
  };
}
