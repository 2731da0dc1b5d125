import type { ReactNode } from 'react';

import type { ListingState } from '@/core/listings/states';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/theme';

const badgesByState: Record<ListingState, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  sold: { label: 'Sold', tone: 'neutral' },
  hidden: { label: 'Hidden', tone: 'danger' },
  removed: { label: 'Removed', tone: 'danger' },
};

export function ListingStateBadge({ state }: { state: ListingState }): ReactNode {
  return <Badge {...badgesByState[state]} />;
}
