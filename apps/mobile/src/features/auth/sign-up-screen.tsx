import { ServerGate } from "./server-gate";
import { SignUpForm } from "./sign-up-form";

export default function SignUpScreen() {
  return (
    <ServerGate title="Create an account">
      <SignUpForm />
    </ServerGate>
  );
}
