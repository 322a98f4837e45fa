/** Rejects when `request` has not settled within `timeoutMs`. It does not cancel `request`. */
export function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
