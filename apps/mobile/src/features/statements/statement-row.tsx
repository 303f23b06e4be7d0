import type { StatementSummary } from "@team-mileage/domain";
import type { ReactNode } from "react";
import { navigate } from "../../navigation/navigate";
import { countText, distanceText, Key, moneyText, Row, Stack, Text } from "../../ui";
import { periodText, STATUS_KEYS } from "./statement-text";

interface StatementRowProps {
  statement: StatementSummary;
  /** In the driver's own list, the period stands in for their name. */
  own?: boolean;
  /** For a list that can act on its rows. All of them then share a status, so none shows it. */
  checkbox?: ReactNode;
}

export function StatementRow({ statement, own, checkbox }: StatementRowProps) {
  const { id, member, status, drives, distance, unit, flagged, selfApproved, total, currency } = statement;
  const period = periodText(statement);
  const facts = [...(own ? [] : [period]), countText(drives, "drive"), distanceText(distance, unit)];
  return (
    <Row
      title={own ? period : member}
      detail={
        <Stack row wrap gap="sm">
          <Text variant="caption" color="textMuted">
            {facts.join(" · ")}
          </Text>
          {!checkbox && <Key {...STATUS_KEYS[status]} />}
          {status === "submitted" && flagged > 0 && <Key tone="warning" label={`${flagged} flagged`} />}
          {selfApproved && <Key tone="warning" label="Self-approved" />}
        </Stack>
      }
      value={moneyText(total, currency)}
      leading={checkbox}
      onPress={() => navigate("Statement", { id })}
    />
  );
}
