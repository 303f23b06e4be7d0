// The fields, tied to a form by name.
import { type FieldValues, type Path, useController } from "react-hook-form";
import { Banner } from "../banner";
import { Button } from "../button";
import {
  type ChoiceFieldProps,
  SegmentedField,
  SelectField,
  SwitchField,
  type SwitchFieldProps,
} from "./choice-fields";
import { MomentField, type MomentFieldProps } from "./moment-field";
import { DecimalField, type DecimalFieldProps, TextField, type TextFieldProps } from "./text-field";
import type { Form } from "./use-form";

interface Binding<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
}
type Bound<Values extends FieldValues, Props> = Binding<Values> & Omit<Props, "value" | "onChange" | "error">;

function useBinding<Values extends FieldValues>(form: Form<Values>, name: Path<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const bound = { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
  // Enter submits, and a failed submit puts the cursor in the first field at fault.
  return { bound, typing: { ref: field.ref, onSubmitEditing: form.submit } };
}

export function FormText<Values extends FieldValues>({ form, name, ...rest }: Bound<Values, TextFieldProps>) {
  const { bound, typing } = useBinding(form, name);
  return <TextField {...typing} {...rest} {...bound} />;
}

export function FormDecimal<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, DecimalFieldProps>) {
  const { bound, typing } = useBinding(form, name);
  return <DecimalField {...typing} {...rest} {...bound} />;
}

export function FormMoment<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, MomentFieldProps>) {
  return <MomentField {...rest} {...useBinding(form, name).bound} />;
}

export function FormSelect<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, ChoiceFieldProps>) {
  return <SelectField {...rest} {...useBinding(form, name).bound} />;
}

export function FormSegmented<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, ChoiceFieldProps>) {
  return <SegmentedField {...rest} {...useBinding(form, name).bound} />;
}

export function FormSwitch<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, SwitchFieldProps>) {
  return <SwitchField {...rest} {...useBinding(form, name).bound} />;
}

/** The main button, under any failure that belongs to no field. */
export function FormSubmit<Values extends FieldValues>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}) {
  return (
    <>
      {form.failure && <Banner tone="danger" message={form.failure} />}
      <Button kind="primary" label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
