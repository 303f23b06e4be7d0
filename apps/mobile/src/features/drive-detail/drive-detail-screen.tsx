import { goBack } from "../../navigation/navigate";
import type { ScreenProps } from "../../navigation/screen-entry";
import { Screen } from "../../ui";
import { DriveSections, useDriveTitle } from "./drive-detail";

export default function DriveDetailScreen({ params: { id } }: ScreenProps<"DriveDetail">) {
  return (
    <Screen title={useDriveTitle(id)}>
      <DriveSections id={id} onClose={goBack} />
    </Screen>
  );
}
