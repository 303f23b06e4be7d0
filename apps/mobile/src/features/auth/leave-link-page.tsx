import { useClientState } from "../../data";
import { navigate } from "../../navigation/navigate";
import { Button } from "../../ui";

/** The way on from a page that a mailed link opened. */
export function LeaveLinkPage() {
  const signedIn = useClientState().logbook !== null;
  return signedIn ? (
    <Button label="Go to my drives" onPress={() => navigate("Drives")} />
  ) : (
    <Button label="Go to sign-in" onPress={() => navigate("SignIn")} />
  );
}
