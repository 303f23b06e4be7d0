import {
  getMotionActivityAsync,
  getMotionActivityPermissionsAsync,
  MotionActivityConfidence,
} from "expo-location";
import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";

const TIMEOUT_MS = 2_000;
/** iOS calls a car at a red light both automotive and stationary, so the first of these wins. */
const ACTIVITIES = ["automotive", "cycling", "running", "walking", "stationary"] as const;

/** The sensors are a help and no more: refused, absent or silent, they say nothing, and never prompt. */
async function sense<Reading>(read: () => Promise<Reading>): Promise<Reading | null> {
  try {
    return (await getMotionActivityPermissionsAsync()).granted ? await read() : null;
  } catch {
    return null;
  }
}

export const readMotion = () =>
  sense(async () => {
    const { activities } = await getMotionActivityAsync({ timeout: TIMEOUT_MS });
    const isLikely = (name: (typeof ACTIVITIES)[number]) =>
      activities[name].detected && activities[name].confidence !== MotionActivityConfidence.Low;
    return ACTIVITIES.find(isLikely) ?? null;
  });

export const countSteps = async (from: number, to: number) =>
  Platform.OS === "ios"
    ? sense(async () => (await Pedometer.getStepCountAsync(new Date(from), new Date(to))).steps)
    : null;
