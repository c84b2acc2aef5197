/** Real-time timers that all end when the stand-in closes. */
export class Timers {
  private readonly waiting = new Set<NodeJS.Timeout>();
  private stopped = false;

  after(delayMs: number, action: () => unknown): void {
    if (this.stopped) return;
    const timer = setTimeout(
      () => {
        this.waiting.delete(timer);
        action();
      },
      Math.max(delayMs, 0),
    );
    this.waiting.add(timer);
  }

  stop(): void {
    this.stopped = true;
    this.waiting.forEach((timer) => clearTimeout(timer));
  }
}
