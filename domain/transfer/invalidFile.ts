import * as v from 'valibot';

const MAX_QUOTED_LENGTH = 40;

/** Aborts parsing. `message` is shown to the user. */
export class InvalidFileError extends Error {}

function describeValue(value: unknown): string {
  if (value === undefined || value === null || value === '') {
    return 'missing';
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const excerpt = new RegExp(`^.{0,${MAX_QUOTED_LENGTH}}`, 'u').exec(text)?.[0] ?? '';
  return excerpt === text ? `“${text}”` : `“${excerpt}…”`;
}

/** Returns an error that reads as "Row 3: pain is “9”. It must be 0, 1, 2 or 3." */
export function createValueError(
  location: string,
  fieldName: string,
  value: unknown,
  cause: string,
): InvalidFileError {
  return new InvalidFileError(`${location}: ${fieldName} is ${describeValue(value)}. ${cause}`);
}

/** Returns the output of `schema`, or throws an `InvalidFileError` for its first issue. */
export function validateRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  location: string,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const key = issue.path?.[0].key;
  const fieldName = typeof key === 'string' ? key : 'the content';
  throw createValueError(location, fieldName, issue.input, issue.message);
}
