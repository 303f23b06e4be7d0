import { yupResolver } from "@hookform/resolvers/yup";
import { Problem } from "@team-mileage/domain";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  useForm as useHookForm,
} from "react-hook-form";
import type { AnyObjectSchema, Lazy } from "yup";
import { errorMessage } from "../error-message";

interface FormOptions<Values> {
  /** Use `lazy` from yup where the rules depend on the values. */
  schema: AnyObjectSchema | Lazy<FieldValues>;
  defaults: Values;
  /** Gets the values as they were entered. A Problem that it throws shows beside the field that it names. */
  onSubmit(values: Values): unknown;
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  /** Shows a failure as a failed submit would, for a form's other actions. */
  fail(error: unknown): void;
  busy: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  failure: string | undefined;
}

export function useForm<Values extends FieldValues>({
  schema,
  defaults,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const form = useHookForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: yupResolver(
      schema as AnyObjectSchema,
      { abortEarly: false },
      { raw: true },
    ) as Resolver<Values>,
  });

  function fail(error: unknown) {
    // The server names "team.currency" where the form has "currency".
    const named = error instanceof Problem ? error.field?.split(".").at(-1) : undefined;
    const name = named && named in defaults ? (named as Path<Values>) : "root";
    form.setError(name, { message: errorMessage(error) }, { shouldFocus: true });
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      fail(error);
    }
  });

  const { isSubmitting, isDirty, errors } = form.formState;
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    fail,
    busy: isSubmitting,
    dirty: isDirty,
    failure: errors.root?.message,
  };
}
