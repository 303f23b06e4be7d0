import { navigate } from "../../navigation/navigate";
import { Button } from "../../ui";
import { ServerGate } from "./server-gate";
import { SignInForm } from "./sign-in-form";

export default function SignInScreen() {
  return (
    <ServerGate title="Sign in">
      <SignInForm>
        <Button label="Create an account" onPress={() => navigate("SignUp")} />
      </SignInForm>
    </ServerGate>
  );
}
