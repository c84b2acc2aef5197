/** A phone has no address bar. */
export const forgetAddress = (): void => undefined;
