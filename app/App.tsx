import type { ReactNode } from 'react';
import { AppShell } from './src/components/AppShell';
import { useFontsAndLanguage } from './src/hooks/useFontsAndLanguage';
import { AppNavigator } from './src/navigation/AppNavigator';
import { SessionProvider } from './src/state/SessionProvider';

export function App(): ReactNode {
  // The session is restored meanwhile.
  const canDrawText = useFontsAndLanguage();
  return (
    <AppShell>
      <SessionProvider>{canDrawText && <AppNavigator />}</SessionProvider>
    </AppShell>
  );
}
