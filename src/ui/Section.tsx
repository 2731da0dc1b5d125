import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

type SectionHeaderProps = { title: string; count?: number };

export function SectionHeader({ title, count }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="sectionLabel" color="textSecondary">
          {count.toLocaleString('en-US')}
        </Text>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.sm },
});
