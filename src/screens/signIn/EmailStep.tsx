import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LegalLinks } from '@/components/LegalLinks';
import { emailFormSchema } from '@/core/accounts/forms';
import { useSendCodeMutation } from '@/core/accounts/queries';
import { getProblem } from '@/core/api/problem';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FormField } from '@/ui/TextField';

import { SignInStep } from './SignInStep';

type EmailStepProps = {
  initialEmail: string;
  hasSessionEnded: boolean;
  onCodeSent: (email: string) => void;
};

export function EmailStep({
  initialEmail,
  hasSessionEnded,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const sendCode = useSendCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit((request) => {
    // A second code would void the first.
    if (sendCode.isPending) return;
    sendCode.mutate(request, {
      onSuccess: () => onCodeSent(request.email),
      onError: (error) => setError('email', { message: getProblem(error).message }),
    });
  });
  return (
    <SignInStep
      icon="account-circle-outline"
      title="Sign in"
      message={
        hasSessionEnded
          ? 'Your session has ended. Sign in again to pick up where you left off.'
          : 'Post listings and message sellers. We’ll email you a code, so there’s no password.'
      }
    >
      <FormField
        control={control}
        name="email"
        label="Email"
        hint="Other users never see your address."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label="Send code" isLoading={sendCode.isPending} onPress={submitEmail} />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          Your first sign-in creates your account.
        </Text>
        <LegalLinks />
      </Column>
    </SignInStep>
  );
}
