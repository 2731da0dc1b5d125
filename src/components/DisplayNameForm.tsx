import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { displayNameFormSchema } from '@/core/accounts/forms';
import { useUpdateAccountMutation } from '@/core/accounts/queries';
import { getProblem } from '@/core/api/problem';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/TextField';

type DisplayNameFormProps = { initialName: string; submitLabel: string; onSaved?: () => void };

export function DisplayNameForm({
  initialName,
  submitLabel,
  onSaved,
}: DisplayNameFormProps): ReactNode {
  const updateAccount = useUpdateAccountMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: initialName },
  });
  const submitName = handleSubmit((update) =>
    updateAccount.mutate(update, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getProblem(error).message }),
    }),
  );
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown on your listings and messages."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <Button label={submitLabel} isLoading={updateAccount.isPending} onPress={submitName} />
    </>
  );
}
