import type { ReactNode } from 'react';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import { EmptyState } from '@/ui/EmptyState';

/** Replaces content that needs the paid tier. */
export function LockedState(props: { title: string; message: string }): ReactNode {
  const requirePaidTier = useRequirePaidTier();
  return (
    <EmptyState
      icon="lock-outline"
      action={{ label: 'Unlock with Pro', onPress: requirePaidTier }}
      {...props}
    />
  );
}
