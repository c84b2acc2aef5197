import { DAY } from './calendar';
import type { Row, Wallet } from './wallet';

const HOLD_LASTS = 7 * DAY;

export interface Card {
  issuerRef: string;
  status: 'active' | 'frozen' | 'closed';
}

/** One purchase, from the issuer's question to the merchant's last refund. */
export class Purchase {
  /** The newest, since a settlement after the hold's release is a row of its own. */
  row: Row | undefined;
  heldMinor = 0;
  settledMinor = 0;
  owedMinor = 0;
  /** What the operator has credited, and not had back. */
  creditedMinor = 0;
  /** What the holder has paid for settlements, less what has come back. */
  outMinor = 0;
  disputed = false;
  /** What the operator has written off or borne, and not had back. */
  private lostMinor = 0;
  private approved = false;
  private readonly wasBlocked: boolean;

  constructor(
    readonly reference: string,
    readonly wallet: Wallet,
    readonly card: Card,
    readonly askedMinor: number,
    private readonly at: number,
  ) {
    this.wasBlocked = card.status !== 'active';
  }

  /** Gives the reason for a decline. */
  ask(): string | undefined {
    const { wallet, card, askedMinor } = this;
    if (card.status !== 'active') return card.status;
    if (wallet.held) return 'wallet held';
    if (askedMinor > wallet.main.balanceMinor) return 'short of funds';
    this.approved = true;
    this.heldMinor = askedMinor;
    wallet.main.balanceMinor -= askedMinor;
    this.row = wallet.record('card', askedMinor, 'USD', { status: 'pending' });
    return undefined;
  }

  /** Gives the settlement's shape. */
  settle(amountMinor: number, isPart: boolean): string {
    const { wallet, heldMinor } = this;
    if (!this.approved && (this.wasBlocked || this.card.status !== 'active')) {
      this.settledMinor += amountMinor;
      this.lostMinor += amountMinor;
      return "at the operator's cost";
    }
    const shape = this.shapeOf(amountMinor, isPart);
    const fromHold = Math.min(heldMinor, amountMinor);
    const fromMain = Math.min(wallet.main.balanceMinor, amountMinor - fromHold);
    if (!this.row || this.row.status === 'reversed') this.row = wallet.record('card', 0, 'USD');
    this.row.amountMinor += fromMain;
    wallet.main.balanceMinor -= fromMain;
    this.heldMinor -= fromHold;
    this.settledMinor += amountMinor;
    this.outMinor += fromHold + fromMain;
    this.owedMinor += amountMinor - fromHold - fromMain;
    if (this.owedMinor > 0) wallet.debts.add(this);
    if (!isPart || this.heldMinor === 0) this.release();
    return shape;
  }

  release(): void {
    const { row, wallet, heldMinor } = this;
    if (row?.status !== 'pending') return;
    this.heldMinor = 0;
    if (this.settledMinor === 0) return wallet.refund(row, wallet.main, 'reversed');
    wallet.main.balanceMinor += heldMinor;
    Object.assign(row, { status: 'completed', amountMinor: row.amountMinor - heldMinor });
  }

  hasExpired(now: number): boolean {
    return this.heldMinor > 0 && now >= this.at + HOLD_LASTS;
  }

  /** It goes to what is owed, the operator's credit, the holder's own loss, the operator's loss, and then the holder. */
  refund(amountMinor: number): void {
    let restMinor = amountMinor;
    const take = (mostMinor: number): number => {
      const takenMinor = Math.min(restMinor, Math.max(mostMinor, 0));
      restMinor -= takenMinor;
      return takenMinor;
    };
    this.lowerDebt(take(this.owedMinor));
    this.creditedMinor -= take(this.creditedMinor);
    const madeGoodMinor = take(this.outMinor);
    this.lostMinor -= take(this.lostMinor);
    this.outMinor -= madeGoodMinor + restMinor;
    this.wallet.main.balanceMinor += madeGoodMinor + restMinor;
  }

  /** Gives what it took from the main account. */
  collect(): number {
    const { main } = this.wallet;
    const takenMinor = this.disputed ? 0 : Math.min(main.balanceMinor, this.owedMinor);
    main.balanceMinor -= takenMinor;
    this.outMinor += takenMinor;
    this.lowerDebt(takenMinor);
    return takenMinor;
  }

  writeOff(): void {
    this.lostMinor += this.owedMinor;
    this.lowerDebt(this.owedMinor);
  }

  private lowerDebt(byMinor: number): void {
    this.owedMinor -= byMinor;
    if (this.owedMinor === 0) this.wallet.debts.delete(this);
  }

  private shapeOf(amountMinor: number, isPart: boolean): string {
    if (!this.approved) return 'with no hold';
    if (isPart) return 'in parts';
    if (this.heldMinor === 0) return 'after its release';
    return amountMinor > this.heldMinor ? 'above its hold' : 'within its hold';
  }
}
