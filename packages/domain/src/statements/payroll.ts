import { array, boolean, type InferType, string } from "yup";
import { exactObject, nameInput, textInput } from "../inputs.ts";
import { LIMITS } from "../limits.ts";

/** What a column of the payroll file can hold. */
export const PAYROLL_FIELDS = {
  payrollId: "Payroll ID",
  firstName: "First name",
  lastName: "Last name",
  name: "Full name",
  taxFree: "Reimbursement",
  wages: "Pay above the IRS rate",
  total: "Total of both",
  currency: "Currency",
  from: "Period start",
  to: "Period end",
  today: "Date of the file",
  reference: "Reference number",
  description: "Description",
  text: "Fixed text",
} as const;
export type PayrollField = keyof typeof PAYROLL_FIELDS;

export const DATE_FORMATS = ["YYYY-MM-DD", "MM/DD/YYYY", "DD/MM/YYYY", "DD.MM.YYYY"] as const;
export const PAYROLL_COLUMNS = 40;

export const payrollColumnSchema = exactObject({
  header: nameInput("Header").required("Header can't be blank."),
  field: string()
    .oneOf(Object.keys(PAYROLL_FIELDS) as PayrollField[])
    .required(),
  /** Used by the field "text". */
  text: textInput("Text", LIMITS.nameLength),
});

export const payrollLayoutSchema = exactObject({
  dateFormat: string().oneOf(DATE_FORMATS).required(),
  /** Some services let a zero overwrite what was already entered, and skip a blank. */
  blankZeros: boolean().required(),
  columns: array(payrollColumnSchema.required())
    .required()
    .min(1, "The file needs at least one column.")
    .max(PAYROLL_COLUMNS, `The file can have at most ${PAYROLL_COLUMNS} columns.`),
});
export type PayrollLayout = InferType<typeof payrollLayoutSchema>;

export const payrollPersonSchema = exactObject({
  /** Text, so that leading zeros stay. */
  payrollId: textInput("Payroll ID", LIMITS.nameLength).defined(),
  firstName: textInput("First name", LIMITS.nameLength).defined(),
  lastName: textInput("Last name", LIMITS.nameLength).defined(),
});

export interface PayrollPerson extends InferType<typeof payrollPersonSchema> {
  id: string;
  displayName: string;
  former: boolean;
}
