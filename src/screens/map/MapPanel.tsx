import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SheetPanel, type SheetPanelProps } from '@/components/SheetPanel';
import { COLORS, SCREEN_MARGIN, SPACING } from '@/constants/theme';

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

/** The part of a panel that scrolls, between its header and its buttons. */
export function PanelBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backButton: { marginHorizontal: -SPACING.md },
  // It spans the panel's padding, so that rows of chips can scroll to the screen's edges.
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  body: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
