import type { ReactNode } from 'react';
import { Controller, useWatch, type FieldPath } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { formatNumber } from '@/core/format';
import type { DraftValues } from '@/core/listings/form';
import { engineTimeBases } from '@/core/listings/format';
import { listingLimits } from '@/core/listings/limits';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Row } from '@/ui/Stack';
import { FormField } from '@/ui/TextField';

import { RegistryLookup } from './RegistryLookup';
import type { ListingFormApi } from './useListingForm';

const basisSegments = (['since_overhaul', 'since_new'] as const).map((value) => ({
  value,
  label: engineTimeBases[value].label,
}));

export function ListingFields({ form }: { form: ListingFormApi }): ReactNode {
  const { control } = form;
  const description = useWatch({ control, name: 'description' });

  /** The props of a one-line field whose return key moves to `nextName`. */
  function getLineProps(nextName: FieldPath<DraftValues>): TextInputProps {
    return {
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    };
  }

  return (
    <>
      <Section title="Aircraft">
        <FormField
          control={control}
          name="tailNumber"
          label="Tail number (optional)"
          hint="Fills in the make, model and year."
          autoCapitalize="characters"
          {...getLineProps('make')}
        />
        <RegistryLookup form={form} />
        <FormField
          control={control}
          name="make"
          label="Make"
          autoCapitalize="words"
          {...getLineProps('model')}
        />
        <Row gap="sm" align="flex-start">
          <FormField
            fill
            control={control}
            name="model"
            label="Model"
            autoCapitalize="words"
            {...getLineProps('year')}
          />
          <FormField
            fill
            control={control}
            name="year"
            label="Year"
            inputMode="numeric"
            {...getLineProps('totalTimeHr')}
          />
        </Row>
      </Section>
      <Section title="Hours">
        <Row gap="sm" align="flex-start">
          <FormField
            fill
            control={control}
            name="totalTimeHr"
            label="Total time"
            unit="h"
            inputMode="decimal"
            {...getLineProps('engineTimeHr')}
          />
          <FormField
            fill
            control={control}
            name="engineTimeHr"
            label="Engine time"
            placeholder="Optional"
            unit="h"
            inputMode="decimal"
            {...getLineProps('priceUsd')}
          />
        </Row>
        <Controller
          control={control}
          name="engineTimeBasis"
          render={({ field }) => (
            <SegmentedControl
              label="Engine time is counted"
              segments={basisSegments}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section title="Sale">
        <FormField
          control={control}
          name="priceUsd"
          label="Asking price"
          unit="USD"
          inputMode="numeric"
          {...getLineProps('location')}
        />
        <FormField
          control={control}
          name="location"
          label="Location"
          placeholder="City and state, or airport"
          autoCapitalize="words"
          {...getLineProps('description')}
        />
        <FormField
          multiline
          control={control}
          name="description"
          label="Description"
          placeholder="Avionics, last annual, damage history, logbooks, paint and interior"
          hint={`${formatNumber(description.length)} of ${formatNumber(listingLimits.maxDescriptionLength)} characters`}
        />
      </Section>
    </>
  );
}
