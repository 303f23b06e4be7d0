import { parentPort, workerData } from "node:worker_threads";
import { drawDocument } from "./draw-document.ts";

parentPort?.postMessage(await drawDocument(workerData));
