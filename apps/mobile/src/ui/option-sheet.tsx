import { foldText } from "@team-mileage/domain";
import { useState } from "react";
import { type ChoiceProps, RadioList } from "./choice";
import { TextField } from "./form/text-field";
import { Sheet } from "./sheet";
import { Text } from "./text";

const SEARCH_FROM = 12;
const MOST_SHOWN = 50;

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>(props: ChoiceProps<Value> & { onClose(): void }) {
  const { label, options, value, onChange, onClose } = props;
  const [search, setSearch] = useState("");
  const wanted = foldText(search);
  const matches = options.filter((option) => foldText(option.label).includes(wanted));
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && <TextField label="Search" value={search} onChange={setSearch} />}
      <RadioList
        label={label}
        options={matches.slice(0, MOST_SHOWN)}
        value={value}
        onChange={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
      {matches.length === 0 && <Text color="textMuted">Nothing matches.</Text>}
      {matches.length > MOST_SHOWN && <Text color="textMuted">Search to see the rest.</Text>}
    </Sheet>
  );
}
