import type { Drive, Logbook } from "@team-mileage/client";
import { driveDate, formatDecimal, toHundredths } from "@team-mileage/domain";
import { useEffect, useMemo, useState } from "react";
import { useAccount, useDrives, useLogbook } from "../../data";
import { Button, Confirm, countText, distanceText, Row, rangeText, Section, toast } from "../../ui";

const FILE_NAMES = "importedFiles";
type FileName = { importId: string; name: string };

/** File names stay on the device. Other devices know an import by its dates. */
export const rememberImport = (logbook: Logbook, importId: string, name: string) =>
  logbook.local.append(FILE_NAMES, [{ importId, name } satisfies FileName]);

export function PastImports({ onUndone }: { onUndone(): void }) {
  const logbook = useLogbook();
  const drives = useDrives();
  const { unit } = useAccount().team;
  const [names, setNames] = useState<FileName[]>([]);
  const [undoing, setUndoing] = useState<{ id: string; count: number } | null>(null);
  useEffect(() => {
    logbook.local.items<FileName>(FILE_NAMES).then(setNames, () => {});
  }, [logbook]);

  const imports = useMemo(() => {
    const byId = new Map<
      string,
      { id: string; newest: Drive; oldest: Drive; count: number; hundredths: number }
    >();
    for (const drive of drives) {
      const id = drive.origin.importId;
      if (!id) continue;
      const found = byId.get(id) ?? { id, newest: drive, oldest: drive, count: 0, hundredths: 0 };
      found.oldest = drive;
      found.count += 1;
      found.hundredths += toHundredths(drive.distance.metres, unit);
      byId.set(id, found);
    }
    return [...byId.values()];
  }, [drives, unit]);

  async function undo(importId: string) {
    toast(`Removed ${countText(await logbook.undoImport(importId), "drive")}.`);
    onUndone();
  }

  return (
    <>
      {imports.length > 0 && (
        <Section title="Past imports">
          {imports.map(({ id, newest, oldest, count, hundredths }) => {
            const dates = rangeText({ from: driveDate(oldest), to: driveDate(newest) });
            const name = names.find(({ importId }) => importId === id)?.name;
            const size = `${countText(count, "drive")}, ${distanceText(formatDecimal(hundredths, 2), unit)}`;
            return (
              <Row
                key={id}
                title={name ?? dates}
                detail={name ? `${dates} · ${size}` : size}
                trailing={
                  <Button
                    kind="link"
                    label="Undo"
                    spokenLabel={`Undo ${name ?? dates}`}
                    onPress={() => setUndoing({ id, count })}
                  />
                }
              />
            );
          })}
        </Section>
      )}
      {undoing && (
        <Confirm
          danger
          title="Undo this import?"
          message={`This removes its ${countText(undoing.count, "drive")}, with any changes made to them since. The vehicles, purposes and favorites that it added stay. You can import the file again.`}
          confirmLabel="Remove the drives"
          onConfirm={() => undo(undoing.id)}
          onClose={() => setUndoing(null)}
        />
      )}
    </>
  );
}
