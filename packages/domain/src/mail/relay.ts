import { number, string } from "yup";
import { emailInput, exactObject, textInput } from "../inputs.ts";
import { LIMITS } from "../limits.ts";

const RELAY_SECURITIES = ["starttls", "tls", "none"] as const;

const PORT_RULE = "Port must be a whole number from 1 to 65535.";

export const teamRelaySchema = exactObject({
  host: textInput("Host", 253).required("Enter the relay's host."),
  port: number()
    .typeError(PORT_RULE)
    .integer(PORT_RULE)
    .min(1, PORT_RULE)
    .max(65_535, PORT_RULE)
    .required(PORT_RULE),
  security: string().oneOf(RELAY_SECURITIES).required(),
  /** Empty for a relay that asks for no sign-in. */
  username: textInput("User name", LIMITS.nameLength).defined(),
  /** Left out, the stored one stays, as long as everything that decides who is shown it does. */
  password: textInput("Password", 1_000),
  sender: emailInput().label("Sender").required("Enter the address that reports come from."),
});
export type TeamRelayInput = typeof teamRelaySchema.__outputType;

/** How a team's reports leave the server. It never holds a password. */
export interface RelaySettings {
  /** Whether the operator has a relay, which a team with none of its own uses. */
  operator: boolean;
  /** Where the operator lets a team's own relay be: "host" or "host:port". */
  allowedHosts: string[];
  team: Omit<TeamRelayInput, "password"> | null;
}

export const MAIL_NOT_SET_UP = "Mail is not set up on this server.";

export interface RelayTest {
  address: string;
  accepted: boolean;
  /** Why not. */
  detail: string | null;
}
