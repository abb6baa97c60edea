/** A problem that the person running the server can fix. It is printed without a stack. */
export class OperatorError extends Error {}

export function unusableSetting(name: string, cause: unknown): OperatorError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new OperatorError(`${name} can't be used: ${message || code}`);
}
