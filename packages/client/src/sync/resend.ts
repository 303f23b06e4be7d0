// After a backup is restored, the device holds records that the server once acknowledged and has lost.
import { newerFields, type OwnedRecord } from "@team-mileage/domain";
import type { Ledger } from "../logbook/ledger.ts";
import { LANES, type Row } from "../logbook/row.ts";

const PAGE = 500;

/** The resend is pending like any change, so the record keeps showing as it did. */
function resend(ledger: Ledger, record: OwnedRecord): void {
  const lane = record.kind === "drive" ? LANES.resentDrives : LANES.resentFirst;
  ledger.enqueue([{ op: { type: "resend", record } }], lane);
}

const isFromBefore = (ledger: Ledger, row: Row) => row.restores < ledger.progress.restores;

/** Call before the server's copy replaces the one in the row. */
export function resendIfAhead(ledger: Ledger, row: Row, servers: OwnedRecord): void {
  const held = row.confirmed;
  if (held && isFromBefore(ledger, row) && newerFields(held, servers).length > 0) {
    resend(ledger, held);
  }
}

/** Once everything has been pulled again: resends the records that did not come. */
export async function resendMissing(ledger: Ledger): Promise<void> {
  const prefix = ledger.layout.row("");
  let after: string | undefined;
  do {
    await ledger.flush();
    const entries: { key: string; value: Row }[] = await ledger.writer.scan<Row>({
      prefix,
      after,
      limit: PAGE,
    });
    const missing = entries.filter(({ value }) => isFromBefore(ledger, value)).map(({ value }) => value.key);
    await ledger.load(missing);
    for (const row of missing.map((key) => ledger.row(key))) {
      if (row.confirmed) resend(ledger, row.confirmed);
      row.confirmed = null;
    }
    after = entries.at(-1)?.key;
  } while (after);
}
