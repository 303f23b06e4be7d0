import CloudOff from "lucide-react-native/icons/cloud-off";
import { useLogbook, useSnapshot, useSyncStatus } from "../../data";
import { navigate } from "../../navigation/navigate";
import { Banner, countText, dateText, moneyText, toastError } from "../../ui";

/** Says when changes are not reaching the server. While all is well it says nothing. */
export function SyncNotice() {
  const { sync } = useLogbook();
  const connection = useSyncStatus("connection");
  const message = useSyncStatus("message");
  const waiting = useSyncStatus("waiting");
  const kept = waiting > 0 ? `${countText(waiting, "change")} waiting, saved on this device.` : "";
  if (connection === "offline") {
    return (
      <Banner icon={CloudOff} message={`Offline. ${kept || "You can still classify and add drives."}`} />
    );
  }
  if (connection !== "failing") return null;
  return <Banner message={`${message} ${kept}`} action={{ label: "Try again", onPress: sync.syncNow }} />;
}

export function AttentionNotice() {
  const count = useSnapshot(({ needsAttention }) => needsAttention.length);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={`The server refused ${countText(count, "change")}. Nothing is lost.`}
      action={{ label: "Needs attention", onPress: () => navigate("NeedsAttention") }}
    />
  );
}

const NAMED = 3;

/** The server has the last word on a value, and the driver hears of it when that differs from what they saw. */
export function RepricedNotice() {
  const logbook = useLogbook();
  const drives = useSnapshot(({ repriced }) => repriced);
  if (drives.length === 0) return null;
  const lines = drives.slice(0, NAMED).map(({ date, rate, valueCents, shownCents }) => {
    const day = dateText(date, "dayMonth");
    if (!rate || valueCents === null || shownCents === null) return `${day}: no rate yet.`;
    return `${day}: ${moneyText(valueCents, rate.currency)}, not ${moneyText(shownCents, rate.currency)}.`;
  });
  if (drives.length > NAMED) lines.push(`And ${countText(drives.length - NAMED, "more", "more")}.`);
  const dismiss = () => logbook.dismissRepriced(drives.map(({ id }) => id)).catch(toastError);
  return (
    <Banner
      title={`The server valued ${countText(drives.length, "drive")} differently`}
      message={lines.join("\n")}
      action={{ label: "Got it", onPress: dismiss }}
    />
  );
}
