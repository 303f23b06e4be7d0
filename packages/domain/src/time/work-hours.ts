import { weekdayOf } from "./calendar.ts";
import { localDate, localTime } from "./zones.ts";

export interface WorkDay {
  /** 0 is Sunday. */
  weekday: number;
  enabled: boolean;
  /** "HH:mm", included. */
  start: string;
  /** "HH:mm", excluded. At or before `start`, it falls on the next day. */
  end: string;
}

export const NO_WORK_HOURS: WorkDay[] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  enabled: false,
  start: "09:00",
  end: "17:00",
}));

/** All seven days from Sunday on. Those that are not given are off. */
export const wholeWeek = (days: WorkDay[]) =>
  NO_WORK_HOURS.map((off) => days.find(({ weekday }) => weekday === off.weekday) ?? off);

export const isOvernight = ({ start, end }: Pick<WorkDay, "start" | "end">) => end <= start;

/** Whether an instant, on the wall clock of `timeZone`, is outside every shift. Never, while no day is enabled. */
export function isOutsideWorkHours(days: WorkDay[], ms: number, timeZone: string): boolean {
  const shifts = days.filter((day) => day.enabled);
  if (shifts.length === 0) return false;
  const today = weekdayOf(localDate(ms, timeZone));
  const time = localTime(ms, timeZone);
  return !shifts.some(({ weekday, start, end }) => {
    const overnight = isOvernight({ start, end });
    if (weekday === today) return time >= start && (overnight || time < end);
    return overnight && (weekday + 1) % 7 === today && time < end;
  });
}
