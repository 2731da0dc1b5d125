import type { ReactNode } from 'react';

import { useAccountStore, useSession } from '@/core/accounts/hooks';
import { useDeleteAccountMutation } from '@/core/accounts/queries';
import { signOut } from '@/core/accounts/synchronization';
import { useServices } from '@/core/services';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Stack';
import { useShowToast } from '@/ui/Toast';

const deletionConfirmation = {
  title: 'Delete your account?',
  message:
    'Your profile, listings, conversations and any Pro access added to your account are deleted for good. Items saved on this device stay. A store subscription continues until you cancel it in your app store account.',
  confirmLabel: 'Delete account',
};

export function AccountActions(): ReactNode {
  const store = useAccountStore();
  const { isSignedIn } = useSession();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const deleteAccount = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    if (!(await dialogs.confirmAction(deletionConfirmation))) return;
    deleteAccount.mutate(undefined, {
      onSuccess: () => showToast({ message: 'Your account was deleted.' }),
    });
  }

  if (!isSignedIn) return null;
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="logout"
        label="Sign out"
        disabled={deleteAccount.isPending}
        onPress={() => signOut(store)}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete account"
        isLoading={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </Column>
  );
}
