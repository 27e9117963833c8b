import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  buildWordKey,
  createSearchMatcher,
  normalizeSearchText,
  rankMatches,
} from '@/shared/lib/search';
import { spacing } from '@/shared/theme';

import type { ButtonAction } from '../controls/Button';
import { Icon } from '../display/Icon';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { ListRow } from '../layout/ListRow';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Searched with `label` and `description`, but not shown. */
  keywords?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value extends string> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  isSearchable: boolean;
  /** Returns the action to offer when `query` matches no option. */
  getEmptyAction?: (query: string) => ButtonAction;
}

function useMatchingOptions<Option extends SelectOption>(
  options: readonly Option[],
  query: string,
) {
  const hasQuery = query !== '';
  // Built on the first keystroke, so that a long list opens without this cost.
  const indexedOptions = useMemo(
    () => (hasQuery ? options.map(indexOption) : null),
    [options, hasQuery],
  );

  return useMemo(() => {
    if (!indexedOptions) return options;
    const isMatch = createSearchMatcher(query);
    const matches = indexedOptions.filter(({ searchKey }) => isMatch(searchKey));
    return rankMatches(matches, query, ({ wordKey }) => wordKey).map(({ option }) => option);
  }, [options, indexedOptions, query]);
}

function moveToFront<Option extends SelectOption>(
  options: readonly Option[],
  value: string | null,
): Option[] {
  return [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
}

function indexOption<Option extends SelectOption>(option: Option) {
  const { label, description, keywords } = option;
  const searchKey = normalizeSearchText([label, description, keywords].join(' '));
  return { option, searchKey, wordKey: buildWordKey([label, keywords].join(' ')) };
}

export function OptionList<Value extends string>({
  title,
  options,
  value,
  onSelect,
  isSearchable,
  getEmptyAction,
}: OptionListProps<Value>) {
  const { t } = useTranslation(['ui', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  // Captured on opening, so that a selection does not reorder the list while it fades out.
  const [pinnedValue] = useState(isSearchable ? value : null);
  const orderedOptions = useMemo(() => moveToFront(options, pinnedValue), [options, pinnedValue]);
  const matchingOptions = useMatchingOptions(orderedOptions, query);

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('common:search')}
          value={searchText}
          onChange={setSearchText}
          style={styles.search}
        />
      )}
      <FlatList
        role="radiogroup"
        accessibilityLabel={title}
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item: option }) => (
          <ListRow
            isCompact
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            accessory={option.value === value && <Icon name="checkmark-circle" color="brand" />}
            onPress={() => onSelect(option.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={query ? t('noResults', { query }) : t('noOptions')}
            message={query ? t('noResultsHint') : undefined}
            action={getEmptyAction?.(query)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  content: { paddingBottom: spacing.sm },
});
