import type { Role } from '@/domain/entities/user';

/** E-mail domain of the company that `npm run dev` seeds. Each test seeds its own under a random domain. */
export const DEMO_DOMAIN = 'lindenhof.example';
export const TEST_PASSWORD = 'keyround-dev';

export const TEST_LOGINS = {
  worker: { name: 'Jonas Weber', localPart: 'jonas', role: 'worker' },
  secondWorker: { name: 'Aylin Demir', localPart: 'aylin', role: 'worker' },
  manager: { name: 'Miriam Schuster', localPart: 'miriam', role: 'manager' },
  admin: { name: 'Daniel Hartmann', localPart: 'daniel', role: 'admin' },
} satisfies Record<string, { name: string; localPart: string; role: Role }>;

export type LoginName = keyof typeof TEST_LOGINS;

/** What the dev identity provider asserts about a person. */
export interface TestIdentity {
  idTokenClaims: { sub: string } & Record<string, unknown>;
  userInfoClaims?: Record<string, unknown>;
}

export function createTestIdentity(
  email: string,
  claimOverrides: Record<string, unknown> = {},
): TestIdentity {
  return { idTokenClaims: { sub: `subject-${email}`, email, email_verified: true, ...claimOverrides } };
}

/** The choices on the dev identity provider's page, by label. */
export const TEST_IDENTITIES: Record<string, TestIdentity> = {
  ...Object.fromEntries(
    Object.values(TEST_LOGINS).map(({ name, localPart, role }) => [
      `${name} (${role})`,
      createTestIdentity(`${localPart}@${DEMO_DOMAIN}`),
    ]),
  ),
  'Not invited': createTestIdentity(`uninvited@${DEMO_DOMAIN}`),
  'Address not verified': createTestIdentity(`unverified@${DEMO_DOMAIN}`, { email_verified: false }),
};

/** Returns the URL at which the dev identity provider confirms `identity` without showing its page. */
export function addTestIdentity(authorizationUrl: string | URL, identity: TestIdentity): URL {
  const url = new URL(authorizationUrl);
  url.searchParams.set('identity', JSON.stringify(identity));
  return url;
}
