import type { ReactNode } from 'react';

import type { DirectiveReport } from '@/core/reports/schema';
import { useRecord } from '@/db/recordHooks';
import { reportStore } from '@/db/reports';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';

export function MissingRecord(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        tone="neutral"
        icon="file-hidden"
        title="Not on this device"
        message="It may have been deleted."
      />
    </ScrollScreen>
  );
}

type ReportLoaderProps = { reportId: string; children: (report: DirectiveReport) => ReactNode };

export function ReportLoader({ reportId, children }: ReportLoaderProps): ReactNode {
  const { data: report, isError, refetch } = useRecord(reportStore, reportId);
  if (report) return children(report);
  if (report === null) return <MissingRecord />;
  if (isError) {
    return (
      <ScrollScreen>
        <EmptyState
          tone="danger"
          icon="file-alert-outline"
          title="This report can’t be opened"
          message="It’s still on this device. Updating Tailscope may fix this."
          action={{ label: 'Retry', onPress: refetch }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ListSkeleton />
    </ScrollScreen>
  );
}
