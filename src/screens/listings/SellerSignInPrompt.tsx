import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/SignInPrompt';

export function SellerSignInPrompt(): ReactNode {
  return (
    <SignInPrompt
      title="Sign in to sell an aircraft"
      message="Buyers see your name, never your email address."
    />
  );
}
