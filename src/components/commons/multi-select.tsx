import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { CheckRow } from '@/components/ui/rows';
import { Footer, ListBody } from '@/components/ui/scrolling';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import { filterBySearch, moveToFront, toggleItem } from '@/entities';

import { AsyncContent, EmptyState, type AsyncResult } from './states';

export interface SelectOption {
  id: string;
  title: string;
  subtitle?: string;
  /** Searched in addition to `title` and `subtitle`. */
  searchText?: string;
  leading: ReactNode;
}

interface SelectionProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function SelectedChips({
  options,
  selectedIds,
  onChange,
}: SelectionProps & { options: SelectOption[] }) {
  if (selectedIds.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {options
        .filter(({ id }) => selectedIds.includes(id))
        .map(({ id, title }) => (
          <Chip
            key={id}
            role="checkbox"
            isSelected
            icon={X}
            label={title}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
    </View>
  );
}

interface MultiSelectSheetProps extends SelectionProps {
  title: string;
  searchLabel: string;
  searchPlaceholder?: string;
  emptyHint: string;
  options: AsyncResult<SelectOption[]>;
  maxCount: number;
  onClose(): void;
}

export function MultiSelectSheet({
  title,
  searchLabel,
  searchPlaceholder,
  emptyHint,
  options,
  selectedIds,
  maxCount,
  onChange,
  onClose,
}: MultiSelectSheetProps) {
  const [query, setQuery] = useState('');
  // The order stays fixed while the sheet is open, so that a row does not move when it is ticked.
  const [initialIds] = useState(selectedIds);

  function renderOption({ id, title: optionTitle, subtitle, leading }: SelectOption) {
    const isChecked = selectedIds.includes(id);
    return (
      <CheckRow
        title={optionTitle}
        subtitle={subtitle}
        leading={leading}
        isChecked={isChecked}
        isDisabled={!isChecked && selectedIds.length >= maxCount}
        onPress={() => onChange(toggleItem(selectedIds, id))}
      />
    );
  }

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <View className="px-4 pt-1">
        <SearchField
          label={searchLabel}
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <AsyncContent result={options}>
        {(items) => (
          <ListBody
            data={filterBySearch(
              moveToFront(items, ({ id }) => initialIds.includes(id)),
              query,
              (item) => [item.title, item.subtitle, item.searchText].join(' '),
            )}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<EmptyState icon={Search} title="No matches" hint={emptyHint} />}
          />
        )}
      </AsyncContent>
      <Footer>
        <Button
          label={selectedIds.length > 0 ? `Done (${selectedIds.length} of ${maxCount})` : 'Done'}
          onPress={onClose}
        />
      </Footer>
    </Sheet>
  );
}
