import { navigate } from "../../navigation/navigate";
import { Button } from "../../ui";
import { ServerGate } from "./server-gate";
import { SignUpForm } from "./sign-up-form";

export default function SignUpScreen() {
  return (
    <ServerGate title="Create an account">
      <SignUpForm />
      <Button kind="plain" label="I already have an account" onPress={() => navigate("SignIn")} />
    </ServerGate>
  );
}
