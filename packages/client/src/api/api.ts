import { MINUTE_MS } from "@team-mileage/domain";
import { createParser, type EventSourceMessage } from "eventsource-parser";
import type { Platform } from "../platform.ts";
import { ApiError } from "./api-error.ts";
import { retryDelayMs } from "./backoff.ts";
import { type Call, type Method, type RequestOptions, readJson } from "./http.ts";

const DOWNLOAD_MS = 10 * MINUTE_MS;
/** A stream with no event or heartbeat for this long is taken for dead. */
const STREAM_SILENCE_MS = 1.5 * MINUTE_MS;

interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  type: string;
  fileName: string | undefined;
}

interface StreamHandlers {
  onEvent(event: EventSourceMessage): void;
  /** On each connection. Events may have been missed before it, so this is the time to refetch. */
  onOpen?(): void;
  onClose?(): void;
}

/** Any endpoint of the server. Failures are thrown as ApiError. */
export interface Api {
  request<Reply = unknown>(method: Method, path: string, options?: RequestOptions): Promise<Reply>;
  /** A file, such as a report as PDF. */
  download(method: Method, path: string, options?: RequestOptions): Promise<Download>;
  /** Follows server-sent events, reconnecting until it is refused or the returned function is called. */
  listen(path: string, handlers: StreamHandlers): () => void;
}

async function readFile(response: Response, alive: (ms: number) => void): Promise<Download> {
  alive(DOWNLOAD_MS);
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    type: response.headers.get("content-type") ?? "application/octet-stream",
    fileName: /filename="?([^";]+)/.exec(response.headers.get("content-disposition") ?? "")?.[1],
  };
}

async function readEvents(response: Response, alive: (ms: number) => void, { onEvent }: StreamHandlers) {
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = response.body?.getReader();
  while (reader) {
    alive(STREAM_SILENCE_MS);
    const { done, value } = await reader.read();
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

export function createApi(platform: Platform, call: <Result>(call: Call<Result>) => Promise<Result>): Api {
  return {
    request: (method, path, options) => call({ ...options, method, path, read: readJson }),
    download: (method, path, options) => call({ ...options, method, path, read: readFile }),
    listen(path, handlers) {
      const stopping = new AbortController();
      let cancelRetry = () => {};
      let failures = 0;
      async function connect() {
        const error = await call({
          method: "GET",
          path,
          signal: stopping.signal,
          read(response, alive) {
            failures = 0;
            handlers.onOpen?.();
            return readEvents(response, alive, handlers);
          },
        }).catch((error: unknown) => error);
        if (stopping.signal.aborted) return;
        handlers.onClose?.();
        if (error instanceof ApiError && error.failure === "refused") return;
        failures += 1;
        cancelRetry = platform.setTimer(connect, retryDelayMs(error, failures));
      }
      void connect();
      return () => {
        stopping.abort();
        cancelRetry();
      };
    },
  };
}
