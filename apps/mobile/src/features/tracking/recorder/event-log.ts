// What tracking did and when, for the driver and whoever helps them. It holds no places and no distances.
import type { LocalData } from "@team-mileage/client";

const LOG = "tracking/events";
/** About a week of a busy driver's. */
const KEPT = 600;

export interface LogEntry {
  at: number;
  text: string;
}

export const readLog = async (local: LocalData) => (await local.get<LogEntry[]>(LOG)) ?? [];

export async function addToLog(local: LocalData, texts: string[]): Promise<void> {
  if (texts.length === 0) return;
  const entries = texts.map((text) => ({ at: Date.now(), text }));
  await local.set(LOG, [...(await readLog(local)), ...entries].slice(-KEPT));
}

/** An error's message can quote a position, so only its code or kind is logged. */
export function kindOf(error: unknown): string {
  const { code, name } = Object(error);
  return String(code ?? name ?? "unknown");
}
