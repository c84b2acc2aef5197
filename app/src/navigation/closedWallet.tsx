import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { WalletStatusNotice } from '../components/WalletStatusNotice';
import { useUser } from '../hooks/resources';
import type { StackRoutes, TabRoutes } from '../screens/routes';

/** The screens that exist to start a payment or a plan. The others hold records, which stay. */
const NEED_A_WALLET: string[] = [
  'Bills',
  'Convert',
  'Mexico',
  'Move',
  'PayBill',
  'PaydayPlan',
  'Payee',
  'Rate',
  'Request',
  'Send',
] satisfies (keyof StackRoutes | keyof TabRoutes)[];

function UnlessClosed({ children }: PropsWithChildren): ReactNode {
  if (useUser().walletStatus !== 'closed') return children;
  return (
    <Screen>
      <WalletStatusNotice />
    </Screen>
  );
}

/** A navigator's `screenLayout`, which says that the wallet is closed in place of a screen that needs one. */
export function closedWalletLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return NEED_A_WALLET.includes(route.name) ? <UnlessClosed>{children}</UnlessClosed> : children;
}
