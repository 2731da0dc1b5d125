import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ListListingsParams } from '@/core/api/generated';
import {
  describeRange,
  rangeFilters,
  type ListingFilters,
  type RangeFilter,
} from '@/core/listings/filters';
import { Chip } from '@/ui/Chip';
import { spacing } from '@/ui/theme';

import { FacetSheet, type FacetTitle } from './FacetSheet';
import { RangeSheet } from './RangeSheet';

const facetFilters = [
  { title: 'Make', name: 'make', clearedFilters: { make: undefined, model: undefined } },
  { title: 'Model', name: 'model', clearedFilters: { model: undefined } },
] as const;

type FilterBarProps = { params: ListListingsParams; onChange: (changes: ListingFilters) => void };

export function FilterBar({ params, onChange }: FilterBarProps): ReactNode {
  const [openFilter, setOpenFilter] = useState<FacetTitle | RangeFilter>();
  const sheetProps = {
    params,
    onClose: () => setOpenFilter(undefined),
    onApply: (changes: ListingFilters) => {
      setOpenFilter(undefined);
      onChange(changes);
    },
  };
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {facetFilters.map(({ title, name, clearedFilters }) => (
          <Chip
            key={title}
            label={params[name] || title}
            isSelected={Boolean(params[name])}
            trailingIcon={params[name] ? 'close' : 'chevron-down'}
            hint={params[name] ? 'Removes this filter' : undefined}
            onPress={() => (params[name] ? onChange(clearedFilters) : setOpenFilter(title))}
          />
        ))}
        {rangeFilters.map((filter) => {
          const range = describeRange(filter, params);
          return (
            <Chip
              key={filter.title}
              label={range ?? filter.title}
              isSelected={range !== null}
              trailingIcon="chevron-down"
              onPress={() => setOpenFilter(filter)}
            />
          );
        })}
      </ScrollView>
      {typeof openFilter === 'string' && <FacetSheet title={openFilter} {...sheetProps} />}
      {typeof openFilter === 'object' && <RangeSheet filter={openFilter} {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
