import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { useVehicles } from "../../data";
import { Button, Chip, dateText, FilterChip, IconButton, Stack, space, Text, TextField } from "../../ui";
import { type LogFilter, type LogView, VIEWS } from "./log-filter";

interface LogControlsProps {
  filter: LogFilter;
  onChange(change: Partial<LogFilter>): void;
  searching: boolean;
  onSearching(searching: boolean): void;
  /** Left out while the driver is selecting already. */
  onSelect?(): void;
}

const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value: value as LogView, label }));

export function LogControls({ filter, onChange, searching, onSearching, onSelect }: LogControlsProps) {
  const vehicles = useVehicles();
  const month = filter.month && dateText(`${filter.month}-01`, "month");
  const tools = (
    <>
      <IconButton
        label={searching ? "Stop searching" : "Search"}
        icon={searching ? X : Search}
        onPress={() => {
          onSearching(!searching);
          onChange({ search: "" });
        }}
      />
      {onSelect && <Button kind="link" label="Select" onPress={onSelect} />}
    </>
  );
  return (
    <Stack gap="sm">
      {onSelect && (
        <Stack row gap="none" style={styles.heading}>
          <Text variant="title" level={2} style={styles.title}>
            Log
          </Text>
          {tools}
        </Stack>
      )}
      <Stack row wrap gap="sm">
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
        {!onSelect && tools}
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

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, marginRight: -space.md, marginBottom: -space.xs },
  title: { flex: 1 },
});
