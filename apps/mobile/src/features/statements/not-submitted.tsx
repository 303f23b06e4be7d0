import type { Unsubmitted } from "@team-mileage/domain";
import { useAccount, useServerRead } from "../../data";
import { navigate } from "../../navigation/navigate";
import { countText, moneyText, Row, Section } from "../../ui";
import { ShowMore } from "./show-more";
import { periodText } from "./statement-text";

/** Whom an admin is still waiting for before last month is closed. */
export function NotSubmitted() {
  const { currency } = useAccount().team;
  const month = useServerRead<Unsubmitted>("/statements/unsubmitted").data;
  if (!month?.members.length) return null;
  const { from, to, members } = month;
  return (
    <Section title={`Not submitted for ${periodText(month)}`} aside={countText(members.length, "member")}>
      <ShowMore items={members} first={10}>
        {(shown) =>
          shown.map(({ id, name, drives, value }) => (
            <Row
              key={id}
              title={name}
              detail={countText(drives, "business drive")}
              value={moneyText(value, currency)}
              onPress={() => navigate("Reports", { member: id, from, to })}
            />
          ))
        }
      </ShowMore>
    </Section>
  );
}
