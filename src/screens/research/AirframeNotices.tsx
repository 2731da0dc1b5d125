import type { ReactNode } from 'react';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { AircraftDirectives } from '@/core/api/generated';
import { describeLockedProducts, listAirframeWarnings } from '@/core/research/messages';
import { Banner } from '@/ui/Banner';

export function AirframeNotices({ directives }: { directives: AircraftDirectives }): ReactNode {
  const requirePaidTier = useRequirePaidTier();
  const lockedTitle = describeLockedProducts(directives);
  return (
    <>
      {listAirframeWarnings(directives).map((warning) => (
        <Banner key={warning.title} tone="warning" icon="alert-outline" {...warning} />
      ))}
      {lockedTitle !== null && (
        <Banner
          tone="accent"
          icon="lock-outline"
          title={lockedTitle}
          action={{ label: 'Unlock', onPress: requirePaidTier }}
        />
      )}
    </>
  );
}
