import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { ListListingsParams } from '@/core/api/generated';
import { createRangeSchema, type ListingFilters, type RangeFilter } from '@/core/listings/filters';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Row } from '@/ui/Stack';
import { FormField } from '@/ui/TextField';

type RangeSheetProps = {
  filter: RangeFilter;
  params: ListListingsParams;
  onApply: (changes: ListingFilters) => void;
  onClose: () => void;
};

export function RangeSheet({ filter, params, onApply, onClose }: RangeSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRangeSchema(filter.schema)),
    defaultValues: {
      min: params[filter.min.name]?.toString() ?? '',
      max: params[filter.max.name]?.toString() ?? '',
    },
  });

  function applyLimits(min: number | null, max: number | null): void {
    onApply({ [filter.min.name]: min?.toString(), [filter.max.name]: max?.toString() });
  }

  const submitForm = handleSubmit(({ min, max }) => applyLimits(min, max));
  return (
    <Sheet title={filter.title} onClose={onClose}>
      <Row gap="md" align="flex-start">
        {(['min', 'max'] as const).map((limit) => (
          <FormField
            key={limit}
            fill
            control={control}
            name={limit}
            label={filter[limit].label}
            placeholder="Any"
            inputMode="numeric"
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
        ))}
      </Row>
      <Row gap="sm">
        <Button fill variant="secondary" label="Clear" onPress={() => applyLimits(null, null)} />
        <Button fill label="Apply" onPress={submitForm} />
      </Row>
    </Sheet>
  );
}
