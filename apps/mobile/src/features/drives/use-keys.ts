import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** In a browser, runs the action named by a key, unless the key is meant for a field. */
export function useKeys(actions: Record<string, (() => void) | undefined>) {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const held = event.repeat || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (!action || held || (event.target as Element).closest("input, textarea")) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.addEventListener("keydown", press);
    return () => document.removeEventListener("keydown", press);
  }, []);
}
