import { randomInt } from 'node:crypto';
import type { Message, Standing } from '@wallet/core/contract';
import { newPayer, type Payer, until } from '@wallet/testkit';
import type { Scene } from '@wallet/testkit/vitest';
import { addDays } from '../../../calendar';
import { operatorDay } from '../../../clock';

export interface BillPayer extends Payer {
  /** Sets what the biller shows. */
  owes(amountMinor: number | null, terms?: { dueDate?: string; lagging?: boolean }): Promise<void>;
  /** After asking the network. */
  lookUp(payeeId?: string): Promise<Standing>;
  remembered(): Promise<Standing | undefined>;
  /** Oldest first, once all that is due has been done. */
  told(kind: string): Promise<Message[]>;
  payInFull(amountMinor: number): Promise<string>;
}

export const inDays = (scene: Scene, days: number): string => addDays(operatorDay(scene.now()), days);

export function untilBillsAreQuiet(scene: Scene): Promise<boolean> {
  const due = `select id from due_lookups where due_at <= $1 union all select id from payee_reviews
    union all select id from payouts where recheck_at <= $1`;
  return until(
    'look-ups and reviews are done',
    async () => (await scene.db.query(due, [scene.now()])).length === 0,
  );
}

/** A user with USD 500.00 whose ComEd account, their own unless a number is given, owes 100.00 in 25 days. */
export async function billPayer(scene: Scene, sharedNumber?: string): Promise<BillPayer> {
  const { backstage } = scene;
  const account = { billerId: 'us-comed', accountNumber: sharedNumber ?? `${randomInt(1e5, 1e6)}0000` };
  const owes: BillPayer['owes'] = async (amountMinor, terms) => {
    await backstage.control('PUT /control/due', {
      ...account,
      amountMinor,
      dueDate: inDays(scene, 25),
      ...terms,
    });
  };
  if (!sharedNumber) await owes(100_00);
  const payer = await newPayer(backstage, account.billerId, account.accountNumber, 500_00);
  return {
    ...payer,
    owes,
    lookUp: (id = payer.payee.id) => payer.call('GET /payees/{id}/due', { params: { id } }),
    remembered: async () => (await payer.call('GET /payees')).items[0]?.standing,
    async told(kind) {
      await untilBillsAreQuiet(scene);
      return (await payer.call('GET /messages')).items.filter((message) => message.kind === kind).reverse();
    },
    async payInFull(amountMinor) {
      await backstage.control('PUT /control/bills', { outcome: 'complete', delayMs: 0 });
      const { id } = await payer.pay(amountMinor);
      return (await payer.once(id, 'completed')).id;
    },
  };
}
