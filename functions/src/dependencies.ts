import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface IdentityProviderConfig {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
}

export interface ServerConfig {
  /** HMAC key of media URLs. */
  mediaSigningKey: string;
  /** `smtps://user:password@host:port`, as nodemailer parses it. */
  smtpUrl: string;
  mailFromAddress: string;
  identityProvider: IdentityProviderConfig | null;
}

export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  /** A function, because secrets are readable only while a request runs. */
  getConfig: () => ServerConfig;
}
