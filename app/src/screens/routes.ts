import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TransactionType } from '@wallet/core/contract';

export type TabRoutes = {
  Home: undefined;
  Card: undefined;
  Move: undefined;
  Bills: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Enrollment: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Convert: undefined;
  Receipt: { id: string };
  Activity: { accountId?: string; type?: TransactionType } | undefined;
  Inbox: undefined;
  Profile: undefined;
  Sessions: undefined;
  Statement: undefined;
  Help: undefined;
  /** Enrollment again, to claim a roster entry with another employer. */
  ChangeEmployer: undefined;
  /** With a person paid before, whose `to` is their id. */
  Send: { person?: { to: string; maskedName: string }; amountMinor?: number; currency?: string } | undefined;
  Request: undefined;
  /** With a phone, it is looked up at once. */
  Mexico: { phone?: string; amountMinor?: number; currency?: string; accountId?: string } | undefined;
  SubAccounts: undefined;
  SubAccount: { id: string };
  /** Adds a payee, or edits the one named. `billerId` preselects the biller of a new one. */
  Payee: { payeeId?: string; billerId?: string } | undefined;
  /** The amount and account are those of an earlier payment that is made again. */
  PayBill: { payeeId: string; amountMinor?: number; accountId?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged into it.
    interface RootParamList extends StackRoutes {}
  }
}
