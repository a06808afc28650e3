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

/** Its message reads as "Row 3: pain is “9”. It must be 0, 1, 2 or 3." */
export class InvalidValueError extends InvalidFileError {
  constructor(
    readonly location: string,
    readonly fieldName: string,
    readonly value: unknown,
    readonly reason: string,
  ) {
    super(`${location}: ${fieldName} is ${describeValue(value)}. ${reason}`);
  }

  renameField(fieldName: string): InvalidValueError {
    return new InvalidValueError(this.location, fieldName, this.value, this.reason);
  }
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
  throw new InvalidValueError(location, fieldName, issue.input, issue.message);
}
