import * as BackgroundTask from "expo-background-task";
import {
  GeofencingEventType,
  GeofencingRegionState,
  type LocationObject,
  type LocationRegion,
} from "expo-location";
import * as Notifications from "expo-notifications";
import { defineTask, type TaskManagerTaskBody } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import type { Listener } from "./contract";
import { fixOf } from "./fix-of";
import { keepTimersAlive } from "./keep-alive";
import { TASKS } from "./task-names";

const TURN_EVERY_MINUTES = 15;
/** iOS: no position yet, and it keeps trying. */
const LOCATION_UNKNOWN = 0;

type FenceEvent = { eventType: GeofencingEventType; region: LocationRegion };

// iOS replays a fence's state on every launch, and calls a state that it does not know an exit.
const isExit = ({ eventType, region }: FenceEvent) =>
  eventType === GeofencingEventType.Exit &&
  !(Platform.OS === "ios" && region.state === GeofencingRegionState.Unknown);

export function listen(listener: Listener): void {
  // Android passes each fix to only one of the two tasks, so both feed one handler.
  for (const name of [TASKS.track, TASKS.watch]) {
    defineTask(name, async ({ data, error }: TaskManagerTaskBody<{ locations: LocationObject[] }>) => {
      const fixes = error ? [] : data.locations.map(fixOf);
      if (!error) await listener.fixes(fixes, Platform.OS === "ios" && AppState.currentState !== "active");
      else if (error.code !== LOCATION_UNKNOWN) await listener.failed(String(error.code));
      await keepTimersAlive(fixes);
    });
  }
  defineTask<FenceEvent>(TASKS.fence, async ({ data, error }) => {
    if (error) await listener.failed(String(error.code));
    else if (isExit(data)) await listener.leftFence();
    await keepTimersAlive();
  });
  defineTask(TASKS.turn, async () => {
    await listener.turn();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  async function answer({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    if (actionIdentifier !== "business" && actionIdentifier !== "personal") return;
    await listener.answered(notification.request.identifier, actionIdentifier);
    Notifications.clearLastNotificationResponse();
  }
  // Android uses the task and the listener alike. iOS uses the listener, or keeps a tap that launched the app.
  defineTask<Notifications.NotificationTaskPayload>(TASKS.answer, async ({ data }) => {
    if ("actionIdentifier" in data) await answer(data);
  });
  Notifications.addNotificationResponseReceivedListener(answer);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) void answer(launching);
}

export async function setTurns(wanted: boolean): Promise<void> {
  if (!wanted) return BackgroundTask.unregisterTaskAsync(TASKS.turn);
  await BackgroundTask.registerTaskAsync(TASKS.turn, { minimumInterval: TURN_EVERY_MINUTES });
  if (Platform.OS === "android") await Notifications.registerTaskAsync(TASKS.answer);
}
