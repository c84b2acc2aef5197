/** Addresses of the web app's screens that mail links to, below the app's own. */
export const APP_PATHS = { inbox: 'inbox', receipt: 'receipt/:id' } as const;
