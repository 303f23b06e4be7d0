// Native parts that Jest has no stand-in for.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("../platform/store", () => ({ store: require("@team-mileage/client/testing").nodeStore() }));

// The bottom sheet passes dependency lists that only the web needs, and Reanimated says so each time.
require("react-native-reanimated").configureReanimatedLogger({ level: 2 });
