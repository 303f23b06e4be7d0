import { signInSchema } from "@team-mileage/domain";
import { client } from "../../data";
import { FormSubmit, FormText, Stack, useForm } from "../../ui";
import { EMAIL_FIELD, PASSWORD_FIELD } from "./credential-fields";

/** With `email`, it signs that account in again and asks only for the password. */
export function SignInForm({ email }: { email?: string }) {
  const form = useForm({
    schema: signInSchema,
    defaults: { email: email ?? "", password: "" },
    onSubmit: client.signIn,
  });
  return (
    <Stack>
      <FormText form={form} name="email" {...EMAIL_FIELD} readOnly={email !== undefined} />
      <FormText form={form} name="password" {...PASSWORD_FIELD} returnKeyType="go" />
      <FormSubmit form={form} label="Sign in" />
    </Stack>
  );
}
