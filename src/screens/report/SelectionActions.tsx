import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '@/core/format';
import { moveItems, removeItems, type ItemKeys } from '@/core/reports/editing';
import { useServices } from '@/core/services';
import { useReportWriter } from '@/db/reports';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';

type SelectionActionsProps = { reportId: string; selectedKeys: ItemKeys; onClear: () => void };

export function SelectionActions({
  reportId,
  selectedKeys,
  onClear,
}: SelectionActionsProps): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { editReport } = useReportWriter();

  function moveSelection(direction: 'up' | 'down'): void {
    editReport(reportId, (report) => moveItems(report, selectedKeys, direction));
  }

  async function removeSelection(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Remove ${formatCount(selectedKeys.size, 'directive')}?`,
      message:
        'Any compliance record goes too. To show that you checked a directive, mark it not applicable instead.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) editReport(reportId, (report) => removeItems(report, selectedKeys), onClear);
  }

  function markSelection(): void {
    navigation.navigate('ReportBulkEdit', { reportId, itemKeys: [...selectedKeys] });
    onClear();
  }

  return (
    <Row>
      <IconButton icon="close" label="Clear selection" color="textSecondary" onPress={onClear} />
      <IconButton icon="arrow-up" label="Move up" onPress={() => moveSelection('up')} />
      <IconButton icon="arrow-down" label="Move down" onPress={() => moveSelection('down')} />
      <IconButton
        icon="trash-can-outline"
        label="Remove from report"
        color="danger"
        onPress={removeSelection}
      />
      <Button fill label={`Mark ${selectedKeys.size}`} onPress={markSelection} />
    </Row>
  );
}
