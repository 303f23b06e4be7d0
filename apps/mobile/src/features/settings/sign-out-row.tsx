import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { client, useAccount, useLogbook } from "../../data";
import { Confirm, countText, Row, toastError } from "../../ui";

/** Signs out at once, unless the server lacks some changes. */
export function SignOutRow() {
  const logbook = useLogbook();
  const { email } = useAccount().user;
  const [unsent, setUnsent] = useState(0);

  async function signOut() {
    const count = await logbook.countUnsent();
    if (count === 0) await client.signOut();
    else setUnsent(count);
  }

  return (
    <>
      <Row icon={LogOut} title="Sign out" onPress={() => signOut().catch(toastError)} />
      {unsent > 0 && (
        <Confirm
          title={`${countText(unsent, "change has", "changes have")} not been sent`}
          message={`Unsent changes stay on this device, and are sent when ${email} signs in here again. No drives are recorded while you are signed out.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={client.signOut}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
