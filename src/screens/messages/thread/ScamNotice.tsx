import type { ReactNode } from 'react';

import type { ThreadSummary } from '@/core/api/generated';
import { Banner } from '@/ui/Banner';

const adviceByRole = {
  buyer:
    'Don’t send money before you’ve seen the aircraft and its title search. Choose the escrow company yourself.',
  seller:
    'Never refund an overpayment or pay a buyer’s shipper. Confirm funds with an escrow company you know.',
};

export function ScamNotice({ viewerRole }: Pick<ThreadSummary, 'viewerRole'>): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title="Watch for deposit and escrow scams"
      message={adviceByRole[viewerRole]}
    />
  );
}
