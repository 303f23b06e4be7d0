import { getCountryForTimezone } from "countries-and-timezones";
import countryToCurrency from "country-to-currency";
import type { Unit } from "../money/distance.ts";
import { isSupportedCurrency } from "../money/money.ts";

export const ROLES = ["admin", "driver"] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  teamId: string;
  role: Role;
}

/** What every member knows of their team. */
export interface Team {
  id: string;
  name: string;
  unit: Unit;
  currency: string;
  /** Decides only when mail goes out. */
  timeZone: string;
  activeProgramId: string;
  /** One member only: what they classify is shared with nobody. */
  solo: boolean;
}

/** What an admin knows of their team. */
export interface AdminTeam extends Team {
  inviteCode: string;
  weeklyReport: boolean;
  monthlyReport: boolean;
  reportRecipients: string[];
}

export interface Member {
  id: string;
  displayName: string;
  /** Null for a former member. */
  email: string | null;
  role: Role;
  joinedAt: string;
  leftAt: string | null;
}

export interface Profile extends User {
  /** False for someone who has only ever signed in by link. */
  hasPassword: boolean;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

/** What a new team most likely uses. A zone that names no country, such as UTC, is taken for the US. */
export function teamDefaults(timeZone: string): { inUnitedStates: boolean; unit: Unit; currency: string } {
  const country = getCountryForTimezone(timeZone)?.id ?? "US";
  const currency = countryToCurrency[country as keyof typeof countryToCurrency];
  return {
    inUnitedStates: country === "US",
    unit: country === "US" || country === "GB" ? "mi" : "km",
    currency: isSupportedCurrency(currency) ? currency : "USD",
  };
}

/** An address as it is stored and compared. */
export const normalizeEmail = (email: string) => email.trim().toLowerCase();
