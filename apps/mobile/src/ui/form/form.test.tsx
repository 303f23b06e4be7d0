import { feeInput, Problem } from "@team-mileage/domain";
import { screen, userEvent } from "@testing-library/react-native";
import { object } from "yup";
import { renderInApp } from "../../testing/render";
import { FormDecimal, FormSelect, FormSubmit, useForm } from "..";
import { readTypedDecimal } from "./typed-decimal";

const VEHICLES = [
  { value: "car", label: "Car" },
  { value: "van", label: "Van" },
];

function FeeForm({ onSubmit }) {
  const schema = object({ parking: feeInput("Parking").nullable() });
  const form = useForm({ schema, defaults: { parking: null, vehicleId: "car" }, onSubmit });
  return (
    <>
      <FormDecimal form={form} name="parking" label="Parking" />
      <FormSelect form={form} name="vehicleId" label="Vehicle" options={VEHICLES} />
      <FormSubmit form={form} label="Save" />
    </>
  );
}

const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

test("a form hands over a decimal comma as a point, and the option picked in the sheet", async () => {
  const onSubmit = jest.fn();
  await renderInApp(<FeeForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText("Parking"), "12,5");
  await press("button", "Vehicle: Car");
  await press("radio", "Van");
  await press("button", "Save");
  expect(onSubmit).toHaveBeenCalledWith({ parking: "12.5", vehicleId: "van" });
  expect(screen.getByLabelText("Parking")).toHaveDisplayValue("12,5");
});

test("a broken rule is shown and nothing is sent", async () => {
  const onSubmit = jest.fn();
  await renderInApp(<FeeForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText("Parking"), "1.234");
  await press("button", "Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/at most 2 decimals/);
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's refusal stands beside the field that it names", async () => {
  await renderInApp(
    <FeeForm onSubmit={() => Promise.reject(new Problem("invalid", "Too dear.", "parking"))} />,
  );
  await press("button", "Save");
  expect(screen.getByLabelText("Parking")).toHaveProp("accessibilityHint", "Too dear.");
});

test.each([
  ["12,5", ".", "12.5"],
  ["12.5", ",", "12.5"],
  ["0,725", ".", "0.725"],
  ["1,234.50", ".", "1234.50"],
  ["1.234,50", ",", "1234.50"],
  ["1 234,5", ",", "1234.5"],
  ["1,234", ",", "1.234"],
  ["1,2,3", ".", "1.2,3"],
])("%s, where the decimal mark is %s, reads as %s", (typed, mark, read) => {
  expect(readTypedDecimal(typed, mark)).toBe(read);
});
