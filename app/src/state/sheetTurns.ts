import { createContext, use, useEffect, useId, useSyncExternalStore } from 'react';
import { afterDismissal } from '../device/modals';

/** Of the sheets that want to be open, shows the latest, and only once the one before it has gone. */
export class SheetTurns {
  private wanting: string[] = [];
  private shown: string | undefined;
  private dismissing = false;
  private readonly listeners = new Set<() => void>();

  readonly snapshot = (): string | undefined => this.shown;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Wants a turn until the returned function is called. */
  join(sheet: string): () => void {
    this.wanting.push(sheet);
    this.advance();
    return () => {
      this.wanting = this.wanting.filter((other) => other !== sheet);
      this.advance();
    };
  }

  private advance(): void {
    const next = this.wanting.at(-1);
    if (this.dismissing || next === this.shown) return;
    this.dismissing = this.shown !== undefined;
    this.shown = this.dismissing ? undefined : next;
    this.listeners.forEach((listener) => listener());
    if (!this.dismissing) return;
    afterDismissal(() => {
      this.dismissing = false;
      this.advance();
    });
  }
}

/** A sheet gives those inside it turns of their own, since iOS presents them from that sheet. */
export const SheetTurnsContext = createContext(new SheetTurns());

export function useSheetTurn(wanted: boolean): boolean {
  const turns = use(SheetTurnsContext);
  const sheet = useId();
  useEffect(() => (wanted ? turns.join(sheet) : undefined), [wanted, turns, sheet]);
  return useSyncExternalStore(turns.subscribe, () => turns.snapshot() === sheet) && wanted;
}
