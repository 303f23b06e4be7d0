import type { Team } from "@team-mileage/domain";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import { ServerRead, useClientState, useServerRead } from "../../data";
import { copyText } from "../../platform/clipboard";
import { Button, Card, Row, Screen, Section, Stack, Text, toast, toastError } from "../../ui";
import { inviteLink } from "../auth/invite-link";

export default function TeamScreen() {
  const read = useServerRead<Team & { inviteCode?: string }>("/team");
  return (
    <Screen title="Team">
      <ServerRead read={read} what="your team">
        {(team) => (
          <>
            {team.inviteCode && <Invite code={team.inviteCode} />}
            <Section title={team.name}>
              <Row title="Distance in" value={team.unit} />
              <Row title="Currency" value={team.currency} />
              <Row title="Time zone" value={team.timeZone} />
            </Section>
          </>
        )}
      </ServerRead>
    </Screen>
  );
}

function Invite({ code }: { code: string }) {
  const { serverUrl } = useClientState();
  const copy = (text: string) => copyText(text).then(() => toast("Copied."), toastError);
  return (
    <Section title="Invite code" note="Anyone with the code or the link can join as a driver.">
      <Card>
        <Text selectable variant="figure">
          {code}
        </Text>
        <Stack row wrap gap="sm">
          <Button
            kind="primary"
            icon={Link}
            label="Copy link"
            onPress={() => copy(inviteLink(serverUrl, code))}
          />
          <Button icon={Copy} label="Copy code" onPress={() => copy(code)} />
        </Stack>
      </Card>
    </Section>
  );
}
