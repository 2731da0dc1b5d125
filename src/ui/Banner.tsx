import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './action';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing, tones, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = { tone: Tone; icon: IconName; title: string; message?: string; action?: Action };

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  // Other tones are standing notices, which several mounted screens show at once.
  useAnnouncement(tone === 'danger' ? [title, message].join('\n') : undefined);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Column fill accessible role="alert" style={styles.text}>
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
