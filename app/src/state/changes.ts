import type {
  ChangedPart,
  KeyedRouteName,
  RouteName,
  Transaction,
  TransactionType,
} from '@wallet/core/contract';

/** A GET route's path, such as `/accounts`. With `/*` it also means the routes below it. */
export type ReadPath = PathOf<RouteName> | `${PathOf<RouteName>}/*`;
type PathOf<Name> = Name extends `GET ${infer Path}` ? Path : never;

// A message is settled with no event of its own, so the inbox follows whatever can settle one.
const MONEY: ReadPath[] = [
  '/accounts',
  '/transactions',
  '/statement',
  '/bills/summary',
  '/plans/*',
  '/messages',
];

/** What each `wallet.changed` event makes old. */
const BY_EVENT: Record<ChangedPart, ReadPath[]> = {
  messages: ['/messages'],
  payees: ['/payees', '/bills/summary', '/plans/*', '/messages'],
  plans: ['/plans/*', '/payees', '/bills/summary', '/messages'],
  card: ['/card/*', '/messages'],
  cases: ['/cases/*'],
  profile: ['/me'],
  sessions: ['/sessions'],
};

/** What a transaction makes old, besides the balances and the lists of transactions. */
const BY_TRANSACTION: Partial<Record<TransactionType, ReadPath[]>> = {
  bill: ['/payees/*'],
  card: ['/card'],
  p2p_out: ['/requests', '/transfers/recipients'],
  p2p_in: ['/requests'],
  xborder: ['/xborder/recipients'],
};

/** A write changes what is read below the first part of its own path. These change more. */
const BY_WRITE: Record<string, ReadPath[]> = {
  bills: [...MONEY, '/transactions/*', '/payees/*'],
  enroll: ['/me'],
  me: ['/accounts', '/bills/summary'],
  payees: ['/plans/*', '/bills/summary', '/transactions', '/messages'],
  plans: [...MONEY, '/payees'],
  'sub-accounts': MONEY,
  fx: MONEY,
  requests: MONEY,
  transfers: MONEY,
  xborder: MONEY,
};

export function isReadAt(route: string, path: ReadPath): boolean {
  return path.endsWith('/*') ? `${route}/`.startsWith(`GET ${path.slice(0, -1)}`) : route === `GET ${path}`;
}

/** A newer server may name a part that this app does not show. */
export function changedByEvent(part: ChangedPart): ReadPath[] {
  return BY_EVENT[part] ?? [];
}

export function changedByTransaction({ type }: Transaction): ReadPath[] {
  return [...MONEY, ...(BY_TRANSACTION[type] ?? [])];
}

export function changedByWrite(route: KeyedRouteName): ReadPath[] {
  const [, resource = ''] = route.split('/');
  return [`/${resource}/*` as ReadPath, ...(BY_WRITE[resource] ?? [])];
}
