import { localDate, type Page, type StatementSummary } from "@team-mileage/domain";
import { ServerRead, useAccount, useServerRead } from "../../data";
import { dateText, EmptyState, Section } from "../../ui";
import { OlderAndNewer, useCursors } from "../history/older-and-newer";
import { StatementRow } from "./statement-row";

/** Every statement of the team, by the day of its last step. */
export function TeamStatements() {
  const { timeZone } = useAccount().team;
  const cursors = useCursors();
  const read = useServerRead<Page<StatementSummary>>(
    "/statements",
    { cursor: cursors.current },
    { keepPrevious: true },
  );
  const dayOf = ({ steps }: StatementSummary) => localDate(Date.parse(steps.at(-1)?.at ?? ""), timeZone);
  return (
    <ServerRead read={read} what="the statements">
      {({ items, next }) => (
        <>
          {items.length === 0 && (
            <EmptyState
              title="No statements yet"
              message="Drivers submit them from their own Statements tab."
            />
          )}
          {[...new Set(items.map(dayOf))].map((day) => (
            <Section key={day} title={dateText(day, "full")}>
              {items
                .filter((statement) => dayOf(statement) === day)
                .map((statement) => (
                  <StatementRow key={statement.id} statement={statement} />
                ))}
            </Section>
          ))}
          <OlderAndNewer cursors={cursors} next={next} />
        </>
      )}
    </ServerRead>
  );
}
