import type { Payee } from '@wallet/core/contract';
import { DAY_MS, found, later, operatorDay } from '@wallet/server/basics';
import type { WalletServer } from '@wallet/server';
import { type Caller, newestOf } from './sampleCaller';
import { billerWithId } from './standin/catalog';
import { usualDueDate } from './standin/statements';

interface SamplePayee {
  billerId: string;
  /** The number's last digits, and those before its middle. */
  ends: [first: string, last: string];
  dueInDays: number;
  beneficiaryName?: string;
}

const PAID_UP: SamplePayee = { billerId: 'us-peoples-gas', ends: ['0612', '0188'], dueInDays: 25 };
const DUE_SOON: SamplePayee = {
  billerId: 'mx-sacmex',
  ends: ['2041583', '4471'],
  dueInDays: 4,
  beneficiaryName: 'Mamá',
};
const ON_AUTOPAY: SamplePayee = {
  billerId: 'mx-cfe',
  ends: ['520', '9012'],
  dueInDays: 16,
  beneficiaryName: 'Mamá',
};

/** A number of the holder's own whose usual bill falls due on the wanted day, so the bills go on month after month. */
function accountNumberFor(
  { billerId, ends: [first, last], dueInDays }: SamplePayee,
  holder: number,
  now: Date,
): string {
  const wanted = operatorDay(later(now, dueInDays * DAY_MS));
  for (let middle = holder * 10_000 + 10_000; ; middle += 1) {
    const accountNumber = `${first}${middle}${last}`;
    if (usualDueDate(billerId, accountNumber, now) === wanted) return accountNumber;
  }
}

/** A bill that is due soon and whose first payment was refunded, one on autopay, and an account that owes nothing. */
export async function addSampleBills(
  { services }: WalletServer,
  call: Caller,
  { holder, accountId }: { holder: number; accountId: string },
): Promise<void> {
  const saved = (await call('GET /payees')).items;
  async function save(sample: SamplePayee): Promise<Payee> {
    const { billerId, beneficiaryName } = sample;
    const { country, category } = found(billerWithId(billerId));
    const accountNumber = accountNumberFor(sample, holder, services.context.clock.now());
    return (
      saved.find((payee) => payee.billerId === billerId) ??
      call('POST /payees', { body: { country, category, billerId, accountNumber, beneficiaryName } })
    );
  }

  await save(PAID_UP);
  const electricity = await save(ON_AUTOPAY);
  if ((await call('GET /plans')).items.length === 0)
    await call('POST /plans', {
      body: { kind: 'autopay', payeeId: electricity.id, accountId, maxMinor: 1000_00 },
    });

  const water = await save(DUE_SOON);
  let bill = await newestOf(call, 'bill');
  if (!bill) {
    const body = { payeeId: water.id, accountId, amountMinor: water.standing.leftMinor };
    const quote = await call('POST /bills/quote', { body });
    bill = await call('POST /bills/pay', { body: { ...body, quoteId: quote.id } });
  }
  // No job runs yet, so the bill never reaches the stand-in, whose list of payments starts empty.
  await services.payouts.lifecycle.takeNotice('billers', { reference: bill.id, status: 'rejected' });
  await call('DELETE /alerts/{id}', { params: { id: bill.id } });
  await services.bills.reviews.ofWallet(water.userId);
}
