import type { ReactNode } from 'react';
import { AppShell } from './src/components/AppShell';
import { AppNavigator } from './src/navigation/AppNavigator';
import { SessionProvider } from './src/state/SessionProvider';

export function App(): ReactNode {
  return (
    <AppShell>
      <SessionProvider>
        <AppNavigator />
      </SessionProvider>
    </AppShell>
  );
}
