import {
  ArraySchema,
  type ISchema,
  LazySchema,
  ObjectSchema,
  type Schema,
  type TestConfig,
  type TestContext,
} from "yup";

type Check = (value: unknown, parent?: unknown) => boolean;
type Test = { OPTIONS?: TestConfig } | undefined;
/** What yup keeps private. The test beside this file holds the two to the same answers. */
type Internals = { internalTests: Record<string, Test>; conditions: unknown[] };

const compiled = new WeakMap<object, Check>();

/**
 * Runs a schema's own tests, strictly, without the paths, options and callbacks that yup builds for each
 * value: those cost more than all the rest of a sync batch. False means only "ask yup", which says why.
 */
export function quickCheck(schema: ISchema<unknown>): Check {
  let check = compiled.get(schema);
  if (!check) {
    check =
      schema instanceof LazySchema
        ? (value, parent) => quickCheck(schema.resolve({ value, parent }))(value, parent)
        : compile(schema as Schema);
    compiled.set(schema, check);
  }
  return check;
}

function compile(schema: Schema): Check {
  const { internalTests, conditions } = schema as unknown as Internals;
  if (conditions.length > 0 || schema.type === "tuple") return () => false;
  const { typeError: _, nullable: __, optionality: ___, ...choices } = internalTests;
  const all = [...Object.values(choices), ...schema.tests].flatMap((test) => test?.OPTIONS ?? []);
  // An object's keys are checked on the way through its fields.
  const exact = all.some(({ name }) => name === "exact");
  const tests = all.filter(({ name }) => name !== "exact");
  const ifPresent = tests.map(({ test }) => test);
  const ifAbsent = tests.filter(({ skipAbsent }) => !skipAbsent).map(({ test }) => test);
  const isType = schema.isType.bind(schema);
  const context = {
    schema,
    parent: undefined,
    createError: () => false,
    resolve: (limit: unknown) => limit,
  } as unknown as TestContext;
  const children = compileChildren(schema, exact);

  return (value, parent) => {
    if (!isType(value)) return false;
    const absent = value === undefined || value === null;
    context.parent = parent;
    for (const test of absent ? ifAbsent : ifPresent) {
      if (test.call(context, value, context) !== true) return false;
    }
    return absent || children === null || children(value);
  };
}

function compileChildren(schema: Schema, exact: boolean): Check | null {
  if (schema instanceof ObjectSchema) return compileFields(schema.fields, exact);
  if (!(schema instanceof ArraySchema && schema.innerType)) return null;
  const check = quickCheck(schema.innerType);
  return (value) => (value as unknown[]).every((item) => check(item, value));
}

function compileFields(shape: Record<string, unknown>, exact: boolean): Check {
  const fields = Object.entries(shape).map(([key, field]) => ({ key, check: quickCheck(field as Schema) }));
  return (value) => {
    const object = value as Record<string, unknown>;
    let given = 0;
    for (const { key, check } of fields) {
      const field = object[key];
      if (!check(field, object)) return false;
      if (field !== undefined || key in object) given += 1;
    }
    return !exact || given === Object.keys(object).length;
  };
}
