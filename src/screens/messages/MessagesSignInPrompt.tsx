import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/SignInPrompt';

export function MessagesSignInPrompt(): ReactNode {
  return (
    <SignInPrompt
      title="Sign in to see your messages"
      message="Buyers and sellers see your name, never your email address."
    />
  );
}
