import type { ComponentProps, ReactNode } from 'react';

import type { PurchaseOutcome } from '@/core/accounts/purchasing';
import { Banner } from '@/ui/Banner';

const information = { tone: 'neutral', icon: 'information-outline' } as const;
const failure = { tone: 'danger', icon: 'alert-circle-outline' } as const;

const bannersByOutcome: Record<PurchaseOutcome, ComponentProps<typeof Banner>> = {
  unlocked: { tone: 'success', icon: 'check-circle-outline', title: 'Pro is unlocked' },
  canceled: { ...information, title: 'Purchase canceled', message: 'You weren’t charged.' },
  purchaseFailed: {
    ...failure,
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again.',
  },
  nothingToRestore: {
    ...information,
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  restoreFailed: {
    ...failure,
    title: 'Couldn’t restore',
    message: 'Check your connection and try again.',
  },
  unverified: {
    tone: 'warning',
    icon: 'cloud-alert-outline',
    title: 'Subscribed, but not unlocked yet',
    message: 'We couldn’t confirm it with Tailscope. You won’t be charged again.',
  },
  refused: {
    ...failure,
    title: 'This purchase couldn’t be verified',
    message: 'Check the subscription in your app store account, then tap Restore.',
  },
};

export function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  return <Banner {...bannersByOutcome[outcome]} />;
}
