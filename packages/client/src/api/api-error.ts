import { Problem, type ProblemCode } from "@team-mileage/domain";

/**
 * - `offline`: no answer came from the server.
 * - `busy`: the server asks to try later.
 * - `signIn`: the session has ended.
 * - `refused`: the same request would be refused again.
 */
export type Failure = "offline" | "busy" | "signIn" | "refused";

interface Details {
  field?: string;
  status?: number;
  retryAfterMs?: number;
  timedOut?: boolean;
  cause?: unknown;
}

/** A request that failed. Like every Problem, its message is fit to show. */
export class ApiError extends Problem {
  readonly failure: Failure;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;
  readonly timedOut: boolean;

  constructor(failure: Failure, code: ProblemCode, message: string, details: Details = {}) {
    super(code, message, details.field);
    this.failure = failure;
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
    this.timedOut = details.timedOut ?? false;
    this.cause = details.cause;
  }
}

export function unreachable(path: string, details: Details = {}): ApiError {
  const message = path.startsWith("/auth/")
    ? "Can't reach sign-in, try again."
    : "Can't reach the server. Check your connection and try again.";
  return new ApiError("offline", "unavailable", message, details);
}

export const signInAgain = () => new ApiError("signIn", "unauthenticated", "Sign in again to continue.");

function retryAfterMs(header: string | null, now: number): number | undefined {
  if (!header) return undefined;
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return ms > 0 ? ms : undefined;
}

/** The error for a reply that is not a success. */
export async function errorOf(response: Response, path: string, now: number): Promise<ApiError> {
  const { status } = response;
  const problem = await response.json().catch(() => null);
  const wait = retryAfterMs(response.headers.get("retry-after"), now);
  const details = { status, field: problem?.field, retryAfterMs: wait };
  if (status === 403) return new ApiError("refused", "forbidden", "Not allowed.", details);
  if (typeof problem?.code !== "string" || typeof problem.detail !== "string") {
    // Not our server's words: a proxy's, or a hotel network's. They end no session.
    return status === 413
      ? new ApiError("refused", "too-large", "That is too large for the server.", details)
      : unreachable(path, details);
  }
  if (status >= 500 && path.startsWith("/auth/sign-")) return unreachable(path, details);
  const later = status >= 500 || status === 408 || status === 429;
  return new ApiError(later ? "busy" : "refused", problem.code, problem.detail, details);
}
