import { parseInput } from "@team-mileage/domain";
import type { AnySchema } from "yup";
import type { Api } from "./api.ts";

/** Checks requests with the same yup schemas that the app's forms use. */
export function validateWithYup(app: Api): void {
  // Many clients name JSON on every request, with or without a body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );

  app.setValidatorCompiler<AnySchema>(({ schema, httpPart }) => (input) => {
    // A form sends its empty filters as `?member=&from=`.
    const given =
      httpPart === "querystring"
        ? Object.fromEntries(Object.entries(input).filter(([, value]) => value !== ""))
        : (input ?? {});
    try {
      return { value: parseInput(schema, given) };
    } catch (error) {
      return { error: error as Error };
    }
  });
}
