import { LIMITS, localDate, type Member, type Page } from "@team-mileage/domain";
import { useDeferredValue, useState } from "react";
import { ServerRead, useAccount, useServerRead } from "../../data";
import {
  Button,
  Card,
  countText,
  dateText,
  deviceTimeZone,
  Key,
  numberText,
  Row,
  Section,
  Stack,
  Table,
  Text,
  TextField,
  useWide,
} from "../../ui";
import { MemberSheet } from "./member-sheet";
import { ROLE_NAMES } from "./team-fields";

const PAGE = 20;

const dayOf = (instant: string) => dateText(localDate(Date.parse(instant), deviceTimeZone()));

export function Members() {
  const [filter, setFilter] = useState({ search: "", former: false });
  /** The cursors of the pages walked through so far. */
  const [cursors, setCursors] = useState<string[]>([]);
  const [chosen, setChosen] = useState<Member>();
  const search = useDeferredValue(filter.search.trim());
  const query = { search, status: filter.former ? "former" : "current", limit: PAGE, cursor: cursors.at(-1) };
  const read = useServerRead<Page<Member> & { total: number }>("/team/members", query, {
    keepPrevious: true,
  });

  function narrow(change: Partial<typeof filter>) {
    setFilter({ ...filter, ...change });
    setCursors([]);
  }

  return (
    <Section
      title={filter.former ? "Former members" : "Members"}
      aside={
        <Button
          kind="link"
          label={filter.former ? "Show current" : "Show former"}
          onPress={() => narrow({ former: !filter.former })}
        />
      }
    >
      <Card>
        <TextField
          label="Search by name or e-mail"
          hint={read.data && countText(read.data.total, "person", "people")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          value={filter.search}
          onChange={(typed) => narrow({ search: typed })}
        />
      </Card>
      <ServerRead read={read} what="the members">
        {({ items, next, total }) => (
          <>
            {items.length > 0 ? (
              <MemberList members={items} onChoose={setChosen} />
            ) : (
              <Card>
                <Text color="textMuted">
                  {search
                    ? "Nobody matches that search."
                    : "Members who leave are listed here while their drives are in the team's reports."}
                </Text>
              </Card>
            )}
            {(next || cursors.length > 0) && (
              <Stack row justify="space-between">
                <Button
                  kind="link"
                  label="Previous"
                  disabled={cursors.length === 0}
                  onPress={() => setCursors(cursors.slice(0, -1))}
                />
                <Text variant="caption" color="textMuted">
                  Page {numberText(cursors.length + 1)} of {numberText(Math.ceil(total / PAGE))}
                </Text>
                <Button
                  kind="link"
                  label="Next"
                  disabled={!next || read.isPlaceholderData}
                  onPress={() => next && setCursors([...cursors, next])}
                />
              </Stack>
            )}
          </>
        )}
      </ServerRead>
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}

function MemberList({ members, onChoose }: { members: Member[]; onChoose(member: Member): void }) {
  const { user } = useAccount();
  const wide = useWide();
  const nameOf = ({ id, displayName }: Member) => (id === user.id ? `${displayName} (you)` : displayName);
  const detailOf = ({ email, leftAt }: Member) => (leftAt ? `Left ${dayOf(leftAt)}` : email);
  const roleOf = ({ role, leftAt }: Member) => {
    if (leftAt) return "Former";
    return role === "admin" ? <Key label={ROLE_NAMES.admin} /> : ROLE_NAMES.driver;
  };

  if (!wide) {
    return members.map((member) => (
      <Row
        key={member.id}
        title={nameOf(member)}
        detail={detailOf(member)}
        value={roleOf(member)}
        onPress={member.leftAt ? undefined : () => onChoose(member)}
      />
    ));
  }
  return (
    <Table
      label="Members"
      items={members}
      keyOf={({ id }) => id}
      columns={[
        {
          title: "Name",
          flex: 3,
          cell: (member) => (
            <>
              <Text>{nameOf(member)}</Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {detailOf(member)}
              </Text>
            </>
          ),
        },
        { title: "Role", cell: roleOf },
        { title: "Joined", flex: 1.4, cell: ({ joinedAt }) => dayOf(joinedAt) },
        {
          title: "Access",
          flex: 1.2,
          numeric: true,
          cell: (member) =>
            !member.leftAt && (
              <Button
                kind="link"
                label="Change"
                spokenLabel={`Change access of ${member.displayName}`}
                onPress={() => onChoose(member)}
              />
            ),
        },
      ]}
    />
  );
}
