import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { APP_BASE, APP_PATHS } from '@wallet/core/appPaths';
import { Platform } from 'react-native';
import type { StackRoutes, TabRoutes } from '../screens/routes';

type AddressedScreen = Exclude<keyof StackRoutes, 'Welcome' | 'Enrollment' | 'Tabs'>;

/** Each screen's web address. Only the params named in it are written to it or read from it, so name only ids and codes. */
const ADDRESSES: Record<AddressedScreen, string> = {
  Activity: 'activity',
  ChangeEmployer: 'profile/employer',
  Convert: 'convert',
  Inbox: APP_PATHS.inbox,
  Help: 'help',
  Rate: 'rate/:from/:to/:planId?',
  PaydayPlan: 'payday/:planId?',
  Mexico: 'mexico',
  PayBill: 'bills/pay/:payeeId',
  Payee: 'bills/payee/:payeeId?',
  Plan: 'plans/:id',
  Plans: 'plans',
  Profile: 'profile',
  Receipt: APP_PATHS.receipt,
  Request: 'request',
  Send: 'send',
  Sessions: 'profile/sessions',
  Statement: 'statement',
  SubAccount: 'sub-accounts/:id',
  SubAccounts: 'sub-accounts',
};
const TAB_ADDRESSES: Record<keyof TabRoutes, string> = {
  Home: '',
  Card: 'card',
  Move: 'move',
  Bills: 'bills',
};

export const ADDRESSED_SCREENS = Object.keys(ADDRESSES) as AddressedScreen[];

const withoutQuery = (path: string): string => path.replace(/[?#].*/, '');

export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_ADDRESSES }, ...ADDRESSES } },
  // Without a query no address can hold a name or a number, or fill in a payment.
  getPathFromState: (state, config) => APP_BASE + withoutQuery(getPathFromState(state, config)),
  getStateFromPath: (path, config) => getStateFromPath(withoutQuery(path).slice(APP_BASE.length), config),
};
