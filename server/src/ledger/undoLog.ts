import { Refusal } from '../refusal';

/** Remembers how to take back changes that were made in memory. */
export class UndoLog {
  private readonly undoes: (() => void)[] = [];

  add(undo: () => void): void {
    this.undoes.push(undo);
  }

  /** Adds the items to the list, until that is taken back. */
  append<Item>(list: Item[], items: readonly Item[]): void {
    const { length } = list;
    for (const item of items) list.push(item);
    this.add(() => (list.length = length));
  }

  /** Gives a function that takes back all changes from now on if its error is a refusal, or else throws it. */
  checkpoint(): (error: unknown) => Refusal {
    const kept = this.undoes.length;
    return (error) => {
      if (!(error instanceof Refusal)) throw error;
      for (const undo of this.undoes.splice(kept).reverse()) undo();
      return error;
    };
  }
}
