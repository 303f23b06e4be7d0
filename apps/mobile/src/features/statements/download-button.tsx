import Download from "lucide-react-native/icons/download";
import { type ComponentProps, useState } from "react";
import { useLogbook } from "../../data";
import { saveFile } from "../../platform/files";
import { Button, toastError } from "../../ui";

interface DownloadProps extends Pick<ComponentProps<typeof Button>, "label" | "kind" | "disabled"> {
  path: string;
  query?: Record<string, string | undefined>;
  /** Makes the request a POST. */
  body?: object;
  onSaved?(): void;
}

/** Fetches a file, then opens the share sheet on a phone and downloads in a browser. */
export function DownloadButton({ path, query, body, onSaved, ...button }: DownloadProps) {
  const { api } = useLogbook();
  const [busy, setBusy] = useState(false);
  async function download() {
    const {
      bytes,
      type,
      fileName = "download",
    } = await api.download(body ? "POST" : "GET", path, { query, body });
    await saveFile(fileName, type.replace(/;.*/, ""), bytes);
    onSaved?.();
  }
  async function start() {
    setBusy(true);
    await download().catch(toastError);
    setBusy(false);
  }
  return <Button {...button} icon={Download} busy={busy} onPress={start} />;
}
