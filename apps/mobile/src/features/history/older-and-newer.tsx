import { useState } from "react";
import { Button, Stack } from "../../ui";

/** The cursors of the pages passed so far. */
export function useCursors() {
  const [trail, setTrail] = useState<string[]>([]);
  return {
    current: trail.at(-1),
    older: (next: string) => setTrail([...new Set([...trail, next])]),
    newer: () => setTrail(trail.slice(0, -1)),
  };
}

export function OlderAndNewer({
  cursors,
  next,
}: {
  cursors: ReturnType<typeof useCursors>;
  next: string | null;
}) {
  if (!cursors.current && !next) return null;
  return (
    <Stack row gap="sm" justify="flex-end">
      <Button label="Newer" disabled={!cursors.current} onPress={cursors.newer} />
      <Button label="Older" disabled={!next} onPress={() => next && cursors.older(next)} />
    </Stack>
  );
}
