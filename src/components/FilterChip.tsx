import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { PickerSheet, type PickerOption } from './PickerSheet';

const NO_FILTER = '';

interface FilterChipProps<Value extends string> {
  label: string;
  /** The option that clears the filter, such as "All compartments". */
  clearLabel: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  icon?: IconName;
}

export function FilterChip<Value extends string>({
  label,
  clearLabel,
  options,
  value,
  onChange,
  icon,
}: FilterChipProps<Value>): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <Chip
        hasMenu
        icon={icon}
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}: ${selectedOption?.label ?? clearLabel}`}
        isSelected={value !== null}
        onPress={openPicker}
      />
      <PickerSheet<Value | typeof NO_FILTER>
        title={label}
        isVisible={isPickerVisible}
        options={[{ value: NO_FILTER, label: clearLabel }, ...options]}
        selectedValue={value ?? NO_FILTER}
        onSelect={(selectedValue) => onChange(selectedValue === NO_FILTER ? null : selectedValue)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
