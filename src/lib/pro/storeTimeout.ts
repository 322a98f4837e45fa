export const STORE_TIMEOUT_MS = 15_000;

/** Rejects when `request` has not settled within `STORE_TIMEOUT_MS`. It does not cancel it. */
export function withStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Store request timed out after ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
