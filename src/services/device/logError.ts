export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}
