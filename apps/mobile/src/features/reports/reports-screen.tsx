import { EmptyState, Screen } from "../../ui";

export default function ReportsScreen() {
  return (
    <Screen title="Reports">
      <EmptyState message="Business drives appear here." />
    </Screen>
  );
}
