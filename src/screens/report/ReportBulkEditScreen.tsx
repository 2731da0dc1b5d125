import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '@/core/format';
import { openRecord } from '@/core/reports/compliance';
import { updateCompliance, type ItemKeys } from '@/core/reports/editing';
import { omitBlankFields } from '@/core/reports/forms';
import type { DirectiveReport } from '@/core/reports/schema';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ComplianceFields, useComplianceForm } from './ComplianceFields';
import { ReportForm } from './ReportForm';
import { ReportLoader } from './ReportLoader';

function BulkForm({
  report,
  itemKeys,
}: {
  report: DirectiveReport;
  itemKeys: ItemKeys;
}): ReactNode {
  const form = useComplianceForm(openRecord);
  return (
    <ReportForm
      reportId={report.id}
      form={form}
      applyValues={(stored, record) => updateCompliance(stored, itemKeys, omitBlankFields(record))}
    >
      <Column>
        <Text role="heading" variant="subtitle">
          {formatCount(itemKeys.size, 'directive')}
        </Text>
        <Text variant="caption" color="textSecondary">
          All get this status. A field left blank keeps each one’s own value.
        </Text>
      </Column>
      <ComplianceFields form={form} totalTimeHr={report.totalTimeHr} />
    </ReportForm>
  );
}

export function ReportBulkEditScreen({
  route,
}: StaticScreenProps<{ reportId: string; itemKeys: string[] }>): ReactNode {
  const { reportId, itemKeys } = route.params;
  return (
    <ReportLoader reportId={reportId}>
      {(report) => <BulkForm report={report} itemKeys={new Set(itemKeys)} />}
    </ReportLoader>
  );
}
