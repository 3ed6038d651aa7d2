import { useNavigation } from '@react-navigation/native';

import type { MarkerReference } from './findPressTarget';

/** Returns a function that opens the detail screen of a marker's record. */
export function useOpenMarker(): (marker: MarkerReference) => void {
  const navigation = useNavigation();
  return ({ collection, id }) => {
    if (collection === 'stacks') navigation.navigate('StackDetail', { stackId: id });
    else navigation.navigate('FieldPointDetail', { fieldPointId: id });
  };
}
