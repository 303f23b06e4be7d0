import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type LocalDate, utcDate } from "@team-mileage/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Platform } from "react-native";
import { Button } from "../button";
import { clockText, dateText, today } from "../format";
import { USES_24_HOURS } from "../locale";
import { Sheet } from "../sheet";
import { Stack } from "../stack";
import { useColors } from "../theme";
import { PickerField, type ValueProps } from "./field";

/** Its value is "YYYY-MM-DD" or "HH:mm", or null when empty. */
export interface MomentFieldProps extends ValueProps<string | null> {
  mode: "date" | "time";
  /** It can be emptied again. */
  optional?: boolean;
  latest?: LocalDate;
}

// The pickers work in UTC, where no day has a skipped or repeated hour.
const noonOn = (date: LocalDate) => new Date(`${date}T12:00:00Z`);
const MODES = {
  date: {
    icon: Calendar,
    text: (date: string) => dateText(date),
    toDate: (date: string | null) => noonOn(date ?? today()),
    fromDate: (date: Date) => utcDate(date.getTime()),
  },
  time: {
    icon: Clock,
    text: clockText,
    toDate: (time: string | null) => new Date(`2000-01-01T${time ?? "09:00"}:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
  },
};

export function MomentField({ mode, optional, latest, value, onChange, ...field }: MomentFieldProps) {
  const { icon, text, toDate, fromDate } = MODES[mode];
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const picker = {
    mode,
    value: toDate(value),
    timeZoneName: "UTC",
    maximumDate: latest ? noonOn(latest) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(fromDate(date)),
  };

  function show() {
    if (Platform.OS !== "android") return setOpen(true);
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: USES_24_HOURS,
      ...(optional && { neutralButton: { label: "Clear" }, onNeutralButtonPress: () => onChange(null) }),
    });
  }

  function finish(chosen: string | null) {
    onChange(chosen);
    setOpen(false);
  }

  return (
    <>
      <PickerField {...field} shown={value && text(value)} icon={icon} onPress={show} />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <Stack align="center">
            <DateTimePicker
              {...picker}
              display={mode === "date" ? "inline" : "spinner"}
              accentColor={colors.route}
            />
          </Stack>
          <Button kind="primary" label="Done" onPress={() => finish(fromDate(picker.value))} />
          {optional && <Button kind="plain" label="Clear" onPress={() => finish(null)} />}
        </Sheet>
      )}
    </>
  );
}
