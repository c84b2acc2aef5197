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
  /** `justPaid`: it follows a bill's payment, so the next bill is offered. */
  Receipt: { id: string; justPaid?: boolean };
  Activity: { accountId?: string; payeeId?: string; type?: TransactionType } | undefined;
  /** A rate's chart and its target form: a new target, or with `planId` that one to change. */
  Rate: {
    from: string;
    to: string;
    planId?: string;
    amountMinor?: number;
    fromAccountId?: string;
    toAccountId?: string;
  };
  PaydayPlan:
    { planId?: string; toCurrency?: string; toAccountId?: string; amountMinor?: number } | undefined;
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
  /** Adds a payee, or edits the one named. The rest fills in a new one. */
  Payee:
    { payeeId?: string; billerId?: string; accountNumber?: string; beneficiaryName?: string } | undefined;
  /** `again` is an earlier payment that is made again; its amount holds only for that number. */
  PayBill: { payeeId: string; accountId?: string; again?: { accountNumber: string; amountMinor: number } };
  Plans: undefined;
  Plan: { id: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged into it.
    interface RootParamList extends StackRoutes {}
  }
}
