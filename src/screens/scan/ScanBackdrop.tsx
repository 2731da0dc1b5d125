import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { colorsByScheme, SchemeOverride, spacing } from '@/ui/theme';

type ScanBackdropProps = { headerAction?: ReactNode; children?: ReactNode };

/** The dark surface and the close button that every state of Scan has. */
export function ScanBackdrop({ headerAction, children }: ScanBackdropProps): ReactNode {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <SchemeOverride value="dark">
      <View style={[styles.backdrop, { paddingTop }]}>
        <Row justify="space-between" style={styles.header}>
          <IconButton
            variant="overlay"
            icon="close"
            label="Close scanner"
            onPress={navigation.goBack}
          />
          {headerAction}
        </Row>
        {children}
      </View>
    </SchemeOverride>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  header: { zIndex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
