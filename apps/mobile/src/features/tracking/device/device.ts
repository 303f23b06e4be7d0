import { change, readAccess } from "./access";
import type { Device } from "./contract";
import { countSteps, readMotion } from "./motion";
import { clearNotices, notify, withdraw } from "./notifications";
import { setPower } from "./power";
import { listen, setTurns } from "./tasks";

export const device: Device = {
  background: true,
  listen,
  readAccess,
  change,
  setPower,
  setTurns,
  readMotion,
  countSteps,
  notify,
  withdraw,
  clearNotices,
};
