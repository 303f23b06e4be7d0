import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** In a browser, runs the action named by a key, unless the key is meant for a field or a sheet. */
export function useKeys(actions: Record<string, (() => void) | undefined>) {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const held = event.repeat || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    const taken =
      (event.target as Element).closest("input, textarea") ?? document.querySelector("[aria-modal]");
    if (!action || held || taken) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.addEventListener("keydown", press);
    return () => document.removeEventListener("keydown", press);
  }, []);
}
