import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LockedState } from '@/components/LockedState';
import { useEntitlement } from '@/core/accounts/hooks';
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

function NoReportsState(): ReactNode {
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  const message = 'Turn an aircraft’s directives into a compliance record to print and sign.';
  if (!isPaid) return <LockedState title="Reports are part of Pro" message={message} />;
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title="No reports yet"
      message={message}
      action={{
        label: 'Find an aircraft',
        onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
      }}
    />
  );
}

export function SavedReportList(): ReactNode {
  const navigation = useNavigation();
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
      emptyState={<NoReportsState />}
    />
  );
}
