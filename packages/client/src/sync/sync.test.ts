import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { errorOf, unreachable } from "../api/api-error.ts";
import type { Progress } from "../logbook/layout.ts";
import { nodePlatform } from "../testing/index.ts";
import type { ExchangeOptions } from "./exchange.ts";
import { Sync } from "./sync.ts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function syncWith(answer: (options: ExchangeOptions) => Promise<boolean>) {
  const exchange = vi.fn(answer);
  return { exchange, sync: new Sync(nodePlatform(), exchange) };
}
const waiting = (count: number, changes = count) =>
  ({ changes, waiting: count, more: false, lastSyncAt: null }) as Progress;
const replyOf =
  (status: number, headers = {}) =>
  async () => {
    const reply = Response.json({ code: "unavailable", detail: "Try later." }, { status, headers });
    throw await errorOf(reply, "/sync", Date.now());
  };

test("after an hour's outage that nothing announces the end of, sync resumes within 5 seconds", async () => {
  const { sync, exchange } = syncWith(() => Promise.reject(unreachable("/sync")));
  sync.start();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(sync.snapshot().connection).toBe("offline");
  exchange.mockResolvedValue(false);
  await vi.advanceTimersByTimeAsync(5_000);
  expect(sync.snapshot()).toMatchObject({ connection: "online", message: null });
});

test.for([408, 429, 500, 503])("a server that answers %i is tried ever more rarely", async (status) => {
  const { sync, exchange } = syncWith(replyOf(status));
  sync.start();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(exchange.mock.calls.length).toBeGreaterThan(10);
  expect(exchange.mock.calls.length).toBeLessThan(30);
  expect(sync.snapshot()).toMatchObject({ connection: "failing", message: "Try later." });
});

test("Retry-After is honoured, whoever asks meanwhile", async () => {
  const { sync, exchange } = syncWith(replyOf(429, { "retry-after": "30" }));
  sync.start();
  await vi.advanceTimersByTimeAsync(29_000);
  sync.observe(waiting(1));
  await sync.syncNow();
  expect(exchange).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(2_000);
  expect(exchange).toHaveBeenCalledTimes(2);
});

test("a request that hangs is given up as soon as the network returns", async () => {
  const { sync, exchange } = syncWith(async () => false);
  exchange.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );
  sync.start();
  await vi.advanceTimersByTimeAsync(3_000);
  expect((await sync.syncNow()).connection).toBe("online");
});

test("a change made just as the last one is answered goes at once, not with the next poll", async () => {
  const { sync, exchange } = syncWith(async () => false);
  sync.observe(waiting(1));
  sync.start();
  await vi.advanceTimersByTimeAsync(1_000);
  sync.observe(waiting(1, 2));
  await vi.advanceTimersByTimeAsync(1_000);
  expect(exchange).toHaveBeenCalledTimes(2);
});

test("a run of changes goes in one request, and a stopped sync sets no timer", async () => {
  const { sync, exchange } = syncWith(async () => false);
  sync.start();
  await vi.advanceTimersByTimeAsync(1);
  for (const count of [1, 2, 3]) sync.observe(waiting(count));
  await vi.advanceTimersByTimeAsync(1_000);
  expect(exchange).toHaveBeenCalledTimes(2);
  sync.stop();
  sync.observe(waiting(4));
  await sync.syncNow();
  expect(vi.getTimerCount()).toBe(0);
});
