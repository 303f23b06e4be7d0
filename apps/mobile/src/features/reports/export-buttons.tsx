import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { Button, Stack, toastError, useWide } from "../../ui";
import type { Filter } from "./filter";
import { useExport } from "./use-export";

interface ExportProps {
  filter: Filter;
  /** There are more drives than an itemised PDF holds, so the custom sheet offers a summary instead. */
  tooLong: boolean;
  onCustomPdf(): void;
}

export function ExportButtons({ filter, tooLong, onCustomPdf }: ExportProps) {
  const save = useExport(filter);
  const [busy, setBusy] = useState({ pdf: false, csv: false });
  const wide = useWide();

  async function start(format: "csv" | "pdf") {
    if (format === "pdf" && tooLong) return onCustomPdf();
    setBusy((before) => ({ ...before, [format]: true }));
    await save(format).catch(toastError);
    setBusy((before) => ({ ...before, [format]: false }));
  }

  const style = wide ? undefined : { flexGrow: 1 };
  return (
    <Stack row wrap gap="sm">
      {(["pdf", "csv"] as const).map((format) => (
        <Button
          key={format}
          kind={format === "pdf" ? "primary" : "outlined"}
          label={`${wide ? "Export " : ""}${format.toUpperCase()}`}
          spokenLabel={`Export ${format.toUpperCase()}`}
          icon={Download}
          busy={busy[format]}
          onPress={() => start(format)}
          style={style}
        />
      ))}
      <Button label="Custom PDF" onPress={onCustomPdf} style={style} />
    </Stack>
  );
}
