import { exactObject, Problem, signInSchema, signUpSchema } from "@team-mileage/domain";
import { string } from "yup";
import type { Context } from "../context.ts";
import { type Api, PUBLIC } from "../http/api.ts";
import { verifyPassword } from "./passwords.ts";
import { createSessions } from "./sessions.ts";
import { normalizeEmail, signUp } from "./sign-up.ts";
import { createTokens } from "./tokens.ts";

const refreshSchema = exactObject({ refreshToken: string().max(200).required() });

export async function accountRoutes(app: Api, context: Context) {
  const sessions = createSessions(context, await createTokens(context));

  app.post(
    "/auth/sign-up",
    { config: PUBLIC, schema: { summary: "Make an account, and create or join a team", body: signUpSchema } },
    async ({ body }, reply) => reply.code(201).send(await sessions.start(await signUp(context, body))),
  );

  app.post(
    "/auth/sign-in",
    { config: PUBLIC, schema: { summary: "Sign in with a password", body: signInSchema } },
    async ({ body }) => {
      const user = await context.db
        .selectFrom("users")
        .select(["id", "passwordHash"])
        .where("email", "=", normalizeEmail(body.email))
        .executeTakeFirst();
      const matches = await verifyPassword(body.password, user?.passwordHash ?? null);
      if (!user || !matches) throw new Problem("unauthenticated", "Wrong e-mail or password.", "password");
      return sessions.start(user.id);
    },
  );

  app.post(
    "/auth/refresh",
    { config: PUBLIC, schema: { summary: "Trade a refresh token for new tokens", body: refreshSchema } },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  app.post(
    "/auth/sign-out",
    { config: PUBLIC, schema: { summary: "End a session", body: refreshSchema } },
    async ({ body }, reply) => {
      await sessions.end(body.refreshToken);
      return reply.code(204).send();
    },
  );
}
