import Download from "lucide-react-native/icons/download";
import type { ComponentProps } from "react";
import { type DownloadRequest, useDownload } from "../../data/use-download";
import { Button, useBusy } from "../../ui";

interface DownloadProps extends Pick<ComponentProps<typeof Button>, "label" | "kind" | "disabled"> {
  path: string;
  request?: DownloadRequest;
  onSaved?(): void;
}

export function DownloadButton({ path, request, onSaved, ...button }: DownloadProps) {
  const download = useDownload();
  const [busy, whileBusy] = useBusy();

  return (
    <Button
      {...button}
      icon={Download}
      busy={busy}
      onPress={() => whileBusy(() => download(path, request).then(onSaved))}
    />
  );
}

interface PayrollProps extends Pick<DownloadProps, "kind" | "disabled" | "onSaved"> {
  of: { statements: string[] } | { paidOn: string };
}

export function PayrollButton({ of, ...button }: PayrollProps) {
  return (
    <DownloadButton
      {...button}
      label="Payroll file"
      path="/payroll/file"
      request={{ body: of, forImport: true }}
    />
  );
}
