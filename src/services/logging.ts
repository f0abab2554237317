/** Logs a failure of background work. Only the message is logged: an error object can hold a request body. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(
    `${operation} failed: ${error instanceof Error ? error.message : String(error)}`,
  );
}

/** Starts work that no caller awaits, and logs its failure. */
export function runInBackground(
  operation: string,
  work: Promise<unknown>,
): void {
  work.catch(error => logFailure(operation, error));
}
