import { EmptyState, Screen } from "../../ui";

export default function DrivesScreen() {
  return (
    <Screen title="Drives">
      <EmptyState message="No drives yet. Take a drive with the app running, or add one manually." />
    </Screen>
  );
}
