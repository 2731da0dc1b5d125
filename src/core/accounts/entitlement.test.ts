import { buildPurchase, buildSession, testUser } from '@test/fixtures/accounts';

import { emptyCredentials } from './credentials';
import { describeEntitlement, evaluateEntitlement } from './entitlement';

const HOUR_MS = 3_600_000;
const verifiedAtMs = Date.parse('2027-01-01T20:00:00Z');

const credentialBuilders = {
  purchase: (expiresAt, overrides = {}) => ({
    ...emptyCredentials,
    purchase: buildPurchase({ expiresAt, verifiedAtMs, ...overrides }),
  }),
  grant: (entitlementExpiresAt) => ({
    ...emptyCredentials,
    session: buildSession({
      user: { ...testUser, entitlement: 'pro', entitlementExpiresAt },
      verifiedAtMs,
    }),
  }),
};

describe.each(['purchase', 'grant'])('a cached %s', (source) => {
  test.each([
    [100, 72 * HOUR_MS - 1, { isPaid: true }],
    [100, 72 * HOUR_MS, { isPaid: false, needsVerification: true }],
    [10, 10 * HOUR_MS - 1, { isPaid: true }],
    [10, 10 * HOUR_MS, { isPaid: false, needsVerification: false }],
  ])('that expires in %i h is, after %i ms, %j', (lifetimeHours, ageMs, expected) => {
    const expiresAt = new Date(verifiedAtMs + lifetimeHours * HOUR_MS).toISOString();
    const credentials = credentialBuilders[source](expiresAt);

    expect(evaluateEntitlement(credentials, verifiedAtMs + ageMs)).toMatchObject(expected);
  });
});

test('a grant applies after the purchase has expired', () => {
  const { purchase } = credentialBuilders.purchase('2026-12-01T00:00:00Z');
  const credentials = { ...credentialBuilders.grant('2027-06-01T00:00:00Z'), purchase };

  expect(evaluateEntitlement(credentials, verifiedAtMs)).toMatchObject({ source: 'account' });
});

test.each([
  ['purchase', { tier: 'trial' }, 'Billing starts Jan 8, 2027'],
  ['purchase', { tier: 'pro' }, 'Renews Jan 8, 2027'],
  ['purchase', { willRenew: false }, 'Canceled, ends Jan 8, 2027'],
  ['grant', {}, 'Included with your account until Jan 8, 2027'],
])('a %s with %j is described as "%s"', (source, overrides, expectedSubtitle) => {
  const credentials = credentialBuilders[source]('2027-01-08T20:00:00Z', overrides);

  const { subtitle } = describeEntitlement(evaluateEntitlement(credentials, verifiedAtMs));

  expect(subtitle).toBe(expectedSubtitle);
});
