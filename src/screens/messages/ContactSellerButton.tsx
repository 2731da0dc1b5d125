import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRequireSignIn } from '@/core/accounts/hooks';
import { useOpenThreadMutation } from '@/core/messages/queries';
import { Button } from '@/ui/Button';

export function ContactSellerButton({ listingId }: { listingId: string }): ReactNode {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const mutation = useOpenThreadMutation();

  function openThread(): void {
    mutation.mutate(listingId, {
      onSuccess: ({ id }) => navigation.navigate('Thread', { threadId: id }, { pop: true }),
    });
  }

  return (
    <Button
      fill
      label="Contact seller"
      isLoading={mutation.isPending}
      onPress={() => requireSignIn(openThread)}
    />
  );
}
