import type { ReactNode } from 'react';

import { OfflineBanner, type Query } from '@/components/QueryState';
import { useRequireSignIn, useSession } from '@/core/accounts/hooks';
import { useIsOnline } from '@/core/deviceState';
import type { Plan } from '@/core/services/billing';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

const PLAN_OPTION_HEIGHT = 68;

/** Shown while there is no plan to choose: none offered, offline, store failure or loading. */
export function PlansPlaceholder({ query }: { query: Query<Plan[]> }): ReactNode {
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const requireSignIn = useRequireSignIn();
  if (query.data) {
    return (
      <>
        <Banner
          tone="neutral"
          icon="store-off-outline"
          title="Subscriptions aren’t sold in this version"
          message={`If Pro was added to your account, ${isSignedIn ? 'tap Restore' : 'sign in'}.`}
        />
        {!isSignedIn && <Button label="Sign in" onPress={() => requireSignIn()} />}
      </>
    );
  }
  if (!isOnline) {
    return <OfflineBanner message="The plans will load as soon as you reconnect." />;
  }
  if (query.error) {
    return (
      <Banner
        tone="danger"
        icon="store-alert-outline"
        title="The store is unavailable"
        message="The plans couldn’t be loaded."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
      <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
    </Skeleton>
  );
}
