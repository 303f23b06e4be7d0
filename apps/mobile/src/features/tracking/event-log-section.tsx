import Share from "lucide-react-native/icons/share";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useLogbook } from "../../data";
import { saveFile } from "../../platform/files";
import { Button, instantText, Row, Section, toastError } from "../../ui";
import { type LogEntry, readLog } from "./recorder/event-log";
import { trackingStatus } from "./recorder/status";

const SHOWN = 12;

export function EventLog() {
  const { local } = useLogbook();
  const [entries, setEntries] = useState<LogEntry[]>([]);
  useEffect(() => {
    const read = () => void readLog(local).then(setEntries, toastError);
    read();
    return trackingStatus.subscribe(read);
  }, [local]);

  function save() {
    const lines = [
      `Team Mileage tracking log, ${Platform.OS} ${Platform.Version}`,
      `Settings: ${JSON.stringify(trackingStatus.snapshot().access)}`,
      ...entries.map(({ at, text }) => `${new Date(at).toISOString()} ${text}`),
    ];
    saveFile("tracking-log.txt", "text/plain", `${lines.join("\n")}\n`).catch(toastError);
  }

  return (
    <Section
      title="Event log"
      aside={
        <Button kind="link" icon={Share} label="Export" spokenLabel="Export the event log" onPress={save} />
      }
      note="The log says what tracking did and when. It holds no coordinates or addresses."
    >
      {entries
        .map((entry, index) => ({ ...entry, number: index }))
        .slice(-SHOWN)
        .reverse()
        .map(({ at, text, number }) => (
          <Row key={number} title={text} detail={instantText(at)} />
        ))}
    </Section>
  );
}
