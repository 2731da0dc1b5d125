import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, type TextInputInstance } from 'react-native';

import type { DirectiveKind } from '@/core/directives/labels';
import { useSuggestionsQuery, type SuggestionField } from '@/core/directives/queries';
import { MAX_SEARCH_TEXT_LENGTH, type DirectiveSearch } from '@/core/directives/search';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { spacing } from '@/ui/theme';

import type { DirectiveSearchState } from './useDirectiveSearch';

const examplesByKind: Record<DirectiveKind, Record<SuggestionField, string>> = {
  aircraft: { make: 'Cessna', model: '172N' },
  engine: { make: 'Lycoming', model: 'O-320' },
  propeller: { make: 'Hartzell', model: 'HC-C2Y' },
  appliance: { make: 'Bendix', model: 'magneto' },
};

type SuggestionsProps = {
  field: SuggestionField;
  search: DirectiveSearch;
  onSelect: (suggestion: string) => void;
};

function Suggestions({ field, search, onSelect }: SuggestionsProps): ReactNode {
  const suggestions = useSuggestionsQuery(field, search).data ?? [];
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      aria-label={`Suggested ${field}s`}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

/** Make and model, with suggestions for the field that was last in use. */
export function ProductFields({ values, search, changeValues }: DirectiveSearchState): ReactNode {
  const [activeField, setActiveField] = useState<SuggestionField | null>(null);
  const modelInputRef = useRef<TextInputInstance>(null);
  const examples = examplesByKind[values.kind];

  function selectMake(make: string): void {
    changeValues({ make });
    setActiveField('model');
    modelInputRef.current?.focus();
  }

  function selectModel(model: string): void {
    changeValues({ model });
    setActiveField(null);
    Keyboard.dismiss();
  }

  return (
    <Column>
      <Row gap="sm">
        <TextField
          fill
          label="Make"
          placeholder={`e.g. ${examples.make}`}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={values.make}
          onChangeText={(make) => changeValues({ make })}
          onFocus={() => setActiveField('make')}
          onSubmitEditing={() => modelInputRef.current?.focus()}
        />
        <TextField
          ref={modelInputRef}
          fill
          label="Model"
          placeholder={`e.g. ${examples.model}`}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={values.model}
          onChangeText={(model) => changeValues({ model })}
          onFocus={() => setActiveField('model')}
          onSubmitEditing={() => setActiveField(null)}
        />
      </Row>
      {activeField === 'make' && <Suggestions field="make" search={search} onSelect={selectMake} />}
      {activeField === 'model' && (
        <Suggestions field="model" search={search} onSelect={selectModel} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: spacing.sm, paddingTop: spacing.xs } });
