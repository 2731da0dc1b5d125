import { loadCredentials, saveCredentials } from '@/core/accounts/credentials';
import { sendRequest } from '@/core/api/client';
import type { SignInResult } from '@/core/api/generated';
import type { SecureStorage } from '@/core/services/secureStorage';

export type TestLogin = { email: string; displayName: string };

export const testLogins: TestLogin[] = [
  { email: 'buyer@example.com', displayName: 'Test Buyer' },
  // Owns some of the sample listings.
  { email: 'sample-owner@example.com', displayName: 'Sample Private Owner' },
];

/** Stores a session of `login`. The app reads it when it is next mounted. */
export async function storeTestSession(storage: SecureStorage, login: TestLogin): Promise<void> {
  const result = await sendRequest<SignInResult>({
    url: '/dev/sign-in',
    method: 'POST',
    data: login,
  });
  const session = { ...result, verifiedAtMs: Date.now() };
  saveCredentials(storage, { ...loadCredentials(storage), session });
}
