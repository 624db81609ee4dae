import { createHmac, timingSafeEqual } from 'node:crypto';

export const GRANT_LIFETIME_MS = 15 * 60_000;

/** The request that a signed media URL authorizes. */
export type MediaGrant = { orgId: string; key: string; expiresAt: number } & (
  { method: 'GET' } | { method: 'PUT'; byteCount: number; sha256: string; uploaderId: string }
);

function computeSignature(signingKey: string, encodedGrant: string): Buffer {
  return createHmac('sha256', signingKey).update(encodedGrant).digest();
}

export function createSignedPath(signingKey: string, grant: MediaGrant): string {
  const encodedGrant = Buffer.from(JSON.stringify(grant)).toString('base64url');
  return `/transferMedia?grant=${encodedGrant}&signature=${computeSignature(signingKey, encodedGrant).toString('hex')}`;
}

/** Returns null if `query` was altered or has expired. */
export function verifyGrant(signingKey: string, query: Record<string, unknown>): MediaGrant | null {
  if (typeof query.grant !== 'string' || typeof query.signature !== 'string') return null;
  if (!/^[0-9a-f]{64}$/.test(query.signature)) return null;
  if (!timingSafeEqual(Buffer.from(query.signature, 'hex'), computeSignature(signingKey, query.grant)))
    return null;
  const grant = JSON.parse(Buffer.from(query.grant, 'base64url').toString()) as MediaGrant;
  return grant.expiresAt > Date.now() ? grant : null;
}
