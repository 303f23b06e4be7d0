import type { Drive, DriveEdit } from "@team-mileage/client";
import { useLogbook } from "../../data";
import { toast } from "../../ui";

export interface DriveProps {
  drive: Drive;
}

export interface DriveSheetProps extends DriveProps {
  onClose(): void;
}

/** Saves a change to a drive, and says so with an undo. */
export function useDriveEdit({ id }: Drive) {
  const logbook = useLogbook();
  return async (edit: DriveEdit, message: string) => toast(message, await logbook.editDrive(id, edit));
}
