import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '@/core/services';

const confirmationsByTask = {
  addingPhotos: {
    title: 'Stop adding photos?',
    message: 'Your draft keeps the photos that are already shown.',
  },
  publishing: {
    title: 'Stop publishing?',
    message: 'Your draft is saved, and you can publish it later.',
  },
};

type EditorTask = keyof typeof confirmationsByTask;

/**
 * Asks before the editor closes during `task`, and then aborts `controller`. A task that outlived
 * its editor would change the draft while the next editor has it open.
 */
export function useLeaveConfirmation(task: EditorTask | null, controller: AbortController): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(task !== null, async ({ data }) => {
    if (!task) return;
    const confirmation = { ...confirmationsByTask[task], confirmLabel: 'Stop' };
    if (!(await dialogs.confirmAction(confirmation))) return;
    controller.abort();
    navigation.dispatch(data.action);
  });
}
