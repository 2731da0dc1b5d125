import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '@/core/services';
import type { Confirmation } from '@/core/services/dialogs';

/** Asks before the screen closes, unless `confirmation` is null. */
export function useLeaveConfirmation(
  confirmation: Confirmation | null,
  onConfirmed?: () => void,
): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(confirmation !== null, async ({ data }) => {
    if (!confirmation || !(await dialogs.confirmAction(confirmation))) return;
    onConfirmed?.();
    navigation.dispatch(data.action);
  });
}
