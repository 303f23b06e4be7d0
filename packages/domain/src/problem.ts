export type ProblemCode =
  | "invalid"
  | "unauthenticated"
  | "forbidden"
  | "not-found"
  | "conflict"
  | "too-large"
  | "throttled"
  | "unavailable";

export interface ProblemDetail {
  code: ProblemCode;
  message: string;
  field?: string;
}

/** An expected refusal, with words fit to show beside the field that caused it. */
export class Problem extends Error implements ProblemDetail {
  readonly code: ProblemCode;
  readonly field: string | undefined;

  constructor(code: ProblemCode, message: string, field?: string) {
    super(message);
    this.name = "Problem";
    this.code = code;
    this.field = field;
  }

  toJSON(): ProblemDetail {
    return { code: this.code, message: this.message, field: this.field };
  }
}
