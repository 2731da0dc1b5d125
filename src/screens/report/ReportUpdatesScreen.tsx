import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DirectiveFooter } from '@/components/DirectiveFooter';
import { DirectiveRow } from '@/components/DirectiveRow';
import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { DirectiveReport } from '@/core/reports/schema';
import { acceptUpdates, needsReview, type CurrentData } from '@/core/reports/updates';
import { useReportWriter } from '@/db/reports';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardListItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { BottomBar, useContentPadding } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { ReportLoader } from './ReportLoader';
import { CheckProblemBanner } from './ReportNotices';
import { useReportUpdates, type UpdateCheck } from './useReportUpdates';

function UpdatesPlaceholder({ check }: { check: UpdateCheck }): ReactNode {
  if (check.problem !== null) return null;
  return check.isSettled ? (
    <EmptyState icon="bell-check-outline" title="No updates to review" />
  ) : (
    <ListSkeleton rowCount={2} />
  );
}

function UpdateList({ report }: { report: DirectiveReport }): ReactNode {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  const contentPadding = useContentPadding();
  const { editReport, isWriting } = useReportWriter();
  const check = useReportUpdates(report);
  const { result } = check;
  const hasUpdates = result !== null && needsReview(result.updates);
  const entries = [
    ...(result?.updates.added ?? []).map((directive) => ({
      directive,
      label: 'New to this report',
    })),
    ...(result?.updates.changed ?? []).map((directive) => ({
      directive,
      label: 'Updated since saved',
    })),
  ];

  function applyUpdates(current: CurrentData): void {
    editReport(report.id, (stored) => acceptUpdates(stored, current), navigation.goBack);
  }

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ directive, label }) => `${label}/${directive.id}`}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <Text color="textSecondary">
              New and superseding directives are added as open. Every compliance record stays with
              its own directive.
            </Text>
            {result && result.updates.equipmentChanges.length > 0 && (
              <Banner
                tone="warning"
                icon="swap-horizontal"
                title="Equipment changed"
                message={[
                  ...result.updates.equipmentChanges,
                  'Check that the serial number and the records still hold.',
                ].join('\n')}
              />
            )}
            <CheckProblemBanner check={check} />
          </Column>
        }
        ListEmptyComponent={hasUpdates ? null : <UpdatesPlaceholder check={check} />}
        renderItem={({ item: { directive, label }, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <DirectiveRow directive={directive} badges={<Badge tone="accent" label={label} />} />
          </CardListItem>
        )}
      />
      <BottomBar>
        {hasUpdates && (
          <Button
            label="Update report"
            isLoading={isWriting}
            onPress={() => requirePaidTier(() => applyUpdates(result.current))}
          />
        )}
        <DirectiveFooter />
      </BottomBar>
    </>
  );
}

export function ReportUpdatesScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactNode {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <UpdateList report={report} />}
    </ReportLoader>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
