import Download from "lucide-react-native/icons/download";
import { type ComponentProps, useState } from "react";
import { type DownloadRequest, useDownload } from "../../data/use-download";
import { Button, toastError } from "../../ui";

interface DownloadProps extends Pick<ComponentProps<typeof Button>, "label" | "kind" | "disabled"> {
  path: string;
  request?: DownloadRequest;
  onSaved?(): void;
}

export function DownloadButton({ path, request, onSaved, ...button }: DownloadProps) {
  const download = useDownload();
  const [busy, setBusy] = useState(false);
  async function start() {
    setBusy(true);
    await download(path, request).then(onSaved, toastError);
    setBusy(false);
  }
  return <Button {...button} icon={Download} busy={busy} onPress={start} />;
}

export function PayrollButton({
  ids,
  ...button
}: { ids: string[] } & Pick<DownloadProps, "kind" | "onSaved">) {
  const request = { body: { statements: ids }, forImport: true };
  return (
    <DownloadButton
      {...button}
      label="Payroll file"
      disabled={ids.length === 0}
      path="/payroll/file"
      request={request}
    />
  );
}
