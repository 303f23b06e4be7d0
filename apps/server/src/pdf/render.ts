import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Problem } from "@team-mileage/domain";
import pLimit from "p-limit";
import type { PdfDocument } from "./document.ts";

export const PDF_TYPE = "application/pdf";

const AT_ONCE = 2;
const MOST_WAITING = 20;
const inTurn = pLimit(AT_ONCE);

/**
 * Draws a document in a thread of its own, which ends with the job and gives all its memory back.
 * Pass a large document as a function, so that its rows are loaded only when its turn has come.
 */
export async function renderPdf(source: PdfDocument | (() => Promise<PdfDocument>)): Promise<Buffer> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new Problem("throttled", "The server is busy making other PDFs. Try again in a minute.");
  }
  return inTurn(async () => {
    const workerData = typeof source === "function" ? await source() : source;
    const worker = new Worker(new URL("./worker.ts", import.meta.url), { workerData, execArgv: [] });
    const [bytes] = await once(worker, "message");
    return Buffer.from(bytes);
  });
}
