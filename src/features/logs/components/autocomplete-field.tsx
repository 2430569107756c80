import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { filterBySearch, MAX_MANUAL_NAME_LENGTH, moveToFront, normalizeText } from '@/entities';

const MAX_SUGGESTION_COUNT = 4;

interface AutocompleteOption {
  id: string;
  title: string;
  subtitle?: string;
  searchText: string;
}

interface AutocompleteFieldProps<Option> {
  label: string;
  value: string;
  error: string | undefined;
  hint?: string;
  options: readonly Option[];
  onChangeText(text: string): void;
  onSelect?(option: Option): void;
}

/** A text field that accepts any text and suggests known values while the user types. */
export function AutocompleteField<Option extends AutocompleteOption>({
  options,
  onSelect,
  onChangeText,
  ...field
}: AutocompleteFieldProps<Option>) {
  const [isSuggesting, setIsSuggesting] = useState(false);
  const query = normalizeText(field.value);
  const matches = isSuggesting && query ? filterBySearch(options, query, (option) => option.searchText) : [];
  const suggestions = moveToFront(matches, (option) =>
    ` ${normalizeText(option.searchText)}`.includes(` ${query}`),
  ).slice(0, MAX_SUGGESTION_COUNT);

  function handleChangeText(text: string): void {
    setIsSuggesting(true);
    onChangeText(text);
  }

  function handleSelect(option: Option): void {
    setIsSuggesting(false);
    onChangeText(option.title);
    onSelect?.(option);
  }

  return (
    <View className="gap-1">
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        limit={MAX_MANUAL_NAME_LENGTH}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setIsSuggesting(false)}
        {...field}
      />
      {suggestions.map((option) => (
        <Pressable
          key={option.id}
          role="button"
          onPress={() => handleSelect(option)}
          className="min-h-11 justify-center rounded-lg bg-surface px-3 py-1.5 active:opacity-60"
        >
          <Text variant="emphasis">{option.title}</Text>
          {Boolean(option.subtitle) && <Text variant="caption">{option.subtitle}</Text>}
        </Pressable>
      ))}
    </View>
  );
}
