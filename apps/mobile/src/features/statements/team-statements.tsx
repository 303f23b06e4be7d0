import type { Page, StatementSummary } from "@team-mileage/domain";
import { ServerRead, useServerRead } from "../../data";
import { EmptyState } from "../../ui";
import { ByDay } from "../history/by-day";
import { OlderAndNewer, useCursors } from "../history/older-and-newer";
import { PayrollButton } from "./download-button";
import { StatementRow } from "./statement-row";

/** Every statement of the team, by the day of its last step. */
export function TeamStatements() {
  const cursors = useCursors();
  const read = useServerRead<Page<StatementSummary>>(
    "/statements",
    { cursor: cursors.current },
    { keepPrevious: true },
  );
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
          <ByDay
            aside={(paidOn, ofDay) =>
              ofDay.some(({ status }) => status === "paid") && <PayrollButton kind="link" of={{ paidOn }} />
            }
            items={items}
            instantOf={({ steps }) => steps.at(-1)?.at ?? ""}
          >
            {(statement) => <StatementRow key={statement.id} statement={statement} />}
          </ByDay>
          <OlderAndNewer cursors={cursors} next={next} />
        </>
      )}
    </ServerRead>
  );
}
