import { type ReactNode, useState } from "react";
import { Button, numberText } from "../../ui";

interface ShowMoreProps<Item> {
  items: readonly Item[];
  first?: number;
  children(shown: readonly Item[]): ReactNode;
}

/** Draws the start of a list, and more of it on request. */
export function ShowMore<Item>({ items, first = 100, children }: ShowMoreProps<Item>) {
  const [count, setCount] = useState(first);
  const hidden = items.length - count;
  return (
    <>
      {children(items.slice(0, count))}
      {hidden > 0 && (
        <Button
          kind="link"
          label={`Show more (${numberText(hidden)} left)`}
          onPress={() => setCount(count + 100)}
        />
      )}
    </>
  );
}
