import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DatasetNotice } from '@/components/DatasetNotice';
import { OfflineBanner, RetryBanner } from '@/components/QueryState';
import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { formatCount } from '@/core/format';
import { needsTotalTime } from '@/core/reports/compliance';
import { getReportDataset } from '@/core/reports/dataset';
import type { DirectiveReport } from '@/core/reports/schema';
import type { ReportUpdates } from '@/core/reports/updates';
import { Banner } from '@/ui/Banner';

import type { UpdateCheck } from './useReportUpdates';

function describeUpdates({ added, changed, equipmentChanges }: ReportUpdates): string | null {
  if (added.length > 0) {
    const changedPart = changed.length > 0 ? ` and ${changed.length} updated` : '';
    return `${formatCount(added.length, 'new directive')}${changedPart} since saved`;
  }
  if (changed.length > 0) return `${formatCount(changed.length, 'directive')} updated since saved`;
  return equipmentChanges.length > 0 ? 'Equipment changed since saved' : null;
}

export function CheckProblemBanner({ check }: { check: UpdateCheck }): ReactNode {
  switch (check.problem) {
    case 'offline':
      return <OfflineBanner message="This report will be checked when you reconnect." />;
    case 'failed':
      return (
        <RetryBanner
          title="Couldn’t check for new or changed directives"
          onRetry={check.retryCheck}
        />
      );
    case 'serial_changed':
      return (
        <Banner
          tone="danger"
          icon="swap-horizontal"
          title="This tail number now has another serial number"
          message="New directives aren’t checked for this report. Look up the aircraft’s present tail number."
        />
      );
    case null:
      return null;
  }
}

type ReportNoticesProps = {
  report: DirectiveReport;
  check: UpdateCheck;
  today: string;
  onEditDetails: () => void;
};

export function ReportNotices({
  report,
  check,
  today,
  onEditDetails,
}: ReportNoticesProps): ReactNode {
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const updatesTitle = check.result && describeUpdates(check.result.updates);
  const missingCount = check.result?.updates.missingIds.length ?? 0;
  return (
    <>
      {!isPaid && (
        <Banner
          tone="accent"
          icon="lock-outline"
          title="Read-only without Pro"
          message="Editing, export and the check for new engine, propeller and appliance directives are locked."
          action={{ label: 'Unlock', onPress: requirePaidTier }}
        />
      )}
      {updatesTitle !== null && (
        <Banner
          tone="warning"
          icon="bell-ring-outline"
          title={updatesTitle}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('ReportUpdates', { reportId: report.id }),
          }}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="warning"
          icon="file-question-outline"
          title={`${formatCount(missingCount, 'directive')} couldn’t be checked`}
          message="Check those marked “Not in current data” with the FAA."
        />
      )}
      {needsTotalTime(report) && (
        <Banner
          tone="warning"
          icon="timer-alert-outline"
          title="Add the total time to check items due by hours"
          action={{ label: 'Add', onPress: onEditDetails }}
        />
      )}
      {report.aircraft === null && (
        <Banner
          tone="neutral"
          icon="bell-off-outline"
          title="Not checked for new directives"
          message="Only those listed here are checked for changes. To see new ones, build a report from the aircraft’s directives."
        />
      )}
      <CheckProblemBanner check={check} />
      <DatasetNotice dataset={getReportDataset(report, today)} />
    </>
  );
}
