import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SheetPanel, type SheetPanelProps } from '@/components/SheetPanel';
import { COLORS, SPACING } from '@/constants/theme';

interface MapPanelProps extends SheetPanelProps {
  /** Returns to the panel that opened this one. */
  onBack?: () => void;
}

/** A bottom sheet that leaves the map above it usable. Android's back button leaves it. */
export function MapPanel({ onBack, ...panelProps }: MapPanelProps): ReactElement {
  const isFocused = useIsFocused();
  const handleBackButton = useEffectEvent(() => {
    (onBack ?? panelProps.onClose)();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackButton);
    return () => subscription.remove();
  }, [isFocused]);

  const backButton = onBack && (
    <IconButton
      icon="chevron-back"
      label="Back"
      color={COLORS.text}
      onPress={onBack}
      style={styles.backButton}
    />
  );
  return <SheetPanel leading={backButton} {...panelProps} />;
}

const styles = StyleSheet.create({ backButton: { marginHorizontal: -SPACING.md } });
