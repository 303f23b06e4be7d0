import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmDiscard } from "../ui";

/** Asks before a screen with unsaved input is left. A form may leave by itself while it is saving. */
export function LeaveGuard({ form }: { form: { dirty: boolean; busy: boolean } }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.busy, ({ data }) => setHeld(data.action));
  return held && <ConfirmDiscard onConfirm={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />;
}
