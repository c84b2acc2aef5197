/** So that the next person to sign in starts at Home. */
export const forgetAddress = (): void => history.replaceState(null, '', '/app/');
