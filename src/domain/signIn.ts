import { z } from 'zod';

import { emailSchema } from './primitives';

/** Path of the app URL to which single sign-on returns. */
export const SINGLE_SIGN_ON_CALLBACK_PATH = 'sso-callback';
export const INVITATION_LIFETIME_DAYS = 7;

/** Lowercase, as Firebase Authentication stores it. */
export const accountEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

const parameterSchema = z.string().min(1).max(1000);

/** The app keeps these in memory during one attempt, so an intercepted callback URL alone yields no token. */
const authorizationChecksSchema = z.strictObject({
  codeVerifier: parameterSchema,
  state: parameterSchema,
  nonce: parameterSchema,
});
export type AuthorizationChecks = z.infer<typeof authorizationChecksSchema>;

export interface AuthorizationRequest {
  authorizationUrl: string;
  checks: AuthorizationChecks;
}

/** The contract of the `executeSignInRequest` callable, which requires no ID token. */
export const signInRequestSchema = z.discriminatedUnion('name', [
  z.strictObject({ name: z.literal('getSignInOptions') }),
  z.strictObject({ name: z.literal('requestPasswordReset'), email: accountEmailSchema }),
  z.strictObject({ name: z.literal('beginSingleSignOn'), appUrl: z.string().max(200) }),
  z.strictObject({
    name: z.literal('completeSingleSignOn'),
    callbackUrl: z.url().max(10_000),
    checks: authorizationChecksSchema,
  }),
]);
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export interface SignInResponses {
  getSignInOptions: { hasIdentityProvider: boolean };
  requestPasswordReset: null;
  beginSingleSignOn: AuthorizationRequest;
  completeSingleSignOn: { customToken: string };
}
