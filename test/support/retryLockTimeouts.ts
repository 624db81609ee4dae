const MAX_ATTEMPT_COUNT = 5;

/** The function reports an aborted transaction like any other internal error. */
function canBeLockTimeout({ url, status }: Response): boolean {
  return (
    (url.includes('/documents:commit') && status === 409) ||
    (url.endsWith('/executeCommand') && status === 500)
  );
}

/**
 * A query in a transaction makes the Firestore emulator lock its collection in every organization, so a concurrent
 * test can abort a request. Commits and commands are idempotent, so they are sent again. A defect fails each attempt.
 */
export function retryLockTimeouts(): void {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const response = await sendRequest(input, init);
      if (!canBeLockTimeout(response) || attemptCount === MAX_ATTEMPT_COUNT) return response;
      await response.body?.cancel();
    }
  };
}
