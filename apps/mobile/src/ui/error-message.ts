import { Problem } from "@team-mileage/domain";

/** The one place where a failure becomes words. */
export function errorMessage(error: unknown): string {
  if (error instanceof Problem) return error.message;
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
