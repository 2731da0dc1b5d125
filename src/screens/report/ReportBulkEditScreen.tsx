import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '@/core/format';
import { openRecord } from '@/core/reports/compliance';
import { countOverwrittenRecords, updateCompliance, type ItemKeys } from '@/core/reports/editing';
import { omitBlankFields } from '@/core/reports/forms';
import type { ComplianceRecord, DirectiveReport } from '@/core/reports/schema';
import { useServices } from '@/core/services';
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
  const { dialogs } = useServices();
  const form = useComplianceForm(openRecord);

  async function confirmOverwrite(record: ComplianceRecord): Promise<boolean> {
    const recordCount = countOverwrittenRecords(report, itemKeys, omitBlankFields(record));
    if (recordCount === 0) return true;
    return dialogs.confirmAction({
      title: `Replace ${formatCount(recordCount, 'compliance record')}?`,
      message: 'A status or an entry that you recorded earlier will be replaced or cleared.',
      confirmLabel: 'Replace',
    });
  }

  return (
    <ReportForm
      reportId={report.id}
      form={form}
      confirmValues={confirmOverwrite}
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
