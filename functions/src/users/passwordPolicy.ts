import { MAX_NAME_LENGTH } from '@/domain/limits';

export const MIN_PASSWORD_LENGTH = 10;
/** The limit of a single-line input in the app. */
export const MAX_PASSWORD_LENGTH = MAX_NAME_LENGTH;

export type PasswordErrorCode = 'too_short' | 'too_long' | 'mismatch';

export function validatePassword(password: string, confirmation: string): PasswordErrorCode | null {
  if (password.length < MIN_PASSWORD_LENGTH) return 'too_short';
  if (password.length > MAX_PASSWORD_LENGTH) return 'too_long';
  return password === confirmation ? null : 'mismatch';
}
