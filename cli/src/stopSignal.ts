/** Under npm, Ctrl-C arrives twice, so the listeners stay: a second signal must not cut the shutdown short. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
}
