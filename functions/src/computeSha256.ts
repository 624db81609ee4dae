import { createHash } from 'node:crypto';

/** Returns the digest in hexadecimal. */
export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}
