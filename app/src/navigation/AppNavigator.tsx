import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EssentialsGate } from '../components/EssentialsGate';
import { LockGate } from '../components/LockGate';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { PayBillScreen } from '../screens/bills/PayBillScreen';
import { PayeeScreen } from '../screens/bills/PayeeScreen';
import { ConvertScreen } from '../screens/convert/ConvertScreen';
import { EnrollmentScreen } from '../screens/enrollment/EnrollmentScreen';
import { MexicoScreen } from '../screens/move/MexicoScreen';
import { RequestScreen } from '../screens/move/RequestScreen';
import { SendScreen } from '../screens/move/SendScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReceiptScreen } from '../screens/receipt/ReceiptScreen';
import type { StackRoutes } from '../screens/routes';
import { SubAccountScreen } from '../screens/subAccounts/SubAccountScreen';
import { SubAccountsScreen } from '../screens/subAccounts/SubAccountsScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { AppLockProvider } from '../state/AppLock';
import { useSession } from '../state/SessionProvider';
import { headerLook, navigationTheme } from './options';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();
export const navigationRef = createNavigationContainerRef<StackRoutes>();

function StackOf({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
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
        <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
      </StackOf>
    );
  }
  return (
    <AppLockProvider>
      <LockGate>
        <EssentialsGate>
          <StackOf>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            <Stack.Screen name="Convert" component={ConvertScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="ChangeEmployer" component={EnrollmentScreen} />
            <Stack.Screen name="Send" component={SendScreen} />
            <Stack.Screen name="Request" component={RequestScreen} />
            <Stack.Screen name="Mexico" component={MexicoScreen} />
            <Stack.Screen name="SubAccounts" component={SubAccountsScreen} />
            <Stack.Screen name="SubAccount" component={SubAccountScreen} />
            <Stack.Screen name="Payee" component={PayeeScreen} />
            <Stack.Screen name="PayBill" component={PayBillScreen} />
          </StackOf>
        </EssentialsGate>
      </LockGate>
    </AppLockProvider>
  );
}
