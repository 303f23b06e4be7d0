import rateLimit from "@fastify/rate-limit";
import { MINUTE_MS } from "@team-mileage/domain";
import type { Context } from "../context.ts";
import type { Api } from "../http/api.ts";
import { Throttled } from "./throttle.ts";

/**
 * Limits each signed-in user's requests. The count is kept in memory so that it costs no query:
 * each of several processes allows the full number.
 */
export async function limitRequests(app: Api, { config }: Context) {
  const max = config.requestsPerMinute;
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.actor.user.id,
  });

  app.addHook("onRequest", async (request) => {
    if (!request.actor) return;
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return;
    throw new Throttled(
      `You can make at most ${max.toLocaleString("en-US")} requests a minute.`,
      counted.ttl,
    );
  });

  app.addHook("onError", async (_request, reply, error) => {
    if (error instanceof Throttled) reply.header("retry-after", error.waitS);
  });
}
