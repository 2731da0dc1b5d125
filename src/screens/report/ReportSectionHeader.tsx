import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { DirectiveReport, ReportSection } from '@/core/reports/schema';
import {
  describeProduct,
  describeResearch,
  getSectionTitle,
  isResearched,
  NOT_RESEARCHED_LABEL,
} from '@/core/reports/sections';
import { CardListItem } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/Section';
import { spacing } from '@/ui/theme';

type ReportSectionHeaderProps = { report: DirectiveReport; section: ReportSection };

/** The section's title, and the first row of its card: the product and how it was researched. */
export function ReportSectionHeader({ report, section }: ReportSectionHeaderProps): ReactNode {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  const title = getSectionTitle(report, section);
  const product = describeProduct(section);
  const rowProps = isResearched(section)
    ? { title: product || title, subtitle: describeResearch(section) }
    : {
        leading: <Icon name="alert-outline" size={20} color="warning" />,
        title: NOT_RESEARCHED_LABEL,
        titleColor: 'warning' as const,
        subtitle: `${product}\n${describeResearch(section)}`.trim(),
      };
  return (
    <View style={styles.header}>
      <SectionHeader
        title={title}
        count={section.items.length > 0 ? section.items.length : undefined}
      />
      <CardListItem isFirst isLast={section.items.length === 0}>
        <ListRow
          {...rowProps}
          onPress={() =>
            requirePaidTier(() =>
              navigation.navigate('ReportSection', { reportId: report.id, sectionId: section.id }),
            )
          }
        />
      </CardListItem>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.lg } });
