import { Linking } from "react-native";
import type { ScreenProps } from "../../navigation/screen-entry";
import { Button, useWide } from "../../ui";
import { appInviteLink } from "./invite-link";
import { ServerGate } from "./server-gate";
import { SignUpForm } from "./sign-up-form";

export default function JoinScreen({ params: { code, server } }: ScreenProps<"Join">) {
  const inPhoneBrowser = !useWide() && process.env.EXPO_OS === "web";
  return (
    <ServerGate key={`${server} ${code}`} title="Join your team" offered={server}>
      {inPhoneBrowser && (
        <Button
          label="Open in the app"
          onPress={() => Linking.openURL(appInviteLink(location.origin, code))}
        />
      )}
      <SignUpForm inviteCode={code} />
    </ServerGate>
  );
}
