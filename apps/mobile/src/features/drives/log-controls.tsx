import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useVehicles } from "../../data";
import { Button, Chip, dateText, FilterChip, IconButton, Stack, TextField } from "../../ui";
import { type LogFilter, type LogView, VIEWS } from "./log-filter";

interface LogControlsProps {
  filter: LogFilter;
  onChange(change: Partial<LogFilter>): void;
  /** Left out while the driver is selecting already. */
  onSelect?(): void;
}

const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value: value as LogView, label }));

export function LogControls({ filter, onChange, onSelect }: LogControlsProps) {
  const vehicles = useVehicles();
  const [searching, setSearching] = useState(filter.search !== "");
  const month = filter.month && dateText(`${filter.month}-01`, "month");
  return (
    <Stack gap="sm">
      <Stack row gap="none" align="flex-start">
        <Stack row wrap fill gap="sm">
          <FilterChip
            label="Classification"
            allLabel="Classified"
            options={VIEW_OPTIONS}
            value={filter.view}
            onChange={(view) => onChange({ view })}
          />
          {(vehicles.length > 1 || filter.vehicleId) && (
            <FilterChip
              label="Vehicle"
              allLabel="All vehicles"
              options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
              value={filter.vehicleId}
              onChange={(vehicleId) => onChange({ vehicleId })}
            />
          )}
          {month && (
            <Chip
              active
              label={month}
              spokenLabel={`Only ${month}`}
              icon={X}
              onPress={() => onChange({ month: null })}
            />
          )}
        </Stack>
        <IconButton
          label={searching ? "Stop searching" : "Search"}
          icon={searching ? X : Search}
          onPress={() => {
            setSearching(!searching);
            onChange({ search: "" });
          }}
        />
        {onSelect && <Button kind="link" label="Select" onPress={onSelect} />}
      </Stack>
      {searching && (
        <TextField
          label="Search drives"
          placeholder="A place, note, purpose or vehicle"
          inputMode="search"
          autoCorrect={false}
          autoFocus
          value={filter.search}
          onChange={(search) => onChange({ search })}
        />
      )}
    </Stack>
  );
}
