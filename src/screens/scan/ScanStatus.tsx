import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/QueryState';
import { getProblem } from '@/core/api/problem';
import { useIsOnline } from '@/core/deviceState';
import { useScanQuery } from '@/core/scan/queries';
import { EmptyState } from '@/ui/EmptyState';
import { ListSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { CandidateList } from './CandidateList';

type ScanStatusProps = { photoUri: string; onEdit: (tailNumber: string) => void };

/** Sends the photo for recognition, and shows the progress, the failure or the candidates. */
export function ScanStatus({ photoUri, onEdit }: ScanStatusProps): ReactNode {
  const query = useScanQuery(photoUri);
  const isOnline = useIsOnline();
  if (query.data) return <CandidateList result={query.data} onEdit={onEdit} />;
  if (query.error && isOnline) {
    const { code, message } = getProblem(query.error);
    const isBusy = code === 'scanner_busy';
    return (
      <EmptyState
        tone={isBusy ? 'warning' : 'danger'}
        icon={isBusy ? 'timer-sand' : 'alert-circle-outline'}
        title={isBusy ? 'The scanner is busy' : 'Couldn’t scan this photo'}
        message={message}
        action={{ label: 'Retry this photo', onPress: query.refetch }}
      />
    );
  }
  return (
    <QueryPlaceholder
      query={query}
      skeleton={
        <>
          <Text role="heading" variant="heading">
            Reading the tail number…
          </Text>
          <ListSkeleton rowCount={2} hasIcons />
        </>
      }
    />
  );
}
