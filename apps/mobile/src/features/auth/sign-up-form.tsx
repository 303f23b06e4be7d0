import { LIMITS, teamDefaults } from "@team-mileage/domain";
import { useWatch } from "react-hook-form";
import { lazy } from "yup";
import { client, useAbout } from "../../data";
import { navigate } from "../../navigation/navigate";
import {
  Banner,
  Button,
  deviceTimeZone,
  FormDecimal,
  FormSegmented,
  FormSubmit,
  FormText,
  Segmented,
  Stack,
  Text,
  useForm,
} from "../../ui";
import { EMAIL_FIELD, PASSWORD_FIELD } from "./credential-fields";
import { IrsTable } from "./irs-table";
import { type SignUpValues, signUpBody, signUpRules } from "./sign-up-values";

const STARTS = [
  { value: "solo", label: "Just me" },
  { value: "create", label: "Create a team" },
  { value: "join", label: "Join a team" },
] as const;

const ABOUT_START = {
  solo: "A log of your own, for tax or for claiming back. You can invite others later.",
  create: "You become the admin, and see only the drives that members mark as business.",
  join: "Your team sees only the drives that you mark as business.",
};

const RATES = [
  { value: "irs", label: "IRS standard rate" },
  { value: "own", label: "Another rate" },
];
const UNITS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometres" },
];

export function SignUpForm({ inviteCode }: { inviteCode?: string }) {
  const timeZone = deviceTimeZone();
  const { inUnitedStates, ...local } = teamDefaults(timeZone);
  const form = useForm<SignUpValues>({
    schema: lazy(signUpRules),
    defaults: {
      start: inviteCode ? "join" : "solo",
      displayName: "",
      email: "",
      password: "",
      inviteCode: inviteCode ?? "",
      name: "",
      rates: inUnitedStates ? "irs" : "own",
      ratePerUnit: null,
      ...local,
    },
    onSubmit: (values) => client.signUp(signUpBody(values, timeZone)),
  });
  const [start, rates, unit] = useWatch({ control: form.control, name: ["start", "rates", "unit"] });
  const closed = useAbout()?.newTeams === false && start !== "join";

  return (
    <Stack>
      <Stack gap="sm">
        <Segmented
          label="Who is it for?"
          options={STARTS}
          value={start}
          onChange={(chosen) => form.setValue("start", chosen)}
        />
        <Text variant="caption" color="textMuted">
          {ABOUT_START[start]}
        </Text>
      </Stack>
      {closed && <Banner message="This server takes no new teams. Ask your admin for an invite code." />}
      {start === "join" && (
        <FormText
          form={form}
          name="inviteCode"
          label="Invite code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {start === "create" && (
        <FormText form={form} name="name" label="Team name" autoComplete="organization" />
      )}
      <FormText form={form} name="displayName" label="Your name" autoComplete="name" autoCapitalize="words" />
      <FormText form={form} name="email" {...EMAIL_FIELD} />
      <FormText
        form={form}
        name="password"
        {...PASSWORD_FIELD}
        autoComplete="new-password"
        hint={`At least ${LIMITS.passwordLength.min} characters.`}
      />
      {start !== "join" && inUnitedStates && (
        <FormSegmented form={form} name="rates" label="Value drives at" options={RATES} />
      )}
      {start !== "join" && rates === "irs" && <IrsTable />}
      {start !== "join" && rates === "own" && (
        <>
          <FormSegmented form={form} name="unit" label="Distance in" options={UNITS} />
          <Stack row align="flex-start">
            <Stack fill>
              <FormDecimal form={form} name="ratePerUnit" label="Rate" suffix={`per ${unit}`} />
            </Stack>
            <Stack fill>
              <FormText
                form={form}
                name="currency"
                label="Currency"
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={3}
              />
            </Stack>
          </Stack>
        </>
      )}
      <FormSubmit form={form} label="Create account" />
      <Button kind="plain" label="I already have an account" onPress={() => navigate("SignIn")} />
    </Stack>
  );
}
