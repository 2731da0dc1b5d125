import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
};

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text variant="headline" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button variant="secondary" {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: 40 },
  text: { maxWidth: 320 },
  action: { minWidth: 140 },
});
