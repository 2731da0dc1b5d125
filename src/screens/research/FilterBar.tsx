import type { ReactNode } from 'react';

import type { DirectiveFilter } from '@/core/research/sections';
import { Chip } from '@/ui/Chip';
import { SearchField } from '@/ui/SearchField';
import { Column, Row } from '@/ui/Stack';

type FilterBarProps = { filter: DirectiveFilter; onChange: (filter: DirectiveFilter) => void };

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  return (
    <Column gap="xs">
      <SearchField
        label="Filter by number or subject"
        placeholder="Number or subject"
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
      />
      <Row gap="sm" wrap>
        <Chip
          label="Marked recurring"
          isSelected={filter.isRecurringOnly}
          onPress={() => onChange({ ...filter, isRecurringOnly: !filter.isRecurringOnly })}
        />
        <Chip
          label="Serial to check"
          isSelected={filter.isSerialCheckOnly}
          onPress={() => onChange({ ...filter, isSerialCheckOnly: !filter.isSerialCheckOnly })}
        />
      </Row>
    </Column>
  );
}
