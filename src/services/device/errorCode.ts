/** Returns the `code` of a native module's rejection or error event, if it has one. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
