import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `value`, or, while the screen is not focused, its last value from before. A tab stays
 * mounted, and would otherwise redo its work whenever a record is saved on another screen.
 */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
