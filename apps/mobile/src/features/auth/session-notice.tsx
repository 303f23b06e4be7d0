import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { client, useAccount, useSyncStatus } from "../../data";
import { Banner, Button, Sheet, space, Text, toastError } from "../../ui";
import { SignInForm } from "./sign-in-form";

/** Shows while the server wants a new sign-in. The app goes on working, and nothing is wiped. */
export function SessionNotice() {
  return useSyncStatus("connection") === "signedOut" && <SignInAgain />;
}

function SignInAgain() {
  const { user } = useAccount();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.notice}>
      <Banner
        message="Sync is paused. Your drives are safe on this device."
        action={{ label: "Sign in again", onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title="Sign in again" onClose={() => setOpen(false)}>
          <SignInForm email={user.email} />
          <Button kind="plain" label="Sign out" onPress={() => client.signOut().catch(toastError)} />
          <Text variant="caption" color="textMuted">
            Changes that have not been sent stay on this device until this account signs in again.
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: space.md } });
