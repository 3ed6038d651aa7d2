import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { normalizeText } from '@/domain/text';

import { AppText } from './AppText';
import { Divider } from './Card';
import { FieldError } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface PickerContentProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Lets the user add a value that is not among the options. */
  customValue?: { maxLength: number; onAdd: (text: string) => void };
  emptyText?: string;
}

export function PickerSheet<Value extends string>({
  title,
  isVisible,
  ...contentProps
}: PickerContentProps<Value> & { title: string; isVisible: boolean }): ReactElement {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={contentProps.onClose}>
      <PickerContent {...contentProps} />
    </Sheet>
  );
}

function PickerContent<Value extends string>({
  options,
  selectedValue,
  onSelect,
  onClose,
  customValue,
  emptyText = 'Nothing to choose yet.',
}: PickerContentProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText);
  const typedValue = searchText.trim();
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(searchKey),
  );
  const exactMatch = matches.find(({ label }) => normalizeText(label) === searchKey);
  const isTooLong = customValue !== undefined && typedValue.length > customValue.maxLength;
  const canAdd = customValue !== undefined && typedValue !== '' && !exactMatch && !isTooLong;

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  function addTypedValue(): void {
    onClose();
    customValue?.onAdd(typedValue);
  }

  function submitSearch(): void {
    if (exactMatch) selectValue(exactMatch.value);
    else if (canAdd && matches.length === 0) addTypedValue();
  }

  return (
    <>
      {(customValue !== undefined || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchField
          label={customValue ? 'Search or type a new one' : 'Search'}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={submitSearch}
        />
      )}
      {isTooLong && <FieldError message={`At most ${customValue.maxLength} characters`} />}
      {canAdd && (
        <MenuRow
          icon="add"
          title={`Add “${typedValue}”`}
          accessory={null}
          onPress={addTypedValue}
        />
      )}
      {matches.length === 0 && !canAdd && !isTooLong && (
        <AppText variant="secondary" style={styles.emptyText}>
          {options.length === 0 ? emptyText : 'No match. Try fewer letters.'}
        </AppText>
      )}
      <FlatList
        data={matches}
        keyExtractor={({ value }) => value}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MenuRow
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            isSelected={item.value === selectedValue}
            accessory={item.value === selectedValue ? <Icon name="checkmark-circle" /> : null}
            onPress={() => selectValue(item.value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  emptyText: { textAlign: 'center' },
});
