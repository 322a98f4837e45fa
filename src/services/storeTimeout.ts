import { withTimeout } from './withTimeout';

export const STORE_TIMEOUT_MS = 15_000;

export function withStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, STORE_TIMEOUT_MS);
}
