import { type ReactNode, useState } from "react";
import { Button } from "./button";
import { numberText } from "./format";

const STEP = 100;

/** The first few of a list that may run to 100,000, and a button for more. */
export function LongList<Item>(props: {
  items: readonly Item[];
  first: number;
  what: string;
  row(item: Item, index: number): ReactNode;
}) {
  const [shown, setShown] = useState(props.first);
  const rest = props.items.length - shown;
  const label = rest > STEP ? `Show ${STEP} more of ${numberText(rest)}` : `Show ${rest} more`;
  return (
    <>
      {props.items.slice(0, shown).map(props.row)}
      {rest > 0 && (
        <Button
          kind="link"
          label={label}
          spokenLabel={`${label}: ${props.what}`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
