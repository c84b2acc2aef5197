import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { needsPaying } from '@wallet/core/billRules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/CountBadge';
import { DrawnSecond } from '../components/DrawnSecond';
import { HeaderLink } from '../components/HeaderLink';
import { Icon } from '../components/Icon';
import { useOpenRequests, useUser } from '../hooks/resources';
import { usePages } from '../hooks/usePages';
import { useRead } from '../hooks/useRead';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxBell } from '../screens/home/InboxBell';
import type { ScreenProps, TabRoutes } from '../screens/routes';
import { colors, space, typography } from '../theme';
import type { IconName } from '../theme/icons';
import { closedWalletLayout } from './closedWallet';
import { laterScreen } from './laterScreen';
import { headerLook } from './options';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
/** In points. On a narrower phone the bell and Activity together would run into the title. */
const ROOM_FOR_BELL_ON_RIGHT = 375;
const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Card: 'credit-card',
  Move: 'repeat',
  Bills: 'file-text',
};

/** Reads what Activity opens on, so that offline it is as recent as the balances, visited or not. */
function ReadAhead(): ReactNode {
  usePages('GET /transactions', {});
  return null;
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const narrow = useWindowDimensions().width < ROOM_FOR_BELL_ON_RIGHT;
  const { id: userId, walletStatus } = useUser();
  const toAnswer = useOpenRequests().filter(({ toUserId }) => toUserId === userId).length;
  const activityLabel = toAnswer > 0 ? `${t('titles.Activity')} (${toAnswer})` : t('titles.Activity');
  const payees = useRead('GET /payees', {}).data?.items ?? [];
  const toPay = walletStatus === 'closed' ? 0 : payees.filter(({ standing }) => needsPaying(standing)).length;

  const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    ...headerLook,
    title: t(`titles.${name}`),
    headerLeftContainerStyle: styles.headerSide,
    headerRightContainerStyle: styles.headerSide,
    tabBarAccessibilityLabel: t(`titles.${name}`),
    tabBarIcon: ({ focused }) => (
      <View>
        <Icon name={ICONS[name]} size={21} tone={focused ? 'link' : 'muted'} />
        {name === 'Bills' && <CountBadge count={toPay} />}
      </View>
    ),
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  });

  return (
    <>
      <DrawnSecond>
        <ReadAhead />
      </DrawnSecond>
      <Tab.Navigator screenLayout={closedWalletLayout} screenOptions={({ route }) => optionsOf(route.name)}>
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          options={{
            headerLeft: () => (
              <View style={styles.links}>
                <HeaderLink label={t('titles.Profile')} onPress={() => navigation.navigate('Profile')} />
                {narrow && <InboxBell />}
              </View>
            ),
            headerRight: () => (
              <View style={styles.links}>
                {!narrow && <InboxBell />}
                <HeaderLink label={activityLabel} onPress={() => navigation.navigate('Activity')} />
              </View>
            ),
          }}
        />
        <Tab.Screen name="Card" component={laterScreen('Card')} />
        <Tab.Screen name="Move" component={laterScreen('Move')} />
        <Tab.Screen
          name="Bills"
          component={laterScreen('Bills')}
          options={{
            tabBarButton: (button) => (
              <PlatformPressable
                {...button}
                accessibilityHint={toPay > 0 ? t('bills.toPaySoon', { number: toPay }) : undefined}
              />
            ),
          }}
        />
      </Tab.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  headerSide: { paddingHorizontal: space.gutter },
  links: { flexDirection: 'row', alignItems: 'center' },
  bar: { backgroundColor: colors.card },
  label: { ...typography.tag, fontWeight: 'normal' },
});
