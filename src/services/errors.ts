/** The request timed out or got no answer. The server may or may not have applied it. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** The sign-in service no longer has a session for the user. */
export class SessionExpiredError extends Error {
  override readonly name = 'SessionExpiredError';
}

/** The device could not store data, typically because its disk is full. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}
