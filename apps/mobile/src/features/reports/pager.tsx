import type { Report } from "@team-mileage/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { IconButton, numberText, Stack, Text } from "../../ui";
import type { usePages } from "./use-pages";

export function Pager({
  report: { items, next, totals },
  pages,
}: {
  report: Report;
  pages: ReturnType<typeof usePages>;
}) {
  const { skipped, back, forward } = pages;
  if (skipped === 0 && !next) return null;
  const [first, last] = [skipped + 1, skipped + items.length].map((place) =>
    numberText(Math.min(place, totals.drives)),
  );
  return (
    <Stack row gap="none" justify="flex-end">
      <Text color="textMuted">
        {first}–{last} of {numberText(totals.drives)}
      </Text>
      <IconButton label="Newer drives" icon={ChevronLeft} disabled={skipped === 0} onPress={back} />
      <IconButton
        label="Older drives"
        icon={ChevronRight}
        disabled={!next}
        onPress={() => next && forward(next)}
      />
    </Stack>
  );
}
