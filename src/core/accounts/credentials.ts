import { z } from 'zod';

import type { SecureStorage } from '../services/secureStorage';

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.number(),
    email: z.string(),
    displayName: z.string(),
    needsDisplayName: z.boolean(),
    entitlement: z.enum(['free', 'trial', 'pro']),
    entitlementExpiresAt: z.string().nullable(),
  }),
  /** The device's time when the server last returned `user`. */
  verifiedAtMs: z.number(),
});

const purchaseSchema = z.object({
  token: z.string(),
  tier: z.enum(['trial', 'pro']),
  expiresAt: z.string(),
  willRenew: z.boolean(),
  /** The device's time when the server last accepted the receipt. */
  verifiedAtMs: z.number(),
});

const credentialsSchema = z.object({
  session: sessionSchema.nullable(),
  purchase: purchaseSchema.nullable(),
  /** Tokens of sessions that ended on this device and that the server has yet to revoke. */
  unrevokedTokens: z.array(z.string()),
});

export type Session = z.infer<typeof sessionSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

export const CREDENTIALS_KEY = 'credentials';
export const emptyCredentials: Credentials = { session: null, purchase: null, unrevokedTokens: [] };

export function loadCredentials(storage: SecureStorage): Credentials {
  try {
    const json = storage.getItem(CREDENTIALS_KEY);
    return json === null ? emptyCredentials : credentialsSchema.parse(JSON.parse(json));
  } catch {
    // The system can invalidate the encryption key. Signing in and Restore recover everything.
    return emptyCredentials;
  }
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): void {
  storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}
