import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { bodyStyles, BottomBar } from './Screen';

interface FormBodyProps {
  children: ReactNode;
  /** The content of the bottom bar, which stays above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling form whose focused field and footer are never covered by the keyboard. */
export function FormBody({ children, footer, scrollRef }: FormBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={bodyStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <BottomBar>{footer}</BottomBar>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
