import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The header, range control, status row, target card, footer and tab bar. */
const SURROUNDING_HEIGHT = 410;
/** On a shorter screen the content scrolls instead. */
const MIN_SCOPE_SIZE = 320;

export function useScopeSize(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  return Math.min(width, Math.max(availableHeight, MIN_SCOPE_SIZE));
}
