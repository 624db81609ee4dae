export const REFUSAL_CODES = [
  'forbidden',
  'user_inactive',
  'stale_claims',
  'invalid_input',
  'not_found',
  'already_exists',
  'closed',
  'reassigned',
  'already_submitted',
  'invalid_transition',
  'comment_required',
  'stale_submission',
  'invalid_form',
  'signature_outdated',
  'media_missing',
  'gps_required',
  'assignee_inactive',
  'photo_limit',
  'file_too_large',
  'deletion_expired',
  'last_admin',
  'recipient_unavailable',
  'other_organization',
  'identity_uninvited',
  'identity_unverified',
  'identity_mismatch',
  'single_sign_on_failed',
  'rate_limited',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A business rule refused a request. Unlike a network failure, it is not transient. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof RefusalError && codes.includes(error.code);
}
