import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { formatCount, formatDate, joinFacts } from '@/core/format';
import { getToday } from '@/core/parseDate';
import { countItemStates } from '@/core/reports/compliance';
import type { DirectiveReport } from '@/core/reports/schema';
import { isResearched, listItems } from '@/core/reports/sections';
import { reportStore, useReports } from '@/db/reports';
import { Badge } from '@/ui/Badge';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { SavedList } from './SavedList';

function ReportStatus({ report }: { report: DirectiveReport }): ReactNode {
  const { overdue, open } = countItemStates(report, getToday());
  if (overdue > 0) return <Badge tone="danger" label={`${overdue} overdue`} />;
  if (open > 0) return <Badge tone="warning" label={`${open} open`} />;
  if (!report.sections.every(isResearched)) return <Badge tone="warning" label="Partial" />;
  return <Icon name="chevron-right" color="muted" />;
}

export function SavedReportList(): ReactNode {
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  return (
    <SavedList
      store={reportStore}
      list={useReports()}
      getId={({ id }) => id}
      getName={({ title }) => `“${title}”`}
      renderRow={(report) => (
        <ListRow
          title={report.title}
          subtitle={`${joinFacts(report.tailNumber, formatCount(listItems(report).length, 'directive'))}\nEdited ${formatDate(report.updatedAt)}`}
          trailing={<ReportStatus report={report} />}
        />
      )}
      onOpen={({ id }) => navigation.navigate('Report', { reportId: id })}
      emptyState={
        <EmptyState
          icon={isPaid ? 'clipboard-check-outline' : 'lock-outline'}
          title={isPaid ? 'No reports yet' : 'Reports are part of Pro'}
          message="Turn an aircraft’s directives into a compliance record to print and sign."
          action={
            isPaid
              ? {
                  label: 'Find an aircraft',
                  onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
                }
              : { label: 'See Pro plans', onPress: requirePaidTier }
          }
        />
      }
    />
  );
}
