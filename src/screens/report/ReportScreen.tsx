import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { toggleElement } from '@/core/collections';
import type { ItemKeys } from '@/core/reports/editing';
import type { DirectiveReport } from '@/core/reports/schema';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { BottomBar } from '@/ui/Screen';
import { useHeaderRight } from '@/ui/useHeaderRight';

import { ReportActions } from './ReportActions';
import { ReportList } from './ReportList';
import { ReportLoader } from './ReportLoader';
import { ReportMenu } from './ReportMenu';
import { SelectionActions } from './SelectionActions';
import { useReportUpdates } from './useReportUpdates';

const EMPTY_SELECTION: ItemKeys = new Set();

function ReportView({ report }: { report: DirectiveReport }): ReactNode {
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const check = useReportUpdates(report);
  const [selectedKeys, setSelectedKeys] = useState(EMPTY_SELECTION);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useHeaderRight(
    <IconButton
      icon="dots-horizontal"
      label="Report options"
      color="text"
      onPress={() => setIsMenuOpen(true)}
    />,
  );

  const toggleItem = useCallback(
    (itemKey: string) =>
      requirePaidTier(() => {
        playSelectionHaptic();
        setSelectedKeys((keys) => new Set(toggleElement([...keys], itemKey)));
      }),
    [requirePaidTier],
  );

  return (
    <>
      <ReportList report={report} check={check} selectedKeys={selectedKeys} onToggle={toggleItem} />
      <BottomBar>
        {isPaid && selectedKeys.size > 0 ? (
          <SelectionActions
            reportId={report.id}
            selectedKeys={selectedKeys}
            onClear={() => setSelectedKeys(EMPTY_SELECTION)}
          />
        ) : (
          <ReportActions report={report} updates={check.result?.updates} />
        )}
        <DirectiveFooter />
      </BottomBar>
      <ReportMenu
        report={report}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={setSelectedKeys}
      />
    </>
  );
}

export function ReportScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactNode {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <ReportView report={report} />}
    </ReportLoader>
  );
}
