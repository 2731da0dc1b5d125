import type { ReactNode } from 'react';

import { useRequireSignIn } from '@/core/accounts/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

export function SellerSignInPrompt(): ReactNode {
  const requireSignIn = useRequireSignIn();
  return (
    <ScrollScreen>
      <EmptyState
        icon="account-circle-outline"
        title="Sign in to sell an aircraft"
        message="Buyers see your name, never your email address."
        action={{ label: 'Sign in', onPress: requireSignIn }}
      />
    </ScrollScreen>
  );
}
