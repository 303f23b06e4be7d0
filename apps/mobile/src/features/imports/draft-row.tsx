import { driveDate, ownLabel } from "@team-mileage/domain";
import type { Draft } from "@team-mileage/importers";
import { useAccount, useFavorites } from "../../data";
import { dateText, distanceText, Row, timeText } from "../../ui";

export function whenText(draft: Draft): string {
  const date = dateText(driveDate(draft));
  return draft.clock === "date" ? date : `${date}, ${timeText(draft.times.startAt, draft.times.timeZone)}`;
}

export function DraftRow({ draft }: { draft: Draft }) {
  const favorites = useFavorites();
  const { unit } = useAccount().team;
  return (
    <Row
      title={`${ownLabel(draft.start, favorites)} to ${ownLabel(draft.end, favorites)}`}
      detail={`${whenText(draft)} · ${draft.classification.status}`}
      value={distanceText(draft.distance.metres, unit)}
    />
  );
}
