import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  marketSubjectSchema,
  type MarketSubject,
  type MarketSubjectParams,
} from '@/core/market/subject';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/TextField';

type SubjectFormProps = {
  defaultValues: MarketSubjectParams;
  onSubmit: (subject: MarketSubject) => void;
};

const nameFieldProps = {
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function SubjectForm({ defaultValues, onSubmit }: SubjectFormProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(marketSubjectSchema),
    defaultValues,
  });
  const submitForm = handleSubmit(onSubmit);
  return (
    <>
      <FormField
        {...nameFieldProps}
        control={control}
        name="make"
        label="Make"
        placeholder="Cessna"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormField
        {...nameFieldProps}
        control={control}
        name="model"
        label="Model"
        placeholder="172N"
        autoCapitalize="characters"
        onSubmitEditing={() => setFocus('year')}
      />
      <FormField
        control={control}
        name="year"
        label="Year"
        hint="Leave empty to compare all years."
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Show value" onPress={submitForm} />
    </>
  );
}
