import type { ReactNode } from 'react';

import { RANGES_NM } from '@/core/traffic/filters';
import { useUpdateRadarSettings } from '@/db/radarSettings';
import { Banner } from '@/ui/Banner';

import type { Traffic } from './useTraffic';

/** Explains why no target is visible. A feed failure has its own banner, so it renders nothing. */
export function NoTargetsBanner({
  traffic,
  rangeNm,
}: {
  traffic: Traffic;
  rangeNm: number;
}): ReactNode {
  const updateSettings = useUpdateRadarSettings();
  if (traffic.feed.status !== 'live' || traffic.visibleTargets.length > 0) return null;

  const hiddenCount = traffic.airborneCount + traffic.groundCount;
  if (hiddenCount > 0) {
    const showAll = (): void => updateSettings({ hiddenBands: [], isGroundVisible: true });
    return (
      <Banner
        tone="accent"
        icon="filter-outline"
        title={`${hiddenCount} aircraft hidden`}
        message="On the ground or at an altitude you turned off."
        action={{ label: 'Show all', onPress: showAll }}
      />
    );
  }

  const nextRangeNm = RANGES_NM.find((candidateNm) => candidateNm > rangeNm);
  return (
    <Banner
      tone="accent"
      icon="radar"
      title={`No traffic reported within ${rangeNm} NM`}
      message="Aircraft without ADS-B or below coverage don’t appear."
      action={
        nextRangeNm && {
          label: `Try ${nextRangeNm} NM`,
          onPress: () => updateSettings({ rangeNm: nextRangeNm }),
        }
      }
    />
  );
}
