import type { ReactNode } from 'react';

import { OFFLINE_TITLE } from '@/components/QueryState';
import { getProblem } from '@/core/api/problem';
import type { RadarSettings } from '@/db/radarSettings';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Stack';

import type { Traffic } from './useTraffic';

function FeedBanner({ traffic: { feed, error, refetch } }: { traffic: Traffic }): ReactNode {
  if (feed.status === 'offline') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title={OFFLINE_TITLE}
        message="Traffic resumes when you reconnect."
      />
    );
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

/** Says when the picture is not simply the live traffic around the user. */
export function TrafficNotices({
  traffic,
  settings: { airport, hiddenBands },
  onOpenOptions,
}: TrafficNoticesProps): ReactNode {
  const isFiltered = hiddenBands.length > 0;
  const chipProps = { trailingIcon: 'chevron-down', onPress: onOpenOptions } as const;
  return (
    <>
      <FeedBanner traffic={traffic} />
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
