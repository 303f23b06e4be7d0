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
  const tests = [...Object.values(choices), ...schema.tests].flatMap((test) => test?.OPTIONS ?? []);
  const context = {
    schema,
    createError: () => false,
    resolve: (limit: unknown) => limit,
  } as unknown as TestContext;
  const children = compileChildren(schema);

  return (value, parent) => {
    if (!schema.isType(value)) return false;
    const absent = value === undefined || value === null;
    context.parent = parent;
    for (const { test, skipAbsent } of tests) {
      if (!(absent && skipAbsent) && test.call(context, value, context) !== true) return false;
    }
    return absent || children(value);
  };
}

function compileChildren(schema: Schema): Check {
  if (schema instanceof ObjectSchema) {
    const fields = Object.entries(schema.fields).map(([key, field]) => ({
      key,
      check: quickCheck(field as Schema),
    }));
    return (value) => fields.every(({ key, check }) => check((value as Record<string, unknown>)[key], value));
  }
  if (schema instanceof ArraySchema && schema.innerType) {
    const check = quickCheck(schema.innerType);
    return (value) => (value as unknown[]).every((item) => check(item, value));
  }
  return () => true;
}
