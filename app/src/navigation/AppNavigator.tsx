import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EssentialsGate } from '../components/EssentialsGate';
import { LockGate } from '../components/LockGate';
import type { StackRoutes } from '../screens/routes';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { AppLockProvider } from '../state/AppLock';
import { useSession } from '../state/SessionProvider';
import { ADDRESSED_SCREENS, linking } from './addresses';
import { closedWalletLayout } from './closedWallet';
import { FetchLaterScreens, laterScreen } from './laterScreen';
import { headerLook, navigationTheme } from './options';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();
export const navigationRef = createNavigationContainerRef<StackRoutes>();

function StackOf({ addressed, children }: PropsWithChildren<{ addressed?: boolean }>): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={addressed ? linking : undefined}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenLayout={closedWalletLayout}
        screenOptions={({ route }) => ({
          ...headerLook,
          title: t(`titles.${route.name}`),
          headerBackButtonDisplayMode: 'minimal',
        })}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function AppNavigator(): ReactNode {
  const { state } = useSession();
  if (state.status !== 'signedIn') {
    return (
      <StackOf>
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      </StackOf>
    );
  }
  if (!state.wallet.session.enrolled) {
    return (
      <StackOf>
        <Stack.Screen name="Enrollment" component={laterScreen('ChangeEmployer')} />
      </StackOf>
    );
  }
  return (
    <AppLockProvider>
      <LockGate>
        <EssentialsGate>
          <FetchLaterScreens />
          <StackOf addressed>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            {ADDRESSED_SCREENS.map((name) => (
              <Stack.Screen key={name} name={name} component={laterScreen(name)} />
            ))}
          </StackOf>
        </EssentialsGate>
      </LockGate>
    </AppLockProvider>
  );
}
