import type { ReactNode } from 'react';

import type { ListingDetail } from '@/core/api/generated';
import { describeRegistryCheck } from '@/core/listings/registryCheck';
import { Banner } from '@/ui/Banner';

export function RegistryNotice({ listing }: { listing: ListingDetail }): ReactNode {
  if (!listing.tailNumber || !listing.registryCheck) return null;
  const { isWarning, ...text } = describeRegistryCheck(listing.tailNumber, listing.registryCheck);
  return isWarning ? (
    <Banner tone="warning" icon="alert-outline" {...text} />
  ) : (
    <Banner tone="success" icon="check-circle-outline" {...text} />
  );
}
