import type { NodemailerError, SendMailOptions } from "nodemailer";
import type { Relay } from "./relay.ts";

/** `deferred` and `unreachable` are worth another try. `unknown` is not: the relay may have the message. */
export interface Outcome {
  result: "accepted" | "rejected" | "deferred" | "unreachable" | "unknown";
  detail: string | null;
  responseCode?: number;
}

const LONGEST_ANSWER = 300;
/** By SMTP command: what a refusal was of, where it was not the recipient or the message. */
const REFUSED: Record<string, string> = {
  STARTTLS: "STARTTLS",
  AUTH: "the user name or password",
  MAIL: "the sender",
};

/** A network error's own text is left out, since it names the operator's hosts. */
function outcomeOf({ code, command, response = "", responseCode }: NodemailerError, went: boolean): Outcome {
  if (responseCode && responseCode >= 400) {
    const answer = response.slice(0, LONGEST_ANSWER);
    const refused = REFUSED[command?.split(" ")[0] ?? ""];
    const detail = refused ? `The relay refused ${refused}: ${answer}` : answer;
    return { result: responseCode >= 500 ? "rejected" : "deferred", detail, responseCode };
  }
  if (went)
    return { result: "unknown", detail: "The message went out, but the relay never said that it had it." };
  const cause =
    code === "ETIMEDOUT" ? "It did not answer in time." : "The connection, or its encryption, failed.";
  return { result: "unreachable", detail: `The relay could not be reached. ${cause}` };
}

/** Sends one message to one address, so that recipients don't see each other and each answer is about one of them. */
export async function deliver(relay: Relay, address: string, message: SendMailOptions): Promise<Outcome> {
  // An error looks the same before and after the message.
  let went = false;
  try {
    await relay.sendMail({ ...message, to: { name: "", address } }, () => {
      went = true;
    });
    return { result: "accepted", detail: null };
  } catch (error) {
    return outcomeOf(error as NodemailerError, went);
  }
}
