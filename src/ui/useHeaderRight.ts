import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

/** Shows `element` at the right of the screen's native header. */
export function useHeaderRight(element: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => element }),
    [navigation, element],
  );
}
