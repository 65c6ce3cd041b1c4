const fallbackCode = (issue) => (issue.input == null ? 'required' : 'invalid_value');

/**
 * Checks `values` against a schema. Gives `{ data }`, or `{ problems }` holding each field's first
 * `{ code, params }`. A problem with the value as a whole is under `_`.
 */
export function validate(schema, values) {
  const { success, data, error } = schema.safeParse(values, { error: fallbackCode });
  if (success) return { data };
  const problems = {};
  for (const { path, message, params } of error.issues)
    problems[path[0] ?? '_'] ??= { code: message, params };
  return { problems };
}
