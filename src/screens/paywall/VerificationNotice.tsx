import type { ReactNode } from 'react';

import { describeEntitlement } from '@/core/accounts/entitlement';
import { useEntitlement } from '@/core/accounts/hooks';
import { Banner } from '@/ui/Banner';

/** Tells a subscriber who has been offline for 72 hours that no new purchase is needed. */
export function VerificationNotice(): ReactNode {
  const entitlement = useEntitlement();
  if (entitlement.isPaid || !entitlement.needsVerification) return null;
  const { title, subtitle } = describeEntitlement(entitlement);
  return <Banner tone="warning" icon="cloud-alert-outline" title={title} message={subtitle} />;
}
