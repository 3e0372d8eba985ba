import { nanoid } from '@reduxjs/toolkit';

// After this long, an identical request is a new action by the user and not a retry.
const KEY_LIFETIME_MS = 5 * 60_000;

/**
 * Tracks the `Idempotency-Key` of each request whose outcome is unknown, so that "Try again" after
 * a timeout repeats the key and the server creates one record.
 */
export function createIdempotencyKeys() {
  const entriesBySignature = new Map();

  return {
    acquire(requestSignature) {
      const entry = entriesBySignature.get(requestSignature);
      if (entry && entry.expiresAt > Date.now()) {
        return entry.key;
      }
      const key = nanoid();
      entriesBySignature.set(requestSignature, { key, expiresAt: Date.now() + KEY_LIFETIME_MS });
      return key;
    },
    release: (requestSignature) => entriesBySignature.delete(requestSignature),
    clear: () => entriesBySignature.clear(),
  };
}
