import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import type { Backstage } from '@wallet/testkit';
import type { AppPage } from './app';
import { userWithPayee } from './bills';
import { askFor, buyWithCard, openRent } from './people';

// The app's package is CommonJS.
const require = createRequire(import.meta.url);
const { en } = require('../../app/src/locales/en');
const { es } = require('../../app/src/locales/es');

export const WORDS = { en, es };

interface Tour {
  app: AppPage;
  backstage: Backstage;
  language: 'en' | 'es';
  /** Called on each screen and sheet, once it has loaded. */
  look: (name: string) => Promise<void>;
}

const startingWith = (text: string) => new RegExp(`^${text}`);

function stepsOf({ app, language, look }: Tour) {
  return {
    words: WORDS[language],
    tap: (name: string | RegExp) => app.button(name).first().click(),
    fill: (name: string, text: string) => app.page.getByRole('textbox', { name, exact: true }).fill(text),
    async stop(name: string, landmark: string | RegExp) {
      await app.text(landmark).last().waitFor();
      await expect(app.page.getByRole('progressbar')).toHaveCount(0);
      await app.page.waitForFunction(() => document.getAnimations().length === 0);
      await look(name);
    },
  };
}

async function signingUp(tour: Tour) {
  const { app, backstage, language } = tour;
  const { words, tap, fill, stop } = stepsOf(tour);
  const { email } = await backstage.hire();
  await app.open(undefined, { language });
  await stop('welcome', words.welcome.title);
  await fill(words.welcome.email, email);
  await tap(words.welcome.sendCode);
  await stop('code', words.welcome.codeTitle);
  await fill(words.welcome.code, await backstage.codeFor(email));
  await tap(words.welcome.signIn);
  await tap(words.enrollment.submit);
  await stop('enrollment', words.errors.checkFields);
  await tap(startingWith(`${words.enrollment.state}:`));
  await stop('picker', 'Illinois');
}

async function movingMoney(tour: Tour) {
  const { app, backstage, language } = tour;
  const { words, tap, fill, stop } = stepsOf(tour);
  const luis = await backstage.newUser({ name: 'Luis Mora', state: 'TX' });
  const openFromHub = async (title: string) => {
    await app.tab(words.titles.Move).click();
    await tap(startingWith(`${title} · `));
  };
  const review = async () => {
    await fill(words.move.person, luis.email);
    await fill(words.common.amount, '40');
    await fill(words.move.note, 'Tickets for the game on Saturday');
    await tap(words.move.continue);
  };

  await app.open(await backstage.newUser({ usdMinor: 130900 }), { language });
  await app.tab(words.titles.Move).click();
  await stop('move', words.move.sendHint);
  await openFromHub(words.titles.Send);
  await stop('send', words.move.person);
  await review();
  await stop('send-confirm', words.common.fee);
  await tap(words.move.send);
  await stop('send-receipt', words.common.done);
  await tap(words.common.done);

  await openFromHub(words.titles.Request);
  await review();
  await stop('request-confirm', words.requests.send);
  await tap(words.requests.send);
  await stop('request', words.requests.history);
  await app.back();

  await openFromHub(words.titles.Mexico);
  await fill(words.move.mexico.phone, '5512345678');
  await tap(words.move.mexico.find);
  await fill(words.move.mexico.USD, '100');
  await stop('mexico-amount', 'MXN 1,782.00');
  await app.back();
  await stop('mexico-recipient', words.move.mexico.find);
  await app.back();

  await openFromHub(words.titles.Convert);
  await fill(words.convert.amountToPay, '100');
  await stop('convert', 'MXN 1,782.00');
  await tap(startingWith(words.convert.target.open));
  await stop('rate', words.convert.target.tell);
  await app.back();
  await tap(startingWith(words.convert.payday.open));
  await stop('payday', words.convert.payday.take);

  await app.open(luis, { language });
  await openFromHub(words.titles.Send);
  await stop('gate', words.errors.codes.P2P_BLOCKED);
}

async function keepingTrack(tour: Tour) {
  const { app, backstage, language } = tour;
  const { words, tap, fill, stop } = stepsOf(tour);
  const ana = await backstage.newUser({ usdMinor: 130900 });
  const luis = await backstage.newUser({ name: 'Luis Mora' });
  await openRent(ana, 30000, 120000);
  await buyWithCard(backstage, ana, 4120);
  await askFor(ana, luis, 1200);
  await askFor(luis, ana, 2500, 'Tickets');

  await app.open(ana, { language });
  await stop('home', 'Grocery store');
  await tap(`${words.titles.Activity} (1)`);
  await stop('activity', words.requests.open);
  await tap(words.requests.pay);
  await stop('request-pay', words.common.fee);
  await tap(words.common.cancel);
  await tap(words.activity.filters);
  await app.chip(words.activity.dates, words.activity.periods.chosen).click();
  await stop('activity-filters', words.activity.from);
  await app.back();

  await tap(words.titles.Profile);
  await stop('profile', words.profile.details);
  for (const [screen, landmark] of [
    ['Statement', words.titles.Statement],
    ['Sessions', words.titles.Sessions],
    ['Help', words.help.contact],
  ]) {
    await tap(startingWith(`${words.titles[screen]} · `));
    await stop(screen.toLowerCase(), landmark);
    await app.back();
  }
  await tap(words.profile.changeEmployer);
  await stop('change-employer', words.enrollment.introAgain);
  await app.back();
  await app.back();

  await tap(words.titles.SubAccounts);
  await stop('sub-accounts', words.subAccounts.create);
  await tap(words.subAccounts.create);
  await stop('sub-account-new', words.subAccounts.name);
  await tap(words.common.cancel);
  await tap(/^Rent · 25%/);
  await tap(words.subAccounts.delete);
  await stop('sub-account', words.errors.codes.BALANCE_NOT_ZERO);
  await tap(words.subAccounts.moveIn);
  await fill(words.common.amount, '50');
  await stop('sub-account-move', 'USD 350.00');

  await app.open(ana, { language });
  await app.tab(words.titles.Card).click();
  await stop('card', words.card.transactions);
  await app.page.context().setOffline(true);
  await stop('offline', startingWith(words.common.offlineBalances.replace('{{asOf}}', '')));
}

async function payingBills(tour: Tour) {
  const { app, backstage, language } = tour;
  const { words, tap, stop } = stepsOf(tour);
  await backstage.control('PUT /control/bills', { outcome: 'hold' });
  const ana = await userWithPayee(backstage);
  const openPayee = () => tap(/Mamá · ••4471/);

  await app.open(ana, { language });
  await app.tab(words.titles.Bills).click();
  await stop('bills', 'MXN 500.00');
  await tap(words.titles.Payee);
  await stop('payee-new', words.bills.category);
  await app.back();
  await openPayee();
  await tap(words.bills.edit);
  await stop('payee-edit', words.bills.remove.action);
  await app.back();
  await stop('bill', words.bills.lines.left);
  await tap(startingWith(words.plans.form.anotherDay));
  await stop('bill-schedule', words.plans.form.nextPayment);
  await tap(words.common.cancel);
  await app.toggle(words.plans.kinds.autopay).click();
  await stop('autopay', 'USD 28.06');
  await tap(words.plans.form.confirm.autopay);
  await tap(/SACMEX · Mamá/);
  await stop('plan', words.plans.noRuns);
  await app.back();
  await tap(words.bills.reviewAmount.replace('{{amount}}', 'MXN 500.00'));
  await stop('bill-confirm', '1 USD = 17.82 MXN');
  await tap(words.bills.payTotal.replace('{{total}}', 'USD 28.06'));
  await stop('bill-pending', words.transaction.status.pending);
  await ana.settleBill('reject');
  await stop('bill-refunded', words.transaction.refunded);
  await tap(startingWith(words.receipt.report.action));
  await stop('report', words.receipt.report.what);

  await app.open(ana, { language });
  await tap(startingWith(words.titles.Inbox));
  await stop('inbox', words.inbox.needsYou);
}

/** Between them they stop at every screen of the app. */
export const TOURS = {
  'signing up': signingUp,
  'moving money': movingMoney,
  'keeping track': keepingTrack,
  'paying bills': payingBills,
};
