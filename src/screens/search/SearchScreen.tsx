import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';
import { ScrollScreen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

export function SearchScreen(): ReactNode {
  const [queryText, setQueryText] = useState('');
  return (
    <TabScreen title="Search">
      <ScrollScreen>
        <SearchField
          label="Search aircraft"
          placeholder="Tail number, make or model"
          value={queryText}
          onChangeText={setQueryText}
        />
      </ScrollScreen>
    </TabScreen>
  );
}
