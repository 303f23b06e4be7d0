import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useSnapshot, useSyncStatus } from "../../data";
import { countText, instantText, Key, Row } from "../../ui";

const STATES = {
  offline: "Offline",
  failing: "Failing",
  signedOut: "Paused",
};

/** Where sync stands. */
export function SyncRow({ onPress }: { onPress?(): void }) {
  const connection = useSyncStatus("connection");
  const waiting = useSyncStatus("waiting");
  const lastSyncAt = useSyncStatus("lastSyncAt");
  const refused = useSnapshot(({ needsAttention }) => needsAttention.length);
  const detail = [
    refused > 0 && `${countText(refused, "change")} refused`,
    waiting > 0 && `${countText(waiting, "change")} waiting`,
    lastSyncAt !== null && `Last synced ${instantText(lastSyncAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");

  function state() {
    if (refused > 0) return <Key tone="danger" label="Needs attention" />;
    if (connection !== "online" && connection !== "unknown")
      return <Key tone="warning" label={STATES[connection]} />;
    return waiting > 0 || connection === "unknown" ? (
      <Key label="Syncing" />
    ) : (
      <Key tone="business" label="Up to date" />
    );
  }

  return <Row icon={RefreshCw} title="Sync" detail={detail} value={state()} onPress={onPress} />;
}
