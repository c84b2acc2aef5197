import type { AccountList, Quote, RouteName, RouteReply, Transaction } from '@wallet/core/contract';
import type { Backstage } from './backstage';
import type { Answer, Input } from './http';

/** Someone on a roster, with all that enrolling asks for. */
export interface Hired {
  employerCode: string;
  employeeId: string;
  dob: string;
  phone: string;
  email: string;
}

/** Calls the API with one session. Its functions may be spread into another object. */
export interface Client {
  token: string;
  /** Gives the reply, and throws on a refusal. */
  call<Name extends RouteName>(route: Name, input?: Input): Promise<RouteReply<Name>>;
  /** Gives the answer as it came, refusals too. */
  attempt<Name extends RouteName>(route: Name, input?: Input): Promise<Answer<RouteReply<Name>>>;
  /** Starts a new session, as is needed once the clock has moved past the end of this one. */
  signInAgain(): Promise<void>;
}

export interface User extends Hired, Client {
  id: string;
  mainAccountId: string;
  /** In minor units, by currency code or sub-account name. */
  balances(): Promise<Record<string, number>>;
  /** The newest page. */
  transactions(type?: string): Promise<Transaction[]>;
  receipt(id: string): Promise<Transaction>;
  /** For a conversion from the main account. */
  quote(amountMinor: number, toCurrency?: string): Promise<Quote>;
  confirm(quote: Quote, key?: string): Promise<Answer<Transaction>>;
}

export function balancesByName({ items }: AccountList): Record<string, number> {
  return Object.fromEntries(
    items.map(({ kind, name, currency, balanceMinor }) => [kind === 'sub' ? name : currency, balanceMinor]),
  );
}

export async function newClient(backstage: Backstage, signIn: () => Promise<string>): Promise<Client> {
  let token = await signIn();
  return {
    token,
    call: (route, input) => backstage.call(token, route, input),
    attempt: (route, input) => backstage.attempt(token, route, input),
    async signInAgain(this: Client) {
      token = this.token = await signIn();
    },
  };
}

export async function userOf(client: Client, person: Hired & { id: string }): Promise<User> {
  const { call, attempt } = client;
  const mainAccountId = String((await call('GET /accounts')).items[0]?.id);
  return {
    ...person,
    ...client,
    mainAccountId,
    balances: async () => balancesByName(await call('GET /accounts')),
    transactions: async (type) => (await call('GET /transactions', { query: { type } })).items,
    receipt: (id) => call('GET /transactions/{id}', { params: { id } }),
    quote: (amountMinor, toCurrency = 'MXN') =>
      call('POST /fx/quote', { body: { fromAccountId: mainAccountId, toCurrency, amountMinor } }),
    confirm: (quote, key) => attempt('POST /fx/confirm', { body: { quoteId: quote.id }, key }),
  };
}
