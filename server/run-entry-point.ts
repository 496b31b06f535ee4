import { OperatorError } from './operator-error';

function isArgumentError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Runs a program's main function. On failure it prints the error and exits with code 1. */
export function runEntryPoint(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof OperatorError || isArgumentError(error) ? error.message : error);
    process.exit(1);
  });
}
