import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/** Crockford's base 32, which omits the letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * Returns a number such as `7F3K-92QD`. It depends only on `processId`, so every device derives it offline.
 * Printed reports hold this number, so its derivation must not change.
 */
export function getReportNumber(processId: string): string {
  const hashBytes = sha256(utf8ToBytes(processId)).subarray(0, 8);
  const characters = Array.from(hashBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}
