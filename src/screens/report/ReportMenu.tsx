import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import { duplicateReport } from '@/core/reports/creation';
import { findItemKeys, type ItemKeys } from '@/core/reports/editing';
import type { DirectiveReport } from '@/core/reports/schema';
import { addSection } from '@/core/reports/sections';
import { useServices } from '@/core/services';
import { useReportWriter } from '@/db/reports';
import { CardList } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useShowToast } from '@/ui/Toast';

type MenuEntry = { icon: IconName; title: string; onPress: () => void; isHidden?: boolean };

type ReportMenuProps = {
  report: DirectiveReport;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (keys: ItemKeys) => void;
};

/** Stays mounted while closed, so that an action can continue after the Paywall. */
export function ReportMenu({ report, isOpen, onClose, onSelect }: ReportMenuProps): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const requirePaidTier = useRequirePaidTier();
  const showToast = useShowToast();
  const { saveReport, editReport, deleteReport } = useReportWriter();
  if (!isOpen) return null;

  function addProduct(product: 'engine' | 'propeller'): void {
    editReport(
      report.id,
      (stored) => ({ ...stored, sections: addSection(stored.sections, product) }),
      () => showToast({ message: `Added a section for another ${product}` }),
    );
  }

  function openDuplicate(): void {
    const duplicate = duplicateReport(report, new Date());
    saveReport(duplicate, () => {
      navigation.dispatch(StackActions.replace('Report', { reportId: duplicate.id }));
      showToast({ message: 'This is the copy. The original is under Saved → Reports.' });
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this report?',
      message: 'It exists only on this device, with its compliance records.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    onClose();
    navigation.goBack();
    deleteReport(report.id);
  }

  const openKeys = findItemKeys(report, ({ compliance }) => compliance.status === 'open');
  const outOfRangeKeys = findItemKeys(
    report,
    ({ compliance, serialMatch }) => compliance.status === 'open' && serialMatch === 'out_of_range',
  );
  const paidEntries: MenuEntry[] = [
    {
      icon: 'checkbox-multiple-marked-circle-outline',
      title: `Select all open (${openKeys.size})`,
      onPress: () => onSelect(openKeys),
      isHidden: openKeys.size === 0,
    },
    {
      icon: 'numeric-off',
      title: `Select outside serial range (${outOfRangeKeys.size})`,
      onPress: () => onSelect(outOfRangeKeys),
      isHidden: outOfRangeKeys.size === 0,
    },
    { icon: 'engine-outline', title: 'Add an engine', onPress: () => addProduct('engine') },
    { icon: 'fan', title: 'Add a propeller', onPress: () => addProduct('propeller') },
    { icon: 'content-copy', title: 'Duplicate for the next annual', onPress: openDuplicate },
  ];

  return (
    <Sheet title="Report options" onClose={onClose}>
      <CardList>
        {paidEntries
          .filter(({ isHidden }) => !isHidden)
          .map(({ icon, title, onPress }) => (
            <ListRow
              key={title}
              leading={<Icon name={icon} color="accent" />}
              title={title}
              hasChevron={false}
              onPress={() => {
                onClose();
                requirePaidTier(onPress);
              }}
            />
          ))}
      </CardList>
      <CardList>
        <ListRow
          leading={<Icon name="trash-can-outline" color="danger" />}
          title="Delete report"
          titleColor="danger"
          hasChevron={false}
          onPress={confirmDeletion}
        />
      </CardList>
    </Sheet>
  );
}
