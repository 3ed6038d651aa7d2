import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/components/feedback/FeedbackHost';
import { createFeedbackStore } from '@/components/feedback/feedbackStore';
import { ICON_FONTS } from '@/components/Icon';
import { FeedbackContext } from '@/hooks/useFeedback';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';

import { AuthGate } from './AuthGate';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';

export function App({ services }: { services: AppServices }): ReactElement {
  const [feedback] = useState(createFeedbackStore);
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <FeedbackContext value={feedback}>
              <StatusBar style="light" />
              <ErrorBoundary>
                {areFontsLoaded || fontError ? <AuthGate /> : <LaunchScreen />}
                <FeedbackHost />
              </ErrorBoundary>
            </FeedbackContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
