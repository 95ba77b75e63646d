/** Wraps `operation` so that calls made while it runs receive the same promise. */
export function shareInFlight<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;
  return () =>
    (pendingResult ??= operation().finally(() => {
      pendingResult = null;
    }));
}
