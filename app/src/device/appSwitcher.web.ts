/** A browser has no lock, and no say in its tab switcher. */
export const hideFromSwitcher = (): (() => void) => () => undefined;
