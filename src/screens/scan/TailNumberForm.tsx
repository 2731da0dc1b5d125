import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { parseTailNumber } from '@/core/aircraft/tailNumber';
import { getProblem } from '@/core/api/problem';
import { createParsedSchema } from '@/core/fieldSchemas';
import { useTailNumberLookupMutation } from '@/core/scan/queries';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/TextField';
import { fonts } from '@/ui/typography';

const formSchema = z.object({
  tailNumber: createParsedSchema(
    parseTailNumber,
    'Enter a US tail number, such as N12345 or N172SP.',
  ),
});

type TailNumberFormProps = { initialText?: string; autoFocus?: boolean; onSubmit?: () => void };

/** Opens Aircraft Detail for a typed tail number. A number that the registry lacks stays editable. */
export function TailNumberForm({
  initialText = '',
  autoFocus,
  onSubmit,
}: TailNumberFormProps): ReactNode {
  const navigation = useNavigation();
  const lookup = useTailNumberLookupMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { tailNumber: initialText },
  });
  const submitForm = handleSubmit(({ tailNumber }) =>
    lookup.mutate(tailNumber, {
      onSettled: (_aircraft, error) => {
        const problem = error && getProblem(error);
        if (problem?.kind === 'notFound') {
          setError('tailNumber', { message: problem.message }, { shouldFocus: true });
          return;
        }
        // After any other error, Aircraft Detail shows the cached lookup or offers a retry.
        onSubmit?.();
        navigation.navigate('AircraftDetail', { aircraftId: tailNumber });
      },
    }),
  );
  return (
    <>
      <FormField
        control={control}
        name="tailNumber"
        label="Tail number"
        placeholder="N12345"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
        style={styles.input}
      />
      <Button
        variant="secondary"
        icon="magnify"
        label="Look up"
        isLoading={lookup.isPending}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: fonts.mono } });
