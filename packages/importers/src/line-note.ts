import { Problem } from "@team-mileage/domain";

/** Where in a file something stands. */
export interface Position {
  line: number;
  /** In a workbook with several sheets. */
  sheet?: string;
}

export interface LineNote extends Position {
  message: string;
}

export const noteAt = ({ line, sheet }: Position, message: string): LineNote =>
  sheet === undefined ? { line, message } : { line, sheet, message };

export const describePosition = ({ line, sheet }: Position) =>
  sheet === undefined ? `Line ${line}` : `${sheet}, row ${line}`;

/** Refuses the whole file for what one line holds. */
export const refusal = (note: LineNote) =>
  new Problem("invalid", `${describePosition(note)}: ${note.message}`);

/** A value from the file, as a message shows it. */
export const quoted = (value: string) => `"${value.length > 40 ? `${value.slice(0, 40)}…` : value}"`;

/** Runs a reader for one line, and gives the reason if it refuses. */
export function refusalOf(read: () => void): string | null {
  try {
    read();
    return null;
  } catch (error) {
    if (error instanceof Problem) return error.message;
    throw error;
  }
}

export function invalid(message: string): never {
  throw new Problem("invalid", message);
}
