import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RADIUS, SPACING, TONES } from '@/constants/theme';

/** Replaces the whole app in a build that lacks the environment variables `names`. */
export function MissingSettingsScreen({ names }: { names: readonly string[] }): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <Screen>
        <ScreenHeader overline="Sterwood" title="Setup needed" accessory={<Logo size={44} />} />
        <ScrollBody>
          <Card title="This build is missing settings">
            {names.map((name) => (
              <AppText key={name} variant="caption" selectable style={styles.name}>
                {name}
              </AppText>
            ))}
          </Card>
          <Card title="If you built this app">
            <AppText>
              Copy .env.example to .env, fill in the values above, and build the app again.
            </AppText>
          </Card>
          <Card title="If someone gave it to you">
            <AppText>
              Send them a picture of this screen and ask for a new version. Install it over this
              one, so that your records stay on the phone.
            </AppText>
          </Card>
        </ScrollBody>
      </Screen>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  name: {
    padding: SPACING.md,
    borderRadius: RADIUS.tag,
    color: TONES.amber.foreground,
    backgroundColor: TONES.amber.background,
  },
});
