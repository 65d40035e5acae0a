/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** Prints an entry point's fatal error and ends the process. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
