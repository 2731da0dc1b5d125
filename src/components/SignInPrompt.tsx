import type { ReactNode } from 'react';

import { useRequireSignIn } from '@/core/accounts/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

/** Replaces the content of a screen that needs an account. */
export function SignInPrompt(props: { title: string; message: string }): ReactNode {
  const requireSignIn = useRequireSignIn();
  return (
    <ScrollScreen>
      <EmptyState
        icon="account-circle-outline"
        action={{ label: 'Sign in', onPress: requireSignIn }}
        {...props}
      />
    </ScrollScreen>
  );
}
