import { client, useAccount } from "../../data";
import { Button, Row, Screen, Section, toastError } from "../../ui";

export default function SettingsScreen() {
  const { user } = useAccount();
  return (
    <Screen title="Settings">
      <Section title="Profile">
        <Row title={user.displayName} detail={user.email} />
      </Section>
      <Button label="Sign out" onPress={() => client.signOut().catch(toastError)} />
    </Screen>
  );
}
