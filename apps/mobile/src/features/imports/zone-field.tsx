import { timeZoneNames } from "@team-mileage/domain";
import { useMemo } from "react";
import { SelectField, zoneText } from "../../ui";

export function ZoneField(props: { value: string; hint: string; onChange(zone: string): void }) {
  const options = useMemo(() => timeZoneNames().map((value) => ({ value, label: zoneText(value) })), []);
  return <SelectField label="Time zone" options={options} {...props} />;
}
