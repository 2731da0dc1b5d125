import { formatDate } from '../format';
import type { Credentials } from './credentials';

export const MAX_TRUST_DURATION_MS = 72 * 60 * 60 * 1000;

type PaidEntitlement = {
  isPaid: true;
  tier: 'trial' | 'pro';
  /** `account` is an operator's grant to the signed-in user. */
  source: 'store' | 'account';
  expiresAt: string;
  willRenew: boolean;
  /** The earlier of `expiresAt` and 72 hours after the last verification. */
  trustedUntilMs: number;
};

type FreeEntitlement = {
  isPaid: false;
  tier: 'free';
  /** True if a paid period is still running but was last verified 72 hours ago or earlier. */
  needsVerification: boolean;
};

export type Entitlement = PaidEntitlement | FreeEntitlement;

function getTrustDeadlineMs(expiresAt: string, verifiedAtMs: number): number {
  return Math.min(Date.parse(expiresAt), verifiedAtMs + MAX_TRUST_DURATION_MS);
}

function listCachedEntitlements({ purchase, session }: Credentials): PaidEntitlement[] {
  const entitlements: PaidEntitlement[] = [];
  if (purchase) {
    entitlements.push({
      isPaid: true,
      tier: purchase.tier,
      source: 'store',
      expiresAt: purchase.expiresAt,
      willRenew: purchase.willRenew,
      trustedUntilMs: getTrustDeadlineMs(purchase.expiresAt, purchase.verifiedAtMs),
    });
  }
  if (session?.user.entitlementExpiresAt && session.user.entitlement !== 'free') {
    entitlements.push({
      isPaid: true,
      tier: session.user.entitlement,
      source: 'account',
      expiresAt: session.user.entitlementExpiresAt,
      willRenew: false,
      trustedUntilMs: getTrustDeadlineMs(session.user.entitlementExpiresAt, session.verifiedAtMs),
    });
  }
  return entitlements;
}

/** A purchase takes precedence over a grant, because its renewal date costs the user money. */
export function evaluateEntitlement(credentials: Credentials, nowMs: number): Entitlement {
  const entitlements = listCachedEntitlements(credentials);
  return (
    entitlements.find(({ trustedUntilMs }) => nowMs < trustedUntilMs) ?? {
      isPaid: false,
      tier: 'free',
      needsVerification: entitlements.some(({ expiresAt }) => nowMs < Date.parse(expiresAt)),
    }
  );
}

export function describeEntitlement(entitlement: Entitlement): { title: string; subtitle: string } {
  if (!entitlement.isPaid) {
    return entitlement.needsVerification
      ? { title: 'Pro is paused', subtitle: 'Connect to the internet to confirm your subscription' }
      : { title: 'Free plan', subtitle: 'Pro adds engine directives, reports and type data' };
  }
  const { tier, source, willRenew, expiresAt } = entitlement;
  const title = tier === 'trial' ? 'Tailscope Pro trial' : 'Tailscope Pro';
  const date = formatDate(expiresAt);
  if (source === 'account') return { title, subtitle: `Included with your account until ${date}` };
  if (!willRenew) return { title, subtitle: `Canceled, ends ${date}` };
  return { title, subtitle: tier === 'trial' ? `Billing starts ${date}` : `Renews ${date}` };
}
