import type { ReactNode } from 'react';

import { describeModeration } from '@/core/listings/format';
import { useListingQuery } from '@/core/listings/queries';
import { Banner } from '@/ui/Banner';

/** Tells the seller why a listing is hidden or removed. */
export function ModerationNotice({ listingId }: { listingId: string }): ReactNode {
  const { data: listing } = useListingQuery(listingId);
  const notice = listing && describeModeration(listing);
  return notice && <Banner tone="danger" icon="eye-off-outline" {...notice} />;
}
