import { timeZoneNames } from "@team-mileage/domain";
import { useMemo } from "react";
import { SelectField } from "../../ui";

export function ZoneField(props: { value: string; hint: string; onChange(zone: string): void }) {
  const options = useMemo(
    () => timeZoneNames().map((value) => ({ value, label: value.replaceAll("_", " ") })),
    [],
  );
  return <SelectField label="Time zone" options={options} {...props} />;
}
