import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '../device/GestureRoot';
import { colors, COLUMN_WIDTH } from '../theme';
import { CrashGuard } from './CrashGuard';

/** The phone-width column that everything is drawn in. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureRoot style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <CrashGuard>{children}</CrashGuard>
        </SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
