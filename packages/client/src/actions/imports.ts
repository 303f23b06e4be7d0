import { LIMITS, Problem, vehicleFields } from "@team-mileage/domain";
import { LANES } from "../logbook/row.ts";
import type { Snapshot } from "../logbook/snapshot.ts";
import { driveCompleter, driveEdit, type NewDrive } from "./drives.ts";
import { checkRoom } from "./settings.ts";
import { type Transact, type Undoable, writeChange, writeEach } from "./write.ts";

export type ImportedDrive = Omit<NewDrive, "id"> & {
  /** In place of `vehicleId`: the name of a vehicle to make. Drives that give the same name share it. */
  newVehicle?: string;
};

export interface ImportActions {
  /** Saves all of the drives or none, under fresh ids. They sync behind ordinary edits. */
  importDrives(
    drives: readonly ImportedDrive[],
    onProgress?: (done: number) => void,
  ): Promise<Undoable & { importId: string }>;
  /** Deletes the drives whose `origin.importId` this is, and says how many they were. */
  undoImport(importId: string): Promise<number>;
}

const DRIVES_PER_STEP = 200;

export function importActions(transact: Transact, loaded: () => Promise<Snapshot>): ImportActions {
  async function undoImport(importId: string) {
    const drives = (await loaded()).drives.filter(({ origin }) => origin.importId === importId);
    await transact((ledger) => {
      const deletedAt = ledger.platform.now();
      const changes = drives.map(({ id }) => [driveEdit(id, { deletedAt })]);
      return writeEach(ledger, changes, { lane: LANES.bulk });
    });
    return drives.length;
  }

  async function importDrives(drives: readonly ImportedDrive[], onProgress?: (done: number) => void) {
    if (drives.length > LIMITS.importDrives) {
      const limit = LIMITS.importDrives.toLocaleString("en-US");
      throw new Problem("too-large", `An import can hold at most ${limit} drives.`);
    }
    const importId = await transact(async (ledger) => {
      const { newId } = ledger.platform;
      const importId = newId();
      const names = new Set(drives.flatMap(({ newVehicle }) => newVehicle ?? []));
      const vehicleIds = new Map([...names].map((name) => [name, newId()]));
      await checkRoom(ledger, "vehicle", names.size);
      for (const [name, id] of vehicleIds) {
        writeChange(ledger, [{ type: "create", kind: "vehicle", id, fields: vehicleFields({ name }) }], {});
      }
      const complete = await driveCompleter(ledger);
      for (const [index, { newVehicle, ...drive }] of drives.entries()) {
        const vehicleId = newVehicle === undefined ? drive.vehicleId : vehicleIds.get(newVehicle);
        const origin = { ...drive.origin, source: "import", importId } as const;
        try {
          writeChange(ledger, [complete({ ...drive, id: newId(), vehicleId, origin })], { lane: LANES.bulk });
        } catch (error) {
          if (!(error instanceof Problem)) throw error;
          throw new Problem(error.code, `Drive ${index + 1}: ${error.message}`, error.field);
        }
        if ((index + 1) % DRIVES_PER_STEP !== 0) continue;
        // Waiting for the store also lets the screen draw.
        await ledger.flush();
        onProgress?.(index + 1);
      }
      return importId;
    });
    onProgress?.(drives.length);
    return { importId, undo: async () => void (await undoImport(importId)) };
  }

  return { importDrives, undoImport };
}
