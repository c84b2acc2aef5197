import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureRoot } from '../device/GestureRoot';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreLanguage } from '../state/language';
import { colors, COLUMN_WIDTH } from '../theme';
import { fontFiles } from '../theme/fontFiles';
import { CrashGuard } from './CrashGuard';

/** The fonts, the language and the phone-width column that everything is drawn in. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [languageKnown, setLanguageKnown] = useState(false);
  useEffect(() => void restoreLanguage().then(() => setLanguageKnown(true)), []);

  return (
    <GestureRoot style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <SafeAreaProvider>
          {languageKnown && (fontsLoaded || fontError !== null) && <CrashGuard>{children}</CrashGuard>}
        </SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
