import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Configuration } from 'openid-client';

export interface IdentityProviderConfig {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
  /** Matches the app URLs to which an authorization code may be forwarded. */
  appUrlPattern: RegExp;
  /** Passed to the `execute` option of openid-client's discovery. */
  clientExtensions: ((client: Configuration) => void)[];
}

export interface ServerConfig {
  /** URL under which each function is reachable by its name. Links never derive from a request's Host header. */
  functionsOrigin: string;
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
