import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing, tones, useColors, type Tone } from './theme';

type BannerProps = { tone: Tone; icon: IconName; title: string; message?: string; action?: Action };

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column fill accessible role="alert" aria-live="polite" style={styles.text}>
        <Text variant="captionStrong" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <TextButton {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  text: { paddingVertical: spacing.md },
});
