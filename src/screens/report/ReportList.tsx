import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import { getToday } from '@/core/parseDate';
import { getItemKey, type ItemKeys } from '@/core/reports/editing';
import type { DirectiveReport, ReportItem, ReportSection } from '@/core/reports/schema';
import type { ReportUpdates } from '@/core/reports/updates';
import { Card, CardListItem } from '@/ui/Card';
import { useContentPadding } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { ReportItemRow } from './ReportItemRow';
import { ReportNotices } from './ReportNotices';
import { ReportSectionHeader } from './ReportSectionHeader';
import { ReportSummary } from './ReportSummary';
import type { UpdateCheck } from './useReportUpdates';

/** An entry without `item` is the header of its section. */
type ListEntry = { key: string; section: ReportSection; item?: ReportItem };

function listEntries({ sections }: DirectiveReport): ListEntry[] {
  return sections.flatMap((section) => [
    { key: section.id, section },
    ...section.items.map((item) => ({
      key: getItemKey(section.id, item.directive.id),
      section,
      item,
    })),
  ]);
}

function getUpdateLabel(
  updates: ReportUpdates | undefined,
  directiveId: string,
): string | undefined {
  if (updates?.changed.some(({ id }) => id === directiveId)) return 'Updated since saved';
  return updates?.missingIds.includes(directiveId) ? 'Not in current data' : undefined;
}

type ReportListProps = {
  report: DirectiveReport;
  check: UpdateCheck;
  selectedKeys: ItemKeys;
  onToggle: (itemKey: string) => void;
};

export function ReportList({ report, check, selectedKeys, onToggle }: ReportListProps): ReactNode {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  const contentPadding = useContentPadding();
  const today = getToday();

  function editDetails(): void {
    requirePaidTier(() => navigation.navigate('ReportDetails', { reportId: report.id }));
  }

  return (
    <FlashList
      data={listEntries(report)}
      keyExtractor={({ key }) => key}
      getItemType={({ item }) => (item ? 'item' : 'header')}
      contentContainerStyle={contentPadding}
      // Following the first visible row would scroll the list when that row is moved.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="md">
          <ReportSummary report={report} today={today} onEdit={editDetails} />
          <ReportNotices report={report} check={check} today={today} onEditDetails={editDetails} />
        </Column>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        report.notes === '' ? null : (
          <Section title="Notes">
            <Card>
              <Text selectable>{report.notes}</Text>
            </Card>
          </Section>
        )
      }
      renderItem={({ item: { key, section, item } }) =>
        item ? (
          <CardListItem isFirst={false} isLast={item === section.items.at(-1)}>
            <ReportItemRow
              reportId={report.id}
              sectionId={section.id}
              item={item}
              today={today}
              totalTimeHr={report.totalTimeHr}
              updateLabel={getUpdateLabel(check.result?.updates, item.directive.id)}
              isSelected={selectedKeys.has(key)}
              onToggle={onToggle}
            />
          </CardListItem>
        ) : (
          <ReportSectionHeader report={report} section={section} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
