import { screen } from '@testing-library/react-native';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { saveSession } from '../state/savedSession';
import { anAutopay, aStanding } from '../testing/bills';
import { fakeServer, refusal } from '../testing/fakeServer';
import { aCard, aRequest, aTransfer } from '../testing/people';
import { phone } from '../testing/phone';
import { aBiller, accountList, anAccount, aPayee, aQuote } from '../testing/records';
import { goTo, renderApp, startApp } from '../testing/renderApp';

/** For each route of a holder, a text of its loaded screen, and its params. */
const walletScreens = (words) => ({
  Home: [words.home.total],
  Card: [words.card.freeze],
  Move: [words.move.sendHint],
  Bills: [words.bills.payees],
  Convert: [words.quote.midRate],
  Rate: [words.convert.target.tells, { from: 'USD', to: 'MXN' }],
  PaydayPlan: [words.convert.payday.take],
  Receipt: ['7K4Q-92MD', { id: 'transaction-1' }],
  Activity: [words.requests.decline],
  Inbox: [words.inbox.none],
  Profile: [words.profile.lock.label],
  Sessions: [words.sessions.hint],
  Statement: [words.statement.share],
  Help: [words.help.close.action],
  ChangeEmployer: [words.enrollment.introAgain],
  Send: [words.move.pickContact],
  Request: [words.requests.history],
  Mexico: [words.move.mexico.phone],
  SubAccounts: [words.subAccounts.create],
  SubAccount: [words.subAccounts.edit, { id: 'account-rent' }],
  Payee: [words.bills.category],
  Plans: [words.plans.none],
  Plan: [words.plans.pause, { id: 'plan-1' }],
  PayBill: [words.bills.payFrom, { payeeId: aPayee().id }],
});

it('leaves out no route', () => {
  const covered = ['Welcome', 'Enrollment', 'Tabs', ...Object.keys(walletScreens(en))];
  expect(covered.sort()).toEqual(Object.keys(en.titles).sort());
});

describe.each([
  ['en', en],
  ['es', es],
])('in %s', (languageCode, words) => {
  beforeEach(() => {
    phone.locale = { languageCode, decimalSeparator: '.' };
    const rent = anAccount({ id: 'account-rent', kind: 'sub', name: 'Rent', goalMinor: 120000 });
    fakeServer({
      'GET /accounts': accountList([anAccount(), rent]),
      'GET /transactions': { items: [aTransfer()] },
      'GET /transactions/{id}': aTransfer(),
      'GET /requests': { items: [aRequest()] },
      'GET /card': aCard(),
      'GET /billers': { items: [aBiller()] },
      'GET /payees': { items: [aPayee()] },
      'GET /payees/{id}/due': aStanding(),
      'GET /plans/{id}': anAutopay(),
      'POST /fx/quote': aQuote(),
    });
  });

  async function expectWhole(text) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
    const blankOrKey = new RegExp(`\\{\\{|undefined|\\b(${Object.keys(en).join('|')})\\.[a-zA-Z]`);
    expect(screen.queryAllByText(blankOrKey)).toHaveLength(0);
  }

  it('draws Welcome', async () => {
    await startApp();
    await expectWhole(words.welcome.title);
  });

  it('draws Enrollment', async () => {
    fakeServer({ 'GET /me': refusal('NOT_ENROLLED') });
    await saveSession({ token: 'token-ana', userId: 'user-ana', enrolled: false });
    await startApp();
    await expectWhole(words.enrollment.intro);
  });

  it.each(Object.entries(walletScreens(words)))('draws %s', async (route, [text, params]) => {
    await renderApp();
    await goTo(route, params);
    await expectWhole(text);
  });
});
