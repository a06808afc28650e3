import * as v from 'valibot';

const EXCERPT_PATTERN = /^.{0,40}/u;

/** Aborts parsing. `message` is shown to the user. */
export class InvalidFileError extends Error {}

/** `excess` states the exceeded limit, as in "This file has over 200 filled columns". */
export function createLimitError(excess: string): InvalidFileError {
  return new InvalidFileError(`${excess}, which is more than Fennel can read.`);
}

/** Returns the start of the first line of `text`, which bounds the length of a message. */
export function abbreviateText(text: string): string {
  const excerpt = EXCERPT_PATTERN.exec(text)?.[0] ?? '';
  return excerpt === text ? text : `${excerpt}…`;
}

export function quoteValue(value: unknown): string {
  if (value === undefined || value === null || value === '') {
    return 'missing';
  }
  // Serializing a deeply nested value would overflow the stack.
  if (typeof value === 'object') {
    return Array.isArray(value) ? 'a list' : 'a group of values';
  }
  return `“${abbreviateText(typeof value === 'string' ? value : JSON.stringify(value))}”`;
}

/** Its message reads as "Row 3: pain is “9”. It must be 0, 1, 2 or 3." */
export class InvalidValueError extends InvalidFileError {
  constructor(
    location: string,
    readonly fieldName: string,
    readonly value: unknown,
    readonly reason: string,
  ) {
    super(`${location}: ${fieldName} is ${quoteValue(value)}. ${reason}`);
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
