import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

type SwipeableRowProps = { onPress: () => void; onDelete: () => void; children: ReactNode };

const accessibilityActions = [{ name: 'delete', label: 'Delete' }];

/** A row that reveals Delete when swiped left. Screen readers get Delete as an action of the row. */
export function SwipeableRow({ onPress, onDelete, children }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  // The release that ends a swipe, and the tap that closes an open row, are not presses.
  const isOpenRef = useRef(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isOpenRef.current = true)}
      onSwipeableClose={() => (isOpenRef.current = false)}
      renderRightActions={() => (
        <Touchable aria-hidden onPress={() => onDelete()} style={styles.deleteButton}>
          <Icon name="trash-can-outline" color="surface" />
          <Text variant="badge" color="surface">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <View style={styles.row}>
        <Touchable
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }
          onPress={() => !isOpenRef.current && onPress()}
        >
          {children}
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
