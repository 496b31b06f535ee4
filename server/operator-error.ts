/** A failure that the operator can correct, such as a wrong path. Entry points print its message without a stack. */
export class OperatorError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a name with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? getErrorMessage(error.cause ?? error.message) : String(error);
}

/** Returns a rejection handler that throws an OperatorError: `<description>: <the cause's message>`. */
export function rethrowAsOperatorError(description: string): (error: unknown) => never {
  return (error) => {
    throw new OperatorError(`${description}: ${getErrorMessage(error)}`);
  };
}
