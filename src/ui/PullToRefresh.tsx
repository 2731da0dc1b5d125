import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from './theme';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins for the user's own pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch is paused, and its promise does not settle until the device reconnects.
  useEffect(() => onlineManager.subscribe(() => setIsRefreshing(false)), []);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(onlineManager.isOnline());
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      {...props}
    />
  );
}
