import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

type TabScreenProps = {
  title: string;
  /** IconButtons for the header. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The frame of a tab: a large title with its actions, above the content. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <Row style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
        <IconButton
          icon="account-circle-outline"
          label="Profile"
          onPress={() => navigation.navigate('Profile')}
        />
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 60,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
}));
