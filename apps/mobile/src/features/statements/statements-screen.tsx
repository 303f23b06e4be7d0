import { EmptyState, Screen } from "../../ui";

export default function StatementsScreen() {
  return (
    <Screen title="Statements">
      <EmptyState message="Submitted periods appear here." />
    </Screen>
  );
}
