/** Where the server serves the web app. */
export const APP_BASE = '/app';

/** Addresses of the web app's screens that mail links to, below the app's own. */
export const APP_PATHS = { inbox: 'inbox', receipt: 'receipt/:id' } as const;
