import { screen, userEvent } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { client } from "../../data";
import { renderInApp } from "../../testing/render";
import SignInScreen from "./sign-in-screen";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

test("a phone asks for its server, and goes on only once one has answered there", async () => {
  await client.open();
  await renderInApp(<SignInScreen />);
  const go = () => userEvent.press(screen.getByRole("button", { name: "Continue" }));
  await userEvent.paste(screen.getByLabelText("Server address"), "mileage.example.com/app/join/ABCD2345");

  fetch.mockRejectedValue(new TypeError("Network request failed"));
  await go();
  expect(await screen.findByRole("alert")).toHaveTextContent(/No Team Mileage server answered/);

  fetch.mockResolvedValue({ ok: true, text: async () => JSON.stringify({ newTeams: true }) });
  await go();
  expect(await screen.findByText("Server: https://mileage.example.com")).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toBeOnTheScreen();
});
