let loggedErrors = [];
let expectedPatterns = [];

export function logError(operation, error) {
  loggedErrors.push(`${operation}: ${error?.message ?? error}`);
}

/** Returns each error logged during this test as `operation: message`. */
export function listLoggedErrors() {
  return loggedErrors;
}

/** Declares an error that the test causes by other means than a fake's "Injected" failure. */
export function allowLoggedError(pattern) {
  expectedPatterns.push(pattern);
}

/** Returns the errors that the test did not cause on purpose, and resets the log. */
export function takeUnexpectedErrors() {
  const patterns = [/Injected/, ...expectedPatterns];
  const unexpected = loggedErrors.filter((text) => !patterns.some((pattern) => pattern.test(text)));
  loggedErrors = [];
  expectedPatterns = [];
  return unexpected;
}
