import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/QueryState';
import { getProblem } from '@/core/api/problem';
import type { RadarSettings } from '@/db/radarSettings';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Stack';

import { NoTargetsBanner } from './NoTargetsBanner';
import type { Traffic } from './useTraffic';

function FeedBanner({ traffic: { feed, error, refetch } }: { traffic: Traffic }): ReactNode {
  if (feed.status === 'offline') {
    return <OfflineBanner message="Traffic resumes when you reconnect." />;
  }
  if (feed.status === 'live' || feed.status === 'loading') return null;

  const isDelayed = feed.status === 'delayed';
  const consequence = isDelayed ? 'Positions are estimated.' : 'There may be aircraft nearby.';
  return (
    <Banner
      tone={isDelayed ? 'warning' : 'danger'}
      icon={isDelayed ? 'clock-alert-outline' : 'alert-circle-outline'}
      title={isDelayed ? 'Traffic is delayed' : 'Traffic is unavailable'}
      message={error ? getProblem(error).message : consequence}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

type TrafficNoticesProps = { traffic: Traffic; settings: RadarSettings; onOpenOptions: () => void };

/** Reports a feed failure, an empty scope, an airport center and an active altitude filter. */
export function TrafficNotices({
  traffic,
  settings: { airport, hiddenBands, rangeNm },
  onOpenOptions,
}: TrafficNoticesProps): ReactNode {
  const isFiltered = hiddenBands.length > 0;
  const chipProps = { trailingIcon: 'chevron-down', onPress: onOpenOptions } as const;
  return (
    <>
      <FeedBanner traffic={traffic} />
      <NoTargetsBanner traffic={traffic} rangeNm={rangeNm} />
      {(airport || isFiltered) && (
        <Row wrap gap="sm">
          {airport && <Chip {...chipProps} label={`Around ${airport.identifier}`} />}
          {isFiltered && (
            <Chip {...chipProps} label={`${traffic.hiddenByAltitudeCount} filtered out`} />
          )}
        </Row>
      )}
    </>
  );
}
