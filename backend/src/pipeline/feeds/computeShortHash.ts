import { createHash } from 'node:crypto';

const HASH_LENGTH = 20;

/** An 80-bit hash of `parts`, usable as a document id. */
export function computeShortHash(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, HASH_LENGTH);
}
