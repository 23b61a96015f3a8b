import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { groupBy } from '@/domain/collections';
import { filterByQuery } from '@/domain/search';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { EmptySearch, SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type Option<Value> = { value: Value; title: string; caption?: string; group?: string };

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
  onClose(): void;
  isSearchable?: boolean;
  notice?: ReactNode;
};

export function SelectSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  isSearchable = false,
  notice,
}: Props<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(options, query, (option) => option.title);
  const groups = groupBy(matches, (option) => option.group ?? '');

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={[option.title, option.caption].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        <View style={styles.optionText}>
          <AppText variant="bodyStrong">{option.title}</AppText>
          {option.caption && (
            <AppText variant="caption" color="caption">
              {option.caption}
            </AppText>
          )}
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'brand' : 'inputBorder'}
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight={isSearchable}
      toolbar={isSearchable && <SearchField query={query} onChange={setQuery} />}
    >
      {notice}
      {matches.length === 0 && <EmptySearch query={query} />}
      {[...groups].map(([group, groupOptions]) => (
        <View key={group} role="radiogroup" aria-label={group || title}>
          {group !== '' && (
            <AppText variant="label" color="brand" role="heading" style={styles.groupTitle}>
              {group}
            </AppText>
          )}
          {groupOptions.map(renderOption)}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingVertical: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.selectedFill },
  optionText: { flex: 1 },
});
