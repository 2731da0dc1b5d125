import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const legalScreens = ['Terms', 'Privacy'] as const;

export function LegalLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row justify="center">
      {legalScreens.map((screen) => (
        <Touchable
          key={screen}
          role="link"
          onPress={() => navigation.navigate(screen)}
          style={styles.link}
        >
          <Text variant="caption" color="accent">
            {screen}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
