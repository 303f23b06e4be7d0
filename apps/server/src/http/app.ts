import { LIMITS } from "@team-mileage/domain";
import Fastify, { LogController } from "fastify";
import { requireSignIn } from "../accounts/require-sign-in.ts";
import type { Context } from "../context.ts";
import { FEATURES } from "../features.ts";
import type { Api, YupTypes } from "./api.ts";
import { notFound, replyWithProblem } from "./problems.ts";
import { addSecurityHeaders } from "./security.ts";
import { validateWithYup } from "./validation.ts";

export async function buildApp(context: Context): Promise<Api> {
  const { config } = context;
  const app = Fastify({
    logger: { level: config.logLevel },
    // A line per request would name private drives by their ids.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: replyWithProblem,
  }).withTypeProvider<YupTypes>();

  validateWithYup(app);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler((request, reply) => replyWithProblem(notFound("page"), request, reply));
  addSecurityHeaders(app, config);
  await requireSignIn(app, context);
  for (const feature of FEATURES) await feature(app, context);
  return app;
}
