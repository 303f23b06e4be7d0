import { NOT_VALUED } from "@team-mileage/domain";
import { aDrive } from "@team-mileage/domain/testing";
import { act, screen, waitFor } from "@testing-library/react-native";
import { store } from "../platform/store";
import { offlinePhone } from "../testing/offline-phone";
import { renderInApp } from "../testing/render";
import { navigate, navigationRef } from "./navigate";
import { Navigator } from "./navigator";
import { SCREENS } from "./screens";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-location");
jest.mock("../platform/tokens", () => ({
  tokens: require("@team-mileage/client/testing").nodePlatform().tokens,
}));
jest.mock("../platform/ids", () => ({ newId: () => require("node:crypto").randomUUID() }));

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());
afterAll(() => store.close());

test("every screen opens offline in the phone's own navigators", async () => {
  const fields = aDrive({ vehicleId: "car" });
  const logbook = await offlinePhone({
    kind: "drive",
    id: "drive",
    fields,
    stamps: {},
    valuation: NOT_VALUED,
  });
  await renderInApp(<Navigator signedIn />, logbook);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const broken = [];
  for (const { name, title } of SCREENS.filter(({ tab }) => tab)) {
    await act(async () => navigate(name, { id: "drive" }));
    await waitFor(() => expect(screen.queryByLabelText(`Opening ${title}`)).toBeNull());
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    const titled = screen.queryAllByRole("heading").length > 0;
    if (!titled || screen.queryByText("This screen could not be shown")) broken.push(name);
    await act(async () => navigate("Drives"));
  }
  expect(broken).toEqual([]);
}, 240_000);
