import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { TextButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { colorsByScheme, radius, SchemeOverride, spacing } from './theme';

type Toast = { message: string; action?: Action };
type SetToast = (toast: Toast | null) => void;

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a BottomBar. */
const BOTTOM_OFFSET = 104;

const ToastContext = createContext<{
  toast: Toast | null;
  modalCount: number;
  setModalCount: Dispatch<SetStateAction<number>>;
}>({ toast: null, modalCount: 0, setModalCount: () => {} });
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [modalCount, setModalCount] = useState(0);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={{ toast, modalCount, setModalCount }}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns a function that replaces the current toast. Passing null dismisses it. */
export function useShowToast(): SetToast {
  const setToast = use(SetToastContext);
  if (!setToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return setToast;
}

/** A native modal covers the screen's view, so it has its own, which takes the toast over. */
export function ToastView({ isInModal = false }: { isInModal?: boolean }): ReactNode {
  const { toast, modalCount, setModalCount } = use(ToastContext);
  const showToast = useShowToast();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useEffect(() => {
    if (!isInModal) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isInModal, setModalCount]);
  if (!toast || (modalCount > 0 && !isInModal)) return null;
  const { message, action } = toast;
  return (
    <SchemeOverride value="dark">
      <Row gap="md" style={[styles.toast, { bottom, pointerEvents: action ? 'auto' : 'none' }]}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
      </Row>
    </SchemeOverride>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colorsByScheme.dark.surfaceRaised,
    backgroundColor: colorsByScheme.dark.fill,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
