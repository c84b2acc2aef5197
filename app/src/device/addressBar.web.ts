import { APP_BASE } from '@wallet/core/appPaths';

/** So that the next person to sign in starts at Home. */
export const forgetAddress = (): void => history.replaceState(null, '', `${APP_BASE}/`);
