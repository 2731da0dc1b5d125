import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabScreen } from '@/components/TabScreen';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/core/aircraft/search';
import { useIsOnline } from '@/core/deviceState';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { IconButton } from '@/ui/IconButton';
import { SearchField } from '@/ui/SearchField';
import { Column, Row } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { OfflineResults } from './OfflineResults';
import { SearchResultList } from './SearchResultList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const navigation = useNavigation();
  const [fieldText, setFieldText] = useState('');
  const queryText = useDebouncedValue(fieldText.trim());
  const hasQuery = queryText.length >= MIN_QUERY_LENGTH;
  const isOnline = useIsOnline();
  return (
    <TabScreen title="Search">
      <Row gap="sm" style={styles.searchBar}>
        <Column fill>
          <SearchField
            label="Search aircraft"
            placeholder="Tail number or model"
            maxLength={MAX_QUERY_LENGTH}
            value={fieldText}
            onChangeText={setFieldText}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="line-scan"
          label="Scan"
          onPress={() => navigation.navigate('Scan')}
        />
      </Row>
      {!hasQuery && <SearchSuggestions />}
      {hasQuery && !isOnline && <OfflineResults queryText={queryText} />}
      {hasQuery && isOnline && (
        <SearchResultList queryText={queryText} onClear={() => setFieldText('')} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
